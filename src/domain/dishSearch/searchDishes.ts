import { countIdeographs } from '../menu/countIdeographs';
import type { Dish } from '../menu/dictionary';
import { normalizeText } from '../menu/normalizeText';
import { MAX_QUERY_LENGTH, normalizeSearchText } from '../search/searchText';
import type { DishSearchIndex } from './buildDishSearchIndex';
import { matchEnglish } from './matchEnglish';
import { intersectMatches, NO_MATCHES, unionMatches, type Matches } from './matches';
import { matchNames, matchNamesWithTypo } from './matchNames';
import { correctWord, createQueryWord, isUnknownWord, type QueryWord } from './queryWords';
import { splitWords } from './splitWords';

export interface DishSearchResult {
  dishes: readonly Dish[];
  /** No dish matched the query as typed, and `dishes` match it but for a typo. */
  isApproximate: boolean;
}

interface MatchResult {
  matches: Matches;
  isApproximate: boolean;
}

// No dish name has more words, and each word costs a pass over the dishes.
const MAX_WORD_COUNT = 12;
// A shorter query is one typo away from too many names.
const MIN_CORRECTED_CHINESE_LENGTH = 3;
const MIN_CORRECTED_PINYIN_LENGTH = 5;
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

function matchLatin(searchIndex: DishSearchIndex, text: string): MatchResult {
  const { pinyinNames, vocabulary } = searchIndex;
  const pinyin = normalizePinyin(text);
  const contentWords = splitWords(text);
  // A stop word alone may be the start of another word: "on", "or".
  const words = (contentWords.length > 0 ? contentWords : [normalizeSearchText(text)]).map(
    (word, wordIndex, { length }) => createQueryWord(word, wordIndex === length - 1, vocabulary),
  );
  const unmixedMatches = unionMatches(matchEnglish(searchIndex, words), matchNames(pinyinNames, pinyin));
  const matches = unmixedMatches.size > 0 ? unmixedMatches : matchEnglishWithPinyin(searchIndex, words);
  if (matches.size > 0) {
    return { matches, isApproximate: false };
  }

  // When every word is known, the typo has made another real word: "beer noodles".
  const suspectWords = words.some(isUnknownWord) ? words.filter(isUnknownWord) : words;
  const correctedWords = words.map(word => (suspectWords.includes(word) ? correctWord(word, vocabulary) : word));
  const englishMatches = matchEnglish(searchIndex, correctedWords);
  const mayBePinyin = pinyin.length >= MIN_CORRECTED_PINYIN_LENGTH && (words.length === 1 || englishMatches.size === 0);
  const pinyinMatches = mayBePinyin ? matchNamesWithTypo(pinyinNames, pinyin) : NO_MATCHES;
  return { matches: unionMatches(englishMatches, pinyinMatches), isApproximate: true };
}

/** Reads the words that are not English as pinyin: "pork baozi". */
function matchEnglishWithPinyin(searchIndex: DishSearchIndex, words: readonly QueryWord[]): Matches {
  const englishWords = words.filter(word => !isUnknownWord(word));
  const pinyinWords = words.filter(isUnknownWord).map(word => word.text);
  if (englishWords.length === 0 || pinyinWords.length === 0) {
    return NO_MATCHES;
  }
  const pinyinMatches = matchNames(searchIndex.pinyinNames, normalizePinyin(pinyinWords.join('')));
  return pinyinMatches.size === 0
    ? NO_MATCHES
    : intersectMatches(pinyinMatches, matchEnglish(searchIndex, englishWords));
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

/** Word by word, "no peanuts" matches noodles with peanuts. A negation therefore has to stand in the name as typed. */
function filterByNegation(dishes: Dish[], text: string): Dish[] {
  const negation = NEGATION.exec(text)?.[0];
  return negation === undefined ? dishes : dishes.filter(dish => dish.en.toLowerCase().includes(negation));
}
