import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastDismissalArea } from './src/components/common/Toast';
import { AppearanceProvider } from './src/components/startup/AppearanceProvider';
import { IntentProvider } from './src/components/startup/IntentProvider';
import { LockGuard } from './src/components/startup/LockGuard';
import { RenderErrorBoundary } from './src/components/startup/RenderErrorBoundary';
import { StartupGuard } from './src/components/startup/StartupGuard';
import { RuntimeContext } from './src/hooks/useRuntime';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import { createAppStore } from './src/store/createAppStore';
import type { Runtime } from './src/store/runtime';
import type { AppPlatform } from './src/types/platform';

interface Props {
  platform: AppPlatform;
}

export function App({ platform }: Props) {
  const [runtime] = useState<Runtime>({ platform, serviceContext: null });
  const [store] = useState(() => createAppStore(runtime));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <StoreProvider store={store}>
            <AppearanceProvider>
              <IntentProvider>
                <LockGuard>
                  <StartupGuard>
                    <RenderErrorBoundary>
                      <ToastDismissalArea>
                        <NavigationRoot />
                      </ToastDismissalArea>
                    </RenderErrorBoundary>
                  </StartupGuard>
                </LockGuard>
              </IntentProvider>
            </AppearanceProvider>
          </StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
