import type { PurchaseResult } from '../../src/types/billing';
import type { AuthenticationResult, Unsubscribe } from '../../src/types/device';
import type { ScheduledNotification } from '../../src/types/notifications';
import { createEmitter } from '../../src/utils/emitter';

/** What the stand-ins answer. Tests and the preview's control panel change it. */
export interface StandInState {
  /** Added to the time that the clock reports. */
  clockOffsetMs: number;
  /** `stalled`: requests neither succeed nor fail. */
  connectivity: 'online' | 'offline' | 'stalled';
  purchaseResult: PurchaseResult | 'failed';
  /** Identifies the store account's purchase. `null` when it has none. */
  purchaseId: string | null;
  cameraAccess: 'granted' | 'camera_denied' | 'unavailable';
  /** What the preview's scanner returns: a bundled page or chosen image files. */
  scanSource: 'sample' | 'files';
  /** The last text that the preview's share sheet received. */
  sharedText: string;
  hasBiometrics: boolean;
  authenticationResult: AuthenticationResult;
  /** `undetermined` becomes `granted` when the app asks. */
  notificationPermission: 'undetermined' | 'granted' | 'denied';
  scheduledNotifications: ScheduledNotification[];
}

export interface Controls {
  getState: () => StandInState;
  updateState: (changes: Partial<StandInState>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

const DEFAULT_STATE: StandInState = {
  clockOffsetMs: 0,
  connectivity: 'online',
  purchaseResult: 'purchased',
  purchaseId: null,
  cameraAccess: 'granted',
  scanSource: 'sample',
  sharedText: '',
  hasBiometrics: true,
  authenticationResult: 'success',
  notificationPermission: 'undetermined',
  scheduledNotifications: [],
};

export function createControls(
  initialState: Partial<StandInState> = {},
): Controls {
  const updates = createEmitter();
  let state = { ...DEFAULT_STATE, ...initialState };
  return {
    getState: () => state,
    updateState: changes => {
      state = { ...state, ...changes };
      updates.emit();
    },
    subscribe: updates.subscribe,
  };
}

/** Rejects while `offline`, and never settles while `stalled`. */
export function simulateConnection({ getState }: Controls): Promise<void> {
  switch (getState().connectivity) {
    case 'online':
      return Promise.resolve();
    case 'offline':
      return Promise.reject(new TypeError('connectivity is "offline"'));
    case 'stalled':
      return new Promise(() => undefined);
  }
}
