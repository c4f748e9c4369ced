import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendarDate';
import type { ErrorCode } from '../../domain/errors';

type Startup =
  { status: 'loading' | 'ready' } | { status: 'failed'; errorCode: ErrorCode };

interface SessionState {
  startup: Startup;
  isLocked: boolean;
  isInBackground: boolean;
  /** Set at startup and at each foreground. */
  today: CalendarDate;
  /** While above 0, unlocking returns to the current screen instead of Home. */
  retainCount: number;
  openSheetCount: number;
}

const initialState: SessionState = {
  startup: { status: 'loading' },
  isLocked: false,
  isInBackground: false,
  today: '',
  retainCount: 0,
  openSheetCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setStartup(state, action: PayloadAction<Startup>) {
      state.startup = action.payload;
    },
    setLocked(state, action: PayloadAction<boolean>) {
      state.isLocked = action.payload;
    },
    setToday(state, action: PayloadAction<CalendarDate>) {
      state.today = action.payload;
    },
    changeRetainCount(state, action: PayloadAction<1 | -1>) {
      state.retainCount += action.payload;
    },
    changeOpenSheetCount(state, action: PayloadAction<1 | -1>) {
      state.openSheetCount += action.payload;
    },
    setInBackground(state, action: PayloadAction<boolean>) {
      state.isInBackground = action.payload;
    },
  },
});

export const {
  setStartup,
  setLocked,
  setToday,
  changeRetainCount,
  changeOpenSheetCount,
  setInBackground,
} = sessionSlice.actions;
