import { useEffect } from 'react';
import { changeRetainCount } from '../store/slices/sessionSlice';
import { useStoreDispatch } from './useStore';

/** While `hasPendingWork`, unlocking returns to this screen instead of Home. */
export function useRetainedScreen(hasPendingWork: boolean): void {
  const dispatch = useStoreDispatch();
  useEffect(() => {
    if (!hasPendingWork) {
      return undefined;
    }
    dispatch(changeRetainCount(1));
    return () => {
      dispatch(changeRetainCount(-1));
    };
  }, [dispatch, hasPendingWork]);
}
