import { useTranslation } from 'react-i18next';
import { useGetYearOverviewQuery } from '../../store/api/yearEndpoints';
import { Banner } from '../common/Banner';
import { ScaleIcon } from '../icons';

interface Props {
  year: number;
  onShowYear: (year: number) => void;
}

/** Links to `year` while it has held-back bills under an undecided plan. */
export function OpenDecisionBanner({ year, onShowYear }: Props) {
  const { t } = useTranslation('year');
  const { currentData: overview } = useGetYearOverviewQuery(year);
  const heldBillCount = (overview?.refunds ?? [])
    .filter(({ plan }) => plan.refundDecision === 'undecided')
    .reduce((sum, refund) => sum + refund.heldBillCount, 0);

  if (heldBillCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={ScaleIcon}
      message={t('openDecision.message', { count: heldBillCount, year })}
      action={{
        label: t('openDecision.show', { year }),
        onPress: () => onShowYear(year),
      }}
    />
  );
}
