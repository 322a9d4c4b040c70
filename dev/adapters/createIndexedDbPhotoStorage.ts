import { del, entries, set } from 'idb-keyval';
import type { PhotoStorage } from '../../src/services/PhotoStorage';

export async function createIndexedDbPhotoStorage(): Promise<PhotoStorage> {
  const storedPhotos = await entries<string, Blob>();
  const urisByFileName = new Map(storedPhotos.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]));
  return {
    async importPhoto(sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      const fileName = crypto.randomUUID();
      await set(fileName, blob);
      urisByFileName.set(fileName, URL.createObjectURL(blob));
      return fileName;
    },
    getPhotoUri: fileName => urisByFileName.get(fileName) ?? 'data:,',
    listFileNames: async () => [...urisByFileName.keys()],
    async deletePhoto(fileName) {
      await del(fileName);
      urisByFileName.delete(fileName);
    },
    // Picked files are object URLs, which end with the page.
    deleteTemporaryImages: () => Promise.resolve(),
  };
}
