import { HEAD_NOUN_SEPARATOR } from '../dictionary';
import { isFood, type Segment } from './segment';

/** Makes a `form` of each term that has a head-noun reading and ends its clause: 小笼 in 蟹粉小笼, not in 小笼牛肉. */
export function markHeadNouns(segments: Segment[]): Segment[] {
  return segments.map((segment, index) =>
    segment.term?.en.includes(HEAD_NOUN_SEPARATOR) &&
    isHeadNoun(segment, segments[index - 1], segments.slice(index + 1))
      ? { ...segment, kind: 'form' }
      : segment,
  );
}

function isHeadNoun({ kind }: Segment, previous: Segment | undefined, laterSegments: Segment[]): boolean {
  // 芒果汁 is juice, but 咖喱汁 is sauce.
  if (!previous || (kind === 'sauce' && previous.kind === 'flavour')) {
    return false;
  }
  const next = laterSegments.find(segment => isFood(segment) || segment.kind === 'connector');
  return !next || next.kind === 'connector';
}
