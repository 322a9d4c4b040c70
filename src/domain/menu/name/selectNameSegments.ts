import { affectsRecipe, isLatin, type Segment } from './segment';

const LATIN_WORDS = /[a-z]{3,}/g;
const LATIN_PREFIX = /[a-z]{3}[\u3400-\u9fff]/;

/** Leaves out what a menu prints beside a Chinese name: its number, its code and its translation. */
export function selectNameSegments(text: string, segments: Segment[]): Segment[] {
  const [first] = segments;
  const unnumberedSegments = first?.kind === 'quantity' && /\d$/.test(first.zh) ? segments.slice(1) : segments;
  if (!segments.some(isLatin)) {
    return unnumberedSegments;
  }
  const chineseSegments = unnumberedSegments.filter(segment => !isLatin(segment));
  return chineseSegments.some(affectsRecipe) && !hasLatinName(text, chineseSegments)
    ? chineseSegments
    : unnumberedSegments;
}

/** A Latin word is part of the name when it leads into it (Snickers奶茶), or is alone and translates nothing. */
function hasLatinName(text: string, chineseSegments: Segment[]): boolean {
  const [word, secondWord] = text.match(LATIN_WORDS) ?? [];
  const isUntranslatedWord =
    word !== undefined &&
    secondWord === undefined &&
    !chineseSegments.some(({ dish }) => dish?.en.toLowerCase().includes(word));
  return isUntranslatedWord || LATIN_PREFIX.test(text);
}
