const ALPHABETS_AND_IDEOGRAPHS = /[a-z\u00df-\u00f6\u00f8-\u1fff\u3041-\u30fa\u3400-\ud7a3]/;
const SUPPLEMENTARY_IDEOGRAPHS = /[\ud840-\ud8bf][\udc00-\udfff]/;
// Menus mark allergens with these, and each is an alias of a term. Any other emoji is decoration.
const ALLERGEN_EMOJI = /🥜|🌰|🦐|🍤|🦀|🦞|🦑|🦪|🐟|🥚|🥛|🧀|🌾|🐷/;

/** Matches one character of normalised text that can be part of a word. */
export const LETTER_PATTERN = new RegExp(
  `(?:${ALPHABETS_AND_IDEOGRAPHS.source}|${SUPPLEMENTARY_IDEOGRAPHS.source}|${ALLERGEN_EMOJI.source})`,
);
