import { useTranslation } from 'react-i18next';
import { useCanEdit } from '../../hooks/useAccess';
import type { RefundOverview, YearOverview } from '../../services/yearOverview';
import { Button } from '../common/Button';
import { StateMessage } from '../common/StateMessage';
import { ChartColumnIcon, PencilIcon } from '../icons';
import { AddPersonalPlanRow } from './AddPersonalPlanRow';
import { CostsCard } from './CostsCard';
import { DeductibleCard } from './DeductibleCard';
import { RefundCard } from './RefundCard';

interface Props {
  overview: YearOverview;
  /** `profileId` is `null` for the household's plan. */
  onEditPlan: (profileId: string | null) => void;
}

export function YearCards({ overview, onEditPlan }: Props) {
  const { t } = useTranslation('year');
  const canEdit = useCanEdit();

  if (!overview.hasData) {
    return (
      <StateMessage
        icon={ChartColumnIcon}
        title={t('empty.title', { year: overview.year })}
        message={canEdit ? t('empty.message') : t('empty.viewerMessage')}
      >
        {canEdit && (
          <Button
            icon={PencilIcon}
            label={t('empty.action')}
            onPress={() => onEditPlan(null)}
          />
        )}
      </StateMessage>
    );
  }

  const hasPersonalPlans = overview.refunds.length > 1;
  const visibleRefunds = hasPersonalPlans
    ? overview.refunds.filter(isRefundPlanInUse)
    : overview.refunds;
  const householdProfiles = overview.refunds[0]?.profiles ?? [];
  // In a household of one, the household's plan is already personal.
  const canAddPersonalPlan =
    canEdit && householdProfiles.length > (hasPersonalPlans ? 0 : 1);
  return (
    <>
      {visibleRefunds.map(refund => (
        <RefundCard
          key={refund.plan.profileId ?? 'household'}
          refund={refund}
          hasOtherPlans={hasPersonalPlans}
          onEdit={() => onEditPlan(refund.plan.profileId)}
        />
      ))}
      <DeductibleCard overview={overview} onEdit={() => onEditPlan(null)} />
      <CostsCard
        year={overview.year}
        costs={overview.costs}
        billCount={overview.billCount}
      />
      {canAddPersonalPlan && (
        <AddPersonalPlanRow
          profiles={householdProfiles}
          onSelect={onEditPlan}
        />
      )}
    </>
  );
}

function isRefundPlanInUse({
  plan,
  profiles,
  heldBillCount,
}: RefundOverview): boolean {
  const hasAmounts = plan.expectedRefundCents > 0 || heldBillCount > 0;
  return plan.profileId !== null || (profiles.length > 0 && hasAmounts);
}
