import type { PhotoStorage } from '../services/PhotoStorage';

/** Copies `sourceUris` into storage, then calls `saveRecord`. If any step fails, it deletes the copies and rejects. */
export async function saveWithPhotos(
  photoStorage: PhotoStorage,
  sourceUris: readonly string[],
  saveRecord: (fileNames: string[]) => Promise<void>,
): Promise<void> {
  const fileNames: string[] = [];
  try {
    for (const sourceUri of sourceUris) {
      fileNames.push(await photoStorage.importPhoto(sourceUri));
    }
    await saveRecord(fileNames);
  } catch (error) {
    await deletePhotos(photoStorage, fileNames);
    throw error;
  }
}

/** Never rejects: no row refers to these files, so `deleteUnusedPhotos` retries at the next start. */
export async function deletePhotos(photoStorage: PhotoStorage, fileNames: readonly string[]): Promise<void> {
  await Promise.allSettled(fileNames.map(fileName => photoStorage.deletePhoto(fileName)));
}

/** Deletes temporary images, and the files left by an interrupted save or delete. Never rejects. */
export async function deleteUnusedPhotos(photoStorage: PhotoStorage, usedFileNames: readonly string[]): Promise<void> {
  const usedFileNameSet = new Set(usedFileNames);
  async function deleteOrphans() {
    const orphanFileNames = (await photoStorage.listFileNames()).filter(fileName => !usedFileNameSet.has(fileName));
    await deletePhotos(photoStorage, orphanFileNames);
  }
  await Promise.allSettled([deleteOrphans(), photoStorage.deleteTemporaryImages()]);
}
