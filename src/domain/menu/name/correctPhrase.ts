import type { MenuIndex } from '../buildMenuIndex';
import { readPhrase, type Reading } from './readPhrase';
import { affectsRecipe, isLatin, type Segment } from './segment';

// Each attempt reads the phrase again. Longer text is a sentence, not a name.
const MAX_PHRASE_LENGTH = 40;

/**
 * Reads `text` again with one wrong character replaced, or returns null. Only a character that is in no longer word
 * and names no ingredient can be wrong, so 羊肉 never becomes 牛肉.
 */
export function correctPhrase(text: string, segments: Segment[], menuIndex: MenuIndex): Reading | null {
  if (segments.length < 2 || text.length > MAX_PHRASE_LENGTH) {
    return null;
  }
  let bestReading: Reading | null = null;
  for (const suspect of segments.filter(({ zh, term }) => zh.length === 1 && !term?.ingredientIds.length)) {
    const lookAlikes = menuIndex.lookAlikesByCharacter.get(suspect.zh) ?? [];
    for (const character of [...lookAlikes, ...inferCharacter(text, segments, suspect, menuIndex)]) {
      const reading = readPhrase(text.slice(0, suspect.start) + character + text.slice(suspect.end), menuIndex);
      const isPlausible = hasNoFoodMeaning(suspect) || (reading.segments.length === 1 && text.length > 3);
      if (isPlausible && reading.segments.length < (bestReading?.segments ?? segments).length) {
        bestReading = reading;
      }
    }
  }
  return bestReading;
}

function hasNoFoodMeaning({ kind }: Segment): boolean {
  return kind === 'unknown' || kind === 'latin' || kind === 'word' || kind === 'heading';
}

/** The replacement for `suspect` that makes the phrase a dish name, if exactly one dish fits. */
function inferCharacter(text: string, segments: Segment[], suspect: Segment, menuIndex: MenuIndex): string[] {
  if (!hasNoFoodMeaning(suspect)) {
    return [];
  }
  const nameSegments = segments.filter(segment => segment === suspect || (affectsRecipe(segment) && !isLatin(segment)));
  const prefix = text.slice(nameSegments[0]?.start, suspect.start);
  const suffix = text.slice(suspect.end, nameSegments.at(-1)?.end);
  const nameLength = prefix.length + 1 + suffix.length;
  const names = (
    menuIndex.dishNamesByAffix.get(prefix.length >= 2 ? prefix.slice(0, 2) : suffix.slice(-2)) ?? []
  ).filter(name => name.length === nameLength && name.startsWith(prefix) && name.endsWith(suffix));
  const character = names[0]?.charAt(prefix.length);
  if (!character || new Set(names.map(name => menuIndex.dishesByName.get(name))).size > 1) {
    return [];
  }
  // A real word is not replaced by an animal: 清蒸江鱼 is a river fish, not a misread 清蒸鲈鱼.
  return suspect.term && menuIndex.termsByName.get(character)?.kind === 'protein' ? [] : [character];
}
