import type { MenuIndex } from '../buildMenuIndex';
import { buildClauses } from './buildClauses';
import { formatClause } from './formatClause';
import { isFood, isNoun, type Segment } from './segment';

const REPEATED_WORD = /\b([a-z]{3,}) (?=\1\b)/g;
const LEADING_CONJUNCTION = /^and /;
const NAME_PART_KINDS = new Set<Segment['kind'] | undefined>(['word', 'character', 'place']);

/** Puts the words of one phrase in English order: 芹菜炒牛肉盖饭 is "stir-fried beef with celery, over rice". */
export function composeEnglish(segments: readonly Segment[], menuIndex: MenuIndex): string {
  return buildClauses(omitFillerWords(segments), menuIndex)
    .map(formatClause)
    .filter(text => text !== '')
    .join(' ')
    .replace(REPEATED_WORD, '')
    .replace(LEADING_CONJUNCTION, '');
}

/** Leaves out the words that would only garble the name. The word-by-word reading keeps them. */
function omitFillerWords(segments: readonly Segment[]): Segment[] {
  const hasNoun = segments.some(isNoun);
  return segments.filter(({ kind, zh }, index) => {
    switch (kind) {
      case 'character':
        return false;
      case 'word':
        return !hasNoun;
      case 'part':
        return zh.length > 1 || !isFigurative(index, segments);
      case 'modifier':
        // 宽 in 宽|板|凳 is part of a restaurant's name.
        return zh.length > 1 || !NAME_PART_KINDS.has(segments[index + 1]?.kind);
      case 'portion':
        // Before a food, a character such as 中 or 克 is part of a name.
        return zh.length > 1 || !segments.slice(index).some(isFood);
      case 'quantity':
        // A number with no unit is a grade or a code: M9和牛.
        return !hasNoun || Number.isNaN(Number(zh));
      default:
        return true;
    }
  });
}

/** A body part that has no food or method beside it, and precedes the food, is a figure of speech: 唇香鸡柳. */
function isFigurative(index: number, segments: readonly Segment[]): boolean {
  const neighbors = [segments[index - 1], segments[index + 1]];
  return (
    !neighbors.some(segment => segment && (isFood(segment) || segment.kind === 'method' || segment.kind === 'cut')) &&
    segments.slice(index + 1).some(isFood)
  );
}
