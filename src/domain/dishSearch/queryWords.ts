import { startsWithOneTypo } from './startsWithOneTypo';

export interface QueryWord {
  text: string;
  /** The last word of a query may be unfinished. */
  isPrefix: boolean;
  /** The vocabulary words that `text` stands for. */
  spellings: readonly string[];
  /** The vocabulary words that an unfinished `text` may become. */
  completions: readonly string[];
}

// Shorter text is one typo away from too many words.
const MIN_CORRECTED_WORD_LENGTH = 3;
const MIN_CORRECTED_PREFIX_LENGTH = 5;

// Plurals and participles, in both directions. A stem has three letters, which keeps "fries" apart from "fry".
const INFLECTION_RULES: readonly [RegExp, string][] = [
  [/(..[^s])$/, '$1s'],
  [/(..[^s])s$/, '$1'],
  [/(..[hiosx])$/, '$1es'],
  [/(..[hiosx])es$/, '$1'],
  [/(...)y$/, '$1ies'],
  [/(...)ies$/, '$1y'],
  [/(..[^e])e?$/, '$1ed'],
  [/(...)ed$/, '$1'],
];

export function createQueryWord(text: string, isPrefix: boolean, vocabulary: ReadonlySet<string>): QueryWord {
  return {
    text,
    isPrefix,
    spellings: listInflections(text).filter(word => vocabulary.has(word)),
    completions: isPrefix ? [...vocabulary].filter(word => word.startsWith(text)) : [],
  };
}

export function isUnknownWord({ spellings, completions }: QueryWord): boolean {
  return spellings.length === 0 && completions.length === 0;
}

/** Returns `queryWord` with every vocabulary word that is at most one typo away. */
export function correctWord(queryWord: QueryWord, vocabulary: ReadonlySet<string>): QueryWord {
  const { text, isPrefix, completions } = queryWord;
  if (text.length < MIN_CORRECTED_WORD_LENGTH) {
    return queryWord;
  }
  // One typo leaves one of the first two letters among the first two, which rules out most words cheaply.
  const [firstLetter, secondLetter] = text;
  const candidates = [...vocabulary].filter(
    word =>
      (word[0] === firstLetter || word[0] === secondLetter || word[1] === firstLetter || word[1] === secondLetter) &&
      startsWithOneTypo(word, text),
  );
  const corrections = candidates.filter(word => startsWithOneTypo(`${word}\n`, `${text}\n`));
  return {
    ...queryWord,
    spellings: [...new Set([text, ...corrections].flatMap(listInflections))].filter(word => vocabulary.has(word)),
    completions: isPrefix && text.length >= MIN_CORRECTED_PREFIX_LENGTH ? candidates : completions,
  };
}

/** Includes `word` itself, and forms that are not English. */
export function listInflections(word: string): string[] {
  return [...new Set([word, ...INFLECTION_RULES.map(([pattern, replacement]) => word.replace(pattern, replacement))])];
}
