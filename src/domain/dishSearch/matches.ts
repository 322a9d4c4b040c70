/** A lower rank is listed first. The ranks of a query's words add up. */
export const RANKS = {
  wholeName: 0,
  englishWord: 1,
  englishPrefix: 2,
  partOfName: 3,
  partOfAlias: 4,
  description: 5,
  partOfSyllable: 6,
} as const;

/** The rank of each matching dish, keyed by its index in `DishSearchIndex.dishes`. */
export type Matches = ReadonlyMap<number, number>;

export const NO_MATCHES: Matches = new Map();

/** Keeps the best rank of each dish. */
export function unionMatches(matchesList: readonly Matches[]): Matches {
  const [largest = NO_MATCHES, ...others] = matchesList
    .filter(matches => matches.size > 0)
    .sort((first, second) => second.size - first.size);
  if (others.length === 0) {
    return largest;
  }
  const union = new Map(largest);
  for (const matches of others) {
    matches.forEach((rank, dishIndex) => union.set(dishIndex, Math.min(rank, union.get(dishIndex) ?? rank)));
  }
  return union;
}

export function intersectMatches(first: Matches, second: Matches): Matches {
  if (first.size > second.size) {
    return intersectMatches(second, first);
  }
  const intersection = new Map<number, number>();
  first.forEach((firstRank, dishIndex) => {
    const secondRank = second.get(dishIndex);
    if (secondRank !== undefined) {
      intersection.set(dishIndex, firstRank + secondRank);
    }
  });
  return intersection;
}
