export interface QrDecoder {
  /** Resolves to the payload of each QR code in the image; a binary payload is ''. Rejects on an unreadable file. */
  decodeQrCodes(photoUri: string): Promise<string[]>;
}
