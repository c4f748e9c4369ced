import { isSQLCipher, open, type DB } from '@op-engineering/op-sqlite';
import { AppError } from '../domain/errors';
import type { DatabaseDriver, SqlConnection } from '../types/storage';
import { fileSystem } from './fileSystem';
import { getNativeErrorCode } from './nativeErrors';

const DATABASE_NAME = 'belegklar.db';
const DATABASE_PATH = `${fileSystem.dataDirectory}/${DATABASE_NAME}`;
/** The main file is last, so that a new database never finds an old journal. */
const DATABASE_FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];
const KEY_HEX_PATTERN = /^[0-9a-f]{64}$/i;
const SQLITE_FULL = '13';

async function verifyEncryption(database: DB): Promise<void> {
  // SQLCipher detects a wrong key only at the first read.
  await database.execute('SELECT count(*) FROM sqlite_master');
  const { rows } = await database.execute('PRAGMA cipher_status');
  if (Number(rows[0]?.cipher_status) !== 1) {
    throw new AppError('unexpected', 'PRAGMA cipher_status is not 1');
  }
}

function createConnection(database: DB): SqlConnection {
  return {
    async execute(sql, parameters) {
      try {
        return (await database.execute(sql, [...parameters])).rows;
      } catch (error) {
        if (getNativeErrorCode(error) === SQLITE_FULL) {
          throw new AppError('storage_full', 'SQLite returned SQLITE_FULL');
        }
        throw error;
      }
    },
    close: () => database.closeAsync(),
  };
}

export const databaseDriver: DatabaseDriver = {
  hasDatabase: () => fileSystem.hasPath(DATABASE_PATH),

  async openDatabase(keyHex) {
    // Without SQLCipher, op-sqlite ignores the key and writes plain text.
    if (!isSQLCipher()) {
      throw new AppError('unexpected', 'op-sqlite was built without SQLCipher');
    }
    if (!KEY_HEX_PATTERN.test(keyHex)) {
      throw new AppError('invalid_input', 'keyHex must be 64 hex digits');
    }
    const database = open({
      name: DATABASE_NAME,
      location: fileSystem.dataDirectory,
      encryptionKey: `x'${keyHex}'`,
    });
    try {
      await verifyEncryption(database);
      await database.execute('PRAGMA foreign_keys = ON');
    } catch (error) {
      database.close();
      throw error;
    }
    return createConnection(database);
  },

  async archiveDatabase(suffix) {
    for (const fileSuffix of DATABASE_FILE_SUFFIXES) {
      const path = DATABASE_PATH + fileSuffix;
      if (await fileSystem.hasPath(path)) {
        // `fileSuffix` stays at the end, where SQLite expects it.
        await fileSystem.movePath(path, DATABASE_PATH + suffix + fileSuffix);
      }
    }
  },
};
