import { useTranslation } from 'react-i18next';
import { calculateProgressPercent } from '../../domain/costs';
import { useCanEdit } from '../../hooks/useAccess';
import { useFormats } from '../../hooks/useLanguage';
import type { YearOverview } from '../../services/yearOverview';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { ProgressBar } from '../common/ProgressBar';
import { TextLink } from '../common/TextLink';
import { TriangleAlertIcon } from '../icons';
import { RingChart } from './RingChart';

interface Props {
  overview: YearOverview;
  onEdit: () => void;
}

export function DeductibleCard({ overview, onEdit }: Props) {
  const { t } = useTranslation('year');
  const { formatAmount, formatPercent } = useFormats();
  const canEdit = useCanEdit();
  const { deductibleCents, deductibleWithholdings, costs } = overview;
  const withheldCents = costs.withheldCents.benefits;
  const remainingCents = deductibleCents - withheldCents;
  const hasDeductible = deductibleCents > 0;

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {t('deductible.title')}
          </AppText>
          <AppText variant="cardAmount">{formatAmount(withheldCents)}</AppText>
          <AppText variant="secondary">
            {hasDeductible
              ? t('deductible.withheldOf', {
                  amount: formatAmount(deductibleCents),
                })
              : t('deductible.withheldWithoutTotal')}
          </AppText>
        </Column>
        {hasDeductible && (
          <RingChart
            size="small"
            label={formatPercent(
              calculateProgressPercent(withheldCents, deductibleCents),
            )}
            segments={[
              { value: withheldCents, color: 'primary' },
              { value: remainingCents, color: 'surfaceMuted' },
            ]}
          />
        )}
      </Row>
      {hasDeductible && (
        <ProgressBar
          total={deductibleCents}
          segments={deductibleWithholdings.map(({ amountCents }) => ({
            value: amountCents,
            color: 'primary',
          }))}
        />
      )}
      {hasDeductible && remainingCents < 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlertIcon}
          message={t('deductible.exceeded', {
            amount: formatAmount(-remainingCents),
          })}
        />
      )}
      {!hasDeductible && canEdit && (
        <TextLink label={t('deductible.enter')} onPress={onEdit} />
      )}
    </Card>
  );
}
