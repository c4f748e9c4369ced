import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

interface Props {
  segments: readonly { value: number; color: ColorName }[];
  /** The value of a full bar. */
  total: number;
}

/** Decorative: the figures beside it carry the meaning. */
export function ProgressBar({ segments, total }: Props) {
  const { colors } = useTheme();
  const remainder = segments.reduce(
    (rest, segment) => rest - segment.value,
    total,
  );
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {segments.map(
        ({ value, color }, segmentIndex) =>
          value > 0 && (
            <View
              key={segmentIndex}
              style={{ flex: value, backgroundColor: colors[color] }}
            />
          ),
      )}
      {remainder > 0 && <View style={{ flex: remainder }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
