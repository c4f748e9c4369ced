import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { INK_COLOR, PAPER_COLOR } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';

interface Props {
  label: string;
  payload: string;
}

export function QrCode({ label, payload }: Props) {
  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode
        value={payload}
        size={176}
        ecl="M"
        color={INK_COLOR}
        backgroundColor={PAPER_COLOR}
      />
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
