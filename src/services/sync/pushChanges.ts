import {
  countOutboxRows,
  deleteOutboxRows,
  selectOutboxRows,
} from '../../db/outbox';
import { selectRecord } from '../../db/records';
import { serializeChange, type Change } from '../../domain/sync/change';
import type { ProgressOptions } from '../../types/progress';
import { callBackend } from './callBackend';
import { createChangeCipher } from './syncCipher';
import { assertSessionActive, type SyncSession } from './syncSession';

export const MAX_CONCURRENT_PUSH_COUNT = 20;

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
    onProgress(pushedCount / (pushedCount + remainingCount));
    const batch = await selectNextBatch(session);
    await pushBatch(session, batch);
    pushedCount += batch.length;
    remainingCount = await countOutboxRows(session.database);
  }
}

function selectNextBatch(session: SyncSession): Promise<PendingChange[]> {
  return session.database.transaction().execute(async transaction => {
    await assertSessionActive(transaction, session);
    const rows = await selectOutboxRows(transaction, MAX_CONCURRENT_PUSH_COUNT);
    const changes: PendingChange[] = [];
    for (const { changeId, entity, entityId } of rows) {
      const record = await selectRecord(transaction, entity, entityId);
      changes.push({ changeId, entity, record });
    }
    return changes;
  });
}

/** Confirms the successful pushes before it rejects, so a poor connection still makes progress. */
async function pushBatch(
  session: SyncSession,
  batch: readonly PendingChange[],
): Promise<void> {
  const results = await Promise.allSettled(
    batch.map(change => pushChange(session, change)),
  );
  await deleteOutboxRows(
    session.database,
    results
      .filter(result => result.status === 'fulfilled')
      .map(result => result.value),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

/** Resolves the `changeId` that the server has confirmed. */
async function pushChange(
  { platform, syncState }: SyncSession,
  change: PendingChange,
): Promise<string> {
  const { changeId } = change;
  const cipher = createChangeCipher(platform.cryptography, syncState, changeId);
  const ciphertext = await cipher.encryptText(serializeChange(change));
  await callBackend(platform, backend =>
    backend.pushChange(syncState.householdId, { changeId, ciphertext }),
  );
  return changeId;
}
