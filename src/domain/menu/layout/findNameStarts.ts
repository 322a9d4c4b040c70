import type { MenuIndex } from '../buildMenuIndex';
import { countIdeographs } from '../countIdeographs';
import { readPhrase } from '../name/readPhrase';
import { affectsRecipe, isFood, isLatin } from '../name/segment';
import { splitPhrases } from '../name/splitPhrases';

const SEPARATOR = /[\s,、;|]/;
const LIST_PUNCTUATION = /[,、;]/;
// Text up to a separator that is neither letter spacing nor inside brackets.
const CHUNK =
  /(?:(?:[\u3400-\u9fff] )+[\u3400-\u9fff](?![\u3400-\u9fff])|[\u3400-\u9fff]+|\([^()]{0,60}\)|[^\s,、;|])+/g;
const MIN_UNLISTED_NAME_LENGTH = 3;

/**
 * The indexes in the normalised `text` at which a second or later name starts. Text that may describe its neighbour
 * is not split from it, since the neighbour would lose its warnings.
 */
export function findNameStarts(text: string, menuIndex: MenuIndex): number[] {
  if (!SEPARATOR.test(text) || menuIndex.dishesByName.has(text.replace(/\s/g, ''))) {
    return [];
  }
  const chunks = [...text.matchAll(CHUNK)]
    .filter(([chunk]) => countIdeographs(chunk) > 0 || /[+&/]/.test(chunk))
    .map(match => ({ start: match.index, role: getChunkRole(match[0], menuIndex) }));
  // Commas more often separate the ingredients of one dish than several dishes.
  if (LIST_PUNCTUATION.test(text) && chunks.some(({ role }) => role !== 'dish')) {
    return [];
  }
  return chunks
    .filter(({ role }, index) => index > 0 && role !== 'fragment' && chunks[index - 1]?.role !== 'fragment')
    .map(({ start }) => start);
}

/** A `name` can stand alone on a menu. A `dish` is a dictionary dish that is not also an ingredient. */
function getChunkRole(chunk: string, menuIndex: MenuIndex): 'dish' | 'name' | 'fragment' {
  const [phrase] = splitPhrases(chunk);
  if (!phrase || phrase.separator !== '' || phrase.text.length < 2 || /[+&/:]$/.test(chunk)) {
    return 'fragment';
  }
  const segments = readPhrase(phrase.text, menuIndex).segments.filter(
    segment => affectsRecipe(segment) && !isLatin(segment),
  );
  const last = segments.at(-1);
  if (!last || segments[0]?.kind === 'connector' || segments[0]?.kind === 'omission') {
    return 'fragment';
  }
  if (segments.length === 1) {
    if (last.kind === 'dish') {
      return menuIndex.termsByName.has(last.zh) ? 'name' : 'dish';
    }
    return last.kind === 'heading' ? 'name' : 'fragment';
  }
  return phrase.text.length >= MIN_UNLISTED_NAME_LENGTH && (isFood(last) || last.kind === 'base' || last.kind === 'cut')
    ? 'name'
    : 'fragment';
}
