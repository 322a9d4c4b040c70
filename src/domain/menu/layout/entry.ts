import { countIdeographs } from '../countIdeographs';
import type { Ingredient } from '../dictionary';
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
  /** From neighbouring lines that may be part of the same item. */
  nearbyIngredients: Ingredient[];
}

export type NameEntry = Entry & { name: NameAnalysis };

/** The widest gap between two lines of one item, in font sizes of the upper line. */
export const MAX_LINE_GAP = 1;
// In font sizes of the name.
const MAX_ITEM_HEIGHT = 6;
const MIN_PART_SIZE_RATIO = 0.3;
const MAX_SMALLER_SIZE_RATIO = 0.88;
const BRACKETED_TEXT = /^\([^()]*\)$/;
const SENTENCE = /^\(|^[^(]*[,、:;。!]|[\u3400-\u9fff]{13}/;

export function attachEntry(part: Entry, owner: Entry): void {
  part.owner = owner;
  owner.parts.push(part);
}

export function listWithParts(entry: Entry): Entry[] {
  return [entry].concat(entry.parts.flatMap(listWithParts));
}

export function hasPrice({ cell, parts }: Entry): boolean {
  return cell.prices.length > 0 || parts.some(hasPrice);
}

export function isItemName(entry: Entry): entry is NameEntry {
  return entry.name !== null && entry.owner === null && isMenuItem(entry.name, hasPrice(entry));
}

/** True for a note, a sentence, a list or a translation. */
export function isProse(entry: Entry): boolean {
  const { cell, name } = entry;
  return isNote(entry) || (!name?.item.dish && (SENTENCE.test(cell.text) || countIdeographs(cell.text) === 0));
}

/** True for text that only makes sense after a name: （微辣）, 含花生, 配料：芝麻. */
export function isNote({ cell, name }: Entry): boolean {
  return name?.segments[0]?.kind === 'connector' || BRACKETED_TEXT.test(cell.text);
}

/** True for text that ends in a word such as 盖饭 or 汤. It may be a dish whose start is misread, so it stays an item. */
export function endsLikeDishName({ name }: Entry): boolean {
  const kind = name?.segments.at(-1)?.kind;
  return kind === 'base' || kind === 'form';
}

/** A dictionary dish is never taken for the description of a heading. */
export function mayDescribe(entry: Entry, entryAbove: Entry): boolean {
  return isProse(entry) || (!entry.name?.item.dish && hasSmallerFont(entry, entryAbove));
}

/** False when `part` is too far under `owner`, or so much smaller that `owner` is the title of the page. */
export function isWithinItem(part: Entry, owner: Entry): boolean {
  return (
    getVerticalGap(owner, part) <= MAX_ITEM_HEIGHT &&
    part.cell.frame.height >= getFontSize(owner.cell.frame) * MIN_PART_SIZE_RATIO
  );
}

export function hasSmallerFont(entry: Entry, other: Entry): boolean {
  return getFontSize(entry.cell.frame) <= getFontSize(other.cell.frame) * MAX_SMALLER_SIZE_RATIO;
}

/** In font sizes of the upper entry. */
export function getVerticalGap({ cell: { frame: upper } }: Entry, { cell: { frame: lower } }: Entry): number {
  return (lower.top - upper.top - upper.height) / getFontSize(upper);
}
