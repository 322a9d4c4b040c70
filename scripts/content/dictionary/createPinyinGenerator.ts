import { pinyin } from 'pinyin-pro';

/** Returns a function from a name to its pinyin with tone marks. Where overrides overlap, the longer one wins. */
export function createPinyinGenerator(overrides: readonly { zh: string; pinyin: string }[]): (zh: string) => string {
  const sortedOverrides = overrides.toSorted((first, second) => first.zh.length - second.zh.length);

  return zh => {
    const syllables = pinyin(zh, { type: 'array' });
    for (const override of sortedOverrides) {
      for (let index = zh.indexOf(override.zh); index >= 0; index = zh.indexOf(override.zh, index + 1)) {
        const overrideSyllables = override.pinyin.split(' ');
        syllables.splice([...zh.slice(0, index)].length, overrideSyllables.length, ...overrideSyllables);
      }
    }
    return [...zh]
      .map((character, index) => (/\p{Script=Han}/u.test(character) ? ` ${syllables[index]} ` : character))
      .join('')
      .replace(/ +/g, ' ')
      .trim();
  };
}
