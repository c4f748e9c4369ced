import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tone } from '../../constants/colors';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '../../constants/layout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import type { Sheet } from '../../hooks/useSheet';
import { useIsContentConcealed, useIsLocked } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { FieldRegistryContext } from '../forms/fieldRegistry';
import { XIcon, type IconComponent } from '../icons';
import { AppText } from './AppText';
import { DiscardQuestion } from './DiscardQuestion';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ToastOverlay } from './Toast';

export interface SheetHeading {
  title: string;
  message?: string;
  icon?: IconComponent;
  tone?: Tone;
}

interface Props extends SheetHeading {
  sheet: Sheet;
  /** Scrolls when it does not fit. */
  children?: ReactNode;
  /** Buttons that stay visible below the content. */
  actions?: ReactNode;
  /** Keeps the height constant while the content changes, as during a search. */
  isFullHeight?: boolean;
  /** Asks before a dismissal, and keeps the sheet open across the app lock. */
  hasUnsavedInput?: boolean;
}

const SLIDE_DISTANCE = 80;

export function BottomSheet({
  sheet,
  title,
  message,
  icon,
  tone,
  children,
  actions,
  isFullHeight,
  hasUnsavedInput = false,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A modal would be drawn above the lock screen.
  const isLocked = useIsLocked();
  const isConcealed = useIsContentConcealed();
  const translateY = sheet.visibility.interpolate({
    inputRange: [0, 1],
    outputRange: [useReducedMotion() ? 0 : SLIDE_DISTANCE, 0],
  });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useRetainedScreen(hasUnsavedInput);

  function dismissSheet() {
    if (hasUnsavedInput) {
      setIsConfirmingDiscard(true);
    } else {
      sheet.closeSheet();
    }
  }

  const footer = isConfirmingDiscard ? (
    <DiscardQuestion
      onDiscard={sheet.closeSheet}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  ) : (
    actions
  );

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={sheet.isPresented && !isLocked}
      onRequestClose={dismissSheet}
    >
      <Animated.View
        style={[
          styles.fill,
          { opacity: sheet.visibility, backgroundColor: colors.scrim },
        ]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.fill,
            styles.container,
            isConcealed && styles.concealed,
            { paddingTop: insets.top + SPACING.lg },
          ]}
        >
          <Pressable
            aria-label={t('actions.dismiss')}
            role="button"
            onPress={dismissSheet}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={dismissSheet}
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              {
                paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg),
                backgroundColor: colors.surface,
                transform: [{ translateY }],
              },
            ]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Row style={styles.header}>
                <Column gap="md" isFlexible style={styles.heading}>
                  {icon && <IconTile icon={icon} tone={tone} size="large" />}
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                </Column>
                <IconButton
                  variant="plain"
                  icon={XIcon}
                  label={t('actions.close')}
                  onPress={dismissSheet}
                />
              </Row>
              {message !== undefined && (
                <AppText color="textSecondary">{message}</AppText>
              )}
              {/* The sheet's fields are not part of the form behind it. */}
              <FieldRegistryContext value={null}>
                {children}
              </FieldRegistryContext>
            </ScrollView>
            {footer && (
              <Column gap="sm" style={styles.actions}>
                {footer}
              </Column>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
      <ToastOverlay />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  concealed: { opacity: 0 },
  container: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  header: { alignItems: 'flex-start', marginRight: -SPACING.md },
  heading: { paddingTop: SPACING.sm },
  actions: { paddingHorizontal: 20, paddingTop: SPACING.sm },
});
