import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  MIN_HEIGHTS,
  RADII,
  SPACING,
} from '../../constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/typography';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { hideToast } from '../../store/slices/toastSlice';
import { CircleCheckIcon, TriangleAlertIcon } from '../icons';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

const CONFIRMATION_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 8_000;
const FOOTER_PADDING = 48;
/** Two lines of a button's label. */
const FOOTER_TEXT_HEIGHT = 2 * TEXT_STYLES.label.lineHeight;

/** Announces the current toast, shows it and hides it after its duration. */
export function Toast() {
  const dispatch = useStoreDispatch();
  const toast = useCurrentToast();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dispatch(hideToast()),
      toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return <ToastOverlay />;
}

/** A modal covers the root's `Toast`, so it draws this copy. */
export function ToastOverlay() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const toast = useCurrentToast();
  if (!toast) {
    return null;
  }
  const { message, isError } = toast;
  const footerHeight =
    FOOTER_PADDING + FOOTER_TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  // An error stays clear of the keyboard, a confirmation of the header and footer.
  const position = isError
    ? { top: insets.top + SPACING.sm }
    : { bottom: insets.bottom + footerHeight };

  return (
    <View style={[styles.overlay, position]}>
      <Row
        accessible
        role="alert"
        style={[
          styles.toast,
          { backgroundColor: isError ? colors.danger : colors.textPrimary },
        ]}
      >
        <Icon
          icon={isError ? TriangleAlertIcon : CircleCheckIcon}
          color="surface"
        />
        <AppText variant="smallLabel" color="surface">
          {message}
        </AppText>
      </Row>
    </View>
  );
}

/** Hides a confirmation at the next touch, so that it never covers the form or sheet that opens next. */
export function ToastDismissalArea({ children }: PropsWithChildren) {
  const dispatch = useStoreDispatch();
  const toast = useCurrentToast();

  /** Returns `false`, which leaves the touch to its target. */
  function hideConfirmation(): boolean {
    if (toast && !toast.isError) {
      dispatch(hideToast());
    }
    return false;
  }

  return (
    <View
      onStartShouldSetResponderCapture={hideConfirmation}
      style={styles.dismissalArea}
    >
      {children}
    </View>
  );
}

function useCurrentToast(): { message: string; isError: boolean } | null {
  const { t } = useTranslation('errors');
  const content = useStoreSelector(state => state.toast.content);
  return useMemo(() => {
    if (!content) {
      return null;
    }
    return 'errorCode' in content
      ? { message: t(content.errorCode), isError: true }
      : { message: content.confirmation, isError: false };
  }, [content, t]);
}

const styles = StyleSheet.create({
  dismissalArea: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: MIN_HEIGHTS.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.hero,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.22)',
  },
});
