import { selectDeviceState } from '../../db/deviceState';
import { countOutboxRows } from '../../db/outbox';
import { insertSyncLogEntry, selectSyncLog } from '../../db/syncLog';
import { selectSyncState, updateSyncState } from '../../db/syncState';
import type { SyncRole } from '../../domain/access';
import type { ErrorCode } from '../../domain/errors';
import type { KeyValueStorage } from '../../types/storage';
import { runTransaction, type ServiceContext } from '../context';
import { isSessionActive, type SyncSession } from './syncSession';

const STORAGE_KEY = 'syncStatus';

export interface SyncOutcome {
  /** When the records were last exchanged, in epoch milliseconds. */
  lastSyncAt: number | null;
  /** Why the most recent sync failed. `null` when it succeeded. */
  pauseCause: ErrorCode | null;
  /** The document files that the cloud directory has not delivered yet. */
  missingFileCount: number;
}

export interface SyncStatus extends SyncOutcome {
  role: SyncRole;
  syncDirectoryName: string | null;
  pendingChangeCount: number;
  skippedChangeCount: number;
}

/** `memberId` keeps the outcome of an earlier membership from being shown. */
interface StoredOutcome {
  memberId: string;
  outcome: SyncOutcome;
}

const INITIAL_OUTCOME: SyncOutcome = {
  lastSyncAt: null,
  pauseCause: null,
  missingFileCount: 0,
};

/** Contains no key, so it is safe for Redux. */
export async function getSyncStatus({
  database,
  platform,
}: ServiceContext): Promise<SyncStatus> {
  const { syncRole } = await selectDeviceState(database);
  const syncState = await selectSyncState(database);
  const log = await selectSyncLog(database);
  return {
    ...(await loadOutcome(platform.keyValueStorage, syncState?.memberId)),
    role: syncRole,
    syncDirectoryName: syncState?.syncDirectoryName ?? null,
    pendingChangeCount: await countOutboxRows(database),
    skippedChangeCount: log.filter(entry => entry.changeId !== null).length,
  };
}

export function listSyncLogEntries({ database }: ServiceContext) {
  return selectSyncLog(database);
}

/**
 * Also logs a `pauseCause`, and ends a removed device's shared Premium. Does
 * nothing when `session` has ended.
 */
export function updateOutcome(
  session: SyncSession,
  changes: Partial<SyncOutcome>,
): Promise<void> {
  const { clock, keyValueStorage } = session.platform;
  const { memberId } = session.syncState;

  return runTransaction(session, async transaction => {
    if (!(await isSessionActive(transaction, session))) {
      return;
    }
    const outcome = {
      ...(await loadOutcome(keyValueStorage, memberId)),
      ...changes,
    };
    const storedOutcome: StoredOutcome = { memberId, outcome };
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(storedOutcome));
    if (changes.pauseCause === 'sync_device_removed') {
      await updateSyncState(transaction, { hasSharedPremium: 0 });
    }
    if (changes.pauseCause) {
      await insertSyncLogEntry(transaction, {
        occurredAt: clock.getTime(),
        errorCode: changes.pauseCause,
        changeId: null,
      });
    }
  });
}

async function loadOutcome(
  storage: KeyValueStorage,
  memberId: string | undefined,
): Promise<SyncOutcome> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) {
    return INITIAL_OUTCOME;
  }
  const storedOutcome = JSON.parse(json) as StoredOutcome;
  return storedOutcome.memberId === memberId
    ? storedOutcome.outcome
    : INITIAL_OUTCOME;
}
