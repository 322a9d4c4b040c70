const TRIMMED_TEXT = /[^\s,.;:/|、。·•-](?:[^]*[^\s,.;:/|、。·•-])?/;

/** Removes spaces and separators from both ends. */
export function trimPunctuation(text: string): string {
  return TRIMMED_TEXT.exec(text)?.[0] ?? '';
}
