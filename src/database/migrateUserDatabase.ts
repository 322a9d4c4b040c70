import { sql } from 'kysely';
import { USER_MIGRATIONS } from './userMigrations';
import type { UserDatabase } from './userSchema';

export class NewerDatabaseError extends Error {}

/** Applies the pending migrations in one transaction. A damaged or newer database rejects and is left as it is. */
export async function migrateUserDatabase(database: UserDatabase, migrations = USER_MIGRATIONS): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const currentVersion = rows[0]?.user_version ?? 0;
  if (currentVersion > migrations.length) {
    throw new NewerDatabaseError(`user_version is ${currentVersion}; this build supports up to ${migrations.length}.`);
  }
  if (currentVersion === migrations.length) {
    return;
  }
  await database.transaction().execute(async transaction => {
    for (const statement of migrations.slice(currentVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
