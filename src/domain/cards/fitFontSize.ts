import { measureWords, type MeasuredWord } from './measureWords';

export const LINE_HEIGHT_RATIO = 1.3;

/** In points. Text engines round font sizes and glyph advances to whole pixels. */
const ROUNDING_ALLOWANCE = 0.5;

export interface TextBlock {
  text: string;
  /** The block's font size, as a multiple of the base size. */
  scale: number;
}

interface Box {
  width: number;
  height: number;
}

interface Paragraph {
  words: MeasuredWord[];
  scale: number;
}

/**
 * The largest whole base size at which `blocks`, stacked with no gaps, fit `box` in the bold system font at a line
 * height of `LINE_HEIGHT_RATIO`. It assumes greedy line breaking and no system font scaling.
 * Returns `limits.min` when no size fits, in which case the text must scroll.
 */
export function fitFontSize(blocks: readonly TextBlock[], box: Box, limits: { min: number; max: number }): number {
  const paragraphs = blocks
    .filter(({ text }) => text !== '')
    .flatMap(({ text, scale }) =>
      text.split(/\r\n|[\n\r\u2028\u2029]/).map(line => ({ words: measureWords(line), scale })),
    );

  let lowerBound = Math.floor(limits.min);
  let upperBound = Math.floor(limits.max);
  while (lowerBound < upperBound) {
    const baseSize = Math.ceil((lowerBound + upperBound) / 2);
    if (measureHeight(paragraphs, baseSize, box.width) <= box.height) {
      lowerBound = baseSize;
    } else {
      upperBound = baseSize - 1;
    }
  }
  return Math.max(lowerBound, limits.min);
}

function measureHeight(paragraphs: readonly Paragraph[], baseSize: number, boxWidth: number): number {
  return paragraphs.reduce((height, { words, scale }) => {
    const fontSize = baseSize * scale;
    const lineCount = countLines(words, boxWidth / (fontSize + ROUNDING_ALLOWANCE));
    return height + lineCount * Math.ceil(fontSize * LINE_HEIGHT_RATIO);
  }, 0);
}

/** `lineWidth` is in em. Returns infinity when a word that must stay whole is wider than the line. */
function countLines(words: readonly MeasuredWord[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const { width, trailingSpaceWidth, isBreakable } of words) {
    if (usedWidth > 0 && usedWidth + width > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    if (width > lineWidth) {
      // Engines differ on where they break a URL, but two consecutive lines always hold more than `lineWidth`.
      lineCount += isBreakable ? 2 * Math.floor(width / lineWidth) + 1 : Infinity;
    }
    usedWidth += width + trailingSpaceWidth;
  }
  return lineCount;
}
