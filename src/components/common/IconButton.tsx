import { StyleSheet } from 'react-native';
import { MIN_HEIGHTS, RADII } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import type { IconComponent } from '../icons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `plain` has no background, for use inside a field or a card. */
  variant?: 'tile' | 'plain';
}

export function IconButton({ icon, label, onPress, variant = 'tile' }: Props) {
  const { colors } = useTheme();
  const isTile = variant === 'tile';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isTile && { backgroundColor: colors.surface }]}
    >
      <Icon
        icon={icon}
        size={isTile ? 22 : 18}
        color={isTile ? 'textPrimary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_HEIGHTS.touchTarget,
    height: MIN_HEIGHTS.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
