import type { MenuIndex } from '../buildMenuIndex';
import type { Dish, Term } from '../dictionary';
import type { Reading } from './readPhrase';
import type { Segment } from './segment';

/**
 * The words of other ways to divide the phrase: each word that straddles two segments (花生 in 蛋花|生菜), and what it
 * leaves of them (鱼 in 鱼香|菜, beside 香菜).
 */
export function findAlternativeWords({ segments, candidates }: Reading, { termsByName }: MenuIndex): (Dish | Term)[] {
  const segmentsByIndex = new Array<Segment>(segments.at(-1)?.end ?? 0);
  for (const segment of segments) {
    segmentsByIndex.fill(segment, segment.start, segment.end);
  }
  const words: (Dish | Term | undefined)[] = [];
  for (const { start, end, term, dish } of candidates) {
    const first = segmentsByIndex[start];
    const last = segmentsByIndex[end - 1];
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
