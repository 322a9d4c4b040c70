import type { MenuIndex } from '../buildMenuIndex';
import { normalizeText } from '../normalizeText';
import type { Frame, RecognizedLine } from '../recognizedPage';

/** How many boxes, in order of position, a search looks at on each side. Keeps a page's time near linear. */
export const NEIGHBOR_COUNT = 24;

export interface TextBox {
  sourceText: string;
  /** `sourceText`, normalised. */
  text: string;
  frame: Frame;
  /** False when `frame` only stands for the line's position in pasted text. */
  isMeasured: boolean;
}

/** Lines with no frame are laid out as rows of unit-sized characters above the image, where they meet no others. */
export function createTextBox(line: RecognizedLine, rowsFromEnd: number, menuIndex: MenuIndex): TextBox {
  const sourceText = line.text.trim();
  return {
    sourceText,
    text: normalizeText(sourceText, menuIndex),
    frame: line.frame ?? { left: 0, top: -rowsFromEnd, width: sourceText.length, height: 1 },
    isMeasured: line.frame !== undefined,
  };
}

/** The size of a character, in horizontal and vertical text alike. */
export function getFontSize({ width, height }: Frame): number {
  return Math.max(Math.min(width, height), 1);
}

export function uniteFrames(first: Frame, second: Frame): Frame {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  return {
    left,
    top,
    width: Math.max(first.left + first.width, second.left + second.width) - left,
    height: Math.max(first.top + first.height, second.top + second.height) - top,
  };
}
