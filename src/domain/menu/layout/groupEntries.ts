import type { MenuIndex } from '../buildMenuIndex';
import { addNearbyIngredients } from './addNearbyIngredients';
import { attachDescriptions } from './attachDescriptions';
import { attachLeadingPrices } from './attachLeadingPrices';
import { attachPricesBelow } from './attachPricesBelow';
import { attachRowPrices } from './attachRowPrices';
import { attachTrailingNotes } from './attachTrailingNotes';
import type { Entry } from './entry';
import { getFontSize } from './textBox';

/** Sets the `owner` of each price and description, and returns the entries in reading order. */
export function groupEntries(entriesByLine: Entry[][], menuIndex: MenuIndex): Entry[] {
  const entries = entriesByLine.flat();
  // Cards go first, or the category list on their left would claim their prices.
  attachPricesBelow(entries, isOrderingCard);
  attachRowPrices(entries);
  entriesByLine.forEach(attachLeadingPrices);
  attachPricesBelow(entries);
  entriesByLine.forEach(attachTrailingNotes);
  attachDescriptions(entries);
  addNearbyIngredients(entries, menuIndex);
  return entries;
}

/** Ordering apps print the currency sign first, flush with the name. */
function isOrderingCard({ cell: price }: Entry, { cell: name }: Entry): boolean {
  return /^\D/.test(price.line.text) && Math.abs(price.frame.left - name.frame.left) <= getFontSize(name.frame) / 2;
}
