import { useTranslation } from 'react-i18next';
import { useCanEdit } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useLanguage';
import type { RefundOverview } from '../../services/yearOverview';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { HourglassIcon, ScaleIcon, SendIcon } from '../icons';

interface Props {
  refund: RefundOverview;
}

const APPEARANCES = {
  wait: { tone: 'success', icon: HourglassIcon },
  submit_now: { tone: 'info', icon: SendIcon },
} as const;

/** Without Premium, it links to the paywall instead, except on a viewer device. */
export function RecommendationBanner({ refund }: Props) {
  const { t } = useTranslation('year');
  const { formatAmount } = useFormats();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const { plan, recommendation, submissionYieldCents } = refund;

  if (recommendation === null) {
    return (
      canEdit && (
        <Banner
          tone="primary"
          icon={ScaleIcon}
          message={t('recommendation.locked')}
          action={{
            label: t('recommendation.unlock'),
            onPress: () =>
              navigation.navigate('Paywall', { reason: 'recommendation' }),
          }}
        />
      )
    );
  }

  const differenceCents = Math.abs(
    plan.expectedRefundCents - submissionYieldCents,
  );
  return (
    <>
      <Banner
        {...APPEARANCES[recommendation]}
        title={t(`recommendation.${recommendation}.title`)}
        message={
          differenceCents === 0
            ? t('recommendation.equalAmounts')
            : t(`recommendation.${recommendation}.message`, {
                difference: formatAmount(differenceCents),
              })
        }
      />
      <AppText variant="caption">{t('recommendation.noAdvice')}</AppText>
    </>
  );
}
