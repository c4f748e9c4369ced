import { Linking } from 'react-native';
import type { Links } from '../types/device';

export function createLinks(): Links {
  const listeners = new Set<(url: string) => void>();
  // A URL can arrive before the first unlock, when nothing has subscribed yet.
  let undeliveredUrl: string | null = null;

  Linking.addEventListener('url', ({ url }) => {
    undeliveredUrl = listeners.size === 0 ? url : null;
    for (const listener of listeners) {
      listener(url);
    }
  });

  return {
    getInitialUrl: async () =>
      undeliveredUrl ?? (await Linking.getInitialURL()),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
