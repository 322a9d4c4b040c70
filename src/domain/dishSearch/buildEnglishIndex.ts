import type { Course, Dish } from '../menu/dictionary';
import { ENGLISH_SYNONYMS } from './englishSynonyms';
import { isStopWord, splitWords } from './splitWords';

export interface EnglishIndex {
  dishIndexesByNameWord: ReadonlyMap<string, readonly number[]>;
  /** The cuisine and the course count as part of the description. */
  dishIndexesByDescriptionWord: ReadonlyMap<string, readonly number[]>;
  nameWordCounts: Uint8Array;
  /** A key of two words has no space, so "bok choy" and "bokchoy" share it. */
  phrasesBySynonym: ReadonlyMap<string, readonly string[]>;
  /** Every word of the dishes and the synonyms. */
  vocabulary: ReadonlySet<string>;
}

// As search words, these would list every tea under "coffee" and every egg dish under "tofu".
const MIXED_COURSES: readonly Course[] = ['tea_coffee', 'tofu_egg'];

export function buildEnglishIndex(dishes: readonly Dish[]): EnglishIndex {
  const dishIndexesByNameWord = indexWords(dishes.map(dish => dish.en));
  const dishIndexesByDescriptionWord = indexWords(
    dishes.map(dish => `${dish.description} ${dish.cuisine} ${MIXED_COURSES.includes(dish.course) ? '' : dish.course}`),
  );
  const nameWordCounts = new Uint8Array(dishes.length);
  dishIndexesByNameWord.forEach(dishIndexes => {
    dishIndexes.forEach(dishIndex => {
      nameWordCounts[dishIndex] = (nameWordCounts[dishIndex] ?? 0) + 1;
    });
  });
  const phrasesBySynonym = new Map(
    Object.entries(ENGLISH_SYNONYMS).map(([synonym, phrases]) => [synonym.replace(' ', ''), phrases]),
  );
  const vocabulary = new Set([
    ...dishIndexesByNameWord.keys(),
    ...dishIndexesByDescriptionWord.keys(),
    ...phrasesBySynonym.keys(),
    ...Object.keys(ENGLISH_SYNONYMS).flatMap(synonym => synonym.split(' ')),
  ]);
  return {
    dishIndexesByNameWord,
    dishIndexesByDescriptionWord,
    nameWordCounts,
    phrasesBySynonym,
    vocabulary,
  };
}

function indexWords(texts: readonly string[]): Map<string, number[]> {
  const textIndexesByToken = new Map<string, number[]>();
  texts.forEach((text, textIndex) => {
    text.split(' ').forEach(token => {
      const textIndexes = textIndexesByToken.get(token);
      if (textIndexes) {
        textIndexes.push(textIndex);
      } else {
        textIndexesByToken.set(token, [textIndex]);
      }
    });
  });
  // Normalising is the slow step, so it runs once for each distinct token.
  const textIndexesByWord = new Map<string, number[]>();
  textIndexesByToken.forEach((textIndexes, token) => {
    splitWords(token).forEach(word => {
      if (!isStopWord(word)) {
        textIndexesByWord.set(word, textIndexesByWord.get(word)?.concat(textIndexes) ?? textIndexes);
      }
    });
  });
  return textIndexesByWord;
}
