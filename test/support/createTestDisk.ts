import { createWasmSqlDriver } from '../../dev/adapters/createWasmSqlDriver';

// Jest's loader cannot run sqlite-wasm, an ES module that reads `import.meta`, so Node's own loads it.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
const sqlitePromise = requireWithNode('@sqlite.org/sqlite-wasm').default();
let fileCount = 0;

beforeAll(() => sqlitePromise);

/** Real SQLite files in memory. They outlive a connection, so a test can restart the app on them. */
export function createTestDisk() {
  const pathsByFileName = new Map();
  const executedStatements = [];
  let failingPattern = null;
  let releasePromise = Promise.resolve();

  function getPath(fileName) {
    if (!pathsByFileName.has(fileName)) {
      pathsByFileName.set(fileName, `/${++fileCount}-${fileName}`);
    }
    return pathsByFileName.get(fileName);
  }

  async function openDatabase(fileName) {
    const driver = createWasmSqlDriver(new (await sqlitePromise).oo1.DB(getPath(fileName)));
    return {
      close: driver.close,
      async execute(sql, parameters) {
        await releasePromise;
        if (failingPattern?.test(sql)) {
          throw new Error('database or disk is full');
        }
        executedStatements.push({ sql, parameters });
        return driver.execute(sql, parameters);
      },
    };
  }

  return {
    openDatabase,
    executedStatements,
    deleteDatabase: async fileName => void pathsByFileName.delete(fileName),
    /** Makes every statement that matches `pattern` fail. Null ends the failures. */
    failStatements(pattern) {
      failingPattern = pattern;
    },
    /** Delays every statement until the returned function is called. */
    holdStatements() {
      let releaseStatements;
      releasePromise = new Promise(resolve => (releaseStatements = resolve));
      return releaseStatements;
    },
    async damageFile(fileName) {
      const bytes = new TextEncoder().encode('not a database'.repeat(600));
      (await sqlitePromise).capi.sqlite3_js_posix_create_file(getPath(fileName), bytes);
    },
    /** Runs one or more statements, and resolves to the rows of the first that has any. */
    async executeSql(fileName, sql) {
      const database = new (await sqlitePromise).oo1.DB(getPath(fileName));
      try {
        return Array.from(database.exec(sql, { rowMode: 'object', returnValue: 'resultRows' }), row => ({ ...row }));
      } finally {
        database.close();
      }
    },
  };
}
