import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  savePreferences,
  type Preferences,
} from '../../services/preferences';
import type { StoreThunk } from '../createAppStore';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    setPreferences: (_, action: PayloadAction<Preferences>) => action.payload,
  },
});

export const { setPreferences } = preferencesSlice.actions;

/** Rejects, and changes nothing, when the preferences cannot be stored. */
export function updatePreferences(
  changes: Partial<Preferences>,
): StoreThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const preferences = { ...getState().preferences, ...changes };
    await savePreferences(platform.keyValueStorage, preferences);
    dispatch(setPreferences(preferences));
  };
}
