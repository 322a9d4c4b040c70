export interface PhotoPickerOptions {
  maxCount: number;
  /** `recognition` keeps enough pixels to read small text. `album` downscales for storage. */
  purpose: 'recognition' | 'album';
}

export type PhotoPickerResult =
  { status: 'picked'; photoUris: [string, ...string[]] } | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  /** Picked photos are temporary files. Never rejects. */
  pickPhotos(options: PhotoPickerOptions): Promise<PhotoPickerResult>;
}
