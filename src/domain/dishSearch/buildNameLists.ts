import type { Dish } from '../menu/dictionary';
import { normalizeSearchText } from '../search/searchText';

/** The name of one dish and then its aliases, each enclosed in newlines, which no normalised query contains. */
export interface NameList {
  /** Lower case: "\njiaozi\nshuijiao\n". */
  text: string;
  /** The same text with a capital where a syllable starts: "\nJiaoZi\nShuiJiao\n". */
  capitalizedText: string;
}

export interface NameLists {
  chineseNames: readonly NameList[];
  pinyinNames: readonly NameList[];
}

export function buildNameLists(dishes: readonly Dish[], dishesByName: ReadonlyMap<string, Dish>): NameLists {
  const textsByDish = new Map<Dish, string>();
  dishesByName.forEach((dish, name) => textsByDish.set(dish, `${textsByDish.get(dish) ?? '\n'}${name}\n`));
  const chineseNames = dishes.map(dish => {
    const text = textsByDish.get(dish) ?? '';
    return { text, capitalizedText: text.toUpperCase() };
  });
  return { chineseNames, pinyinNames: buildPinyinNames(dishes) };
}

/** The pack has no pinyin for aliases, so each character takes its reading from the first dish name that has it. */
function buildPinyinNames(dishes: readonly Dish[]): NameList[] {
  const plainSyllables = new Map<string, string>();
  const syllablesByCharacter = new Map<string, string>();
  const names = dishes.map(({ zh, pinyin }) => {
    const syllables = pinyin.split(' ');
    let name = '';
    syllables.forEach((syllable, characterIndex) => {
      let plainSyllable = plainSyllables.get(syllable);
      if (plainSyllable === undefined) {
        plainSyllable = normalizeSearchText(syllable).replace(/^./, initial => initial.toUpperCase());
        plainSyllables.set(syllable, plainSyllable);
      }
      const character = zh.charAt(characterIndex);
      if (syllables.length === zh.length && !syllablesByCharacter.has(character)) {
        syllablesByCharacter.set(character, plainSyllable);
      }
      name += plainSyllable;
    });
    return name;
  });
  return dishes.map(({ aliases }, dishIndex) => {
    let capitalizedText = `\n${names[dishIndex] ?? ''}\n`;
    for (const character of `${aliases.join('\n')}\n`) {
      capitalizedText += syllablesByCharacter.get(character) ?? character;
    }
    return { text: capitalizedText.toLowerCase(), capitalizedText };
  });
}
