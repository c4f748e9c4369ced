import { toCalendarDate } from '../domain/calendarDate';
import { getErrorCode } from '../domain/errors';
import { restoreBackup } from '../services/backup/restoreBackup';
import {
  discardStagedBackups,
  type StagedBackup,
} from '../services/backup/stageBackup';
import type { ServiceContext } from '../services/context';
import { loadPreferences } from '../services/preferences';
import { archiveUnreadableData, openServiceContext } from '../services/startup';
import { invalidateQueries } from './api/serviceApi';
import type { StoreThunk } from './createAppStore';
import { setPreferences } from './slices/preferencesSlice';
import { setLocked, setStartup, setToday } from './slices/sessionSlice';
import { showToast } from './slices/toastSlice';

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
  return runStartupStep(async (dispatch, _, { platform }) => {
    await discardStagedBackups(platform.fileSystem);
    dispatch(finishStartup(await openServiceContext(platform)));
  });
}

export function startWithEmptyDatabase(): StoreThunk<Promise<void>> {
  return runStartupStep(async (dispatch, _, { platform }) => {
    await archiveUnreadableData(platform);
    await dispatch(openDatabase());
  });
}

/** Moves the unreadable data aside. If the restore then fails, first run offers the import again. */
export function startWithBackup(
  backup: StagedBackup,
  confirmation: string,
): StoreThunk<Promise<void>> {
  return runStartupStep(async (dispatch, _, { platform }) => {
    await archiveUnreadableData(platform);
    const context = await openServiceContext(platform);
    try {
      await restoreBackup(context, backup);
      dispatch(showToast({ confirmation }));
    } catch (error) {
      dispatch(showToast({ errorCode: getErrorCode(error) }));
    }
    dispatch(finishStartup(context));
  });
}

export function refreshToday(): StoreThunk {
  return (dispatch, _, { platform }) => {
    dispatch(setToday(toCalendarDate(platform.clock.getTime())));
  };
}

function finishStartup(context: ServiceContext): StoreThunk {
  return (dispatch, _, runtime) => {
    runtime.serviceContext = context;
    context.commits.subscribe(() => dispatch(invalidateQueries()));
    dispatch(refreshToday());
    dispatch(setStartup({ status: 'ready' }));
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
