export interface Clipboard {
  /** Shows a system prompt on iOS, so call it only when the user taps Paste. */
  readText(): Promise<string>;
  writeText(text: string): void;
}
