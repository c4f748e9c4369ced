import { useEffect, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  useIsContentConcealed,
  useIsLocked,
  useStoreDispatch,
} from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { LockScreen } from '../../screens/startup/LockScreen';
import { observeLifecycle } from '../../store/lockThunks';
import { Toast } from '../common/Toast';

/** Hides `children` while the app is locked, and keeps their state. */
export function LockGuard({ children }: PropsWithChildren) {
  const dispatch = useStoreDispatch();
  const { colors } = useTheme();
  const isLocked = useIsLocked();
  const isConcealed = useIsContentConcealed();
  useEffect(() => dispatch(observeLifecycle()), [dispatch]);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[
          styles.fill,
          isConcealed && styles.concealed,
          isLocked && styles.locked,
        ]}
      >
        {children}
      </View>
      {isLocked ? (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      ) : (
        <Toast />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  concealed: { opacity: 0 },
  // On iOS, `display: 'none'` would delete the native views, the stack included.
  locked: Platform.select<ViewStyle>({
    ios: { opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
