import { chooseSegments } from './chooseSegments';
import type { Reading } from './readPhrase';
import { isFood, type Segment } from './segment';

const PREPARATION_KINDS: Segment['kind'][] = ['method', 'flavour', 'sauce', 'cut'];

/**
 * Reads a dish as its terms where a neighbouring word makes it a different recipe: 海鲜豆腐|丸 is "seafood and tofu
 * balls", not a clay pot. A dish whose name is not literal, such as 夫妻肺片, stays whole.
 */
export function decomposeDishes({ text, segments, candidates }: Reading): Segment[] {
  const [dish, secondDish] = segments.filter(
    (segment, index) =>
      segment.kind === 'dish' && (isCookingWord(segments[index - 1]) || isCookingWord(segments[index + 1])),
  );
  // Two dishes side by side are two recipes.
  if (!dish || secondDish) {
    return segments;
  }
  const isInDish = ({ start, end }: Segment) => start < dish.end && end > dish.start;
  const termSegments = chooseSegments(
    text,
    candidates.filter(candidate => candidate.kind !== 'dish' || !isInDish(candidate)),
  );
  return termSegments
    .filter(isInDish)
    .every(segment => isCookingWord(segment) || segment.kind === 'base' || segment.kind === 'place')
    ? termSegments
    : segments;
}

function isCookingWord(segment: Segment | undefined): boolean {
  return segment !== undefined && (isFood(segment) || PREPARATION_KINDS.includes(segment.kind));
}
