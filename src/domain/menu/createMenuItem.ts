import { isNote, listWithParts, type Entry, type NameEntry } from './layout/entry';
import { uniteFrames } from './layout/textBox';
import type { MenuItem } from './menuItem';
import { affectsRecipe, isUnexplained } from './name/segment';
import { uniteIngredients } from './uniteIngredients';

/** Completes a name with the prices, frames and ingredients of everything that is attached to it. */
export function createMenuItem(nameEntry: NameEntry): MenuItem {
  const entries = listWithParts(nameEntry);
  const item = { ...nameEntry.name.item, prices: entries.flatMap(({ cell }) => cell.prices) };
  for (const entry of entries) {
    const { cell, name, nearbyIngredients } = entry;
    if (cell.isMeasured) {
      item.frame = item.frame ? uniteFrames(item.frame, cell.frame) : cell.frame;
    }
    if (nearbyIngredients.length > 0) {
      item.ingredients = uniteIngredients(item.ingredients, { usual: [], optional: nearbyIngredients });
    }
    if (name && name !== nameEntry.name) {
      item.ingredients = uniteIngredients(item.ingredients, name.item.ingredients);
      if (item.matchType === 'exact' && mayChangeRecipe(entry)) {
        item.matchType = 'partial';
      }
    }
  }
  return item;
}

/** A note adds to the dish, and an unknown word in a description may name an allergen. */
function mayChangeRecipe(description: Entry): boolean {
  const segments = description.name?.segments ?? [];
  return isNote(description) ? segments.some(affectsRecipe) : segments.some(isUnexplained);
}
