import { View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import type { IconComponent } from '../icons';

interface Props {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or label beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'textPrimary', size = 20 }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        size={size}
        strokeWidth={size < 18 ? 2 : 1.75}
      />
    </View>
  );
}
