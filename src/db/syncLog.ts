import type { SyncLogEntry } from '../domain/sync/syncLog';
import type { Database } from './schema';

const MAX_ENTRY_COUNT = 50;

/** Newest first. */
export function selectSyncLog(
  database: Database,
): Promise<(SyncLogEntry & { id: number })[]> {
  return database
    .selectFrom('syncLog')
    .selectAll()
    .orderBy('id', 'desc')
    .execute();
}

/** Keeps one entry per `changeId`, and only the newest `MAX_ENTRY_COUNT` entries. */
export async function insertSyncLogEntry(
  database: Database,
  entry: SyncLogEntry,
): Promise<void> {
  await database.insertInto('syncLog').orIgnore().values(entry).execute();
  const newestIds = database
    .selectFrom('syncLog')
    .select('id')
    .orderBy('id', 'desc')
    .limit(MAX_ENTRY_COUNT);
  await database
    .deleteFrom('syncLog')
    .where('id', 'not in', newestIds)
    .execute();
}
