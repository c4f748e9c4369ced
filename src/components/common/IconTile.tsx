import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import type { IconComponent } from '../icons';
import { Icon } from './Icon';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

const SIZES = {
  small: { edge: 30, borderRadius: 10, iconSize: 16 },
  medium: { edge: 40, borderRadius: 13, iconSize: 20 },
  large: { edge: 52, borderRadius: 17, iconSize: 26 },
  illustration: { edge: 104, borderRadius: 52, iconSize: 46 },
};

export function IconTile({ icon, tone = 'primary', size = 'medium' }: Props) {
  const { colors } = useTheme();
  const { edge, borderRadius, iconSize } = SIZES[size];
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          width: edge,
          height: edge,
          borderRadius,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon icon={icon} color={foreground} size={iconSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
