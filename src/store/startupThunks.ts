import { toCalendarDate } from '../domain/calendarDate';
import { getErrorCode } from '../domain/errors';
import { loadPreferences } from '../services/preferences';
import { archiveUnreadableData, openServiceContext } from '../services/startup';
import { invalidateQueries } from './api/serviceApi';
import type { StoreThunk } from './createAppStore';
import { setPreferences } from './slices/preferencesSlice';
import { setLocked, setStartup, setToday } from './slices/sessionSlice';

/** With the lock on, the database key is not read until `unlockApp` succeeds. */
export function startApp(): StoreThunk<Promise<void>> {
  return runStartupStep(async (dispatch, _, { platform }) => {
    const preferences = await loadPreferences(platform.keyValueStorage);
    dispatch(setPreferences(preferences));
    if (preferences.isLockEnabled) {
      dispatch(setLocked(true));
    } else {
      await dispatch(openDatabase());
    }
  });
}

export function openDatabase(): StoreThunk<Promise<void>> {
  return runStartupStep(async (dispatch, _, runtime) => {
    runtime.serviceContext = await openServiceContext(runtime.platform);
    runtime.serviceContext.commits.subscribe(() =>
      dispatch(invalidateQueries()),
    );
    dispatch(refreshToday());
    dispatch(setStartup({ status: 'ready' }));
  });
}

export function startWithEmptyDatabase(): StoreThunk<Promise<void>> {
  return runStartupStep(async (dispatch, _, { platform }) => {
    await archiveUnreadableData(platform);
    await dispatch(openDatabase());
  });
}

export function refreshToday(): StoreThunk {
  return (dispatch, _, { platform }) => {
    dispatch(setToday(toCalendarDate(platform.clock.getTime())));
  };
}

function runStartupStep(
  step: StoreThunk<Promise<void>>,
): StoreThunk<Promise<void>> {
  return async dispatch => {
    dispatch(setStartup({ status: 'loading' }));
    try {
      await dispatch(step);
    } catch (error) {
      dispatch(
        setStartup({ status: 'failed', errorCode: getErrorCode(error) }),
      );
    }
  };
}
