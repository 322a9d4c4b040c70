import type { Dictionary } from '../../../src/domain/menu/dictionary';
import type { DictionaryTables } from './readDictionaryTables';

/**
 * Dish names are in sentence case, which hides whether their first word is a proper noun. It is taken for one unless
 * the dictionary has it in lower case more often than capitalised inside a sentence.
 */
export function listProperNouns({ dishes, terms }: DictionaryTables): Dictionary['properNouns'] {
  const innerWords = [
    ...terms.filter(({ kind }) => kind !== 'english').flatMap(({ en }) => splitWords(en)),
    ...dishes.flatMap(({ en, description }) => [...splitWords(en).slice(1), ...splitWords(description).slice(1)]),
  ];
  const counts = new Map<string, number>();
  for (const word of innerWords) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return [...new Set(dishes.flatMap(({ en }) => splitWords(en).slice(0, 1)))]
    .filter(word => (counts.get(word) ?? 0) >= (counts.get(word.toLowerCase()) ?? 0))
    .map(en => ({ en }));
}

function splitWords(text: string): string[] {
  return text.split(/[ ,.-]/);
}
