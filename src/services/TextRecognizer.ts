import type { RecognizedPage } from '../domain/menu/recognizedPage';

export type TextRecognitionResult = { status: 'recognized'; page: RecognizedPage } | { status: 'unreadableFile' };

export interface TextRecognizer {
  /** Reads Chinese and Latin text on the device. Rejects when the recogniser itself fails. */
  recognizeLines(photoUri: string): Promise<TextRecognitionResult>;
}
