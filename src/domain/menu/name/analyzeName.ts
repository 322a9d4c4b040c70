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
import { affectsRecipe, isFood, isLatin, isUnexplained, type Segment } from './segment';
import { selectNameSegments } from './selectNameSegments';
import { splitPhrases } from './splitPhrases';
import { translateSegment } from './translateSegment';

export interface NameAnalysis {
  /** Has no prices and no frame yet. */
  item: MenuItem;
  segments: Segment[];
}

interface Phrase {
  separator: string;
  reading: Reading;
}

const MAX_GENERIC_NAME_LENGTH = 2;

/** `text` is `sourceText`, normalised. */
export function analyzeName(sourceText: string, text: string, menuIndex: MenuIndex): NameAnalysis {
  const readings: Reading[] = [];
  const literalPhrases = splitPhrases(text);
  const literalText = literalPhrases.map(phrase => phrase.text).join('');
  const phrases = literalPhrases.map(phrase => {
    const literalReading = readPhrase(phrase.text, menuIndex);
    const correctedReading = correctPhrase(literalReading, menuIndex);
    // The literal reading keeps its warnings, in case the correction is wrong.
    readings.push(literalReading, ...(correctedReading ? [correctedReading] : []));
    return { separator: phrase.separator, reading: correctedReading ?? literalReading };
  });
  const segments = selectNameSegments(
    text,
    phrases.flatMap(({ reading }) => reading.segments),
  );
  const dish = findOnlyDish(segments, menuIndex);
  const unknownSegments = segments.filter(({ kind }) => kind === 'unknown' || kind === 'latin');

  const item: MenuItem = {
    sourceText,
    normalizedName: joinSegments(segments),
    en: dish?.en ?? translateName(sourceText, phrases, segments, menuIndex),
    matchType: getMatchType(dish, segments, readings.length > phrases.length),
    dish,
    words: segments.filter(({ zh }) => zh !== ' ').map(segment => createWord(segment, literalText, menuIndex)),
    unknownText: joinSegments(unknownSegments),
    prices: [],
    frame: null,
    ingredients: collectIngredients([...readings, ...readSpacedDishes(text, menuIndex)], menuIndex),
  };
  return { item, segments };
}

function findOnlyDish(segments: Segment[], { termsByName }: MenuIndex): Dish | null {
  const [segment, secondSegment] = segments.filter(affectsRecipe);
  if (!segment?.dish || secondSegment) {
    return null;
  }
  // 秘制豆腐 and 招牌炒饭 are the kitchen's own recipes, not plain tofu and plain fried rice.
  const isGeneric = segment.zh.length <= MAX_GENERIC_NAME_LENGTH || termsByName.get(segment.zh)?.kind === 'food';
  return isGeneric && segments.some(({ kind }) => kind === 'marketing') ? null : segment.dish;
}

function translateName(sourceText: string, phrases: Phrase[], segments: Segment[], menuIndex: MenuIndex): string {
  if (segments.some(isLatin) && segments.filter(affectsRecipe).every(isLatin)) {
    return sourceText;
  }
  // With no food, the known words of a misread name only mislead: 页地 is not "Earth".
  if (!segments.some(isFood) && segments.some(isUnexplained)) {
    return '';
  }
  const nameWords = new Set(segments.map(({ zh }) => zh));
  const isInName = (segment: Segment) =>
    nameWords.has(segment.zh) || (!isLatin(segment) && segment.kind !== 'quantity');
  return joinPhrases(
    phrases.map(({ separator, reading }) => ({
      separator,
      text: composeEnglish(decomposeDishes(reading).filter(isInName), menuIndex),
    })),
  );
}

function joinSegments(segments: Segment[]): string {
  return segments.reduce((text, { zh }) => text + zh, '').trim();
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
  return segments.some(segment => !isUnexplained(segment) && (segment.term ?? segment.dish)) ? 'partial' : 'none';
}

function createWord(segment: Segment, literalText: string, menuIndex: MenuIndex): MenuWord {
  const entry = segment.term ?? segment.dish;
  return {
    zh: segment.zh,
    en: segment.term || segment.kind === 'quantity' ? translateSegment(segment, menuIndex) : (segment.dish?.en ?? null),
    isCorrected: entry !== undefined && !literalText.includes(segment.zh),
    ingredients: entry ? getIngredients(entry.ingredientIds, menuIndex) : [],
  };
}
