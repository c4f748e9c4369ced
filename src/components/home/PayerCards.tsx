import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_HEIGHTS, SPACING } from '../../constants/layout';
import { getYearRange } from '../../domain/calendarDate';
import type { ClaimTotals } from '../../domain/claim';
import { PAYERS, type Payer } from '../../domain/payer';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import type { HomeSummary } from '../../services/home';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EqualColumns } from '../common/EqualColumns';
import { Column, Row } from '../common/Flex';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';
import { PAYER_APPEARANCE } from '../icons/appearance';

interface Props {
  summary: HomeSummary;
}

interface PayerCardProps {
  payer: Payer;
  year: number;
  totals: ClaimTotals;
}

const ROW_TOTALS = ['openCents', 'submittedCents', 'reimbursedCents'] as const;

export function PayerCards({ summary: { year, totals } }: Props) {
  return (
    <EqualColumns>
      {PAYERS.map(payer => (
        <PayerCard
          key={payer}
          payer={payer}
          year={year}
          totals={totals[payer]}
        />
      ))}
    </EqualColumns>
  );
}

function PayerCard({ payer, year, totals }: PayerCardProps) {
  const { t } = useTranslation(['home', 'common']);
  const { formatAmount } = useFormats();
  const navigation = useAppNavigation();
  const dividerStyle = {
    borderTopWidth: 1,
    borderColor: useTheme().colors.divider,
  };
  const appearance = PAYER_APPEARANCE[payer];
  const payerName = t(`common:payer.${payer}`);

  /** Each total opens the bills behind it. */
  function getTotalProps(name: keyof ClaimTotals) {
    return {
      'aria-label': `${payerName}, ${t(`common:total.${name}`)}: ${formatAmount(totals[name])}`,
      onPress: () =>
        navigation.navigate('BillList', {
          filter: { dateRange: getYearRange(year), total: { name, payer } },
        }),
    };
  }

  return (
    <Card style={styles.card}>
      <Touchable {...getTotalProps('outstandingCents')} style={styles.summary}>
        <Row>
          <IconTile {...appearance} size="small" />
          <AppText variant="label">{payerName}</AppText>
        </Row>
        <Column>
          <AppText variant="cardAmount" numberOfLines={1} adjustsFontSizeToFit>
            {formatAmount(totals.outstandingCents)}
          </AppText>
          <AppText variant="caption">{t('outstanding')}</AppText>
        </Column>
        <ProgressBar
          total={totals.reimbursedCents + totals.outstandingCents}
          segments={[{ value: totals.reimbursedCents, color: appearance.tone }]}
        />
      </Touchable>
      {ROW_TOTALS.map((name, rowIndex) => (
        <Touchable
          key={name}
          {...getTotalProps(name)}
          style={[styles.totalRow, rowIndex > 0 && dividerStyle]}
        >
          <AppText variant="caption">{t(`common:total.${name}`)}</AppText>
          <AppText variant="smallAmount">{formatAmount(totals[name])}</AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  summary: { gap: SPACING.sm, padding: 14, paddingBottom: 0 },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    minHeight: MIN_HEIGHTS.touchTarget,
    marginHorizontal: 14,
  },
});
