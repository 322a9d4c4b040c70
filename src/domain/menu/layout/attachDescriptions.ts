import { countIdeographs } from '../countIdeographs';
import {
  attachEntry,
  getVerticalGap,
  hasPrice,
  hasSmallerFont,
  isItemName,
  isProse,
  MAX_ITEM_HEIGHT,
  type Entry,
} from './entry';
import { findEntriesAbove } from './findEntriesAbove';

// In font sizes of the line above.
const MAX_LINE_GAP = 1;

/** Gives a name the description or translation that is printed under it in a smaller font. */
export function attachDescriptions(entries: Entry[]): void {
  const isDescription = (entry: Entry) => entry.name !== null && entry.owner === null && isProse(entry);
  findEntriesAbove(entries, isDescription).forEach(([entryAbove], description) => {
    const owner = entryAbove?.owner ?? entryAbove;
    if (
      entryAbove &&
      owner &&
      getVerticalGap(entryAbove, description) <= MAX_LINE_GAP &&
      canDescribe(description, owner)
    ) {
      attachEntry(description, owner);
    }
  });
}

function canDescribe(description: Entry, owner: Entry): boolean {
  const isDishName =
    isItemName(owner) && !isProse(owner) && !owner.name.segments.some(({ kind }) => kind === 'heading');
  // A bilingual menu may print the price beside the English. Any other line with a price is an item.
  const isSeparateItem = hasPrice(description) && (hasPrice(owner) || countIdeographs(description.cell.text) > 0);
  return (
    isDishName &&
    !isSeparateItem &&
    hasSmallerFont(description, owner) &&
    getVerticalGap(owner, description) <= MAX_ITEM_HEIGHT
  );
}
