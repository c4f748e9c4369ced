import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { FileSystem } from '../../src/types/files';
import type { DatabaseDriver, SqlValue } from '../../src/types/storage';

/** SQLite in memory, saved to `fileSystem` after each write. Not encrypted. */
export function createSqlJsDriver(fileSystem: FileSystem): DatabaseDriver {
  const databasePath = `${fileSystem.dataDirectory}/belegklar.db`;
  const hasDatabase = () => fileSystem.hasPath(databasePath);

  return {
    hasDatabase,
    archiveDatabase: suffix =>
      fileSystem.movePath(databasePath, databasePath + suffix),
    async openDatabase() {
      const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
      const database = new sqlJs.Database(
        (await hasDatabase()) ? await fileSystem.readFile(databasePath) : null,
      );
      let isInTransaction = false;

      return {
        async execute(sql, parameters) {
          const rows = executeStatement(database, sql, parameters);
          if (/^(begin|commit|rollback)/.test(sql)) {
            isInTransaction = sql.startsWith('begin');
          }
          if (!isInTransaction && !/^(select|with|pragma)/.test(sql)) {
            // `export` reopens the database, which resets its pragmas.
            const bytes = database.export();
            database.run('pragma foreign_keys = on');
            await fileSystem.writeFile(databasePath, bytes);
          }
          return rows;
        },
        close() {
          database.close();
          return Promise.resolve();
        },
      };
    },
  };
}

function executeStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[],
): unknown[] {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}
