import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from './useRuntime';

/** Runs `effect` on mount and whenever the app becomes active. */
export function useForegroundEffect(effect: () => void): void {
  const { lifecycle } = usePlatform();
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    runEffect();
    return lifecycle.subscribe(state => {
      if (state === 'active') {
        runEffect();
      }
    });
  }, [lifecycle]);
}
