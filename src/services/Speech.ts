export interface Speech {
  /** Replaces any current utterance. Never rejects. */
  speakMandarin(text: string): Promise<'started' | 'noVoice' | 'failed'>;
  stopSpeaking(): void;
}
