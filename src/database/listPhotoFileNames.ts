import { createCheckInRepository } from './createCheckInRepository';
import type { UserDatabase } from './userSchema';

/** Every photo that a row refers to. Start-up deletes all others, so a new table with photos must be added here. */
export async function listPhotoFileNames(database: UserDatabase): Promise<string[]> {
  const pages = await database.selectFrom('menuScanPage').select('photoFileName').execute();
  const checkIns = await createCheckInRepository(database).listRecords();
  return [...pages.flatMap(page => page.photoFileName ?? []), ...checkIns.flatMap(checkIn => checkIn.photoFileNames)];
}
