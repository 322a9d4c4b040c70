import { readdir } from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid/non-secure';
import type { PhotoStorage } from '../../../services/PhotoStorage';
import NativePhotoEncoder from '../specs/NativePhotoEncoder';
import { createDataDirectories, PHOTO_DIRECTORY } from './dataDirectory';
import { deleteIfExists } from './deleteIfExists';
import { deleteTemporaryImages } from './deleteTemporaryImages';
import { getFileUri } from './getFileUri';

export const photoStorage: PhotoStorage = {
  // The picker returns the original bytes, GPS tags included, whenever it skips or fails a resize.
  async importPhoto(sourceUri) {
    await createDataDirectories();
    const fileName = `${nanoid()}.jpg`;
    const size = await NativePhotoEncoder.writeUprightJpeg(sourceUri, getPhotoPath(fileName));
    if (!size) {
      throw new Error(`sourceUri is not a readable image: ${sourceUri}`);
    }
    return fileName;
  },
  getPhotoUri: fileName => getFileUri(getPhotoPath(fileName)),
  async listFileNames() {
    await createDataDirectories();
    return readdir(PHOTO_DIRECTORY);
  },
  deletePhoto: fileName => deleteIfExists(getPhotoPath(fileName)),
  deleteTemporaryImages,
};

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}
