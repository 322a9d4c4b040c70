import { countIdeographs } from '../menu/countIdeographs';
import type { DishSearchIndex } from './buildDishSearchIndex';
import { addRank, intersectMatches, NO_MATCHES, RANKS, unionMatches, type Matches } from './matches';
import { matchNames } from './matchNames';
import { createQueryWord, isUnknownWord, listInflections, type QueryWord } from './queryWords';
import { isStopWordPrefix } from './splitWords';

// "egg" is not yet a search for "eggplant".
const MIN_SYNONYM_PREFIX_LENGTH = 4;
// Nearly every description has a word that starts with a given letter or two.
const MIN_DESCRIPTION_WORD_LENGTH = 3;

/** Matches the dishes that have every word, in any order. Two adjacent words may also match as one: "clay pot". */
export function matchEnglish(searchIndex: DishSearchIndex, words: readonly QueryWord[]): Matches {
  let matches = searchIndex.allMatches;
  let matchesBeforePreviousWord = NO_MATCHES;
  words.forEach((word, wordIndex) => {
    const previousWord = words[wordIndex - 1];
    const compound = previousWord && joinWords(previousWord, word, searchIndex.vocabulary);
    const compoundMatches =
      compound && !isUnknownWord(compound)
        ? narrowBySynonyms(searchIndex, matchesBeforePreviousWord, compound)
        : NO_MATCHES;
    matchesBeforePreviousWord = matches;
    matches = unionMatches(narrowBySynonyms(searchIndex, matches, word), compoundMatches);
    // "pork wi" keeps the results of "pork" on its way to "pork with".
    if (previousWord && word.isPrefix && isStopWordPrefix(word.text)) {
      matches = unionMatches(matches, addRank(matchesBeforePreviousWord, RANKS.fragment));
    }
  });

  const wholeNameMatches = new Map<number, number>();
  matches.forEach((rank, dishIndex) => {
    if (rank === searchIndex.nameWordCounts[dishIndex]) {
      wholeNameMatches.set(dishIndex, RANKS.wholeName);
    }
  });
  return unionMatches(matches, wholeNameMatches);
}

function joinWords(first: QueryWord, second: QueryWord, vocabulary: ReadonlySet<string>): QueryWord {
  const compound = createQueryWord(first.text + second.text, second.isPrefix, vocabulary);
  const spellings = first.spellings.flatMap(prefix => second.spellings.map(suffix => prefix + suffix));
  return { ...compound, spellings: compound.spellings.concat(spellings.filter(word => vocabulary.has(word))) };
}

/** Keeps the `candidates` that have `word` or one of its synonyms. */
function narrowBySynonyms(searchIndex: DishSearchIndex, candidates: Matches, word: QueryWord): Matches {
  const { chineseNames, phrasesBySynonym, vocabulary } = searchIndex;
  if (candidates.size === 0) {
    return NO_MATCHES;
  }

  function narrowByPhrase(phrase: string): Matches {
    return countIdeographs(phrase) > 0
      ? intersectMatches(matchNames(chineseNames, phrase), candidates)
      : phrase
          .split(' ')
          .reduce(
            (matches, text) => narrowByWord(searchIndex, matches, createQueryWord(text, false, vocabulary)),
            candidates,
          );
  }

  const synonyms = word.spellings.concat(word.text.length < MIN_SYNONYM_PREFIX_LENGTH ? [] : word.completions);
  const phrases = new Set(synonyms.flatMap(synonym => phrasesBySynonym.get(synonym) ?? []));
  return [...phrases].map(narrowByPhrase).reduce(unionMatches, narrowByWord(searchIndex, candidates, word));
}

/** Keeps the `candidates` that have `word` in their name, category or description. */
function narrowByWord(searchIndex: DishSearchIndex, candidates: Matches, word: QueryWord): Matches {
  const { descriptions, dishIndexesByCategoryWord, dishIndexesByNameWord } = searchIndex;
  const { text, isPrefix, spellings, completions } = word;
  // 0 means no match. The worst rank is set first, so that a better one overwrites it.
  const wordRanks = new Uint8Array(descriptions.length);
  const setRank = (dishIndexes: readonly number[] | undefined, rank: number) =>
    dishIndexes?.forEach(dishIndex => (wordRanks[dishIndex] = rank));
  spellings.concat(completions).forEach(key => setRank(dishIndexesByCategoryWord.get(key), RANKS.description));
  completions.forEach(key => setRank(dishIndexesByNameWord.get(key), RANKS.partOfName));
  spellings.forEach(key => setRank(dishIndexesByNameWord.get(key), RANKS.wholeWord));

  const inflections = listInflections(text);
  // `text` is normalised, so it has no metacharacters. Every inflection starts with `stem`, which is cheaper to find.
  const pattern = new RegExp(`\\b(?:${inflections.join('|')}${isPrefix ? `|${text}\\w*` : ''})\\b`, 'y');
  const stem = text.replace(/(...)(?:ies|ed|es|[esy])$/, '$1');
  const searchesDescriptions = text.length >= MIN_DESCRIPTION_WORD_LENGTH;
  const matches = new Map<number, number>();
  candidates.forEach((rank, dishIndex) => {
    const wordRank = wordRanks[dishIndex];
    const description = descriptions[dishIndex];
    if (wordRank) {
      matches.set(dishIndex, rank + wordRank);
    } else if (searchesDescriptions && description?.includes(stem) && matchesAtStem(description, stem, pattern)) {
      matches.set(dishIndex, rank + RANKS.description);
    }
  });
  return matches;
}

/** Tries the sticky `pattern` only where `stem` occurs, because an interpreted regular expression scans slowly. */
function matchesAtStem(text: string, stem: string, pattern: RegExp): boolean {
  for (let index = text.indexOf(stem); index !== -1; index = text.indexOf(stem, index + 1)) {
    pattern.lastIndex = index;
    if (pattern.test(text)) {
      return true;
    }
  }
  return false;
}
