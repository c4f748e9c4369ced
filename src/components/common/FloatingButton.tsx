import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_HEIGHTS, SPACING } from '../../constants/layout';
import { PlusIcon } from '../icons';
import { Button } from './Button';
import type { LabeledAction } from './TextLink';

interface Props extends LabeledAction {
  /** Includes the verb that the plus icon stands for. */
  accessibleLabel: string;
}

/** The space that a list keeps free at its end for the button. */
export const FLOATING_BUTTON_CLEARANCE = MIN_HEIGHTS.button + SPACING.xl;

export function FloatingButton({ label, accessibleLabel, onPress }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <Button
      icon={PlusIcon}
      label={label}
      accessibleLabel={accessibleLabel}
      onPress={onPress}
      style={[
        styles.button,
        { bottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.22)',
  },
});
