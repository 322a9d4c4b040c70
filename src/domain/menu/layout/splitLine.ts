import type { MenuIndex } from '../buildMenuIndex';
import { LETTER_PATTERN } from '../letterPattern';
import type { MenuPrice } from '../menuItem';
import type { Frame } from '../recognizedPage';
import { findNameStarts } from './findNameStarts';
import { findPrices, type PriceSpan } from './findPrices';
import type { TextBox } from './textBox';

/** A name with its prices from the same line. The texts are empty for prices that belong to no name on the line. */
export interface Cell extends TextBox {
  prices: MenuPrice[];
  /** The line that the cell is part of. */
  line: TextBox;
}

interface CellSpan extends PriceSpan {
  nameEnd: number;
}

const NUMBERING = /\d{1,3}[\s.,、)](?!\d)|[一二三四五六七八九十]{1,3}、/;
// Recognisers read a leader line as a run of 一, and may miss the digits of the previous price.
const MISREAD_LEADER = /一{2,}|元\/[\u3400-\u9fff](?= |$)/;
const SYMBOL = new RegExp(`(?!${LETTER_PATTERN.source})[^\\d([【]`);
const LEADING_DECORATION = new RegExp(`^(?:${NUMBERING.source}|${MISREAD_LEADER.source}|${SYMBOL.source})*`);
// Text up to its last digit, closing bracket or letter, where a run of 一 is a leader line.
const NAME = new RegExp(`^[^]*(?:[\\d)\\]】%°]|(?!一)${LETTER_PATTERN.source}(?:一(?!一))?)`);

export function splitLine(line: TextBox, menuIndex: MenuIndex): Cell[] {
  const { text, sourceText, isMeasured } = line;
  const spans: CellSpan[] = [];
  let position = 0;
  for (const { start, end, prices } of findPrices(text, menuIndex)) {
    spans.push(...findNames(text, position, start, menuIndex));
    position = end;
    const span = spans.at(-1);
    if (span) {
      span.prices.push(...prices);
      span.end = end;
    } else if (prices.length > 0) {
      spans.push({ start, nameEnd: start, end, prices });
    }
  }
  spans.push(...findNames(text, position, text.length, menuIndex));

  return spans.map(({ start, nameEnd, end, prices }) => ({
    sourceText: sourceText.slice(start, nameEnd),
    text: text.slice(start, nameEnd),
    frame: spans.length > 1 ? sliceFrame(line.frame, start / text.length, end / text.length) : line.frame,
    isMeasured,
    prices,
    line,
  }));
}

function findNames(text: string, start: number, end: number, menuIndex: MenuIndex): CellSpan[] {
  const span = trimName(text, start, end);
  if (!span) {
    return [];
  }
  const laterStarts = findNameStarts(text.slice(span.start, span.end), menuIndex).map(index => span.start + index);
  return laterStarts.length === 0
    ? [span]
    : [span.start, ...laterStarts].flatMap(
        (nameStart, index) => trimName(text, nameStart, laterStarts[index] ?? span.end) ?? [],
      );
}

function trimName(text: string, minStart: number, maxEnd: number): CellSpan | null {
  const start = minStart + (LEADING_DECORATION.exec(text.slice(minStart, maxEnd))?.[0].length ?? 0);
  const name = NAME.exec(text.slice(start, maxEnd))?.[0] ?? '';
  return LETTER_PATTERN.test(name)
    ? { start, nameEnd: start + name.length, end: start + name.length, prices: [] }
    : null;
}

/** `start` and `end` are fractions of the frame's length in the direction of the text. */
function sliceFrame({ left, top, width, height }: Frame, start: number, end: number): Frame {
  return height > width
    ? { left, top: top + height * start, width, height: height * (end - start) }
    : { left: left + width * start, top, width: width * (end - start), height };
}
