import { hasPrice, isItemName, type Entry } from './entry';

/**
 * A line that starts with an unclaimed price and ends with an unpriced name prints each price before its name:
 * "¥18 凉皮 ¥12 肉夹馍". Moves the prices of such a line one name to the right.
 */
export function attachLeadingPrices(lineEntries: Entry[]): void {
  const first = lineEntries[0];
  const last = lineEntries.at(-1);
  if (first && last && !first.name && !first.owner && !hasPrice(last) && isItemName(last)) {
    const prices = lineEntries.map(({ cell }) => cell.prices);
    lineEntries.forEach(({ cell }, index) => {
      cell.prices = prices[index - 1] ?? [];
    });
  }
}
