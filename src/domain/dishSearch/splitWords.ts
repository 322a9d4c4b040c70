import { normalizeSearchText } from '../search/searchText';

// An apostrophe is no separator: "Xi’an" and "Tso’s" are one word each.
const WORD_SEPARATORS = /[\s&()+,./;_、\u2010-\u2015-]+/;
const NORMALIZED_WORD = /^[a-z]+$/;
const STOP_WORDS = ['and', 'in', 'of', 'on', 'or', 'style', 'the', 'with'];

/** Returns the normalised words of `text`, without stop words. */
export function splitWords(text: string): string[] {
  const words = NORMALIZED_WORD.test(text) ? [text] : text.split(WORD_SEPARATORS).map(normalizeSearchText);
  return words.filter(word => word !== '' && !STOP_WORDS.includes(word));
}

export function isStopWordPrefix(text: string): boolean {
  return STOP_WORDS.some(word => word.startsWith(text));
}
