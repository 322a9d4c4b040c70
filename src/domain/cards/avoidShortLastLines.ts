import type { TextBlock } from './fitFontSize';

/** A wrapped line of at most this many characters, punctuation included, usually splits a word. */
const MAX_SHORT_LINE_LENGTH = 2;
const MIN_SIZE_RATIO = 0.8;

/** Lowers `fontSize` a little when that stops a paragraph from ending in a very short line. */
export function avoidShortLastLines(blocks: readonly TextBlock[], width: number, fontSize: number): number {
  const paragraphs = blocks.flatMap(({ text, scale }) =>
    text.split('\n').map(line => ({ length: line.length, scale })),
  );
  for (let size = fontSize; size >= fontSize * MIN_SIZE_RATIO; size--) {
    // A Chinese character is as wide as its font size.
    if (!paragraphs.some(({ length, scale }) => hasShortLastLine(length, Math.floor(width / (size * scale))))) {
      return size;
    }
  }
  return fontSize;
}

function hasShortLastLine(paragraphLength: number, lineLength: number): boolean {
  const lastLineLength = paragraphLength % lineLength;
  return paragraphLength > lineLength && lastLineLength > 0 && lastLineLength <= MAX_SHORT_LINE_LENGTH;
}
