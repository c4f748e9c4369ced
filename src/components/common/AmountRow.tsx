import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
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
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${amountText}`}
      isSpread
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
  amount: { flexShrink: 0 },
});
