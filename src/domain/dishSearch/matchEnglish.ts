import { countIdeographs } from '../menu/countIdeographs';
import type { DishSearchIndex } from './buildDishSearchIndex';
import { intersectMatches, NO_MATCHES, RANKS, unionMatches, type Matches } from './matches';
import { matchNames } from './matchNames';
import { listInflections, type QueryWord } from './queryWords';

// "egg" is not yet a search for "eggplant".
const MIN_SYNONYM_PREFIX_LENGTH = 4;

/** Matches the dishes that have every word, in any order. Two adjacent words may also match as one: "clay pot". */
export function matchEnglish(searchIndex: DishSearchIndex, words: readonly QueryWord[]): Matches {
  // Element N holds the dishes that match words 0 to N.
  const matchesByWordIndex: Matches[] = [];

  function narrowMatches(wordIndex: number, word: QueryWord): Matches {
    const matches = matchesByWordIndex[wordIndex];
    if (matches === undefined) {
      return matchWord(searchIndex, word);
    }
    return matches.size === 0 ? matches : intersectMatches(matches, matchWord(searchIndex, word));
  }

  words.forEach((word, wordIndex) => {
    const previousWord = words[wordIndex - 1];
    const compoundMatches = previousWord
      ? narrowMatches(wordIndex - 2, joinWords(previousWord, word, searchIndex.vocabulary))
      : NO_MATCHES;
    matchesByWordIndex.push(unionMatches([narrowMatches(wordIndex - 1, word), compoundMatches]));
  });

  const matches = new Map<number, number>();
  matchesByWordIndex.at(-1)?.forEach((rank, dishIndex) => {
    const isWholeName =
      rank === words.length * RANKS.englishWord && searchIndex.nameWordCounts[dishIndex] === words.length;
    matches.set(dishIndex, isWholeName ? RANKS.wholeName : rank);
  });
  return matches;
}

function joinWords(first: QueryWord, second: QueryWord, vocabulary: ReadonlySet<string>): QueryWord {
  const listCompounds = (suffixes: readonly string[]) =>
    first.spellings.flatMap(prefix => suffixes.map(suffix => prefix + suffix).filter(word => vocabulary.has(word)));
  return {
    text: first.text + second.text,
    spellings: listCompounds(second.spellings),
    completions: listCompounds(second.completions),
  };
}

function matchWord(searchIndex: DishSearchIndex, { text, spellings, completions }: QueryWord): Matches {
  const synonyms = text.length < MIN_SYNONYM_PREFIX_LENGTH ? spellings : spellings.concat(completions);
  const phrases = new Set(synonyms.flatMap(synonym => searchIndex.phrasesBySynonym.get(synonym) ?? []));
  return unionMatches([
    lookUpWords(searchIndex, spellings, completions),
    ...[...phrases].map(phrase => matchPhrase(searchIndex, phrase)),
  ]);
}

function matchPhrase(searchIndex: DishSearchIndex, phrase: string): Matches {
  if (countIdeographs(phrase) > 0) {
    return matchNames(searchIndex.chineseNames, phrase);
  }
  return phrase
    .split(' ')
    .map(word => lookUpWords(searchIndex, listInflections(word, searchIndex.vocabulary), []))
    .reduce(intersectMatches);
}

function lookUpWords(
  { dishIndexesByNameWord, dishIndexesByDescriptionWord }: DishSearchIndex,
  spellings: readonly string[],
  completions: readonly string[],
): Matches {
  const matches = new Map<number, number>();
  const setRank = (dishIndexes: readonly number[] | undefined, rank: number) =>
    dishIndexes?.forEach(dishIndex => matches.set(dishIndex, rank));
  // Worst rank first, so that a better one overwrites it.
  new Set(spellings.concat(completions)).forEach(word =>
    setRank(dishIndexesByDescriptionWord.get(word), RANKS.description),
  );
  completions.forEach(word => setRank(dishIndexesByNameWord.get(word), RANKS.englishPrefix));
  spellings.forEach(word => setRank(dishIndexesByNameWord.get(word), RANKS.englishWord));
  return matches;
}
