/** The text between two line-break opportunities: a Latin word, or a Chinese character with its punctuation. */
export interface MeasuredWord {
  /** An upper bound, in em. */
  width: number;
  /** In em. Spaces may hang past the end of a line. */
  trailingSpaceWidth: number;
  /** True for a word that is too long to keep whole, such as a URL. */
  isBreakable: boolean;
}

const MAX_UNBROKEN_LENGTH = 24;

const IDEOGRAPH = '\\u3400-\\u9fff\\u{20000}-\\u{323af}';
// Without the skin tone modifiers, U+1F3FB to U+1F3FF, which belong to the emoji before them.
const EMOJI = '\\u{1f300}-\\u{1f3fa}\\u{1f400}-\\u{1faff}';
const OPENING = '（【《「『';
const CLOSING = '，。、！？；：）】》」』';
const ALPHANUMERIC = '0-9A-Za-zÀ-ž';

/** Only the opportunities of Unicode's line breaking algorithm on which text engines agree. */
const BREAK_OPPORTUNITY = new RegExp(
  [
    `(?<=[${IDEOGRAPH}${EMOJI}${CLOSING}${ALPHANUMERIC}])(?=[${IDEOGRAPH}${EMOJI}${OPENING}])`,
    `(?<=[${IDEOGRAPH}${EMOJI}${CLOSING}])(?=[${ALPHANUMERIC}])`,
    `(?![ ${CLOSING},.!?;:/)\\]}”’])(?<=[^ ${OPENING}(\\[{“‘] +)`,
  ].join('|'),
  'u',
);

const SPACE_WIDTH = 0.3;
/** Emoji, and the scripts that `CHARACTER_WIDTHS` does not list. */
const FALLBACK_WIDTH = 1.4;
/** Upper bounds for bold sans-serif fonts, in em. The first match applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef‘’“”…—·]/, width: 1 },
  { pattern: /[ijlI.,:;!'|]/, width: 0.38 },
  { pattern: /[frt()[\]/-]/, width: 0.48 },
  { pattern: /[mwMW@%]/, width: 1.04 },
  { pattern: /[a-z0-9]/, width: 0.68 },
  { pattern: /[ -~]/, width: 0.8 },
  { pattern: /\t/, width: 8 * SPACE_WIDTH },
];

/** Splits `line`, which has no newline, at its line-break opportunities. */
export function measureWords(line: string): MeasuredWord[] {
  return line.split(BREAK_OPPORTUNITY).map(text => {
    const word = text.replace(/ +$/, '');
    return {
      width: Array.from(word).reduce((width, character) => width + getCharacterWidth(character), 0),
      trailingSpaceWidth: (text.length - word.length) * SPACE_WIDTH,
      isBreakable: word.length > MAX_UNBROKEN_LENGTH,
    };
  });
}

function getCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ?? FALLBACK_WIDTH;
}
