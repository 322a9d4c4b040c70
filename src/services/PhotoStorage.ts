/** The app's private photo directory. Records hold file names, because its path changes on iOS updates. */
export interface PhotoStorage {
  /** Copies the image at `sourceUri` without location metadata, and resolves to a new file name. */
  importPhoto(sourceUri: string): Promise<string>;
  getPhotoUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Resolves when the file is already missing. */
  deletePhoto(fileName: string): Promise<void>;
  /** Deletes the temporary images that the camera and the photo picker wrote. */
  deleteTemporaryImages(): Promise<void>;
}
