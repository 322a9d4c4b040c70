import type { DatabaseFileName } from '../../../services/SqlDriver';
import { DATA_DIRECTORY } from './dataDirectory';
import { deleteIfExists } from './deleteIfExists';

const SQLITE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

export async function deleteDatabase(fileName: DatabaseFileName): Promise<void> {
  await Promise.all(SQLITE_FILE_SUFFIXES.map(suffix => deleteIfExists(`${DATA_DIRECTORY}/${fileName}${suffix}`)));
}
