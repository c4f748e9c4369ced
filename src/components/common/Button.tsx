import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MIN_HEIGHTS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import type { IconComponent } from '../icons';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Variant =
  | 'primary'
  | 'outline'
  | 'text'
  | 'danger'
  | 'dangerText'
  | 'accent'
  | 'onHero';

interface Props {
  label: string;
  /** Replaces `label` for a screen reader. */
  accessibleLabel?: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconComponent;
  /** For actions inside a card. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<Variant, { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  outline: { text: 'primary' },
  text: { text: 'primary' },
  danger: { text: 'onDanger', fill: 'danger' },
  dangerText: { text: 'danger' },
  accent: { text: 'onAccent', fill: 'accent' },
  onHero: { text: 'onHero', fill: 'heroMuted' },
};

export function Button({
  label,
  accessibleLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy = false,
  isDisabled = false,
  style,
}: Props) {
  const { colors } = useTheme();
  const { text, fill } = VARIANT_COLORS[variant];
  const isTextOnly = variant === 'text' || variant === 'dangerText';

  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        (isCompact ?? isTextOnly) && styles.compact,
        fill && { backgroundColor: colors[fill] },
        variant === 'outline' && { borderColor: colors[text] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon icon={icon} color={text} />}
      <AppText
        variant={isCompact ? 'smallLabel' : 'label'}
        color={text}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_HEIGHTS.button,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    // A pill at one line. A larger radius would cut into a wrapped label.
    borderRadius: MIN_HEIGHTS.button / 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: MIN_HEIGHTS.touchTarget, paddingHorizontal: 14 },
  disabled: { opacity: 0.45 },
});
