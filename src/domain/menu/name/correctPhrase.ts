import type { MenuIndex } from '../buildMenuIndex';
import { readPhrase, type Reading } from './readPhrase';
import { affectsRecipe, isLatin, isUnexplained, type Segment } from './segment';

// Each attempt reads the phrase again. Longer text is a sentence, not a name.
const MAX_PHRASE_LENGTH = 40;

/**
 * Reads `text` again with one wrong character replaced, or returns null. Only a character that is in no longer word
 * and names no ingredient can be wrong, so 羊肉 never becomes 牛肉.
 */
export function correctPhrase({ text, segments }: Reading, menuIndex: MenuIndex): Reading | null {
  if (text.length > MAX_PHRASE_LENGTH) {
    return null;
  }
  let bestReading: Reading | null = null;
  for (const suspect of segments.filter(isSuspect)) {
    for (let index = suspect.start; index < suspect.end; index++) {
      const lookAlikes = menuIndex.lookAlikesByCharacter.get(text.charAt(index)) ?? [];
      for (const character of lookAlikes.concat(inferCharacter(text, index, suspect, segments, menuIndex) ?? [])) {
        const reading = readPhrase(text.slice(0, index) + character + text.slice(index + 1), menuIndex);
        // A cooking word is doubted only when the correction makes the whole phrase one long name.
        const isPlausible = hasNoFoodMeaning(suspect) || (reading.segments.length === 1 && text.length > 3);
        if (isPlausible && countWords(reading.segments) < countWords(bestReading?.segments ?? segments)) {
          bestReading = reading;
        }
      }
    }
  }
  return bestReading;
}

function isSuspect({ kind, zh, term, dish }: Segment): boolean {
  return kind === 'unknown' || (zh.length === 1 && !dish && !term?.ingredientIds.length);
}

function hasNoFoodMeaning(segment: Segment): boolean {
  const { kind } = segment;
  return isUnexplained(segment) || kind === 'latin' || kind === 'word' || kind === 'heading';
}

function countWords(segments: Segment[]): number {
  return segments.reduce((count, { kind, zh }) => count + (kind === 'unknown' ? zh.length : 1), 0);
}

/** The character that, at `index`, makes the phrase a dish name, if exactly one dish fits. */
function inferCharacter(
  text: string,
  index: number,
  suspect: Segment,
  segments: Segment[],
  menuIndex: MenuIndex,
): string | null {
  // A known word is more often a restaurant's own name for a dish than a misreading: 泉水羊肉.
  if (!isUnexplained(suspect) && suspect.kind !== 'latin') {
    return null;
  }
  const nameSegments = segments.filter(segment => segment === suspect || (affectsRecipe(segment) && !isLatin(segment)));
  const prefix = text.slice(nameSegments[0]?.start, index);
  const suffix = text.slice(index + 1, nameSegments.at(-1)?.end);
  // Beside a complete name, a character is an addition: 鑫牛肉面 is not 炒牛肉面.
  if (menuIndex.dishesByName.has(prefix + suffix)) {
    return null;
  }
  const affix = prefix.length >= 2 ? prefix.slice(0, 2) : suffix.slice(-2);
  const names = (menuIndex.dishNamesByAffix.get(affix) ?? []).filter(
    name => name.length === prefix.length + 1 + suffix.length && name.startsWith(prefix) && name.endsWith(suffix),
  );
  const dishCount = new Set(names.map(name => menuIndex.dishesByName.get(name))).size;
  return dishCount === 1 ? (names[0]?.charAt(prefix.length) ?? null) : null;
}
