import type { MenuIndex } from '../buildMenuIndex';
import { countIdeographs } from '../countIdeographs';
import type { Dish } from '../dictionary';
import { getIngredients } from '../getIngredients';
import type { MatchType, MenuItem, MenuWord } from '../menuItem';
import { collectIngredients } from './collectIngredients';
import { composeEnglish } from './composeEnglish';
import { correctPhrase } from './correctPhrase';
import { decomposeDishes } from './decomposeDishes';
import { joinPhrases } from './joinPhrases';
import { readPhrase, type Reading } from './readPhrase';
import { affectsRecipe, isLatin, type Segment } from './segment';
import { splitPhrases } from './splitPhrases';
import { translateSegment } from './translateSegment';

export interface NameAnalysis {
  /** Has no prices and no frame yet. */
  item: MenuItem;
  segments: Segment[];
}

const LATIN_WORDS = /[a-z]{3,}/g;

/** `text` is `sourceText`, normalised. */
export function analyzeName(sourceText: string, text: string, menuIndex: MenuIndex): NameAnalysis {
  const readings: Reading[] = [];
  const phrases = splitPhrases(text).map(phrase => {
    const literalReading = readPhrase(phrase.text, menuIndex);
    const correctedReading = correctPhrase(phrase.text, literalReading.segments, menuIndex);
    // The literal reading keeps its warnings, in case the correction is wrong.
    readings.push(literalReading, ...(correctedReading ? [correctedReading] : []));
    return { separator: phrase.separator, reading: correctedReading ?? literalReading };
  });
  const allSegments = phrases.flatMap(phrase => phrase.reading.segments);
  const chineseSegments = allSegments.filter(segment => affectsRecipe(segment) && !isLatin(segment));
  const onlyDish = chineseSegments.length === 1 ? chineseSegments[0]?.dish : undefined;
  const hasLatinName = allSegments.some(isLatin) && !isTranslation(text, onlyDish);
  const isInName = (segment: Segment) =>
    isLatin(segment)
      ? hasLatinName || chineseSegments.length === 0
      : segment !== allSegments[0] || !isNumbering(segment);
  const segments = allSegments.filter(isInName);
  const dish = hasLatinName ? null : (onlyDish ?? null);

  const composeName = () =>
    chineseSegments.length === 0 && allSegments.some(isLatin)
      ? sourceText
      : joinPhrases(
          phrases.map(phrase => ({
            separator: phrase.separator,
            text: composeEnglish(decomposeDishes(phrase.reading).filter(isInName), menuIndex),
          })),
        );
  const item: MenuItem = {
    sourceText,
    normalizedName: segments.map(({ zh }) => zh).join(''),
    en: dish?.en ?? composeName(),
    matchType: getMatchType(dish, segments, readings.length > phrases.length),
    dish,
    words: segments.map(segment => createWord(segment, menuIndex)),
    unknownText: segments
      .map(({ kind, zh }) => (kind === 'unknown' || kind === 'latin' ? zh : ''))
      .join('')
      .trim(),
    prices: [],
    frame: null,
    ingredients: collectIngredients([...readings, ...readSpacedDishes(text, menuIndex)], menuIndex),
  };
  return { item, segments };
}

/** One Latin word beside Chinese is part of the name, as in Snickers奶茶, unless it is in the dish's English. */
function isTranslation(text: string, dish: Dish | undefined): boolean {
  const [firstWord, secondWord] = text.match(LATIN_WORDS) ?? [];
  return firstWord === undefined || secondWord !== undefined || (dish?.en.toLowerCase().includes(firstWord) ?? false);
}

function isNumbering({ kind, zh }: Segment): boolean {
  return kind === 'quantity' && /\d$/.test(zh);
}

/** 金针菇 肥牛 reads as one dish, but may be two, so it has the ingredients of all three. */
function readSpacedDishes(text: string, menuIndex: MenuIndex): Reading[] {
  const parts = text.split(/\s+/);
  return parts.length > 1 && parts.some(part => countIdeographs(part) > 1)
    ? parts.filter(part => menuIndex.dishesByName.has(part)).map(part => readPhrase(part, menuIndex))
    : [];
}

function getMatchType(dish: Dish | null, segments: Segment[], isCorrected: boolean): MatchType {
  if (dish) {
    return isCorrected ? 'approximate' : 'exact';
  }
  return segments.some(segment => segment.term ?? segment.dish) ? 'partial' : 'none';
}

function createWord(segment: Segment, menuIndex: MenuIndex): MenuWord {
  const entry = segment.term ?? segment.dish;
  return {
    zh: segment.zh,
    en: entry?.en ?? (segment.kind === 'quantity' ? translateSegment(segment, menuIndex) : null),
    ingredients: entry ? getIngredients(entry.ingredientIds, menuIndex) : [],
  };
}
