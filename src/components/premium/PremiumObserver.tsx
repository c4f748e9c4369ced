import { useCallback, useEffect } from 'react';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServiceContext } from '../../hooks/useRuntime';
import { refreshPremium } from '../../services/premium';

/** Refreshes the Premium flag at start, at foreground and on a store update. */
export function PremiumObserver() {
  const context = useServiceContext();
  const refreshFlag = useCallback(() => {
    // The cached flag stays valid, and the next foreground retries.
    refreshPremium(context).catch(() => undefined);
  }, [context]);

  useForegroundEffect(refreshFlag);
  useEffect(
    () => context.platform.billing.subscribeToUpdates(refreshFlag),
    [context, refreshFlag],
  );
  return null;
}
