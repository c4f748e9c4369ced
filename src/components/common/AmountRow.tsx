import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormats } from '../../hooks/useLanguage';
import { AppText } from './AppText';
import { Row } from './Flex';

interface Props {
  label: string;
  cents: number;
  /** Emphasizes the label and colours both texts. */
  color?: ColorName;
}

export function AmountRow({ label, cents, color }: Props) {
  const amountText = useFormats().formatAmount(cents);
  const isNarrow = useIsNarrow();
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${amountText}`}
      isSpread
      isWrapping={isNarrow}
      style={styles.row}
    >
      <AppText variant={color ? 'smallLabel' : 'secondary'} color={color}>
        {label}
      </AppText>
      <AppText variant="amount" color={color} style={styles.amount}>
        {amountText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  amount: { flexShrink: 0, marginLeft: 'auto' },
});
