import { normalizeSearchText } from '../search/searchText';
import type { DishSearchIndex } from './buildDishSearchIndex';
import { matchEnglish } from './matchEnglish';
import { intersectMatches, NO_MATCHES, unionMatches, type Matches, type MatchResult } from './matches';
import { matchNames, matchNamesWithTypo } from './matchNames';
import { correctWord, createQueryWord, isUnknownWord, type QueryWord } from './queryWords';
import { splitWords } from './splitWords';

// A shorter query is one typo away from too many names.
const MIN_CORRECTED_PINYIN_LENGTH = 5;
// Each correction costs a pass over the vocabulary.
const MAX_CORRECTED_WORD_COUNT = 4;

/** Matches `text` as English and as pinyin, and allows a typo only when nothing matches without one. */
export function matchLatin(searchIndex: DishSearchIndex, text: string): MatchResult {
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

  const englishMatches = matchEnglishWithTypo(searchIndex, words);
  const mayBePinyin = pinyin.length >= MIN_CORRECTED_PINYIN_LENGTH && (words.length === 1 || englishMatches.size === 0);
  const pinyinMatches = mayBePinyin ? matchNamesWithTypo(pinyinNames, pinyin) : NO_MATCHES;
  return { matches: unionMatches(englishMatches, pinyinMatches), isApproximate: true };
}

function matchEnglishWithTypo(searchIndex: DishSearchIndex, words: readonly QueryWord[]): Matches {
  // When every word is known, the typo has made another real word: "beer noodles".
  const suspectWords = words.some(isUnknownWord) ? words.filter(isUnknownWord) : words;
  if (suspectWords.length > MAX_CORRECTED_WORD_COUNT) {
    return NO_MATCHES;
  }
  const correctedWords = words.map(word =>
    suspectWords.includes(word) ? correctWord(word, searchIndex.vocabulary) : word,
  );
  return matchEnglish(searchIndex, correctedWords);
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
