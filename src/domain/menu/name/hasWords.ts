/** True when `text` has `words` as whole words, so "egg noodles" has "egg" and "eggplant" does not. */
export function hasWords(text: string, words: string): boolean {
  return ` ${text} `.includes(` ${words} `);
}
