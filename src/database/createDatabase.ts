import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { SqlDriver, SqlValue } from '../services/SqlDriver';

/** Kysely queues queries on SQLite's one connection, so no statement runs inside another caller's transaction. */
export function createDatabase<Schema>(sqlDriver: SqlDriver): Kysely<Schema> {
  return new Kysely({
    dialect: {
      createDriver: () => createKyselyDriver(sqlDriver),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: database => new SqliteIntrospector(database),
    },
  });
}

function createKyselyDriver(sqlDriver: SqlDriver): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const { rows, rowsAffected } = await sqlDriver.execute(sql, parameters as SqlValue[]);
      return { rows: rows as Row[], numAffectedRows: BigInt(rowsAffected) };
    },
    streamQuery() {
      throw new Error('SqlDriver cannot stream rows.');
    },
  };

  async function executeStatement(sql: string) {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    init: () => executeStatement('pragma foreign_keys = on'),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    destroy: () => sqlDriver.close(),
  };
}
