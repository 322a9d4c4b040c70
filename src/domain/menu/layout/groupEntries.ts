import { attachDescriptions } from './attachDescriptions';
import { attachLeadingPrices } from './attachLeadingPrices';
import { attachPricesBelow } from './attachPricesBelow';
import { attachRowPrices } from './attachRowPrices';
import type { Entry } from './entry';

/** Sets the `owner` of each price and description, and returns the entries in reading order. */
export function groupEntries(entriesByLine: Entry[][]): Entry[] {
  const entries = entriesByLine.flat();
  // An aligned price goes first, or an ordering app's category list, on its left, would claim it.
  attachPricesBelow(entries, { maxIndent: 0.5 });
  attachRowPrices(entries);
  entriesByLine.forEach(attachLeadingPrices);
  attachPricesBelow(entries, { maxIndent: Infinity });
  attachDescriptions(entries);
  return entries;
}
