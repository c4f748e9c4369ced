import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { INK_COLOR, PAPER_COLOR } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';

interface Props {
  label: string;
  payload: string;
}

const EDGE_LENGTH = 176;

export function QrCode({ label, payload }: Props) {
  // A GiroCode requires error correction level M.
  const { data: rows, size } = encode(payload, { ecc: 'M', border: 0 });
  const darkSquares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <Svg
        width={EDGE_LENGTH}
        height={EDGE_LENGTH}
        viewBox={`0 0 ${size} ${size}`}
      >
        <Path d={darkSquares.join('')} fill={INK_COLOR} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.input,
    backgroundColor: PAPER_COLOR,
  },
});
