import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  MIN_HEIGHTS,
  RADII,
  SPACING,
} from '../../constants/layout';
import { useStoreDispatch, useStoreSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { hideToast, type ToastContent } from '../../store/slices/toastSlice';
import { CircleCheckIcon, TriangleAlertIcon } from '../icons';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

const CONFIRMATION_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 8_000;

export function Toast() {
  const content = useStoreSelector(state => state.toast.content);
  return content && <ToastMessage content={content} />;
}

function ToastMessage({ content }: { content: ToastContent }) {
  const { t } = useTranslation('errors');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useStoreDispatch();
  const isError = 'errorCode' in content;
  const message = isError ? t(content.errorCode) : content.confirmation;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => dispatch(hideToast()),
      isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content, dispatch, isError, message]);

  return (
    <View style={[styles.overlay, { top: insets.top + SPACING.sm }]}>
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

const styles = StyleSheet.create({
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
