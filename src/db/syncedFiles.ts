import type { Database } from './schema';

export async function selectSyncedFileNames(
  database: Database,
): Promise<string[]> {
  const rows = await database
    .selectFrom('syncedFiles')
    .select('storedName')
    .execute();
  return rows.map(row => row.storedName);
}

export async function insertSyncedFile(
  database: Database,
  storedName: string,
): Promise<void> {
  await database.replaceInto('syncedFiles').values({ storedName }).execute();
}

export async function deleteSyncedFile(
  database: Database,
  storedName: string,
): Promise<void> {
  await database
    .deleteFrom('syncedFiles')
    .where('storedName', '=', storedName)
    .execute();
}

export async function clearSyncedFiles(database: Database): Promise<void> {
  await database.deleteFrom('syncedFiles').execute();
}
