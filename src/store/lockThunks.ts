import { AppError } from '../domain/errors';
import { hasLockTimeoutElapsed } from '../domain/lock';
import type { AuthenticationResult, Unsubscribe } from '../types/device';
import type { StoreThunk } from './createAppStore';
import { updatePreferences } from './slices/preferencesSlice';
import { setInBackground, setLocked } from './slices/sessionSlice';
import { openDatabase, refreshToday } from './startupThunks';

/** At each foreground, updates `today` and applies the lock timeout. */
export function observeLifecycle(): StoreThunk<Unsubscribe> {
  return (dispatch, getState, { platform }) => {
    let backgroundTime: number | null = null;

    // `inactive` does not count: system prompts and the app switcher cause it.
    return platform.lifecycle.subscribe(state => {
      if (state === 'background') {
        backgroundTime ??= platform.clock.getTime();
        dispatch(setInBackground(true));
      } else if (state === 'active' && backgroundTime !== null) {
        if (
          getState().preferences.isLockEnabled &&
          hasLockTimeoutElapsed(platform.clock.getTime() - backgroundTime)
        ) {
          dispatch(setLocked(true));
        }
        backgroundTime = null;
        dispatch(refreshToday());
        dispatch(setInBackground(false));
      }
    });
  };
}

/** A device without a passcode cannot authenticate, so it turns the lock off. */
export function unlockApp(
  promptMessage: string,
): StoreThunk<Promise<AuthenticationResult>> {
  return async (dispatch, getState, { platform }) => {
    const result = await platform.authenticator.authenticateUser(promptMessage);
    if (result === 'success' || result === 'no_passcode') {
      dispatch(setLocked(false));
      // After a failed start, opening again would abort the recovery's backup import.
      if (getState().session.startup.status === 'loading') {
        await dispatch(openDatabase());
      }
    }
    if (result === 'no_passcode') {
      await dispatch(updatePreferences({ isLockEnabled: false }));
    }
    return result;
  };
}

/** Both directions require authentication. */
export function setLockEnabled(
  isLockEnabled: boolean,
  promptMessage: string,
): StoreThunk<Promise<void>> {
  return async (dispatch, _, { platform }) => {
    const result = await platform.authenticator.authenticateUser(promptMessage);
    if (result === 'failed') {
      throw new AppError('unexpected', 'authenticateUser returned "failed"');
    }
    if (result === 'success' || (result === 'no_passcode' && !isLockEnabled)) {
      await dispatch(updatePreferences({ isLockEnabled }));
    }
  };
}
