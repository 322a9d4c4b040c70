import { z } from 'zod';
import type { RecognizedPage } from '../menu/recognizedPage';
import { createTextSchema } from '../text/createTextSchema';

export const MAX_PAGE_COUNT = 20;

export const pastedMenuSchema = z.object({ text: createTextSchema(10_000).min(1, 'Paste or type some menu text.') });

export interface MenuScan {
  id: string;
  createdAt: number;
}

/** A scan keeps the recognised lines, not the matches, so a better dictionary improves old scans. */
export interface MenuScanPage extends RecognizedPage {
  /** Null for pasted text, and when the photo could not be copied. */
  photoFileName: string | null;
}

export type PhotoFailureReason = 'noText' | 'unreadableFile' | 'recognizerFailed' | 'pageLimit';

export interface PhotoFailure {
  /** Counted from 1 among the photos that were scanned together. */
  photoNumber: number;
  reason: PhotoFailureReason;
}
