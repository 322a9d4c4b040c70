export interface BilingualText {
  zh: string;
  en: string;
}

export function joinSentences(sentences: readonly (BilingualText | null)[]): BilingualText {
  return joinTexts(sentences, { zh: '', en: ' ' });
}

export function joinLines(lines: readonly (BilingualText | null)[]): BilingualText {
  return joinTexts(lines, { zh: '\n', en: '\n' });
}

function joinTexts(texts: readonly (BilingualText | null)[], separator: BilingualText): BilingualText {
  const presentTexts = texts.filter(text => text !== null);
  return {
    zh: presentTexts.map(({ zh }) => zh).join(separator.zh),
    en: presentTexts.map(({ en }) => en).join(separator.en),
  };
}
