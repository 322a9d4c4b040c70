import { LETTER_PATTERN } from '../letterPattern';

/** A part of a name between punctuation, with no letter spacing or decoration. */
export interface PhraseText {
  /** The punctuation between the previous phrase and this one. */
  separator: string;
  text: string;
}

const ONLY_IDEOGRAPHS = /^[\u3400-\u9fff]+$/;
// A slash between digits is a fraction.
const PHRASE = /([+&/,、;:。!()[\]【】]*)((?:\d\/\d|[^+&/,、;:。!()[\]【】])*)/g;
// Keeps the space between English words, but not that between the letters of "p e a n u t".
const ENGLISH_WORD_END = /[a-z]{2} (?= *[a-z])/;
const NUMBER = /\d+(?:[.\-~/]\d+)*[°%]?/;
const CONTENT = new RegExp(`${ENGLISH_WORD_END.source}|${NUMBER.source}|${LETTER_PATTERN.source}`, 'g');

export function splitPhrases(normalizedName: string): PhraseText[] {
  if (ONLY_IDEOGRAPHS.test(normalizedName)) {
    return [{ separator: '', text: normalizedName }];
  }
  const phrases: PhraseText[] = [];
  let separator = '';
  for (const [, punctuation = '', body = ''] of normalizedName.matchAll(PHRASE)) {
    separator += punctuation;
    const text = body.match(CONTENT)?.join('');
    if (text) {
      phrases.push({ separator, text });
      separator = '';
    }
  }
  return phrases;
}
