import { useEffect, useReducer, type PropsWithChildren } from 'react';
import { IntentContext, type Intents } from '../../hooks/useIntentHandler';
import { usePlatform } from '../../hooks/useRuntime';

/** Collects links and notification presses, also while the app is locked. */
export function IntentProvider({ children }: PropsWithChildren) {
  const { links, notifications } = usePlatform();
  const [intents, updateIntents] = useReducer(mergeIntents, {});

  useEffect(() => {
    function handleUrl(url: string | null) {
      if (url !== null) {
        updateIntents(
          /^(file|content):/.test(url) ? { fileUrl: url } : { joinUrl: url },
        );
      }
    }
    void links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  useEffect(
    () =>
      notifications.subscribeToPresses(reminder => updateIntents({ reminder })),
    [notifications],
  );

  return (
    <IntentContext value={{ intents, updateIntents }}>{children}</IntentContext>
  );
}

function mergeIntents(intents: Intents, changes: Intents): Intents {
  return { ...intents, ...changes };
}
