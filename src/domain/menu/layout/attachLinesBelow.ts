import { countIdeographs } from '../countIdeographs';
import { isMenuItem } from '../isMenuItem';
import type { Frame } from '../recognizedPage';
import { attachEntry, hasPrice, type Entry } from './entry';
import { getFontSize, NEIGHBOR_COUNT } from './textBox';

// Distances are in font sizes of the name.
const MAX_CARD_HEIGHT = 6;
const MAX_DESCRIPTION_GAP = 1;
const MAX_DESCRIPTION_SIZE = 0.88;
const PROSE = /^\(|^[^(]*[,、:;。!]|[\u3400-\u9fff]{13}/;

/**
 * Gives a name what is printed under it: a translation or description in smaller type and, as in ordering apps and
 * vertical menus, its price.
 */
export function attachLinesBelow(entries: Entry[]): void {
  const sortedEntries = [...entries].sort((first, second) => first.cell.frame.top - second.cell.frame.top);
  sortedEntries.forEach((entry, index) => {
    const isDescription = entry.name && entry.cell.isMeasured && isProse(entry);
    if (entry.owner || (entry.name && !isDescription)) {
      return;
    }
    const entriesAbove = sortedEntries
      .slice(Math.max(index - NEIGHBOR_COUNT, 0), index)
      .filter(other => isAbove(other.cell.frame, entry.cell.frame))
      .reverse();
    if (!isDescription) {
      attachPrice(entry, entriesAbove);
    } else if (entriesAbove[0]) {
      attachDescription(entry, entriesAbove[0]);
    }
  });
}

function isProse({ cell }: Entry): boolean {
  return PROSE.test(cell.text) || countIdeographs(cell.text) === 0;
}

function isAbove(upper: Frame, lower: Frame): boolean {
  return (
    upper.left < lower.left + lower.width &&
    lower.left < upper.left + upper.width &&
    upper.top + upper.height / 2 < lower.top
  );
}

function getGap({ cell: { frame: upper } }: Entry, { cell: { frame: lower } }: Entry): number {
  return (lower.top - upper.top - upper.height) / getFontSize(upper);
}

function isSmaller(entry: Entry, other: Entry): boolean {
  return getFontSize(entry.cell.frame) <= getFontSize(other.cell.frame) * MAX_DESCRIPTION_SIZE;
}

function canOwnLines(entry: Entry): boolean {
  return entry.name !== null && entry.owner === null && isMenuItem(entry.name, hasPrice(entry));
}

function attachDescription(description: Entry, entryAbove: Entry): void {
  const owner = entryAbove.owner ?? entryAbove;
  const isName = canOwnLines(owner) && !isProse(owner) && !owner.name?.segments.some(({ kind }) => kind === 'heading');
  const isClose =
    getGap(entryAbove, description) <= MAX_DESCRIPTION_GAP && getGap(owner, description) <= MAX_CARD_HEIGHT;
  // A bilingual menu may print the price beside the English. Any other line with a price is an item.
  const isSeparateItem = hasPrice(description) && (hasPrice(owner) || countIdeographs(description.cell.text) > 0);
  if (isName && isClose && !isSeparateItem && isSmaller(description, owner)) {
    attachEntry(description, owner);
  }
}

/** `entriesAbove` is nearest first. The name is the largest text since the previous price. */
function attachPrice(price: Entry, entriesAbove: Entry[]): void {
  const cardEnd = entriesAbove.findIndex(entry => hasPrice(entry));
  const card = entriesAbove
    .slice(0, cardEnd < 0 ? undefined : cardEnd)
    .filter(entry => canOwnLines(entry) && getGap(entry, price) <= MAX_CARD_HEIGHT);
  let owner = card[0];
  for (const entry of card.slice(1)) {
    // A dictionary dish is never taken for the description of the heading above it.
    if (owner && !owner.name?.item.dish && (isSmaller(owner, entry) || isProse(owner))) {
      owner = entry;
    } else {
      break;
    }
  }
  if (owner) {
    for (const part of [...card.slice(0, card.indexOf(owner)), price]) {
      attachEntry(part, owner);
    }
  }
}
