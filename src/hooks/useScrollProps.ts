import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, type SpacingName } from '../constants/layout';

interface ScrollOptions {
  /** Extra space at the end, for a floating button. */
  bottomClearance?: number;
  /** Not for virtualized lists, whose spacer views would add to it. */
  gap?: SpacingName;
}

/** The margins and keyboard behaviour of every scroll view and list. */
export function useScrollProps({
  bottomClearance = 0,
  gap,
}: ScrollOptions = {}) {
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap: gap && SPACING[gap],
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.xs,
      paddingBottom: Math.max(insets.bottom, SPACING.lg) + bottomClearance,
    },
  } satisfies ScrollViewProps;
}
