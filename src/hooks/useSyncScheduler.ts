import { createContext, use, useSyncExternalStore } from 'react';
import type { SyncProgress } from '../services/sync/runSync';
import type { SyncScheduler } from '../services/sync/syncScheduler';

export const SyncSchedulerContext = createContext<SyncScheduler | null>(null);

export function useSyncScheduler(): SyncScheduler {
  const scheduler = use(SyncSchedulerContext);
  if (!scheduler) {
    throw new Error('SyncSchedulerContext has no provider');
  }
  return scheduler;
}

/** `null` while no sync runs. */
export function useSyncProgress(): SyncProgress | null {
  const { subscribeToProgress, getProgress } = useSyncScheduler();
  return useSyncExternalStore(subscribeToProgress, getProgress);
}
