import type { Database, SyncStateRow } from '../../db/schema';
import { selectSyncState } from '../../db/syncState';
import { AppError } from '../../domain/errors';
import type { ServiceContext } from '../context';

/** A `ServiceContext` with the sync state at the start of one operation. */
export interface SyncSession extends ServiceContext {
  syncState: SyncStateRow;
}

/** Rejects with `cancelled` while sync is off. */
export async function openSyncSession(
  context: ServiceContext,
): Promise<SyncSession> {
  const syncState = await selectSyncState(context.database);
  if (!syncState) {
    throw new AppError('cancelled', 'syncRole is "off"');
  }
  return { ...context, syncState };
}

/** `false` once the device has left, stopped sync, imported a backup or picked another directory. */
export async function isSessionActive(
  database: Database,
  { syncState }: SyncSession,
): Promise<boolean> {
  const storedState = await selectSyncState(database);
  return (
    storedState?.memberId === syncState.memberId &&
    storedState.syncDirectoryUri === syncState.syncDirectoryUri
  );
}

export async function assertSessionActive(
  database: Database,
  session: SyncSession,
): Promise<void> {
  if (!(await isSessionActive(database, session))) {
    throw new AppError(
      'cancelled',
      'memberId or syncDirectoryUri changed during the sync',
    );
  }
}
