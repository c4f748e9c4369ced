import { selectSyncState } from '../../db/syncState';
import { getErrorCode } from '../../domain/errors';
import type { ServiceContext } from '../context';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { updateOutcome, type SyncOutcome } from './syncStatus';
import { transferFiles } from './transferFiles';

/** The size of a download is unknown in advance, so it has no `fraction`. */
export type SyncProgress =
  { step: 'download' } | { step: 'upload' | 'files'; fraction: number };

/**
 * Runs one sync and stores its outcome: a failed step pauses sync instead of
 * rejecting. Does nothing while sync is off.
 */
export async function runSync(
  context: ServiceContext,
  onProgress?: (progress: SyncProgress) => void,
): Promise<void> {
  const syncState = await selectSyncState(context.database);
  if (!syncState) {
    return;
  }
  const session = { ...context, syncState };
  const outcome: Partial<SyncOutcome> = { pauseCause: null };

  try {
    // Pulling first keeps an outdated app from overwriting newer records.
    onProgress?.({ step: 'download' });
    await pullChanges(session);
    await pushChanges(session, fraction =>
      onProgress?.({ step: 'upload', fraction }),
    );
    outcome.lastSyncAt = context.platform.clock.getTime();
    outcome.missingFileCount = await transferFiles(session, fraction =>
      onProgress?.({ step: 'files', fraction }),
    );
  } catch (error) {
    outcome.pauseCause = getErrorCode(error);
  }
  if (outcome.pauseCause !== 'cancelled') {
    await updateOutcome(session, outcome);
  }
}
