import type { Course, Dish } from '../menu/dictionary';
import { ENGLISH_SYNONYMS } from './englishSynonyms';
import type { Matches } from './matches';
import { splitWords } from './splitWords';

export interface EnglishIndex {
  /** Every dish at rank 0, for the first word of a query to narrow. */
  allMatches: Matches;
  dishIndexesByNameWord: ReadonlyMap<string, readonly number[]>;
  /** A category is a cuisine or a course. */
  dishIndexesByCategoryWord: ReadonlyMap<string, readonly number[]>;
  /** Lower case. They are scanned, because indexing their words would double the time to build the index. */
  descriptions: readonly string[];
  nameWordCounts: readonly number[];
  /** A key of two words has no space, so "bok choy" and "bokchoy" share it. */
  phrasesBySynonym: ReadonlyMap<string, readonly string[]>;
  /** Every word of the names, categories and synonyms. */
  vocabulary: ReadonlySet<string>;
}

// As search words, these would list every tea under "coffee" and every egg dish under "tofu".
const MIXED_COURSES: readonly Course[] = ['tea_coffee', 'tofu_egg'];

export function buildEnglishIndex(dishes: readonly Dish[]): EnglishIndex {
  const names = indexWords(dishes, dish => dish.en.toLowerCase().replaceAll('-', ' ').split(' '));
  const categories = indexWords(dishes, ({ cuisine, course }) =>
    MIXED_COURSES.includes(course) ? [cuisine] : [cuisine, course],
  );
  const phrasesBySynonym = new Map(
    Object.entries(ENGLISH_SYNONYMS).map(([synonym, phrases]) => [synonym.replace(' ', ''), phrases]),
  );
  const allMatches = new Map<number, number>();
  dishes.forEach((_dish, dishIndex) => allMatches.set(dishIndex, 0));
  return {
    allMatches,
    dishIndexesByNameWord: names.dishIndexesByWord,
    dishIndexesByCategoryWord: categories.dishIndexesByWord,
    descriptions: dishes.map(dish => dish.description.toLowerCase()),
    nameWordCounts: names.wordCounts,
    phrasesBySynonym,
    vocabulary: new Set([
      ...names.dishIndexesByWord.keys(),
      ...categories.dishIndexesByWord.keys(),
      ...phrasesBySynonym.keys(),
      ...Object.keys(ENGLISH_SYNONYMS).flatMap(synonym => synonym.split(' ')),
    ]),
  };
}

function indexWords(dishes: readonly Dish[], getTokens: (dish: Dish) => readonly string[]) {
  const dishIndexesByWord = new Map<string, number[]>();
  // `splitWords` is the slow step, so it runs once for each distinct token.
  const postingListsByToken = new Map<string, number[][]>();

  function addToken(token: string): number[][] {
    const postingLists = splitWords(token).map(word => {
      const dishIndexes = dishIndexesByWord.get(word) ?? [];
      dishIndexesByWord.set(word, dishIndexes);
      return dishIndexes;
    });
    postingListsByToken.set(token, postingLists);
    return postingLists;
  }

  const wordCounts = dishes.map((dish, dishIndex) =>
    getTokens(dish).reduce((wordCount, token) => {
      const postingLists = postingListsByToken.get(token) ?? addToken(token);
      postingLists.forEach(dishIndexes => dishIndexes.push(dishIndex));
      return wordCount + postingLists.length;
    }, 0),
  );
  return { dishIndexesByWord, wordCounts };
}
