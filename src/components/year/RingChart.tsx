import { StyleSheet, View } from 'react-native';
// The package's index requires a gradient library that this app does not use.
import { PieChart } from 'react-native-gifted-charts/dist/PieChart';
import type { ColorName } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  segments: readonly { value: number; color: ColorName }[];
  size: keyof typeof SIZES;
  label: string;
  caption?: string;
}

const SIZES = {
  small: { radius: 32, innerRadius: 25, textVariant: 'fieldLabel' },
  large: { radius: 50, innerRadius: 38, textVariant: 'heading' },
} as const;

/** The texts inside the ring do not scale: the figures beside it do. */
export function RingChart({ segments, size, label, caption }: Props) {
  const { colors } = useTheme();
  const { radius, innerRadius, textVariant } = SIZES[size];
  const slices = segments
    .filter(({ value }) => value > 0)
    .map(({ value, color }) => ({ value, color: colors[color] }));

  return (
    <View
      accessible
      role="figure"
      aria-label={caption ? `${label} ${caption}` : label}
      style={styles.chart}
    >
      <PieChart
        donut
        data={slices}
        radius={radius}
        innerRadius={innerRadius}
        innerCircleColor={colors.surface}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <AppText variant={textVariant} allowFontScaling={false}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" allowFontScaling={false}>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', pointerEvents: 'none' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
