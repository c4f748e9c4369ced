import { useDispatch, useSelector } from 'react-redux';
import type { CalendarDate } from '../domain/calendarDate';
import type { StoreDispatch, StoreState } from '../store/createAppStore';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<StoreState>();

export function useToday(): CalendarDate {
  return useStoreSelector(state => state.session.today);
}

export function useIsLocked(): boolean {
  return useStoreSelector(state => state.session.isLocked);
}

/** The lock applies only at foreground, so content must already be invisible before that. */
export function useIsContentConcealed(): boolean {
  return useStoreSelector(
    ({ session, preferences }) =>
      session.isInBackground && preferences.isLockEnabled,
  );
}
