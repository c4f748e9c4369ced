import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useGetAccessQuery } from '../store/api/accessEndpoints';
import { useSyncScheduler } from './useSyncScheduler';
import { useTheme } from './useTheme';

/** Pull-to-refresh for a scroll view or list. `undefined` while sync is off. */
export function useSyncRefreshControl(): ScrollViewProps['refreshControl'] {
  const { colors } = useTheme();
  const { requestSync } = useSyncScheduler();
  const { data: access } = useGetAccessQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords() {
    setIsRefreshing(true);
    await requestSync();
    setIsRefreshing(false);
  }

  if (!access || access.syncRole === 'off') {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshRecords()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
