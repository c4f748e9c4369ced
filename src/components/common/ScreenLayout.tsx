import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** A `ScrollContent` or a list. */
  children: ReactNode;
  /** Holds the primary action, above the keyboard. */
  footer?: ReactNode;
  /** `plain` has no background and no border. */
  footerVariant?: 'bar' | 'plain';
}

export function ScreenLayout({
  children,
  footer,
  footerVariant = 'bar',
  ...headerProps
}: ScreenLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const barStyle = {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer need not clear it.
      keyboardVerticalOffset={
        footer ? -Math.max(insets.bottom - SPACING.sm, 0) : 0
      }
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors.background,
        },
      ]}
    >
      <View style={[styles.screen, styles.content]}>
        <ScreenHeader {...headerProps} />
        {children}
      </View>
      {footer && (
        <View style={footerVariant === 'bar' && barStyle}>
          <View
            style={[
              styles.content,
              styles.footer,
              {
                paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg),
              },
            ]}
          >
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
