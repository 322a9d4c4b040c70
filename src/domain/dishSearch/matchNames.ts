import type { NameList } from './buildNameLists';
import { RANKS, type Matches } from './matches';
import { startsWithOneTypo } from './startsWithOneTypo';

/** Matches the names that contain `query` from the start of a syllable. `query` is normalised and not empty. */
export function matchNames(nameLists: readonly NameList[], query: string): Matches {
  const matches = new Map<number, number>();
  const initial = query.charAt(0).toUpperCase();
  const wholeName = `\n${query}\n`;
  nameLists.forEach(({ text, capitalizedText }, dishIndex) => {
    let start = text.indexOf(query);
    while (start !== -1 && capitalizedText[start] !== initial) {
      start = text.indexOf(query, start + 1);
    }
    if (start === -1) {
      return;
    }
    const nextCharacter = capitalizedText.charAt(start + query.length);
    if (text.includes(wholeName)) {
      matches.set(dishIndex, RANKS.wholeName);
    } else if (nextCharacter >= 'a' && nextCharacter <= 'z') {
      matches.set(dishIndex, RANKS.partOfSyllable);
    } else {
      matches.set(dishIndex, start < text.indexOf('\n', 1) ? RANKS.partOfName : RANKS.partOfAlias);
    }
  });
  return matches;
}

export function matchNamesWithTypo(nameLists: readonly NameList[], query: string): Matches {
  const matches = new Map<number, number>();
  // One typo leaves the text on one side of the middle character intact, which rules out most dishes cheaply.
  const middleIndex = Math.floor(query.length / 2);
  const head = `\n${query.slice(0, middleIndex)}`;
  const tail = query.slice(middleIndex + 1);
  const wholeName = `${query}\n`;
  nameLists.forEach(({ text }, dishIndex) => {
    if (!text.includes(head) && !text.includes(tail)) {
      return;
    }
    for (let start = 1; start < text.length; start = text.indexOf('\n', start) + 1) {
      if (startsWithOneTypo(text, query, start) && matches.get(dishIndex) !== RANKS.wholeName) {
        matches.set(dishIndex, startsWithOneTypo(text, wholeName, start) ? RANKS.wholeName : RANKS.partOfName);
      }
    }
  });
  return matches;
}
