import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../../domain/errors';

type ToastContent = { confirmation: string } | { errorCode: ErrorCode };

const initialState: { content: ToastContent | null } = { content: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    showToast: (_, action: PayloadAction<ToastContent>) => ({
      content: action.payload,
    }),
    hideToast: () => initialState,
  },
});

export const { showToast, hideToast } = toastSlice.actions;
