import type { UserDatabase } from './userSchema';

/** Every photo that a row refers to. Start-up deletes all others, so a new table with photos must be added here. */
export async function listPhotoFileNames(database: UserDatabase): Promise<string[]> {
  const rows = await database.selectFrom('menuScanPage').select('photoFileName').execute();
  return rows.flatMap(row => row.photoFileName ?? []);
}
