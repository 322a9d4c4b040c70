import { attachEntry, hasPrice, isItemName, mayDescribe, isWithinItem, type Entry } from './entry';
import { findEntriesAbove } from './findEntriesAbove';

/**
 * Gives a name the unclaimed price under it and the text in between, as on the cards of an ordering app. `canAttach`
 * can refuse a pair.
 */
export function attachPricesBelow(
  entries: Entry[],
  canAttach: (price: Entry, owner: Entry) => boolean = () => true,
): void {
  findEntriesAbove(entries, ({ name, owner, cell }) => !name && !owner && cell.prices.length > 0).forEach(
    (entriesAbove, price) => {
      const previousPriceIndex = entriesAbove.findIndex(hasPrice);
      const card = entriesAbove
        .slice(0, previousPriceIndex < 0 ? undefined : previousPriceIndex)
        .filter(entry => isItemName(entry) && isWithinItem(price, entry));
      const nameIndex = card.findIndex((entry, index) => !describesEntry(entry, card[index + 1]));
      const owner = card[nameIndex];
      if (owner && canAttach(price, owner)) {
        [...card.slice(0, nameIndex), price].forEach(part => attachEntry(part, owner));
      }
    },
  );
}

function describesEntry(entry: Entry, entryAbove: Entry | undefined): boolean {
  return entryAbove !== undefined && mayDescribe(entry, entryAbove);
}
