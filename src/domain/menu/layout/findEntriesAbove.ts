import type { Frame } from '../recognizedPage';
import type { Entry } from './entry';
import { NEIGHBOR_COUNT } from './textBox';

/** Maps each entry that passes `isIncluded`, from the top of the page down, to the entries above it, nearest first. */
export function findEntriesAbove(entries: Entry[], isIncluded: (entry: Entry) => boolean): Map<Entry, Entry[]> {
  const entriesAboveByEntry = new Map<Entry, Entry[]>();
  if (entries.some(isIncluded)) {
    const sortedEntries = [...entries].sort((first, second) => first.cell.frame.top - second.cell.frame.top);
    sortedEntries.forEach((entry, index) => {
      if (isIncluded(entry)) {
        const neighbors = sortedEntries.slice(Math.max(index - NEIGHBOR_COUNT, 0), index).reverse();
        entriesAboveByEntry.set(
          entry,
          neighbors.filter(({ cell }) => isAbove(cell.frame, entry.cell.frame)),
        );
      }
    });
  }
  return entriesAboveByEntry;
}

function isAbove(upper: Frame, lower: Frame): boolean {
  return (
    upper.left < lower.left + lower.width &&
    lower.left < upper.left + upper.width &&
    upper.top + upper.height / 2 < lower.top
  );
}
