import { useRef, useState } from 'react';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { useServiceContext } from '../../hooks/useRuntime';
import { purchasePremium, restorePremium } from '../../services/premium';
import { getErrorOutcome, type StoreOutcome } from './storeOutcome';

type StoreRequest = 'purchase' | 'restore';

interface Purchase {
  activeRequest: StoreRequest | null;
  /** Of the latest request. `null` after a success, which the access query reports. */
  outcome: StoreOutcome | null;
  startRequest: (request: StoreRequest) => void;
  clearOutcome: () => void;
}

/** Runs one purchase or restore at a time. */
export function usePurchase(): Purchase {
  const context = useServiceContext();
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const isActiveRef = useRef(false);
  useRetainedScreen(activeRequest !== null || outcome === 'pending');

  async function sendRequest(
    request: StoreRequest,
  ): Promise<StoreOutcome | null> {
    if (request === 'restore') {
      return (await restorePremium(context)) ? null : 'nothing_to_restore';
    }
    const result = await purchasePremium(context);
    return result === 'purchased' ? null : result;
  }

  async function runRequest(request: StoreRequest): Promise<void> {
    // A second tap can arrive before `activeRequest` has disabled the button.
    if (isActiveRef.current) {
      return;
    }
    isActiveRef.current = true;
    setActiveRequest(request);
    setOutcome(null);
    setOutcome(await sendRequest(request).catch(getErrorOutcome));
    setActiveRequest(null);
    isActiveRef.current = false;
  }

  return {
    activeRequest,
    outcome,
    startRequest: request => void runRequest(request),
    clearOutcome: () => setOutcome(null),
  };
}
