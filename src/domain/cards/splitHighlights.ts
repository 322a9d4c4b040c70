export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` at every occurrence of `highlights`. Occurrences that overlap or touch form one segment. */
export function splitHighlights(text: string, highlights: readonly string[] = []): TextSegment[] {
  const segments: TextSegment[] = [];
  markHighlights(text, highlights).forEach((isHighlighted, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isHighlighted === isHighlighted) {
      lastSegment.text += text.charAt(index);
    } else {
      segments.push({ text: text.charAt(index), isHighlighted });
    }
  });
  return segments;
}

function markHighlights(text: string, highlights: readonly string[]): boolean[] {
  const mask = new Array<boolean>(text.length).fill(false);
  for (const highlight of highlights.filter(value => value !== '')) {
    for (let index = text.indexOf(highlight); index !== -1; index = text.indexOf(highlight, index + 1)) {
      mask.fill(true, index, index + highlight.length);
    }
  }
  return mask;
}
