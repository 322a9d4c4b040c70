import { attachEntry, endsLikeDishName, hasPrice, isItemName, isProse, type Entry } from './entry';

/** Gives a name the note or translation that follows its price on the same line: "凉皮 12元（含花生）". */
export function attachTrailingNotes(lineEntries: Entry[]): void {
  lineEntries.forEach((entry, index) => {
    const previous = lineEntries[index - 1];
    const isUnclaimedText = entry.name && !entry.owner && !hasPrice(entry);
    if (previous && isUnclaimedText && isItemName(previous) && isProse(entry) && !endsLikeDishName(entry)) {
      attachEntry(entry, previous);
    }
  });
}
