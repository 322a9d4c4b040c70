import { countIdeographs } from '../countIdeographs';
import { attachEntry, hasPrice, type Entry } from './entry';

// Distances are in line heights.
const MAX_ROW_OFFSET = 0.8;
const MAX_PRICE_COLUMN_GAP = 3;
// One line height of vertical offset counts as much as this many of horizontal gap.
const ROW_OFFSET_WEIGHT = 12;
// Bounds the search, so that time stays linear in the number of entries.
const MAX_NEIGHBOR_COUNT = 24;

interface Pair {
  price: Entry;
  neighbor: Entry;
  gap: number;
  distance: number;
}

/** Gives each price that has a box of its own to the name on its left. */
export function attachRowPrices(entries: Entry[]): void {
  const sortedEntries = entries
    .filter(
      entry =>
        !entry.name ||
        entry.name.item.matchType === 'exact' ||
        countIdeographs(entry.cell.text) >= 2 ||
        entry.cell.text.length >= 5,
    )
    .map(entry => ({ entry, middle: entry.cell.frame.top + entry.cell.frame.height / 2 }))
    .sort((first, second) => first.middle - second.middle);

  const pairs: Pair[] = [];
  sortedEntries.forEach(({ entry: price, middle }, index) => {
    if (price.name) {
      return;
    }
    const { left, height } = price.cell.frame;
    let nearest: Pair | undefined;
    for (const step of [-1, 1]) {
      for (let count = 1; count <= MAX_NEIGHBOR_COUNT; count++) {
        const other = sortedEntries[index + step * count];
        const offset = other ? Math.abs(other.middle - middle) / height : Infinity;
        if (!other || offset > MAX_ROW_OFFSET) {
          break;
        }
        const gap = (left - other.entry.cell.frame.left - other.entry.cell.frame.width) / height;
        const distance = gap + offset * ROW_OFFSET_WEIGHT;
        if (gap > -1 && other.entry.cell.frame.left < left && distance < (nearest?.distance ?? Infinity)) {
          nearest = { price, neighbor: other.entry, gap, distance };
        }
      }
    }
    if (nearest) {
      pairs.push(nearest);
    }
  });

  // From left to right, so that a price in a second column finds the owner of the first.
  for (const { price, neighbor, gap } of pairs.sort(
    (first, second) =>
      first.neighbor.cell.frame.left - second.neighbor.cell.frame.left || first.distance - second.distance,
  )) {
    const owner = neighbor.name ? neighbor : neighbor.owner;
    const isNextColumn = neighbor.cell.prices.length > 0 && gap <= MAX_PRICE_COLUMN_GAP;
    if (owner && (isNextColumn || !hasPrice(owner))) {
      attachEntry(price, owner);
    }
  }
}
