const IDEOGRAPHS = /[\u3400-\u9fff]/g;

export function countIdeographs(text: string): number {
  return text.match(IDEOGRAPHS)?.length ?? 0;
}
