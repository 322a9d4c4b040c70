// In order of preference. Android engines also use the ISO 639-3 codes zho and cmn, and three-letter regions.
// zh-HK and zh-MO are Cantonese.
const MANDARIN_TAG_PATTERNS = [/^(zh|zho|cmn)-(.+-)?(CN|CHN)\b/i, /^(zh|zho|cmn)\b(?!.*-(HK|HKG|MO|MAC|yue)\b)/i];

/** Returns the tag in `languageTags` that is best for speaking Mandarin, if there is one. */
export function findMandarinLanguage(languageTags: string[]): string | undefined {
  return MANDARIN_TAG_PATTERNS.flatMap(pattern => languageTags.filter(tag => pattern.test(tag)))[0];
}
