import { Converter } from 'opencc-js';
import type { Dictionary } from '../../../src/domain/menu/dictionary';
import type { DictionaryTables } from './readDictionaryTables';

const FIRST_IDEOGRAPH = 0x3400;
const LAST_IDEOGRAPH = 0x9fff;

/**
 * Maps Hong Kong, Taiwan and Japanese forms to the simplified characters that the dictionary uses. Rows of
 * `character-variants.tsv` take precedence.
 */
export function generateCharacterVariants(tables: DictionaryTables): Dictionary['characterVariants'] {
  const entries = [...tables.dishes, ...tables.terms];
  const usedCharacters = new Set(entries.flatMap(({ zh, aliases }) => [...zh, ...aliases.join('')]));
  const traditionalConverters = (['hk', 'tw'] as const).map(from => Converter({ from, to: 'cn' }));
  const convertJapanese = Converter({ from: 'jp', to: 'cn' });
  const overrides = new Map(tables.characterVariants.map(({ variant, simplified }) => [variant, simplified]));

  const simplifiedByVariant = new Map<string, string>();
  for (let codePoint = FIRST_IDEOGRAPH; codePoint <= LAST_IDEOGRAPH; codePoint++) {
    const variant = String.fromCodePoint(codePoint);
    // Some Japanese forms are different characters in Chinese (芸 in 芸豆), so they apply to unused characters only.
    const converters = usedCharacters.has(variant)
      ? traditionalConverters
      : [...traditionalConverters, convertJapanese];
    const simplified = converters
      .map(convert => convert(variant))
      .map(character => overrides.get(character) ?? character)
      .find(character => character !== variant && character.length === 1 && usedCharacters.has(character));
    if (simplified !== undefined) {
      simplifiedByVariant.set(variant, simplified);
    }
  }
  return [...new Map([...simplifiedByVariant, ...overrides])].map(([variant, simplified]) => ({ variant, simplified }));
}
