import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '../../constants/colors';

interface Props {
  size: number;
}

/** The drawing in assets/logo.svg. It keeps its colours in both themes. */
export function Logo({ size }: Props) {
  const { primary, surface, accent, onAccent } = LIGHT_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={primary} />
        <Path
          d="M27 23a5 5 0 0 1 5-5h28a5 5 0 0 1 5 5v52l-6.33-4-6.34 4L46 71l-6.33 4-6.34-4L27 75z"
          fill={surface}
        />
        <Path
          d="M36 32h20M36 42h13"
          stroke={primary}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Circle
          cx={64}
          cy={62}
          r={16}
          fill={accent}
          stroke={primary}
          strokeWidth={4}
        />
        <Path
          d="m57.5 62 4.5 4.5 8.5-9"
          fill="none"
          stroke={onAccent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
