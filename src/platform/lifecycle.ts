import { AppState } from 'react-native';
import type { AppLifecycle } from '../types/device';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'unknown' && state !== 'extension') {
        listener(state);
      }
    });
    return () => {
      subscription.remove();
    };
  },
};
