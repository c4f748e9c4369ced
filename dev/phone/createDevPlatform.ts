import { DevSettings } from 'react-native';
import { createNativePlatform } from '../../src/platform/createNativePlatform';
import { loadNativePersistence } from '../../src/platform/firebase/loadNativePersistence';
import type { AppPlatform } from '../../src/types/platform';
import { createEmulatorConnector } from '../firebase/createEmulatorConnector';
import { EMULATOR_HOST } from '../firebase/emulatorProjects';
import { createFakeBilling, createPurchaseId } from '../standIns/billing';
import { createControls, type StandInState } from '../standIns/controls';

const STORE_MENU_ITEMS: Record<string, Partial<StandInState>> = {
  'purchase succeeds': { connectivity: 'online', purchaseResult: 'purchased' },
  'purchase stays pending': {
    connectivity: 'online',
    purchaseResult: 'pending',
  },
  'purchase is cancelled': {
    connectivity: 'online',
    purchaseResult: 'cancelled',
  },
  'purchase fails': { connectivity: 'online', purchaseResult: 'failed' },
  stalls: { connectivity: 'stalled' },
  'grant Premium': { purchaseId: createPurchaseId() },
  'refund Premium': { purchaseId: null },
};

/** The native adapters, with the fake store (set in the dev menu) and the Firebase emulators. */
export function createDevPlatform(): AppPlatform {
  const controls = createControls();
  for (const [title, changes] of Object.entries(STORE_MENU_ITEMS)) {
    DevSettings.addMenuItem(`Store: ${title}`, () =>
      controls.updateState(changes),
    );
  }
  return {
    ...createNativePlatform(),
    billing: createFakeBilling(controls),
    connectSyncBackend: createEmulatorConnector({
      host: EMULATOR_HOST,
      appName: 'phone',
      persistence: loadNativePersistence,
    }),
  };
}
