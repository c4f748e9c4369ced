import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { Database } from '@signalapp/sqlcipher';
import type {
  DatabaseDriver,
  SqlConnection,
  SqlValue,
} from '../../src/types/storage';

/** Real SQLCipher on the file at `databasePath`. */
export function createSqlCipherDriver(databasePath: string): DatabaseDriver {
  return {
    hasDatabase: () => Promise.resolve(existsSync(databasePath)),
    async openDatabase(keyHex) {
      const connection = createConnection(new Database(databasePath));
      await connection.execute(`pragma key = "x'${keyHex}'"`, []);
      // A wrong key fails only at the first read.
      await connection.execute('select count(*) from sqlite_master', []);
      return connection;
    },
    archiveDatabase: suffix => rename(databasePath, databasePath + suffix),
  };
}

function createConnection(database: Database): SqlConnection {
  function executeStatement(
    sql: string,
    parameters: readonly SqlValue[],
  ): unknown[] {
    const statement = database.prepare(sql);
    try {
      // The binding stores a number as REAL and, despite its types, a BigInt as INTEGER.
      const values = parameters.map(value =>
        Number.isInteger(value) ? BigInt(Number(value)) : value,
      );
      return statement.all(values as SqlValue[]);
    } finally {
      statement.close();
    }
  }

  return {
    execute: (sql, parameters) =>
      new Promise(resolve => resolve(executeStatement(sql, parameters))),
    close() {
      database.close();
      return Promise.resolve();
    },
  };
}
