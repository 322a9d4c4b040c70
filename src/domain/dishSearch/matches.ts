/**
 * A lower rank is listed first. The ranks of a query's words add up, so a sum below `partOfName` is the number of
 * whole words matched.
 */
export const RANKS = { wholeName: 0, wholeWord: 1, partOfName: 20, partOfAlias: 30, description: 40, fragment: 50 };

/** The rank of each matching dish, keyed by its index in `DishSearchIndex.dishes`. */
export type Matches = ReadonlyMap<number, number>;

export interface MatchResult {
  matches: Matches;
  isApproximate: boolean;
}

export const NO_MATCHES: Matches = new Map();

/** Keeps the best rank of each dish. */
export function unionMatches(first: Matches, second: Matches): Matches {
  if (first.size > second.size) {
    return unionMatches(second, first);
  }
  if (first.size === 0) {
    return second;
  }
  const union = new Map(second);
  first.forEach((rank, dishIndex) => union.set(dishIndex, Math.min(rank, second.get(dishIndex) ?? rank)));
  return union;
}

export function intersectMatches(first: Matches, second: Matches): Matches {
  const intersection = new Map<number, number>();
  first.forEach((firstRank, dishIndex) => {
    const secondRank = second.get(dishIndex);
    if (secondRank !== undefined) {
      intersection.set(dishIndex, firstRank + secondRank);
    }
  });
  return intersection;
}

export function addRank(matches: Matches, addedRank: number): Matches {
  const rerankedMatches = new Map<number, number>();
  matches.forEach((rank, dishIndex) => rerankedMatches.set(dishIndex, rank + addedRank));
  return rerankedMatches;
}
