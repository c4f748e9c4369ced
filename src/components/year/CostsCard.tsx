import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  calculatePayerPayments,
  calculateProgressPercent,
  sumWithheldCents,
  type Costs,
} from '../../domain/costs';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormats } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { AmountRow } from '../common/AmountRow';
import { AppText } from '../common/AppText';
import { Card, Divider } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { TextLink } from '../common/TextLink';
import { RingChart } from './RingChart';

interface Props {
  year: number;
  costs: Costs;
  billCount: number;
}

export function CostsCard({ year, costs, billCount }: Props) {
  const { t } = useTranslation('year');
  const navigation = useAppNavigation();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('costs.title')}
      </AppText>
      {billCount === 0 ? (
        <AppText variant="secondary">{t('costs.empty')}</AppText>
      ) : (
        <>
          <CostShares costs={costs} />
          <AmountRow
            color="textPrimary"
            label={t('costs.total', { count: billCount })}
            cents={costs.amountCents}
          />
          <OutOfPocketParts costs={costs} />
          <TextLink
            label={t('costs.showTaxSummary')}
            onPress={() => navigation.navigate('Export', { taxYear: year })}
          />
        </>
      )}
    </Card>
  );
}

function CostShares({ costs }: Pick<Props, 'costs'>) {
  const { t } = useTranslation(['year', 'common']);
  const { formatPercent } = useFormats();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const { paidCents, excessCents } = calculatePayerPayments(costs);
  const paidPercent = calculateProgressPercent(
    paidCents.benefits + paidCents.insurer,
    costs.amountCents,
  );
  const shares = [
    {
      label: t('common:payer.benefits'),
      value: paidCents.benefits,
      color: 'primary',
    },
    {
      label: t('common:payer.insurer'),
      value: paidCents.insurer,
      color: 'info',
    },
    {
      label: t('costs.outOfPocket'),
      value: costs.outOfPocketCents,
      color: 'accent',
    },
  ] as const;

  return (
    <>
      <Column gap="md" style={!isNarrow && styles.sideBySide}>
        <RingChart
          size="large"
          segments={shares}
          label={formatPercent(paidPercent)}
          caption={t('costs.reimbursed')}
        />
        <Column gap="sm" isFlexible={!isNarrow}>
          {shares.map(({ label, value, color }) => (
            <Row key={color}>
              <View
                style={[styles.swatch, { backgroundColor: colors[color] }]}
              />
              <Column isFlexible>
                <AmountRow label={label} cents={value} />
              </Column>
            </Row>
          ))}
        </Column>
      </Column>
      {excessCents > 0 && (
        <AmountRow label={t('costs.excess')} cents={-excessCents} />
      )}
    </>
  );
}

function OutOfPocketParts({ costs }: Pick<Props, 'costs'>) {
  const { t } = useTranslation('year');
  const parts = [
    { label: t('costs.pending'), cents: costs.pendingCents },
    { label: t('costs.heldBack'), cents: costs.heldBackCents },
    { label: t('costs.withheld'), cents: sumWithheldCents(costs) },
  ].filter(part => part.cents > 0);
  if (parts.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <AppText variant="fieldLabel" color="textSecondary">
        {t('costs.outOfPocketParts')}
      </AppText>
      {parts.map(part => (
        <AmountRow key={part.label} {...part} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
