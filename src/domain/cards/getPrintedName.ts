import type { MenuItem } from '../menu/menuItem';

/** The `sourceText` of an approximate match has a misread character, which the server would not find on the menu. */
export function getPrintedName({ matchType, dish, sourceText }: MenuItem): string {
  return matchType === 'approximate' && dish ? dish.zh : sourceText;
}
