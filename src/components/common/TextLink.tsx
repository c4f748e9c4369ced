import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_HEIGHTS, SPACING } from '../../constants/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface Props extends LabeledAction {
  color?: ColorName;
  /** For a link beside text of the same colour. */
  isUnderlined?: boolean;
  /** Replaces `label` for a screen reader. */
  accessibleLabel?: string;
}

/** An inline action whose touch target extends into the space around it. */
export function TextLink({
  label,
  onPress,
  color = 'primary',
  isUnderlined,
  accessibleLabel = label,
}: Props) {
  return (
    <Touchable
      aria-label={accessibleLabel}
      onPress={onPress}
      style={styles.link}
    >
      <AppText
        variant="smallLabel"
        color={color}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_HEIGHTS.touchTarget,
    margin: -SPACING.sm,
    padding: SPACING.sm,
  },
  underlined: { textDecorationLine: 'underline' },
});
