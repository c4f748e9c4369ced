import { createDatabase } from '../db/createDatabase';
import { initializeDeviceState } from '../db/deviceState';
import { AppError } from '../domain/errors';
import type { AppPlatform } from '../types/platform';
import type { SqlConnection } from '../types/storage';
import { createEmitter } from '../utils/emitter';
import type { ServiceContext } from './context';
import {
  createDirectoryFileStore,
  getDocumentDirectory,
} from './directoryFileStore';
import { clearCache } from './documents/cache';
import { sweepDocumentFiles } from './documents/sweepDocumentFiles';
import { createId, createKeyHex } from './random';

const DATABASE_KEY_NAME = 'database-key';

/** Rejects with `database_key_unavailable` when an existing database cannot be decrypted. */
export async function openServiceContext(
  platform: AppPlatform,
): Promise<ServiceContext> {
  const { cryptography, databaseDriver, fileSystem } = platform;
  // Awaited, because the app writes new cache files as soon as this resolves.
  await clearCache(fileSystem);
  const connection = (await databaseDriver.hasDatabase())
    ? await openExistingDatabase(platform)
    : await openNewDatabase(platform);
  const database = await createDatabase(connection);
  const documentDirectory = getDocumentDirectory(fileSystem);
  await fileSystem.createDirectory(documentDirectory);
  const documentStore = createDirectoryFileStore(fileSystem, documentDirectory);

  const context: ServiceContext = {
    platform,
    database,
    deviceId: await initializeDeviceState(database, createId(cryptography)),
    documentStore,
    draftDocuments: new Map(),
    commits: createEmitter(),
  };
  // Not awaited: its duration grows with the document count. The next start retries a failure.
  sweepDocumentFiles(context, documentStore).catch(() => undefined);
  return context;
}

/** Renames the closed database and its documents, so the next start is empty. */
export async function archiveUnreadableData({
  clock,
  databaseDriver,
  fileSystem,
}: AppPlatform): Promise<void> {
  const suffix = `.archived-${clock.getTime()}`;
  const documentDirectory = getDocumentDirectory(fileSystem);
  // Documents first: beside a new database, they would be swept as orphans.
  if (await fileSystem.hasPath(documentDirectory)) {
    await fileSystem.movePath(documentDirectory, documentDirectory + suffix);
  }
  await databaseDriver.archiveDatabase(suffix);
}

async function openNewDatabase({
  cryptography,
  databaseDriver,
  keystore,
}: AppPlatform): Promise<SqlConnection> {
  const keyHex = createKeyHex(cryptography);
  await keystore.setSecret(DATABASE_KEY_NAME, keyHex);
  return databaseDriver.openDatabase(keyHex);
}

/** Never writes a key: a new one would make the data unreadable for good. */
async function openExistingDatabase({
  databaseDriver,
  keystore,
}: AppPlatform): Promise<SqlConnection> {
  try {
    const keyHex = await keystore.getSecret(DATABASE_KEY_NAME);
    if (keyHex === null) {
      throw new Error(`The keystore has no entry named ${DATABASE_KEY_NAME}`);
    }
    return await databaseDriver.openDatabase(keyHex);
  } catch (error) {
    throw new AppError('database_key_unavailable', String(error));
  }
}
