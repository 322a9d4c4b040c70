import { RANKS, type Matches } from './matches';
import type { NameList } from './nameLists';
import { startsWithOneTypo } from './startsWithOneTypo';

/** Matches the names that contain `query` from the start of a syllable. `query` is normalised and not empty. */
export function matchNames(nameLists: readonly NameList[], query: string): Matches {
  const matches = new Map<number, number>();
  const wholeName = `\n${query}\n`;
  nameLists.forEach(({ text, syllableText }, dishIndex) => {
    let start = text.indexOf(query);
    while (start !== -1 && isInsideSyllable(syllableText, start)) {
      start = text.indexOf(query, start + 1);
    }
    if (start === -1) {
      return;
    }
    if (text.includes(wholeName)) {
      matches.set(dishIndex, RANKS.wholeName);
    } else if (isInsideSyllable(syllableText, start + query.length)) {
      matches.set(dishIndex, RANKS.fragment);
    } else {
      matches.set(dishIndex, start < text.indexOf('\n', 1) ? RANKS.partOfName : RANKS.partOfAlias);
    }
  });
  return matches;
}

/** Matches the names that start with `query` but for one typo. */
export function matchNamesWithTypo(nameLists: readonly NameList[], query: string): Matches {
  const matches = new Map<number, number>();
  const wholeName = `${query}\n`;
  const initial = `\n${query.charAt(0)}`;
  const remainder = query.slice(1);
  const transposedQuery = query.charAt(1) + query.charAt(0) + query.slice(2);
  nameLists.forEach(({ text }, dishIndex) => {
    // Unless the typo is in the first character, only the names that start with that character need a comparison.
    const anchor = text.includes(remainder) || text.includes(transposedQuery) ? '\n' : initial;
    for (let start = text.indexOf(anchor) + 1; start > 0; start = text.indexOf(anchor, start) + 1) {
      if (startsWithOneTypo(text, query, start) && matches.get(dishIndex) !== RANKS.wholeWord) {
        // Not `wholeName`, which would list the obscure "chiren" above chicken for "chiken".
        matches.set(dishIndex, startsWithOneTypo(text, wholeName, start) ? RANKS.wholeWord : RANKS.fragment);
      }
    }
  });
  return matches;
}

function isInsideSyllable(syllableText: string, index: number): boolean {
  const character = syllableText.charAt(index);
  return character >= 'a' && character <= 'z';
}
