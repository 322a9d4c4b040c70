import { CachesDirectoryPath, readDir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { deleteIfExists } from './deleteIfExists';

// On Android the picker's copies have a prefix and any extension. Every other image has one of these extensions.
const IMAGE_FILE_NAME_PATTERN = /^rn_image_picker_|\.(jpg|png|gif)$/;
// On iOS the camera writes to this directory, under Caches/<bundle identifier>.
const CAMERA_DIRECTORY_NAME = 'com.tesla.react-native-camera-kit';

export async function deleteTemporaryImages(): Promise<void> {
  const temporaryEntries = await readDir(TemporaryDirectoryPath);
  const cacheEntries = await readDir(CachesDirectoryPath);
  const paths = [
    ...temporaryEntries.filter(entry => IMAGE_FILE_NAME_PATTERN.test(entry.name)).map(entry => entry.path),
    ...cacheEntries.filter(entry => entry.isDirectory()).map(entry => `${entry.path}/${CAMERA_DIRECTORY_NAME}`),
  ];
  await Promise.all(paths.map(deleteIfExists));
}
