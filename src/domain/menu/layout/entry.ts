import { countIdeographs } from '../countIdeographs';
import { isMenuItem } from '../isMenuItem';
import type { NameAnalysis } from '../name/analyzeName';
import type { Cell } from './splitLine';
import { getFontSize } from './textBox';

/** A cell while the page is being grouped into items. */
export interface Entry {
  cell: Cell;
  /** Null for a cell that has only prices. */
  name: NameAnalysis | null;
  /** The entry that this one is a price or a description of. */
  owner: Entry | null;
  /** The entries whose `owner` this is. */
  parts: Entry[];
}

/** How far under a name its description and price can be, in font sizes of the name. */
export const MAX_ITEM_HEIGHT = 6;
const MAX_SMALLER_SIZE_RATIO = 0.88;
const SENTENCE = /^\(|^[^(]*[,、:;。!]|[\u3400-\u9fff]{13}/;

export function attachEntry(part: Entry, owner: Entry): void {
  part.owner = owner;
  owner.parts.push(part);
}

export function hasPrice({ cell, parts }: Entry): boolean {
  return cell.prices.length > 0 || parts.some(hasPrice);
}

export function isItemName(entry: Entry): entry is Entry & { name: NameAnalysis } {
  return entry.name !== null && entry.owner === null && isMenuItem(entry.name, hasPrice(entry));
}

/** True for a sentence, a list or a translation. */
export function isProse({ cell }: Entry): boolean {
  return SENTENCE.test(cell.text) || countIdeographs(cell.text) === 0;
}

export function hasSmallerFont(entry: Entry, other: Entry): boolean {
  return getFontSize(entry.cell.frame) <= getFontSize(other.cell.frame) * MAX_SMALLER_SIZE_RATIO;
}

/** In font sizes of the upper entry. */
export function getVerticalGap({ cell: { frame: upper } }: Entry, { cell: { frame: lower } }: Entry): number {
  return (lower.top - upper.top - upper.height) / getFontSize(upper);
}
