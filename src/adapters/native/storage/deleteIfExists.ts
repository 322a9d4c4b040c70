import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes the file or directory at `path`. */
export async function deleteIfExists(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}
