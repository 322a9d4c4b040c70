import type { Dictionary, Dish, Ingredient, PriceWord, Term } from './dictionary';
import { CHINESE_AMOUNT_PATTERN } from './layout/parseChineseAmount';

/** Look-up tables over the dictionary. Every name in them is normalised, and aliases count as names. */
export interface MenuIndex {
  dishesById: ReadonlyMap<string, Dish>;
  ingredientsById: ReadonlyMap<string, Ingredient>;
  simplifiedByVariant: ReadonlyMap<string, string>;
  dishesByName: ReadonlyMap<string, Dish>;
  termsByName: ReadonlyMap<string, Term>;
  /** Keyed by the first two characters of a name. */
  maxNameLengthByPrefix: ReadonlyMap<string, number>;
  /** Names of four or more characters, keyed by their first two and last two: one wrong character leaves one key. */
  dishNamesByAffix: ReadonlyMap<string, string[]>;
  lookAlikesByCharacter: ReadonlyMap<string, string[]>;
  /** Keyed by their first and last characters, longest word first. */
  priceWordsByCharacter: ReadonlyMap<string, PriceWord[]>;
  /** Matches a number, a run such as 8-10-12, a price in Chinese numerals, or a word for "market price". */
  amountPattern: RegExp;
  properNouns: ReadonlySet<string>;
  /** The English of the `place` terms, without "-style". */
  placeAdjectives: ReadonlySet<string>;
}

const NUMBER_RUN = /\d+(?:[-~=/.,:]\d+)*/;
// In a shorter name, one character is too much of the evidence.
const MIN_APPROXIMATE_NAME_LENGTH = 4;

export function buildMenuIndex(dictionary: Dictionary): MenuIndex {
  const normalizedNames = new Map(dictionary.normalizedNames.map(row => [row.zh, row.normalizedName]));
  const maxNameLengthByPrefix = new Map<string, number>();

  function indexByName<Entry extends Dish | Term>(entries: Entry[]): Map<string, Entry> {
    const entriesByName = new Map<string, Entry>();
    entries.forEach(entry => {
      [entry.zh].concat(entry.aliases).forEach(zh => {
        const name = normalizedNames.get(zh) ?? zh;
        const prefix = name.slice(0, 2);
        entriesByName.set(name, entry);
        if (name.length > (maxNameLengthByPrefix.get(prefix) ?? 1)) {
          maxNameLengthByPrefix.set(prefix, name.length);
        }
      });
    });
    return entriesByName;
  }

  const dishesByName = indexByName(dictionary.dishes);
  const dishNamesByAffix = new Map<string, string[]>();
  dishesByName.forEach((_dish, name) => {
    if (name.length >= MIN_APPROXIMATE_NAME_LENGTH) {
      addToGroup(dishNamesByAffix, name.slice(0, 2), name);
      addToGroup(dishNamesByAffix, name.slice(-2), name);
    }
  });
  const priceWordsByCharacter = new Map<string, PriceWord[]>();
  for (const word of [...dictionary.priceWords].sort((first, second) => second.zh.length - first.zh.length)) {
    addToGroup(priceWordsByCharacter, word.zh.charAt(0), word);
    addToGroup(priceWordsByCharacter, word.zh.slice(-1), word);
  }
  const places = dictionary.terms.filter(({ kind }) => kind === 'place');
  const marketWords = dictionary.priceWords.filter(({ role }) => role === 'market').map(({ zh }) => zh);

  return {
    dishesById: new Map(dictionary.dishes.map(dish => [dish.id, dish])),
    ingredientsById: new Map(dictionary.ingredients.map(ingredient => [ingredient.id, ingredient])),
    simplifiedByVariant: new Map(dictionary.characterVariants.map(row => [row.variant, row.simplified])),
    dishesByName,
    termsByName: indexByName(dictionary.terms),
    maxNameLengthByPrefix,
    dishNamesByAffix,
    lookAlikesByCharacter: new Map(dictionary.lookAlikes.map(row => [row.misread, row.intended])),
    priceWordsByCharacter,
    amountPattern: new RegExp(
      [NUMBER_RUN.source, CHINESE_AMOUNT_PATTERN.source, ...marketWords.map(escapePattern)].join('|'),
      'g',
    ),
    properNouns: new Set(dictionary.properNouns.map(({ en }) => en)),
    placeAdjectives: new Set(places.map(({ en }) => en.replace('-style', ''))),
  };
}

function addToGroup<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

function escapePattern(text: string): string {
  return text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
}
