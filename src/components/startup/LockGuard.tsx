import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLocked, useStoreDispatch } from '../../hooks/useStore';
import { LockScreen } from '../../screens/startup/LockScreen';
import { observeLifecycle } from '../../store/lockThunks';
import { Toast } from '../common/Toast';

/** Hides `children` while the app is locked, and keeps their state. */
export function LockGuard({ children }: PropsWithChildren) {
  const dispatch = useStoreDispatch();
  const isLocked = useIsLocked();
  useEffect(() => dispatch(observeLifecycle()), [dispatch]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked ? <LockScreen /> : <Toast />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: 'none' },
});
