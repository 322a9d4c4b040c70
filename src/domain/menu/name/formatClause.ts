import { formatList } from '../../text/formatList';
import type { Clause, Word } from './buildClauses';
import { hasWords } from './hasWords';
import { toSingular } from './toSingular';

// Longer fillings follow their form: "noodle soup with …".
const MAX_LEADING_FILLING_COUNT = 2;
const MAX_COMPOUND_WORD_COUNT = 5;
const PREPOSITION = / (?:with|in|over|on|off) |,/;
// Food is "in" these, and "with" any other sauce.
const COOKING_LIQUID = /(?<!dipping )(?:sauce|broth|stock|gravy|curry|chilli oil|wine)$/;
const RICE_BASE = /,? (?:over|on) rice$/;
const LEADING_ADJECTIVE_KINDS: Word['kind'][] = ['marketing', 'place'];

export function formatClause({ connector, adjectives, modifiers, nouns, sauces, bases, portions }: Clause): string {
  const sauce = formatList(sauces);
  const newAdjectives = omitRepeatedAdjectives(
    [...adjectives, ...modifiers],
    joinWords([...listEnglish(nouns), sauce]),
  );
  const food = formatFood(newAdjectives, mergeNouns(nouns));
  const preposition = COOKING_LIQUID.test(sauce) && !food.includes(' in ') ? 'in' : chooseConjunction(food);
  const name = joinWords([food, nouns.length > 0 && sauce !== '' ? preposition : '', sauce]);
  const meal = joinWords([name, ...bases], PREPOSITION.test(name) || bases.length > 1 ? ', ' : ' ');
  const text = joinWords([meal, portions.join(' ')], ', ');
  return text && joinWords([connector, text]);
}

/** Also keeps only the first method: 煎炒 is not "pan-fried stir-fried". */
function omitRepeatedAdjectives(adjectives: Word[], nounText: string): Word[] {
  return adjectives.filter(
    ({ kind, en }, index) =>
      !hasWords(nounText, en) &&
      !adjectives
        .slice(0, index)
        .some(other => hasWords(other.en, en) || (kind === 'method' && other.kind === 'method')),
  );
}

/** Leaves out a noun that its neighbour repeats (面|碱面), and makes one compound of two forms (云吞|面). */
function mergeNouns(nouns: Word[]): Word[] {
  const mergedNouns: Word[] = [];
  for (const noun of nouns) {
    const previous = mergedNouns.pop();
    if (!previous || hasWords(toSingular(noun.en), toSingular(previous.en))) {
      mergedNouns.push(noun);
    } else if (` ${previous.en}`.endsWith(` ${noun.en}`) || (noun.kind !== 'form' && hasWords(previous.en, noun.en))) {
      mergedNouns.push(previous);
    } else if (previous.kind === 'form' && noun.kind === 'form') {
      const newWords = toSingular(previous.en)
        .split(' ')
        .filter(word => !hasWords(toSingular(noun.en), word));
      mergedNouns.push({ kind: 'form', en: joinWords([...newWords, noun.en]) });
    } else {
      mergedNouns.push(previous, noun);
    }
  }
  return mergedNouns;
}

function formatFood(adjectives: Word[], nouns: Word[]): string {
  const last = nouns.at(-1);
  if (!last) {
    return joinWords(listEnglish(adjectives));
  }
  const origins = listEnglish(adjectives.filter(({ kind }) => LEADING_ADJECTIVE_KINDS.includes(kind)));
  const preparations = adjectives
    .filter(({ kind }) => !LEADING_ADJECTIVE_KINDS.includes(kind))
    .map(({ kind, en }) => (kind === 'heading' ? toSingular(en) : en));
  if (last.kind !== 'form' || nouns.length === 1) {
    return joinWords([...origins, formatWithSides(listMainFirst(preparations, nouns))]);
  }
  const fillings = nouns.slice(0, -1);
  return isShortCompound(nouns)
    ? joinWords([...origins, ...preparations, formatList(listEnglish(fillings).map(toSingular)), last.en])
    : joinWords([...origins, formatWithSides([last.en, ...listMainFirst(preparations, fillings)])]);
}

/** `nouns` are fillings, then their form. */
function isShortCompound(nouns: Word[]): boolean {
  const text = joinWords(listEnglish(nouns));
  return (
    nouns.length - 1 <= MAX_LEADING_FILLING_COUNT &&
    text.split(/[ -]/).length <= MAX_COMPOUND_WORD_COUNT &&
    !PREPOSITION.test(text)
  );
}

/** The main food is the last dish or protein, or else a form, and takes the `adjectives`. */
function listMainFirst(adjectives: string[], nouns: Word[]): string[] {
  const main =
    nouns.filter(({ kind }) => kind === 'dish' || kind === 'protein').at(-1) ??
    nouns.find(({ kind }) => kind === 'form') ??
    nouns.at(-1);
  return main ? [joinWords([...adjectives, main.en]), ...listEnglish(nouns.filter(noun => noun !== main))] : [];
}

/** The first of `foods` with the others. A dish's own sides join the list, and its rice moves to the end. */
function formatWithSides(foods: string[]): string {
  if (foods.length === 1) {
    return joinWords(foods);
  }
  const [main = '', ...sides] = new Set(foods.flatMap(food => food.replace(RICE_BASE, '').split(' with ')));
  const text = joinWords([main, formatList(sides)], ' with ');
  return foods.some(food => RICE_BASE.test(food)) ? `${text}, over rice` : text;
}

function chooseConjunction(food: string): string {
  return food.includes(' with ') ? 'and' : 'with';
}

function listEnglish(words: Word[]): string[] {
  return words.map(({ en }) => en);
}

function joinWords(words: string[], separator = ' '): string {
  return words.reduce((text, word) => (text && word ? text + separator + word : text + word), '');
}
