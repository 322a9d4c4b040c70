import { z } from 'zod';
import { contentPackSchema, type ContentManifest, type ContentPack, type ContentTables } from './contentPack';

/** Returns null for a damaged pack. Check-ins refer to cities, so a pack must keep all `installedCityIds`. */
export function parseContentPack(
  json: string,
  manifest: ContentManifest,
  installedCityIds: Iterable<string>,
): ContentPack | null {
  let pack: ContentPack;
  try {
    // Without a JIT, the compiled schema is several times faster over the dictionary's rows.
    pack = z.compile(contentPackSchema).parse(JSON.parse(json));
  } catch {
    return null;
  }
  const cityIds = new Set(pack.tables.cities.map(city => city.id));
  const isConsistent =
    pack.version === manifest.version &&
    Object.values(pack.tables).every(rows => rows.length > 0) &&
    Array.from(installedCityIds).every(id => cityIds.has(id)) &&
    hasAllIngredients(pack.tables);
  return isConsistent ? pack : null;
}

/** An ingredient ID that does not resolve would drop its allergen warnings. */
function hasAllIngredients({ ingredients, dishes, terms }: ContentTables): boolean {
  const ingredientIds = new Set(ingredients.map(ingredient => ingredient.id));
  const isKnown = (id: string) => ingredientIds.has(id);
  return [...dishes, ...terms].every(
    entry => entry.ingredientIds.every(isKnown) && entry.optionalIngredientIds.every(isKnown),
  );
}
