import type { Dish } from '../dictionary';
import { affectsRecipe, isLatin, type Segment } from './segment';

const LATIN_WORDS = /[a-z]{3,}/g;
const LATIN_PREFIX = /[a-z]{3}[\u3400-\u9fff]/;
const BADGES = /\b(?:new|hot)\b/g;
// What menus print for "nuts" and "peanuts", with a key elsewhere.
const ALLERGEN_CODE = /\([np]\)/;
const TONE_MARKS_AND_SPACES = /[\u0300-\u036f ]/g;

/** Leaves out what a menu prints beside a Chinese name: its number, its code and its translation. */
export function selectNameSegments(text: string, segments: Segment[]): Segment[] {
  const [first] = segments;
  const unnumberedSegments = first?.kind === 'quantity' && /\d$/.test(first.zh) ? segments.slice(1) : segments;
  if (!segments.some(isLatin)) {
    return unnumberedSegments;
  }
  const chineseSegments = unnumberedSegments.filter(segment => !isLatin(segment));
  return chineseSegments.some(affectsRecipe) && isLatinRedundant(text.replace(BADGES, ''), segments)
    ? chineseSegments
    : unnumberedSegments;
}

/** False when the Latin text leads into the name (Snickers奶茶), or names neither its dish nor a known food. */
function isLatinRedundant(text: string, segments: Segment[]): boolean {
  if (LATIN_PREFIX.test(text) || ALLERGEN_CODE.test(text)) {
    return false;
  }
  const [segment, secondSegment] = segments.filter(word => affectsRecipe(word) && !isLatin(word));
  if (segment?.dish && !secondSegment) {
    const { dish } = segment;
    const englishTerms = segments.filter(({ kind }) => kind === 'english');
    return text
      .split(' with ')
      .every(part => englishTerms.some(({ zh }) => part.includes(zh)) || describesDish(part, dish));
  }
  // Beside any other name, a lone word is a brand and several are a translation.
  return text.match(LATIN_WORDS)?.length !== 1;
}

function describesDish(text: string, { en, description, pinyin }: Dish): boolean {
  const plainPinyin = pinyin.normalize('NFD').replace(TONE_MARKS_AND_SPACES, '');
  const dishText = `${en} ${description} ${plainPinyin}`.toLowerCase();
  return text.match(LATIN_WORDS)?.some(word => word !== 'and' && dishText.includes(word)) ?? true;
}
