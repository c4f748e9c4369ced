import type { LifecycleState } from '../../src/types/device';
import type { NotificationTarget } from '../../src/types/notifications';
import type { AppPlatform } from '../../src/types/platform';
import { createEmitter } from '../../src/utils/emitter';
import { createFakeBilling } from './billing';
import type { Controls } from './controls';
import { createFakeNotifications } from './notifications';

/** What the operating system does to the app. */
export interface SystemEvents {
  /** Sends the app to the background and brings it back `seconds` later. */
  suspendApp: (seconds: number) => void;
  openUrl: (url: string) => void;
  pressNotification: (target: NotificationTarget) => void;
}

interface FakeSystem {
  adapters: Pick<
    AppPlatform,
    | 'authenticator'
    | 'billing'
    | 'clock'
    | 'lifecycle'
    | 'links'
    | 'notifications'
  >;
  events: SystemEvents;
}

/** The stand-ins that the browser preview and the tests have in common. */
export function createFakeSystem(
  controls: Controls,
  getBaseTime: () => number,
): FakeSystem {
  const { getState, updateState } = controls;
  const lifecycleStates = createEmitter<LifecycleState>();
  const urls = createEmitter<string>();
  const presses = createEmitter<NotificationTarget>();

  return {
    adapters: {
      authenticator: {
        getBiometryType: () =>
          Promise.resolve(getState().hasBiometrics ? 'face_id' : null),
        authenticateUser: () =>
          Promise.resolve(getState().authenticationResult),
      },
      billing: createFakeBilling(controls),
      clock: { getTime: () => getBaseTime() + getState().clockOffsetMs },
      lifecycle: { subscribe: lifecycleStates.subscribe },
      links: {
        getInitialUrl: () => Promise.resolve(null),
        subscribe: urls.subscribe,
      },
      notifications: createFakeNotifications(controls, presses),
    },
    events: {
      suspendApp(seconds) {
        lifecycleStates.emit('inactive');
        lifecycleStates.emit('background');
        updateState({
          clockOffsetMs: getState().clockOffsetMs + seconds * 1000,
        });
        lifecycleStates.emit('active');
      },
      openUrl: urls.emit,
      pressNotification: presses.emit,
    },
  };
}
