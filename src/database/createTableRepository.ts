import { sql, type Kysely } from 'kysely';
import type { RecordRepository } from './RecordRepository';
import type { UserDatabase, UserSchema } from './userSchema';

type RecordTableName = {
  [Name in keyof UserSchema]: UserSchema[Name] extends { id: string } ? Name : never;
}[keyof UserSchema];

/** A repository whose records are the rows of `tableName`, column for column. */
export function createTableRepository<Name extends RecordTableName>(
  database: UserDatabase,
  tableName: Name,
): RecordRepository<Omit<UserSchema[Name], 'id'>> {
  // Kysely cannot type a query on a generic table, so these queries know only the `id` column.
  const idDatabase = database as unknown as Kysely<Record<string, { id: string }>>;
  const table: string = tableName;
  return {
    listRecords: () =>
      idDatabase
        .selectFrom(table)
        .selectAll()
        .orderBy(sql`rowid`)
        .execute() as Promise<UserSchema[Name][]>,
    async saveRecord(id, fields) {
      const row = { ...fields, id };
      await idDatabase
        .insertInto(table)
        .values(row)
        .onConflict(conflict => conflict.column('id').doUpdateSet(row))
        .execute();
    },
    async deleteRecord(id) {
      await idDatabase.deleteFrom(table).where('id', '=', id).execute();
    },
  };
}
