import type { MenuIndex } from '../buildMenuIndex';
import { countIdeographs } from '../countIdeographs';
import { getIngredients } from '../getIngredients';
import { isFood } from '../name/segment';
import { getVerticalGap, hasPrice, isProse, MAX_LINE_GAP, mayDescribe, type Entry } from './entry';
import { findEntriesAbove } from './findEntriesAbove';

// No column of names is narrower than this many characters.
const MIN_WRAPPED_LINE_LENGTH = 7;

/**
 * A line may describe or continue the one above it where the layout does not prove so. Both stay items, and the
 * ingredients in doubt become optional.
 */
export function addNearbyIngredients(entries: Entry[], menuIndex: MenuIndex): void {
  if (entries.every(hasPrice)) {
    return;
  }
  findEntriesAbove(entries, ({ cell }) => cell.text !== '').forEach(([upper], lower) => {
    if (!upper || getVerticalGap(upper, lower) > MAX_LINE_GAP || (hasPrice(upper) && hasPrice(lower) && lower.name)) {
      return;
    }
    addSplitWord(upper, lower, menuIndex);
    if (lower.owner) {
      return;
    }
    if (mayWrap(upper, lower)) {
      copyIngredients(lower, upper);
      copyIngredients(upper, lower);
    } else if (!hasPrice(lower) && mayDescribe(lower, upper.owner ?? upper)) {
      copyIngredients(lower, upper);
    }
  });
}

/** Adds the ingredients of a word that the line break divides: 撒上花, then 生碎. */
function addSplitWord(upper: Entry, lower: Entry, menuIndex: MenuIndex): void {
  const term = menuIndex.termsByName.get(upper.cell.text.slice(-1) + lower.cell.text.charAt(0));
  if (term && !(upper.name?.item.dish && lower.name?.item.dish)) {
    const ingredients = getIngredients(term.ingredientIds, menuIndex);
    upper.nearbyIngredients.push(...ingredients);
    lower.nearbyIngredients.push(...ingredients);
  }
}

/** A wrapped name has one price, and a first line that is full or a half that cannot stand alone. */
function mayWrap(upper: Entry, lower: Entry): boolean {
  if (!upper.name || upper.owner || isProse(upper) || hasPrice(upper) || !hasPrice(lower)) {
    return false;
  }
  const isFull =
    countIdeographs(upper.cell.text) >= Math.max(MIN_WRAPPED_LINE_LENGTH, countIdeographs(lower.cell.text));
  return isFull || !upper.name.segments.some(isFood) || isProse(lower);
}

function copyIngredients(source: Entry, target: Entry): void {
  target.nearbyIngredients.push(...(source.name?.item.ingredients.usual ?? []));
}
