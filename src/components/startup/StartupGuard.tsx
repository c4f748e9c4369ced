import { useEffect, type PropsWithChildren } from 'react';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { FailureScreen } from '../../screens/startup/FailureScreen';
import { LaunchScreen } from '../../screens/startup/LaunchScreen';
import { RecoveryScreen } from '../../screens/startup/RecoveryScreen';
import { startApp } from '../../store/startupThunks';

/** Renders `children` once the database is open. */
export function StartupGuard({ children }: PropsWithChildren) {
  const dispatch = useStoreDispatch();
  const startup = useStoreSelector(state => state.session.startup);

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  if (startup.status !== 'failed') {
    return startup.status === 'ready' ? children : <LaunchScreen />;
  }
  if (startup.errorCode === 'database_key_unavailable') {
    return <RecoveryScreen />;
  }
  return (
    <FailureScreen
      errorCode={startup.errorCode}
      onRetry={() => void dispatch(startApp())}
    />
  );
}
