import type { Database, SyncStateRow } from './schema';

const SYNC_TABLES = ['syncState', 'outbox', 'syncedFiles', 'syncLog'] as const;

/** Resolves `undefined` while sync is off. */
export function selectSyncState(
  database: Database,
): Promise<SyncStateRow | undefined> {
  return database.selectFrom('syncState').selectAll().executeTakeFirst();
}

export async function insertSyncState(
  database: Database,
  state: Pick<
    SyncStateRow,
    'householdId' | 'memberId' | 'householdKeyHex' | 'hasSharedPremium'
  >,
): Promise<void> {
  await database.insertInto('syncState').values(state).execute();
}

export async function updateSyncState(
  database: Database,
  changes: Partial<SyncStateRow>,
): Promise<void> {
  await database.updateTable('syncState').set(changes).execute();
}

export async function clearSyncTables(database: Database): Promise<void> {
  for (const table of SYNC_TABLES) {
    await database.deleteFrom(table).execute();
  }
}
