import { useTranslation } from 'react-i18next';
import { exceedsFullCoverage, getDefaultInsurerRate } from '../../domain/rates';
import { ratesSchema } from '../../domain/records/profile';
import { rateSchema } from '../../domain/validation';
import type { FieldBinding } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useLanguage';
import { Banner } from '../common/Banner';
import { EqualColumns } from '../common/EqualColumns';
import { SegmentedControl } from '../common/SegmentedControl';
import { FieldFrame } from '../forms/FieldFrame';
import { IntegerField } from '../forms/NumberFields';
import { TriangleAlertIcon } from '../icons';

interface Props {
  benefitRate: FieldBinding<number | null>;
  insurerRate: FieldBinding<number | null>;
}

const USUAL_BENEFIT_RATES = [50, 70, 80];

export function RateFields({ benefitRate, insurerRate }: Props) {
  const { t } = useTranslation('profiles');
  const { formatPercent } = useFormats();
  const { data: validRates } = ratesSchema.safeParse({
    benefitRate: benefitRate.value,
    insurerRate: insurerRate.value,
  });

  /** The insurer's rate follows until the user has set it to something else. */
  function changeBenefitRate(name: string, rate: number | null) {
    benefitRate.onChange(name, rate);
    if (
      insurerRate.value === null ||
      insurerRate.value === proposeInsurerRate(benefitRate.value)
    ) {
      insurerRate.onChange(insurerRate.name, proposeInsurerRate(rate));
    }
  }

  return (
    <>
      <FieldFrame label={t('usualRates')}>
        <SegmentedControl
          label={t('usualRates')}
          options={USUAL_BENEFIT_RATES.map(value => ({
            value,
            label: formatPercent(value),
          }))}
          value={benefitRate.value}
          onSelect={rate => changeBenefitRate(benefitRate.name, rate)}
        />
      </FieldFrame>
      <EqualColumns>
        <IntegerField
          label={t('benefitRate')}

          unit="%"
          {...benefitRate}
          onChange={changeBenefitRate}
        />
        <IntegerField label={t('insurerRate')} unit="%" {...insurerRate} />
      </EqualColumns>
      {validRates && exceedsFullCoverage(validRates) && (
        <Banner
          tone="warning"
          icon={TriangleAlertIcon}
          message={t('ratesAbove100')}
        />
      )}
    </>
  );
}

function proposeInsurerRate(benefitRate: number | null): number | null {
  const { data: validRate } = rateSchema.safeParse(benefitRate);
  return validRate === undefined ? null : getDefaultInsurerRate(validRate);
}
