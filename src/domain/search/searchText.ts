export const MAX_QUERY_LENGTH = 100;

// Combining marks, ASCII and general punctuation, CJK punctuation and white space.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\s!-/:-@[-`{-~\u00b7\u2000-\u206f\u3000-\u303f]/g;

/** Removes case, width, accents, tone marks, spaces and punctuation, so "Xi’an", "xī ān" and "XIAN" are equal. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '');
}

/** Returns a search over `items` that ranks exact matches, then prefixes, substrings, and words in any order. */
export function createTextSearch<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => readonly string[],
): (query: string) => readonly Item[] {
  // Each text is enclosed in newlines, which no normalised query contains.
  const entries = items.map(item => ({ item, text: `\n${getTexts(item).map(normalizeSearchText).join('\n')}\n` }));
  return query => {
    const normalizedQuery = normalizeSearchText(query);
    if (normalizedQuery === '') {
      return items;
    }
    const patterns = [`\n${normalizedQuery}\n`, `\n${normalizedQuery}`, normalizedQuery];
    const matches = patterns.flatMap(pattern => entries.filter(entry => entry.text.includes(pattern)));
    const words = query.split(/\s+/).map(normalizeSearchText);
    const wordMatches = entries.filter(entry => words.every(word => entry.text.includes(word)));
    return [...new Set([...matches, ...wordMatches])].map(entry => entry.item);
  };
}
