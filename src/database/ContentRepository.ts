import { sql, type Kysely } from 'kysely';
import type { ContentPack, ContentTables, ContentVersion } from '../domain/content/contentPack';
import type { Services } from '../services/Services';
import { createDatabase } from './createDatabase';

interface ContentSchema {
  contentPack: ContentVersion & { installedAt: number };
  /** Content tables are only ever read and replaced whole, so each is stored as one JSON array. */
  contentTable: { name: string; rows: string };
}

/** Owns the connection to `content.db`, which opens on first use. */
export class ContentRepository {
  private databasePromise: Promise<Kysely<ContentSchema>> | null = null;

  constructor(private readonly services: Pick<Services, 'openDatabase' | 'deleteDatabase'>) {}

  async readInstalledVersion(): Promise<ContentVersion | undefined> {
    const database = await this.getDatabase();
    await sql`create table if not exists contentPack (formatVersion, version, installedAt)`.execute(database);
    await sql`create table if not exists contentTable (name text primary key, rows text not null)`.execute(database);
    return database.selectFrom('contentPack').select(['formatVersion', 'version']).executeTakeFirst();
  }

  async readTables<Name extends keyof ContentTables>(names: readonly Name[]): Promise<Pick<ContentTables, Name>> {
    const database = await this.getDatabase();
    const tables = await database.selectFrom('contentTable').selectAll().where('name', 'in', names).execute();
    if (tables.length !== names.length) {
      throw new Error(`content.db holds ${tables.length} of the tables ${names.join(', ')}.`);
    }
    return Object.fromEntries(tables.map(({ name, rows }) => [name, JSON.parse(rows)])) as Pick<ContentTables, Name>;
  }

  async installPack({ formatVersion, version, tables }: ContentPack, installedAt: number): Promise<void> {
    const tableRows = Object.entries(tables).map(([name, rows]) => ({ name, rows: JSON.stringify(rows) }));
    const database = await this.getDatabase();
    await database.transaction().execute(async transaction => {
      await transaction.deleteFrom('contentTable').execute();
      await transaction.deleteFrom('contentPack').execute();
      await transaction.insertInto('contentTable').values(tableRows).execute();
      await transaction.insertInto('contentPack').values({ formatVersion, version, installedAt }).execute();
    });
  }

  async closeDatabase(): Promise<void> {
    const { databasePromise } = this;
    this.databasePromise = null;
    // A database that failed to open has no connection to close.
    const database = await databasePromise?.catch(() => null);
    await database?.destroy();
  }

  async deleteDatabase(): Promise<void> {
    await this.closeDatabase();
    await this.services.deleteDatabase('content.db');
  }

  private getDatabase(): Promise<Kysely<ContentSchema>> {
    this.databasePromise ??= this.services.openDatabase('content.db').then(createDatabase<ContentSchema>);
    return this.databasePromise;
  }
}
