import { useTranslation } from 'react-i18next';
import type { RefundOverview } from '../../services/yearOverview';
import { AmountRow } from '../common/AmountRow';
import { AppText } from '../common/AppText';
import { Column } from '../common/Flex';
import { ProgressBar } from '../common/ProgressBar';

interface Props {
  refund: RefundOverview;
}

/** The expected refund and what submitting would pay, on one scale. */
export function RefundComparison({ refund }: Props) {
  const { t } = useTranslation('year');
  const { plan, heldBillCount, heldBackCents, submissionYieldCents } = refund;
  const heldShareRow = (
    <AmountRow
      label={t('refund.heldShare', { billCount: heldBillCount })}
      cents={heldBackCents}
    />
  );

  if (plan.expectedRefundCents === 0) {
    return (
      <Column gap="sm">
        {heldBillCount > 0 && heldShareRow}
        <AppText variant="secondary">{t('refund.missing')}</AppText>
      </Column>
    );
  }

  const scaleCents = Math.max(plan.expectedRefundCents, submissionYieldCents);
  return (
    <Column gap="sm">
      <AmountRow
        label={t('refund.expected')}
        cents={plan.expectedRefundCents}
      />
      <ProgressBar
        total={scaleCents}
        segments={[{ value: plan.expectedRefundCents, color: 'info' }]}
      />
      {heldShareRow}
      {heldBillCount > 0 && plan.insurerDeductibleCents > 0 && (
        <>
          <AmountRow
            label={t('refund.insurerDeductible')}
            cents={-plan.insurerDeductibleCents}
          />
          <AmountRow
            label={t('refund.submissionYield')}
            cents={submissionYieldCents}
          />
        </>
      )}
      <ProgressBar
        total={scaleCents}
        segments={[{ value: submissionYieldCents, color: 'accent' }]}
      />
    </Column>
  );
}
