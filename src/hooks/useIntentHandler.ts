import { createContext, use, useEffect, useEffectEvent } from 'react';
import type { NotificationTarget } from '../types/notifications';
import { useStoreSelector } from './useStore';

/** The requests from outside the app that no handler has consumed yet. */
export interface Intents {
  reminder?: NotificationTarget;
  joinUrl?: string;
  fileUrl?: string;
}

interface IntentState {
  intents: Intents;
  updateIntents: (changes: Intents) => void;
}

export const IntentContext = createContext<IntentState>({
  intents: {},
  updateIntents: () => undefined,
});

/** Calls `onIntent` once per intent, as soon as the app is unlocked and no sheet is open. */
export function useIntentHandler<Name extends keyof Intents>(
  name: Name,
  onIntent: (intent: NonNullable<Intents[Name]>) => void,
): void {
  const { intents, updateIntents } = use(IntentContext);
  // An intent can arrive before the foreground event that locks the app.
  const isAccessible = useStoreSelector(
    ({ session }) => !session.isLocked && !session.isInBackground,
  );
  // A sheet would cover the handler's screen, and iOS presents no second modal.
  const isSheetOpen = useStoreSelector(
    ({ session }) => session.openSheetCount > 0,
  );
  const handleIntent = useEffectEvent(onIntent);
  const intent = intents[name];

  useEffect(() => {
    if (intent !== undefined && isAccessible && !isSheetOpen) {
      updateIntents({ [name]: undefined });
      handleIntent(intent);
    }
  }, [intent, isAccessible, isSheetOpen, name, updateIntents]);
}
