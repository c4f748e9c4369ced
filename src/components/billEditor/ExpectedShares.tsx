import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { calculateExpectedCents, getPayerRate } from '../../domain/claim';
import { PAYERS } from '../../domain/payer';
import type { Rates } from '../../domain/records/profile';
import { useFormats } from '../../hooks/useLanguage';
import { AmountRow } from '../common/AmountRow';
import type { BillFormValues } from './billFormValues';

interface Props {
  values: BillFormValues;
  rates: Rates;
}

export function ExpectedShares({ values, rates }: Props) {
  const { t } = useTranslation();
  const { formatPercent } = useFormats();
  const bill = {
    ...rates,
    amountCents: values.amountCents ?? 0,
    eligibleCents: values.eligibleCents,
  };
  return (
    <View style={styles.shares}>
      {PAYERS.map(payer => {
        const cents = calculateExpectedCents(bill, payer);
        return (
          <View key={payer} style={styles.share}>
            <AmountRow
              label={`${t(`payer.${payer}`)} ${formatPercent(getPayerRate(rates, payer))}`}
              cents={Number.isNaN(cents) ? 0 : cents}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  shares: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.xs,
  },
  share: { flexGrow: 1, maxWidth: '100%' },
});
