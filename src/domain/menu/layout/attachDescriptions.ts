import { countIdeographs } from '../countIdeographs';
import {
  attachEntry,
  endsLikeDishName,
  getVerticalGap,
  hasPrice,
  hasSmallerFont,
  isItemName,
  isNote,
  isProse,
  isWithinItem,
  MAX_LINE_GAP,
  type Entry,
} from './entry';
import { findEntriesAbove } from './findEntriesAbove';

/** Gives a name the note under it, or the description or translation that is printed there in a smaller font. */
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
  const isDishName = isItemName(owner) && !isProse(owner) && !hasHeading(owner);
  // 温馨提示：菜品均使用花生油 is about the whole menu.
  const isNotice = hasHeading(description) && isItemName(description);
  // A bilingual menu may print the price beside the English. Any other line with a price is an item.
  const isSeparateItem = hasPrice(description) && (hasPrice(owner) || countIdeographs(description.cell.text) > 0);
  return (
    isDishName &&
    !isNotice &&
    !isSeparateItem &&
    (hasSmallerFont(description, owner) || (isNote(description) && !endsLikeDishName(description))) &&
    isWithinItem(description, owner)
  );
}

function hasHeading({ name }: Entry): boolean {
  return name?.segments.some(({ kind }) => kind === 'heading') ?? false;
}
