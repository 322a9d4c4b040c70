import type { Dish } from '../menu/dictionary';
import { normalizeSearchText } from '../search/searchText';

/** The name of one dish and then its aliases, each enclosed in newlines, which no normalised query contains. */
export interface NameList {
  /** Lower case: "\njiaozi\nshuijiao\n". */
  text: string;
  /** `text` with a capital where a syllable starts: "\nJiaoZi\nShuiJiao\n". Empty for Chinese. */
  syllableText: string;
}

export function buildChineseNames(dishes: readonly Dish[], dishesByName: ReadonlyMap<string, Dish>): NameList[] {
  const namesByDish = new Map<Dish, string[]>();
  dishes.forEach(dish => namesByDish.set(dish, []));
  dishesByName.forEach((dish, name) => namesByDish.get(dish)?.push(name));
  return [...namesByDish.values()].map(names => ({ text: `\n${names.join('\n')}\n`, syllableText: '' }));
}

/**
 * The pack has no pinyin for aliases, so their characters take the readings that they have in dish names. That is
 * slow, so it is done for the first `popularDishCount` dishes only.
 */
export function buildPinyinNames(dishes: readonly Dish[], popularDishCount: number): NameList[] {
  const tonelessSyllables = new Map<string, string>();
  const syllablesByCharCode = new Map<number, string>();

  function addSyllable(syllable: string): string {
    const letters = normalizeSearchText(syllable);
    const tonelessSyllable = letters.charAt(0).toUpperCase() + letters.slice(1);
    tonelessSyllables.set(syllable, tonelessSyllable);
    return tonelessSyllable;
  }

  const names = dishes.map(({ zh, pinyin }) => {
    const syllables = pinyin.split(' ');
    return syllables.reduce((name, syllable, characterIndex) => {
      const tonelessSyllable = tonelessSyllables.get(syllable) ?? addSyllable(syllable);
      const charCode = zh.charCodeAt(characterIndex);
      // The lengths differ for a name with Latin letters, such as XO酱.
      if (syllables.length === zh.length && !syllablesByCharCode.has(charCode)) {
        syllablesByCharCode.set(charCode, tonelessSyllable);
      }
      return name + tonelessSyllable;
    }, '');
  });

  return dishes.map(({ aliases }, dishIndex) => {
    let syllableText = `\n${names[dishIndex] ?? ''}\n`;
    if (dishIndex < popularDishCount) {
      for (const alias of aliases) {
        for (let index = 0; index < alias.length; index += 1) {
          syllableText += syllablesByCharCode.get(alias.charCodeAt(index)) ?? alias.charAt(index);
        }
        syllableText += '\n';
      }
    }
    return { text: syllableText.toLowerCase(), syllableText };
  });
}
