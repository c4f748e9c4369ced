import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { CheckIcon, type IconComponent } from '../icons';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  trailingIcon?: IconComponent;
  /** Limits a long label to one line, narrower than any phone. */
  isTruncated?: boolean;
  /** Replaces `label` for a screen reader. */
  accessibleLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  trailingIcon,
  isTruncated,
  accessibleLabel = label,
}: Props) {
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  const isChoice = role !== 'button';
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={isChoice ? isSelected : undefined}
      onPress={onPress}
      style={[styles.touchTarget, isTruncated && styles.truncated]}
    >
      <Row
        gap="xs"
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.primary : colors.surface },
        ]}
      >
        {isChoice && isSelected && (
          <Icon icon={CheckIcon} color={color} size={16} />
        )}
        <AppText
          variant="smallLabel"
          color={color}
          numberOfLines={isTruncated ? 1 : undefined}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: 3 },
  truncated: { maxWidth: 240 },
  chip: {
    minHeight: 38,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
