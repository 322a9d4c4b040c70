import { startsWithOneTypo } from './startsWithOneTypo';

export interface QueryWord {
  text: string;
  /** The vocabulary words that `text` stands for, in the singular and the plural. */
  spellings: readonly string[];
  /** The vocabulary words that `text` may become. Only the last word of a query has any. */
  completions: readonly string[];
}

// Shorter text is one typo away from too many words.
const MIN_CORRECTED_WORD_LENGTH = 3;
const MIN_CORRECTED_PREFIX_LENGTH = 5;

export function expandWords(words: readonly string[], vocabulary: ReadonlySet<string>): QueryWord[] {
  return words.map((text, wordIndex) => ({
    text,
    spellings: listInflections(text, vocabulary),
    completions: wordIndex === words.length - 1 ? [...vocabulary].filter(word => word.startsWith(text)) : [],
  }));
}

export function isUnknownWord({ spellings, completions }: QueryWord): boolean {
  return spellings.length === 0 && completions.length === 0;
}

/** Returns `queryWord` with every vocabulary word that is at most one typo away. */
export function correctWord({ text }: QueryWord, isLastWord: boolean, vocabulary: ReadonlySet<string>): QueryWord {
  const wholeWord = `${text}\n`;
  const candidates = [...vocabulary].filter(
    // One typo leaves one of the first two letters among the first two.
    word =>
      (word[0] === text[0] || word[1] === text[1] || word[0] === text[1] || word[1] === text[0]) &&
      startsWithOneTypo(word, text),
  );
  const corrections =
    text.length < MIN_CORRECTED_WORD_LENGTH
      ? [text]
      : candidates.filter(word => startsWithOneTypo(`${word}\n`, wholeWord));
  return {
    text,
    spellings: [...new Set(corrections.flatMap(word => listInflections(word, vocabulary)))],
    completions: isLastWord && text.length >= MIN_CORRECTED_PREFIX_LENGTH ? candidates : [],
  };
}

export function listInflections(word: string, vocabulary: ReadonlySet<string>): string[] {
  // The three letters before "ies" and "y" keep "fries" apart from "fry".
  const inflections = word.endsWith('s')
    ? [word.replace(/(..[^s])s$/, '$1'), word.replace(/(..[hiosx])es$/, '$1'), word.replace(/(...)ies$/, '$1y')]
    : [word.replace(/(...)$/, '$1s'), word.replace(/(...)y$/, '$1ies')];
  return [...new Set([word, word.replace(/(..[hiosx])$/, '$1es'), ...inflections])].filter(inflection =>
    vocabulary.has(inflection),
  );
}
