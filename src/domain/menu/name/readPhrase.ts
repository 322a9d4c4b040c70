import type { MenuIndex } from '../buildMenuIndex';
import { findPriceWordAfter } from '../findPriceWord';
import { chooseSegments } from './chooseSegments';
import { findCandidates } from './findCandidates';
import { affectsRecipe, isLatin, type Segment } from './segment';

export interface Reading {
  text: string;
  /** The likeliest division of the phrase. */
  segments: Segment[];
  /** Every word in the phrase, in order of `start`. */
  candidates: Segment[];
}

export function readPhrase(text: string, menuIndex: MenuIndex): Reading {
  const dish = menuIndex.dishesByName.get(text);
  if (dish) {
    return { text, segments: [{ kind: 'dish', zh: text, start: 0, end: text.length, dish }], candidates: [] };
  }
  const candidates = findCandidates(text, menuIndex);
  const segments = chooseSegments(text, candidates);
  // Alone, as in 铜锅（小）, an adjective of size is a portion.
  if (findPriceWordAfter(text, 0, ['size'], menuIndex)?.zh === text) {
    return { text, segments: segments.map(segment => ({ ...segment, kind: 'portion' })), candidates };
  }
  // A word that is both a term and a dish is the dish when nothing else in the phrase affects the recipe.
  const recipeSegments = segments.filter(segment => affectsRecipe(segment) && !isLatin(segment));
  const dishSegment = recipeSegments.length === 1 && recipeSegments[0]?.dish ? recipeSegments[0] : null;
  return {
    text,
    segments: dishSegment
      ? segments.map(segment => (segment === dishSegment ? { ...segment, kind: 'dish', term: undefined } : segment))
      : segments,
    candidates,
  };
}
