import type { MenuIndex } from './buildMenuIndex';
import type { PriceWord } from './dictionary';

type Role = PriceWord['role'];

/** The longest price word with one of `roles` that starts at `index` of the normalised `text`. */
export function findPriceWordAfter(text: string, index: number, roles: Role[], menuIndex: MenuIndex) {
  return menuIndex.priceWordsByCharacter
    .get(text.charAt(index))
    ?.find(
      ({ zh, role }) =>
        roles.includes(role) && text.startsWith(zh, index) && !isInsideLatinWord(text, index + zh.length),
    );
}

/** The longest price word with one of `roles` that ends at `index` of the normalised `text`. */
export function findPriceWordBefore(text: string, index: number, roles: Role[], menuIndex: MenuIndex) {
  return menuIndex.priceWordsByCharacter
    .get(text.charAt(index - 1))
    ?.find(
      ({ zh, role }) => roles.includes(role) && text.endsWith(zh, index) && !isInsideLatinWord(text, index - zh.length),
    );
}

const TWO_LETTERS = /[a-z]{2}/;

function isInsideLatinWord(text: string, index: number): boolean {
  return TWO_LETTERS.test(text.substring(index - 1, index + 1));
}
