import type { MenuIndex } from '../buildMenuIndex';
import type { Dish, Term } from '../dictionary';
import type { Reading } from './readPhrase';
import type { Segment } from './segment';

/**
 * The words of other ways to divide the phrase: each word that straddles two segments (花生 in 蛋花|生菜), what it
 * leaves of them (鱼 in 鱼香|菜, beside 香菜), and two dishes that are printed with no gap (鲤鱼草鱼).
 */
export function findAlternativeWords(
  { text, segments, candidates }: Reading,
  { termsByName, dishesByName }: MenuIndex,
): (Dish | Term)[] {
  const segmentsByIndex = new Array<Segment>(text.length);
  for (const segment of segments) {
    segmentsByIndex.fill(segment, segment.start, segment.end);
  }
  const words: (Dish | Term | undefined)[] = [];
  for (const { start, end, term, dish } of candidates) {
    const first = segmentsByIndex[start];
    const last = segmentsByIndex[end - 1];
    const secondDish = dish && start === 0 ? dishesByName.get(text.slice(end)) : undefined;
    if (secondDish) {
      words.push(dish, secondDish);
    }
    if (first && last && first !== last) {
      words.push(
        term ?? dish,
        termsByName.get(first.zh.slice(0, start - first.start)),
        termsByName.get(last.zh.slice(end - last.start)),
      );
    }
  }
  return words.filter(word => word !== undefined);
}
