import { countIdeographs } from './countIdeographs';
import { hasWarning } from './hasWarning';
import type { NameAnalysis } from './name/analyzeName';
import { affectsRecipe, isFood, isUnexplained, type Segment } from './name/segment';

const LATIN_WORD = /[a-z]{4}/;

/** False for headings, contact details and noise. Text with any allergen or diet warning is always an item. */
export function isMenuItem({ item, segments }: NameAnalysis, hasPrice: boolean): boolean {
  if (item.dish || hasWarning(item)) {
    return true;
  }
  const ideographCount = countIdeographs(item.normalizedName);
  if (hasPrice) {
    return ideographCount >= 2 || LATIN_WORD.test(item.normalizedName) || segments.some(isFood);
  }
  // Recognisers read ornaments as a character or two of general meaning, such as 人人.
  const mayBeFood = segments.some(segment => isFood(segment) || isUnexplained(segment));
  return !isHeading(segments) && ideographCount >= (mayBeFood ? 2 : 3);
}

function isHeading(segments: Segment[]): boolean {
  // With a food in it, only the likes of 饮料|系列 are headings, not a dish with a note about delivery.
  if (segments.some(isFood)) {
    return segments.length === 2 && segments[1]?.kind === 'heading' && segments[1].start > 0;
  }
  return segments.some(({ kind }) => kind === 'heading') || !segments.some(affectsRecipe);
}
