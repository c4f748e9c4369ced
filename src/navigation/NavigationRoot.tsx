import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { IncomingFileHandler } from '../components/documents/IncomingFileHandler';
import { PremiumObserver } from '../components/premium/PremiumObserver';
import { SyncProvider } from '../components/sync/SyncProvider';
import { useReminders } from '../hooks/useReminders';
import { useTheme } from '../hooks/useTheme';
import { FailureScreen } from '../screens/startup/FailureScreen';
import { LaunchScreen } from '../screens/startup/LaunchScreen';
import { useGetAccessQuery } from '../store/api/accessEndpoints';
import { ScreenStack } from './ScreenStack';
import { SystemRedirects } from './SystemRedirects';

export function NavigationRoot() {
  const { colors, isDark } = useTheme();
  const { data: access, isError, refetch } = useGetAccessQuery();
  useReminders();

  if (!access) {
    return isError ? (
      <FailureScreen errorCode="unexpected" onRetry={() => void refetch()} />
    ) : (
      <LaunchScreen />
    );
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const isFirstRun = access.profileCount === 0 && access.syncRole !== 'viewer';
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <SyncProvider>
        <ScreenStack isFirstRun={isFirstRun} />
      </SyncProvider>
      <PremiumObserver />
      {!isFirstRun && <SystemRedirects />}
      {!isFirstRun && <IncomingFileHandler />}
    </NavigationContainer>
  );
}
