import {
  countOutboxRows,
  deleteOutboxRows,
  selectOutboxRows,
} from '../../db/outbox';
import { selectRecord } from '../../db/records';
import type { OutboxRow } from '../../db/schema';
import { serializeChange, type Change } from '../../domain/sync/change';
import type { ProgressOptions } from '../../types/progress';
import { splitIntoBatches } from '../../utils/collections';
import { callBackend } from './callBackend';
import { createChangeCipher } from './syncCipher';
import { assertSessionActive, type SyncSession } from './syncSession';

export const MAX_CONCURRENT_PUSH_COUNT = 20;
/** Deleting outbox rows re-encrypts scattered index pages, so ten batches share a commit. */
const CHANGES_PER_COMMIT = 10 * MAX_CONCURRENT_PUSH_COUNT;

interface PendingChange extends Change {
  changeId: string;
}

/** Uploads the outbox until it is empty, including the edits made meanwhile. */
export async function pushChanges(
  session: SyncSession,
  onProgress: ProgressOptions['onProgress'],
): Promise<void> {
  let pushedCount = 0;
  let remainingCount = await countOutboxRows(session.database);

  while (remainingCount > 0) {
    const totalCount = pushedCount + remainingCount;
    const rows = await selectOutboxRows(session.database, CHANGES_PER_COMMIT);
    await pushRows(session, rows, confirmedCount =>
      onProgress((pushedCount + confirmedCount) / totalCount),
    );
    pushedCount += rows.length;
    remainingCount = await countOutboxRows(session.database);
  }
}

/** Deletes the confirmed `rows` even when it rejects, so a poor connection still makes progress. */
async function pushRows(
  session: SyncSession,
  rows: readonly OutboxRow[],
  onBatchStart: (confirmedCount: number) => void,
): Promise<void> {
  const confirmedIds: string[] = [];
  try {
    for (const batch of splitIntoBatches(rows, MAX_CONCURRENT_PUSH_COUNT)) {
      onBatchStart(confirmedIds.length);
      const changes = await selectChanges(session, batch);
      const results = await Promise.allSettled(
        changes.map(async change => {
          await pushChange(session, change);
          confirmedIds.push(change.changeId);
        }),
      );
      const failure = results.find(result => result.status === 'rejected');
      if (failure) {
        throw failure.reason;
      }
    }
  } finally {
    await deleteOutboxRows(session.database, confirmedIds);
  }
}

function selectChanges(
  session: SyncSession,
  rows: readonly OutboxRow[],
): Promise<PendingChange[]> {
  return session.database.transaction().execute(async transaction => {
    await assertSessionActive(transaction, session);
    const changes: PendingChange[] = [];
    for (const { changeId, entity, entityId } of rows) {
      const record = await selectRecord(transaction, entity, entityId);
      changes.push({ changeId, entity, record });
    }
    return changes;
  });
}

async function pushChange(
  { platform, syncState }: SyncSession,
  change: PendingChange,
): Promise<void> {
  const { changeId } = change;
  const cipher = createChangeCipher(platform.cryptography, syncState, changeId);
  const ciphertext = await cipher.encryptText(serializeChange(change));
  await callBackend(platform, backend =>
    backend.pushChange(syncState.householdId, { changeId, ciphertext }),
  );
}
