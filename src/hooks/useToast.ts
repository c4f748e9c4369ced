import { useMemo } from 'react';
import { getErrorCode } from '../domain/errors';
import { showToast } from '../store/slices/toastSlice';
import { useStoreDispatch } from './useStore';

interface ToastActions {
  showConfirmation: (confirmation: string) => void;
  /** Failed mutations are shown without a call to this function. */
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const dispatch = useStoreDispatch();
  return useMemo(
    () => ({
      showConfirmation: confirmation => dispatch(showToast({ confirmation })),
      showError: error =>
        dispatch(showToast({ errorCode: getErrorCode(error) })),
    }),
    [dispatch],
  );
}
