import { markHeadNouns } from './markHeadNouns';
import type { Segment } from './segment';

// The cheapest reading has few words, prefers a long dish name, and avoids lone characters: 红烧|肉丸, not 红烧肉|丸.
const COSTS = { longDish: 5, word: 10, affix: 13, character: 14, literalCharacter: 29, unknownCharacter: 30 };
// Kinds that often stand as one character: 烧|白菜, not 烧白|菜.
const AFFIX_KINDS: Segment['kind'][] = ['method', 'modifier', 'cut', 'form', 'connector'];
const MIN_LONG_DISH_LENGTH = 4;
const FIRST_NON_LATIN_CHARACTER = '\u0250';

/** Covers `text` with the cheapest sequence of `candidates`, which must be in order of `start`. */
export function chooseSegments(text: string, candidates: readonly Segment[]): Segment[] {
  // Index i holds the cheapest path from i to the end of `text`.
  const costs = new Array<number>(text.length + 1).fill(0);
  const firstSegments = new Array<Segment | undefined>(text.length);
  let candidateIndex = candidates.length - 1;
  for (let start = text.length - 1; start >= 0; start--) {
    let minCost = COSTS.unknownCharacter + (costs[start + 1] ?? 0);
    for (let next = candidates[candidateIndex]; next?.start === start; next = candidates[--candidateIndex]) {
      const cost = getCost(next) + (costs[next.end] ?? 0);
      if (cost < minCost) {
        minCost = cost;
        firstSegments[start] = next;
      }
    }
    costs[start] = minCost;
  }

  const segments: Segment[] = [];
  for (let start = 0; start < text.length;) {
    const segment = firstSegments[start] ?? readUnknownSegment(text, start, firstSegments);
    segments.push(segment);
    start = segment.end;
  }
  return markHeadNouns(segments);
}

function getCost({ kind, zh, dish }: Segment): number {
  if (kind === 'character') {
    return COSTS.literalCharacter;
  }
  if (zh.length === 1) {
    return AFFIX_KINDS.includes(kind) ? COSTS.affix : COSTS.character;
  }
  return dish && zh.length >= MIN_LONG_DISH_LENGTH ? COSTS.longDish : COSTS.word;
}

function readUnknownSegment(text: string, start: number, firstSegments: readonly (Segment | undefined)[]): Segment {
  const isLatinAt = (index: number) => text.charAt(index) < FIRST_NON_LATIN_CHARACTER;
  let end = start + 1;
  while (end < text.length && !firstSegments[end] && isLatinAt(end) === isLatinAt(start)) {
    end++;
  }
  return { kind: isLatinAt(start) ? 'latin' : 'unknown', zh: text.slice(start, end), start, end };
}
