import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormats } from '../../hooks/useLanguage';
import type { IconComponent } from '../icons';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

interface Props {
  label: string;
  cents: number;
  /** Emphasizes the label and colours both texts. */
  color?: ColorName;
  icon?: IconComponent;
}

export function AmountRow({ label, cents, color, icon }: Props) {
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
      <Row gap="xs" style={styles.label}>
        {icon && <Icon icon={icon} color={color} size={18} />}
        <AppText variant={color ? 'smallLabel' : 'secondary'} color={color}>
          {label}
        </AppText>
      </Row>
      <AppText variant="amount" color={color} style={styles.amount}>
        {amountText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexShrink: 1 },
  amount: { flexShrink: 0, marginLeft: 'auto' },
});
