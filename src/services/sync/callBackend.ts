import { AppError } from '../../domain/errors';
import type { AppPlatform } from '../../types/platform';
import type { SyncBackend } from '../../types/sync';
import { applyTimeout } from '../../utils/timeout';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Sends one request, and rejects with `timeout` after `REQUEST_TIMEOUT_MS`.
 * The first call initializes Firebase.
 */
export async function callBackend<Result>(
  { connectSyncBackend }: AppPlatform,
  sendRequest: (backend: SyncBackend) => Promise<Result>,
): Promise<Result> {
  if (!connectSyncBackend) {
    throw new AppError('sync_unavailable', 'connectSyncBackend is null');
  }
  return applyTimeout(
    connectSyncBackend().then(sendRequest),
    REQUEST_TIMEOUT_MS,
  );
}
