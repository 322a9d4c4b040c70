import type { MenuIndex } from '../buildMenuIndex';
import type { MenuPrice } from '../menuItem';
import type { Frame } from '../recognizedPage';
import { findNameStarts } from './findNameStarts';
import { findPrices } from './findPrices';
import type { TextBox } from './textBox';

/** A name with the prices that follow it on its line. The texts are empty for prices that follow no name. */
export interface Cell extends TextBox {
  prices: MenuPrice[];
  /** The line that the cell is part of. */
  line: TextBox;
}

// From the first letter, digit or opening bracket to the last letter, digit or closing bracket.
// Recognisers read a leader line as a run of 一.
const NAME =
  /(?!一一)(?=[\da-z([【\u00df-\u1fff\u3041-\ud7a3\ud840-\ud8bf])(?:[^]*(?:[\da-z)\]】%°\u00df-\u1fff\u3041-\u4dff\u4e01-\ud7a3]|[\ud840-\ud8bf][\udc00-\udfff]|[\u4e01-\u9fff]一))?/;
const WORD_CHARACTER = /[a-z\u00df-\u1fff\u3041-\ud7a3\ud840-\ud8bf]/;

export function splitLine(line: TextBox, menuIndex: MenuIndex): Cell[] {
  const { text, sourceText, isMeasured } = line;
  const ranges: { start: number; nameEnd: number; end: number; prices: MenuPrice[] }[] = [];

  function addNames(start: number, end: number): void {
    const match = start < end ? NAME.exec(text.slice(start, end)) : null;
    if (match && WORD_CHARACTER.test(match[0])) {
      const offset = start + match.index;
      let nameStart = offset;
      for (const index of [...findNameStarts(match[0], menuIndex), match[0].length]) {
        ranges.push({ start: nameStart, nameEnd: offset + index, end: offset + index, prices: [] });
        nameStart = offset + index;
      }
    }
  }

  let position = 0;
  for (const { start, end, prices } of findPrices(text, menuIndex)) {
    addNames(position, start);
    position = end;
    const range = ranges.at(-1);
    if (range) {
      range.prices.push(...prices);
      range.end = end;
    } else if (prices.length > 0) {
      ranges.push({ start, nameEnd: start, end, prices });
    }
  }
  addNames(position, text.length);

  return ranges.map(({ start, nameEnd, end, prices }) => {
    const name = ranges.length > 1 ? (NAME.exec(text.slice(start, nameEnd))?.[0] ?? '') : text.slice(start, nameEnd);
    const nameStart = text.indexOf(name, start);
    return {
      sourceText: sourceText.slice(nameStart, nameStart + name.length),
      text: name,
      frame: ranges.length > 1 ? sliceFrame(line.frame, start / text.length, end / text.length) : line.frame,
      isMeasured,
      prices,
      line,
    };
  });
}

/** `start` and `end` are fractions of the frame's length in the direction of the text. */
function sliceFrame({ left, top, width, height }: Frame, start: number, end: number): Frame {
  return height > width
    ? { left, top: top + height * start, width, height: height * (end - start) }
    : { left: left + width * start, top, width: width * (end - start), height };
}
