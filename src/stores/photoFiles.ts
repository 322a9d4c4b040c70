import type { PhotoStorage } from '../services/PhotoStorage';

/**
 * Copies `sourceUris` into storage and passes their file names to `saveRecord`, with null for a failed copy.
 * If `saveRecord` rejects, the copies are deleted.
 */
export async function saveWithPhotos(
  photoStorage: PhotoStorage,
  sourceUris: readonly string[],
  saveRecord: (fileNames: (string | null)[]) => Promise<void>,
): Promise<(string | null)[]> {
  const fileNames: (string | null)[] = [];
  // One at a time, because each copy decodes a whole photo in memory.
  for (const sourceUri of sourceUris) {
    fileNames.push(await photoStorage.importPhoto(sourceUri).catch(() => null));
  }
  try {
    await saveRecord(fileNames);
    return fileNames;
  } catch (error) {
    await deletePhotos(
      photoStorage,
      fileNames.filter(fileName => fileName !== null),
    );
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
