import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { reconcileReminders } from '../services/reminders';
import { useForegroundEffect } from './useForegroundEffect';
import { useServiceContext } from './useRuntime';

/** Reconciles the scheduled notifications after each commit and at foreground. */
export function useReminders(): void {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const lastRunRef = useRef(Promise.resolve());
  const isQueuedRef = useRef(false);

  const queueReconciliation = useCallback(() => {
    if (isQueuedRef.current) {
      return;
    }
    isQueuedRef.current = true;
    lastRunRef.current = lastRunRef.current
      .then(() => {
        isQueuedRef.current = false;
        return reconcileReminders(context, t);
      })
      // Home lists the tasks either way, and the next run retries.
      .catch(() => undefined);
  }, [context, t]);

  useForegroundEffect(queueReconciliation);
  useEffect(() => {
    queueReconciliation();
    return context.commits.subscribe(queueReconciliation);
  }, [context, queueReconciliation]);
}
