import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useLanguage';
import type { RefundAtRisk } from '../../services/refundPlans';
import { joinDetails } from '../../utils/joinDetails';
import { Banner } from '../common/Banner';
import { TriangleAlertIcon } from '../icons';

interface Props {
  refunds: readonly RefundAtRisk[];
}

export function RefundWarnings({ refunds }: Props) {
  const { t } = useTranslation('billList');
  const { formatAmount } = useFormats();
  return refunds.map(
    ({ year, profileName, expectedRefundCents }, refundIndex) => (
      <Banner
        key={refundIndex}
        tone="warning"
        icon={TriangleAlertIcon}
        title={joinDetails([t('submit.refundTitle', { year }), profileName])}
        message={t('submit.refundMessage', {
          amount: formatAmount(expectedRefundCents),
        })}
      />
    ),
  );
}
