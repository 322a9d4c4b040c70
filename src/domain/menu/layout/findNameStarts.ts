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
// Tested on the three characters either side of the start of a chunk: one space, beside a lone character.
const LETTER_SPACING = /^(?: [\u3400-\u9fff] |.[\u3400-\u9fff] [\u3400-\u9fff] )/;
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
    .filter(({ start, role }, index) => {
      const previousRole = chunks[index - 1]?.role ?? 'fragment';
      // Recognisers space letters unevenly (花 生 碎拌黄瓜), so such a gap divides only two dishes.
      return LETTER_SPACING.test(text.substring(start - 3, start + 3))
        ? role === 'dish' && previousRole === 'dish'
        : role !== 'fragment' && previousRole !== 'fragment';
    })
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
  const [first] = segments;
  const last = segments.at(-1);
  const startsWithSuffix = first?.kind === 'cut' && first.zh.length === 1;
  if (!last || startsWithSuffix || first?.kind === 'connector' || first?.kind === 'omission') {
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
