import type { Dictionary, Dish, Ingredient, PriceWord, Term } from './dictionary';
import { normalizeText } from './normalizeText';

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
  /** Matches a number, a run such as 8-10-12, or a word for "market price". */
  amountPattern: RegExp;
  properNouns: ReadonlySet<string>;
}

export function buildMenuIndex(dictionary: Dictionary): MenuIndex {
  const simplifiedByVariant = new Map(dictionary.characterVariants.map(row => [row.variant, row.simplified]));
  const maxNameLengthByPrefix = new Map<string, number>();

  function indexByName<Entry extends Dish | Term>(entries: Entry[]): Map<string, Entry> {
    const entriesByName = new Map<string, Entry>();
    for (const entry of entries) {
      for (const spelling of [entry.zh, ...entry.aliases]) {
        const name = normalizeText(spelling, { simplifiedByVariant });
        const prefix = name.slice(0, 2);
        entriesByName.set(name, entry);
        if (name.length > (maxNameLengthByPrefix.get(prefix) ?? 1)) {
          maxNameLengthByPrefix.set(prefix, name.length);
        }
      }
    }
    return entriesByName;
  }

  const dishesByName = indexByName(dictionary.dishes);
  const priceWords = [...dictionary.priceWords].sort((first, second) => second.zh.length - first.zh.length);
  const marketWords = priceWords.filter(({ role }) => role === 'market').map(({ zh }) => zh);
  return {
    dishesById: new Map(dictionary.dishes.map(dish => [dish.id, dish])),
    ingredientsById: new Map(dictionary.ingredients.map(ingredient => [ingredient.id, ingredient])),
    simplifiedByVariant,
    dishesByName,
    termsByName: indexByName(dictionary.terms),
    maxNameLengthByPrefix,
    dishNamesByAffix: groupByKeys(dishesByName.keys(), name =>
      name.length >= 4 ? [name.slice(0, 2), name.slice(-2)] : [],
    ),
    lookAlikesByCharacter: new Map(dictionary.lookAlikes.map(row => [row.misread, row.intended])),
    priceWordsByCharacter: groupByKeys(priceWords, ({ zh }) => [zh.charAt(0), zh.slice(-1)]),
    amountPattern: new RegExp([/\d+(?:[-~=/.,:]\d+)*/.source, ...marketWords].join('|'), 'g'),
    properNouns: new Set(dictionary.properNouns.map(({ en }) => en)),
  };
}

function groupByKeys<Value>(values: Iterable<Value>, getKeys: (value: Value) => string[]): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    for (const key of getKeys(value)) {
      const group = groups.get(key);
      if (group) {
        group.push(value);
      } else {
        groups.set(key, [value]);
      }
    }
  }
  return groups;
}
