import type { Dictionary, Dish, Ingredient, Term } from './dictionary';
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
}

export function buildMenuIndex({ ingredients, dishes, terms, characterVariants }: Dictionary): MenuIndex {
  const simplifiedByVariant = new Map(characterVariants.map(({ variant, simplified }) => [variant, simplified]));
  const maxNameLengthByPrefix = new Map<string, number>();

  function indexByName<Entry extends Dish | Term>(entries: Entry[]): Map<string, Entry> {
    const entriesByName = new Map<string, Entry>();
    for (const entry of entries) {
      for (const spelling of [entry.zh, ...entry.aliases]) {
        const name = normalizeText(spelling, { simplifiedByVariant });
        const prefix = name.slice(0, 2);
        entriesByName.set(name, entry);
        maxNameLengthByPrefix.set(prefix, Math.max(name.length, maxNameLengthByPrefix.get(prefix) ?? 0));
      }
    }
    return entriesByName;
  }

  return {
    dishesById: new Map(dishes.map(dish => [dish.id, dish])),
    ingredientsById: new Map(ingredients.map(ingredient => [ingredient.id, ingredient])),
    simplifiedByVariant,
    dishesByName: indexByName(dishes),
    termsByName: indexByName(terms),
    maxNameLengthByPrefix,
  };
}
