const LAST_LATIN_CHARACTER = '\u024f';
const FIRST_CJK_CHARACTER = '\u2e80';

/**
 * Folds width, case, accents and traditional forms. The result has the same length as `text`, so an index into one is valid
 * in the other.
 */
export function normalizeText(
  text: string,
  { simplifiedByVariant }: { simplifiedByVariant: ReadonlyMap<string, string> },
): string {
  let normalizedText = '';
  for (const character of text) {
    const isUnifiedIdeograph = character >= '\u4e00' && character <= '\u9fff';
    const foldedCharacter = isUnifiedIdeograph ? character : foldCharacter(character);
    normalizedText += simplifiedByVariant.get(foldedCharacter) ?? foldedCharacter;
  }
  return normalizedText;
}

function foldCharacter(character: string): string {
  if (character <= LAST_LATIN_CHARACTER) {
    return character.normalize('NFD').charAt(0).toLowerCase();
  }
  // Lower code points are left as they are, so that the numbering ② does not become the price 2.
  const foldedCharacter = (character < FIRST_CJK_CHARACTER ? character : character.normalize('NFKC')).toLowerCase();
  return foldedCharacter.length === character.length ? foldedCharacter : character;
}
