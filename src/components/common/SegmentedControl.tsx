import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import type { Option } from '../../types/option';
import type { IconComponent } from '../icons';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly (Option<Value> & { icon?: IconComponent })[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onSelect,
}: Props<Value>) {
  const { colors, isDark } = useTheme();
  const selectedStyle = {
    backgroundColor: isDark ? colors.inputBorder : colors.surface,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={styles.touchTarget}
          >
            <Row
              style={[
                styles.segment,
                isSelected && [styles.selected, selectedStyle],
              ]}
            >
              {option.icon && (
                <Icon icon={option.icon} color={color} size={16} />
              )}
              <AppText variant="smallLabel" color={color} isCentered>
                {option.label}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.hero },
  touchTarget: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.card,
  },
  selected: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
});
