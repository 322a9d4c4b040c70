import { countIdeographs } from '../countIdeographs';
import { attachEntry, hasPrice, type Entry } from './entry';
import { estimateRowSlope } from './estimateRowSlope';
import { NEIGHBOR_COUNT } from './textBox';

// Distances are in line heights.
const MAX_ROW_OFFSET = 0.8;
const MAX_PRICE_COLUMN_GAP = 3;
// Anything flatter is a leader line that was read as text.
const MIN_NAME_HEIGHT = 0.35;
// One line height of vertical offset counts as much as this many of horizontal gap.
const ROW_OFFSET_WEIGHT = 12;

/** A price and the nearest entry on its left. */
interface Pair {
  price: Entry;
  neighbor: Entry;
  gap: number;
  offset: number;
}

/** Gives each price that has a box of its own to the name on its left. */
export function attachRowPrices(entries: Entry[]): void {
  if (entries.every(({ name, owner }) => name ?? owner)) {
    return;
  }
  const candidates = entries.filter(entry => !isStrayMark(entry));
  const levelPairs = findPairs(candidates, 0);
  const slope = estimateRowSlope(candidates.map(({ cell }) => cell.frame));
  const tiltedPairs = slope === 0 ? levelPairs : findPairs(candidates, slope);
  const pairs = scoreAlignment(tiltedPairs) > scoreAlignment(levelPairs) ? tiltedPairs : levelPairs;

  // From left to right, so that a price in a second column finds the owner of the first.
  const getLeft = ({ neighbor }: Pair) => neighbor.cell.frame.left;
  pairs.sort((first, second) => getLeft(first) - getLeft(second) || getDistance(first) - getDistance(second));
  for (const { price, neighbor, gap } of pairs) {
    const owner = neighbor.name ? neighbor : neighbor.owner;
    const isNextColumn = neighbor.cell.prices.length > 0 && gap <= MAX_PRICE_COLUMN_GAP;
    if (owner && (isNextColumn || !hasPrice(owner))) {
      attachEntry(price, owner);
    }
  }
}

/** Leader dots and icons are often recognised as a character or two between a name and its price. */
function isStrayMark({ name, cell }: Entry): boolean {
  return name !== null && name.item.dish === null && cell.text.length < 5 && countIdeographs(cell.text) < 2;
}

function findPairs(entries: Entry[], slope: number): Pair[] {
  const nodes = entries
    .map(entry => {
      const { left, top, width, height } = entry.cell.frame;
      return { entry, left, right: left + width, height, middle: top + height / 2 - slope * (left + width / 2) };
    })
    .sort((first, second) => first.middle - second.middle);

  return nodes.flatMap(({ entry: price, left, height, middle }, index) => {
    let nearest: Pair | undefined;
    for (const other of price.name || price.owner
      ? []
      : nodes.slice(Math.max(index - NEIGHBOR_COUNT, 0), index + NEIGHBOR_COUNT)) {
      const offset = Math.abs(other.middle - middle) / height;
      const isOnLeft = other.left < left && other.right < left + height;
      if (offset <= MAX_ROW_OFFSET && isOnLeft && other.height >= height * MIN_NAME_HEIGHT) {
        const pair = { price, neighbor: other.entry, gap: (left - other.right) / height, offset };
        nearest = nearest && getDistance(nearest) <= getDistance(pair) ? nearest : pair;
      }
    }
    return nearest ?? [];
  });
}

function getDistance({ gap, offset }: Pair): number {
  return gap + offset * ROW_OFFSET_WEIGHT;
}

function scoreAlignment(pairs: Pair[]): number {
  return pairs.reduce((score, { offset }) => score + 1 - offset, 0);
}
