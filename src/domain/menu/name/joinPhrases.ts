import type { PhraseText } from './splitPhrases';

const OPENING_BRACKET = /[([【]/;
const CLOSING_BRACKET = /[)\]】]/;

/** Joins translated phrases into one name in sentence case, with English punctuation. */
export function joinPhrases(phrases: readonly PhraseText[]): string {
  let name = '';
  let isInBrackets = false;
  for (const { separator, text } of phrases) {
    if (isInBrackets && CLOSING_BRACKET.test(separator)) {
      name += ')';
      isInBrackets = false;
    }
    if (name === '' || text === '') {
      name += text;
    } else if (!isInBrackets && OPENING_BRACKET.test(separator)) {
      name += ` (${text}`;
      isInBrackets = true;
    } else {
      name += translateSeparator(separator) + text;
    }
  }
  return name.charAt(0).toUpperCase() + name.slice(1) + (isInBrackets ? ')' : '');
}

function translateSeparator(separator: string): string {
  if (/[+&]/.test(separator)) {
    return ' + ';
  }
  if (separator.includes('/')) {
    return ' / ';
  }
  return separator.includes(':') ? ': ' : ', ';
}
