export function getFileUri(absolutePath: string): string {
  return `file://${encodeURI(absolutePath)}`;
}
