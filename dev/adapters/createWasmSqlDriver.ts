import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver } from '../../src/services/SqlDriver';

export function createWasmSqlDriver(database: Database): SqlDriver {
  return {
    async execute(sql, parameters) {
      // sqlite-wasm rejects an empty binding list for a statement with no parameters.
      const rows = database.selectObjects(sql, parameters.length > 0 ? [...parameters] : undefined);
      // Its rows have no prototype, and under Jest they come from another realm.
      return { rows: Array.from(rows, row => ({ ...row })), rowsAffected: database.changes() };
    },
    close: async () => database.close(),
  };
}
