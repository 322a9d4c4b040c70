import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

export const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;
export const PHOTO_DIRECTORY = `${DATA_DIRECTORY}/photos`;

/** Idempotent. On iOS the backup exclusion covers everything inside; on Android the manifest excludes all app data. */
export async function createDataDirectories(): Promise<void> {
  await mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(PHOTO_DIRECTORY);
}
