import type { MenuIndex } from '../buildMenuIndex';
import { FLESH_TAGS, FOOD_TAGS, type FoodTag } from '../dictionary';
import { getIngredients } from '../getIngredients';
import type { IngredientList } from '../menuItem';
import { decomposeDishes } from './decomposeDishes';
import { findAlternativeWords } from './findAlternativeWords';
import type { Reading } from './readPhrase';
import { isFood, type Segment } from './segment';

/** Ingredients only accumulate: a word that replaces one makes it optional, and nothing removes one. */
export function collectIngredients(readings: readonly Reading[], menuIndex: MenuIndex): IngredientList {
  const usualIds: string[] = [];
  const optionalIds: string[] = [];
  const isNotice =
    !readings.some(({ segments }) => segments.some(isFood)) &&
    readings.some(({ segments }) => segments.some(({ kind }) => kind === 'heading'));
  for (const reading of readings) {
    reading.segments.forEach((segment, index) => {
      const entry = segment.term ?? segment.dish;
      if (!entry || (isNotice && isLabel(segment, reading.segments[index + 1]))) {
        return;
      }
      const replacedTags = getReplacedTags(reading.segments[index - 1], segment, menuIndex);
      for (const id of entry.ingredientIds) {
        (replacedTags && hasAnyTag(id, replacedTags, menuIndex) ? optionalIds : usualIds).push(id);
      }
      optionalIds.push(...entry.optionalIngredientIds);
    });
    // A dish inside a longer name is no longer that recipe, so what its words suggest applies too.
    for (const { term } of decomposeDishes(reading)) {
      if (term && !isNotice) {
        optionalIds.push(...term.ingredientIds, ...term.optionalIngredientIds);
      }
    }
    for (const word of findAlternativeWords(reading, menuIndex)) {
      optionalIds.push(...word.ingredientIds, ...('kind' in word ? [] : word.optionalIngredientIds));
    }
  }
  const usualIdSet = new Set(usualIds);
  return {
    usual: getIngredients([...usualIdSet], menuIndex),
    optional: getIngredients(
      [...new Set(optionalIds)].filter(id => !usualIdSet.has(id)),
      menuIndex,
    ),
  };
}

/** A place in an address, or a method in the title of a section (铁板类), says nothing of any one dish. */
function isLabel({ kind }: Segment, next: Segment | undefined): boolean {
  return kind === 'place' || ((kind === 'method' || kind === 'base') && next?.kind === 'heading');
}

/** The tags of the ingredients of `segment` that the word before it replaces. */
function getReplacedTags(
  previous: Segment | undefined,
  segment: Segment,
  menuIndex: MenuIndex,
): readonly FoodTag[] | null {
  switch (previous?.kind) {
    case 'substitute':
      return FLESH_TAGS;
    case 'omission':
      return segment.kind === 'protein' || segment.kind === 'food' ? FOOD_TAGS : null;
    case 'protein': {
      // Another meat takes the place of pork that is only a default (牛肉|馄饨), or whose 肉 it shares (牛|肉夹馍).
      const isOtherMeat = previous.term?.ingredientIds.some(id => hasAnyTag(id, ['beef', 'meat'], menuIndex));
      const sharesCharacter = menuIndex.termsByName.get(previous.zh + segment.zh.charAt(0)) === previous.term;
      return isOtherMeat && (segment.kind === 'form' || sharesCharacter) ? ['pork'] : null;
    }
    default:
      return null;
  }
}

function hasAnyTag(ingredientId: string, tags: readonly FoodTag[], { ingredientsById }: MenuIndex): boolean {
  return ingredientsById.get(ingredientId)?.contains.some(tag => tags.includes(tag)) ?? false;
}
