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
  /** Replaces `label` for a screen reader. */
  accessibleLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  trailingIcon,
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
      style={styles.touchTarget}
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
        <AppText variant="smallLabel" color={color}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 38,
    paddingHorizontal: 13,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
});
