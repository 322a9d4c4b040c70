import { countIdeographs } from '../menu/countIdeographs';
import type { Dish } from '../menu/dictionary';
import { normalizeText } from '../menu/normalizeText';
import { MAX_QUERY_LENGTH, normalizeSearchText } from '../search/searchText';
import type { DishSearchIndex } from './buildDishSearchIndex';
import { matchEnglish } from './matchEnglish';
import { intersectMatches, NO_MATCHES, unionMatches, type Matches } from './matches';
import { matchNames, matchNamesWithTypo } from './matchNames';
import { correctWord, expandWords, isUnknownWord } from './queryWords';
import { splitWords } from './splitWords';

export interface DishSearchResult {
  dishes: readonly Dish[];
  /** No dish matched the query as typed, and `dishes` match it but for a typo. */
  isApproximate: boolean;
}

// A shorter query is one typo away from too many names.
const MIN_CORRECTED_CHINESE_LENGTH = 3;
const MIN_CORRECTED_PINYIN_LENGTH = 5;

/** Returns every dish that matches `query` in English, Chinese or pinyin: best match first, then best known first. */
export function searchDishes(searchIndex: DishSearchIndex, query: string): DishSearchResult {
  const text = normalizeText(query.trim().slice(0, MAX_QUERY_LENGTH), searchIndex);
  if (normalizeSearchText(text) === '') {
    return { dishes: searchIndex.dishes, isApproximate: false };
  }
  const exactMatches = matchExactly(searchIndex, text);
  const matches = exactMatches.size > 0 ? exactMatches : matchWithTypo(searchIndex, text);
  return { dishes: sortByRank(searchIndex.dishes, matches), isApproximate: matches.size > exactMatches.size };
}

function matchExactly(searchIndex: DishSearchIndex, text: string): Matches {
  if (countIdeographs(text) > 0) {
    return matchNames(searchIndex.chineseNames, normalizeSearchText(text));
  }
  const words = expandWords(splitWords(text), searchIndex.vocabulary);
  const matches = unionMatches([
    matchEnglish(searchIndex, words),
    matchNames(searchIndex.pinyinNames, normalizePinyin(text)),
  ]);
  const unknownWords = words.filter(isUnknownWord);
  if (matches.size > 0 || unknownWords.length === 0 || unknownWords.length === words.length) {
    return matches;
  }
  // English mixed with pinyin: "pork baozi".
  return intersectMatches(
    matchEnglish(
      searchIndex,
      words.filter(word => !isUnknownWord(word)),
    ),
    matchNames(searchIndex.pinyinNames, normalizePinyin(unknownWords.map(word => word.text).join(''))),
  );
}

function matchWithTypo(searchIndex: DishSearchIndex, text: string): Matches {
  if (countIdeographs(text) > 0) {
    const name = normalizeSearchText(text);
    return name.length < MIN_CORRECTED_CHINESE_LENGTH ? NO_MATCHES : matchNamesWithTypo(searchIndex.chineseNames, name);
  }
  const words = expandWords(splitWords(text), searchIndex.vocabulary);
  const correctedWords = words.map((word, wordIndex) =>
    isUnknownWord(word) ? correctWord(word, wordIndex === words.length - 1, searchIndex.vocabulary) : word,
  );
  const pinyin = normalizePinyin(text);
  return unionMatches([
    matchEnglish(searchIndex, correctedWords),
    pinyin.length < MIN_CORRECTED_PINYIN_LENGTH ? NO_MATCHES : matchNamesWithTypo(searchIndex.pinyinNames, pinyin),
  ]);
}

/** Drops tone numbers and reads v, the keyboard's ü, as u. */
function normalizePinyin(text: string): string {
  return normalizeSearchText(text)
    .replace(/([a-z])[0-5]/g, '$1')
    .replaceAll('v', 'u');
}

/** A bucket sort, which is linear and keeps the order of `dishes` within a rank. */
function sortByRank(dishes: readonly Dish[], matches: Matches): Dish[] {
  const dishesByRank: Dish[][] = [];
  dishes.forEach((dish, dishIndex) => {
    const rank = matches.get(dishIndex);
    if (rank !== undefined) {
      (dishesByRank[rank] ??= []).push(dish);
    }
  });
  return dishesByRank.flat();
}
