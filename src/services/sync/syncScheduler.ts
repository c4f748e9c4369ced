import { selectNewestChangeId } from '../../db/outbox';
import type { Unsubscribe } from '../../types/device';
import { createEmitter } from '../../utils/emitter';
import type { ServiceContext } from '../context';
import { runSync, type SyncProgress } from './runSync';

/** Lets a series of edits share one sync. */
export const EDIT_DEBOUNCE_MS = 2_000;

export interface SyncScheduler {
  /** Resolves when a sync that started after this call has ended. */
  requestSync: () => Promise<void>;
  /** Requests a sync shortly after each edit. */
  observeEdits: () => Unsubscribe;
  /** `null` while no sync runs. */
  getProgress: () => SyncProgress | null;
  subscribeToProgress: (listener: () => void) => Unsubscribe;
}

/**
 * Runs one sync at a time and queues at most one more. `onError` receives the
 * local failures that keep a sync from storing its outcome.
 */
export function createSyncScheduler(
  context: ServiceContext,
  onError: (error: unknown) => void,
): SyncScheduler {
  const progressUpdates = createEmitter();
  let progress: SyncProgress | null = null;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let attemptedChangeId: string | undefined;

  function setProgress(newProgress: SyncProgress | null): void {
    progress = newProgress;
    progressUpdates.emit();
  }

  async function startQueuedRun(): Promise<void> {
    isRunQueued = false;
    try {
      attemptedChangeId = await selectNewestChangeId(context.database);
      await runSync(context, setProgress);
    } catch (error) {
      onError(error);
    }
    setProgress(null);
  }

  function requestSync(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startQueuedRun);
    }
    return lastRun;
  }

  /** A failed sync commits too, and must not trigger its own retry. */
  async function syncNewEdits(): Promise<void> {
    const changeId = await selectNewestChangeId(context.database);
    if (changeId !== undefined && changeId !== attemptedChangeId) {
      await requestSync();
    }
  }

  function observeEdits(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = context.commits.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(
        () => void syncNewEdits().catch(onError),
        EDIT_DEBOUNCE_MS,
      );
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return {
    requestSync,
    observeEdits,
    getProgress: () => progress,
    subscribeToProgress: progressUpdates.subscribe,
  };
}
