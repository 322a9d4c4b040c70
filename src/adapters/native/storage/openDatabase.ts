import { open } from '@op-engineering/op-sqlite';
import type { DatabaseFileName, SqlDriver } from '../../../services/SqlDriver';
import { createDataDirectories, DATA_DIRECTORY } from './dataDirectory';

export async function openDatabase(fileName: DatabaseFileName): Promise<SqlDriver> {
  await createDataDirectories();
  const database = open({ name: fileName, location: DATA_DIRECTORY });
  return {
    execute: (sql, parameters) => database.execute(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
