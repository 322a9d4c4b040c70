import { countIdeographs } from '../menu/countIdeographs';
import type { Dish } from '../menu/dictionary';
import { normalizeText } from '../menu/normalizeText';
import { MAX_QUERY_LENGTH, normalizeSearchText } from '../search/searchText';
import type { DishSearchIndex } from './buildDishSearchIndex';
import { intersectMatches, NO_MATCHES, unionMatches, type Matches, type MatchResult } from './matches';
import { matchLatin } from './matchLatin';
import { matchNames, matchNamesWithTypo } from './matchNames';
import { splitWords } from './splitWords';

export interface DishSearchResult {
  dishes: readonly Dish[];
  /** No dish matched the query as typed, and `dishes` match it but for a typo. */
  isApproximate: boolean;
}

// No dish name has more words, and each word costs a pass over the dishes.
const MAX_WORD_COUNT = 12;
// A shorter query is one typo away from too many names.
const MIN_CORRECTED_CHINESE_LENGTH = 3;
const NEGATION = /\b(?:no|non|not|without)\W+\w+|\w+\W+free\b/;

/**
 * Returns every dish that matches `query` in English, Chinese or pinyin: best match first, then best known first.
 * A query past `MAX_QUERY_LENGTH` or `MAX_WORD_COUNT` matches nothing.
 */
export function searchDishes(searchIndex: DishSearchIndex, query: string): DishSearchResult {
  const trimmedQuery = query.trim();
  if (trimmedQuery.length > MAX_QUERY_LENGTH || splitWords(trimmedQuery).length > MAX_WORD_COUNT) {
    return { dishes: [], isApproximate: false };
  }
  const text = normalizeText(trimmedQuery, searchIndex);
  if (normalizeSearchText(text) === '') {
    return { dishes: searchIndex.dishes, isApproximate: false };
  }
  const { matches, isApproximate } =
    countIdeographs(text) > 0 ? matchChinese(searchIndex, text) : matchLatin(searchIndex, text);
  const dishes = filterByNegation(sortByRank(searchIndex.dishes, matches), text);
  return { dishes, isApproximate: isApproximate && dishes.length > 0 };
}

function matchChinese({ allMatches, chineseNames }: DishSearchIndex, text: string): MatchResult {
  const name = normalizeSearchText(text);
  const wordMatches = splitWords(text).reduce(
    (candidates, word) =>
      candidates.size === 0 ? NO_MATCHES : intersectMatches(matchNames(chineseNames, word), candidates),
    allMatches,
  );
  const matches = unionMatches(matchNames(chineseNames, name), wordMatches);
  if (matches.size > 0 || name.length < MIN_CORRECTED_CHINESE_LENGTH) {
    return { matches, isApproximate: false };
  }
  return { matches: matchNamesWithTypo(chineseNames, name), isApproximate: true };
}

/** Keeps the order of `dishes` within a rank. A typed array sorts natively, with no comparator to interpret. */
function sortByRank(dishes: readonly Dish[], matches: Matches): Dish[] {
  const sortKeys: number[] = [];
  matches.forEach((rank, dishIndex) => sortKeys.push(rank * dishes.length + dishIndex));
  return Array.from(new Uint32Array(sortKeys).sort())
    .map(sortKey => dishes[sortKey % dishes.length])
    .filter(dish => dish !== undefined);
}

/** Word by word, "no peanuts" matches noodles with peanuts. A negation therefore has to stand in the name as typed. */
function filterByNegation(dishes: Dish[], text: string): Dish[] {
  const negation = NEGATION.exec(text)?.[0];
  return negation === undefined ? dishes : dishes.filter(dish => dish.en.toLowerCase().includes(negation));
}
