import { normalizeSearchText } from '../search/searchText';

// An apostrophe is no separator: "Xi’an" and "Tso’s" are one word each.
const WORD_SEPARATORS = /[\s&()+,./;_，、\u2010-\u2015-]+/;
const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'n', 'of', 'on', 'or', 'style', 'the', 'w', 'with']);

/** Returns the normalised words of `text`. Stop words are dropped unless `text` has no other word. */
export function splitWords(text: string): string[] {
  const words = text
    .split(WORD_SEPARATORS)
    .map(normalizeSearchText)
    .filter(word => word !== '');
  const contentWords = words.filter(word => !isStopWord(word));
  return contentWords.length > 0 ? contentWords : words;
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}
