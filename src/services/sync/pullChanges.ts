import { selectRecords } from '../../db/records';
import type { Database } from '../../db/schema';
import { insertSyncLogEntry } from '../../db/syncLog';
import { updateSyncState } from '../../db/syncState';
import type { RecordSet } from '../../domain/records/entities';
import { filterNewerRecords, type Change } from '../../domain/sync/change';
import type { ChangeCursor, StoredChange } from '../../types/sync';
import { getIds, groupBy, indexById } from '../../utils/collections';
import { runTransaction } from '../context';
import { storeRecords } from '../storeRecords';
import { callBackend, REQUEST_TIMEOUT_MS } from './callBackend';
import { decryptChange } from './syncCipher';
import { assertSessionActive, type SyncSession } from './syncSession';

export const CHANGES_PER_PAGE = 250;

/**
 * A write can become visible after one with a later server time. A write that
 * takes longer than this overlap times out, and its retry renews its time.
 */
export const OVERLAP_MICROSECONDS = REQUEST_TIMEOUT_MS * 1000;

/** Applies the server's changes since the stored cursor, one transaction per page. */
export async function pullChanges(session: SyncSession): Promise<void> {
  const { householdId, cursorMicroseconds } = session.syncState;
  // Paging can outlast the overlap. A stored cursor beyond this time would then
  // skip a write that became visible after its page was read.
  const maxCursorMicroseconds = await callBackend(session.platform, backend =>
    backend.getNewestChangeTime(householdId),
  );
  let cursor: ChangeCursor | null =
    cursorMicroseconds === null
      ? null
      : {
          serverTimeMicroseconds: cursorMicroseconds - OVERLAP_MICROSECONDS,
          changeId: null,
        };
  let page: StoredChange[];

  do {
    page = await callBackend(session.platform, backend =>
      backend.listChanges(householdId, cursor, CHANGES_PER_PAGE),
    );
    const newestChange = page.at(-1);
    if (newestChange) {
      await applyPage(
        session,
        page,
        Math.min(newestChange.serverTimeMicroseconds, maxCursorMicroseconds),
      );
      cursor = newestChange;
    }
  } while (page.length === CHANGES_PER_PAGE);
}

async function applyPage(
  session: SyncSession,
  page: readonly StoredChange[],
  cursorMicroseconds: number,
): Promise<void> {
  const { clock, cryptography } = session.platform;
  const changes = await Promise.all(
    page.map(storedChange =>
      decryptChange(cryptography, session.syncState, storedChange),
    ),
  );
  const validChanges = changes.filter(change => change !== null);
  const damagedChanges = page.filter((_, index) => changes[index] === null);

  await runTransaction(session, async transaction => {
    await assertSessionActive(transaction, session);
    await storeRecords(
      transaction,
      await selectNewerRecords(transaction, validChanges),
    );
    for (const { changeId } of damagedChanges) {
      await insertSyncLogEntry(transaction, {
        occurredAt: clock.getTime(),
        errorCode: 'sync_change_damaged',
        changeId,
      });
    }
    await updateSyncState(transaction, { cursorMicroseconds });
  });
}

async function selectNewerRecords(
  transaction: Database,
  changes: readonly Change[],
): Promise<RecordSet> {
  const newerRecords: RecordSet = {};
  for (const [entity, entityChanges] of groupBy(
    changes,
    change => change.entity,
  )) {
    const pulledRecords = entityChanges.map(change => change.record);
    const storedRecords = await selectRecords(
      transaction,
      entity,
      getIds(pulledRecords),
    );
    Object.assign(newerRecords, {
      [entity]: filterNewerRecords(pulledRecords, indexById(storedRecords)),
    });
  }
  return newerRecords;
}
