import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getRatesOnDate, getTreatmentDate } from '../../domain/rates';
import { BILL_CATEGORIES } from '../../domain/records/bill';
import type { Profile } from '../../domain/records/profile';
import type { BillReading } from '../../hooks/useBillReading';
import type { Form } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useStore';
import { joinDetails } from '../../utils/joinDetails';
import { EqualColumns } from '../common/EqualColumns';
import { ChipField } from '../forms/ChipField';
import { DateField } from '../forms/DateField';
import { AmountField } from '../forms/NumberFields';
import type { BillFormValues } from './billFormValues';
import { CareSplitFields } from './CareSplitFields';
import { ProviderField } from './ProviderField';

interface Props {
  form: Form<BillFormValues>;
  profiles: readonly Profile[];
  reading: BillReading;
}

export function MainFields({ form, profiles, reading }: Props) {
  const { t } = useTranslation(['billEditor', 'common']);
  const { formatPercent } = useFormats();
  const today = useToday();
  const treatmentDate = getTreatmentDate(form.values);

  const profileOptions = useMemo(
    () =>
      profiles.map(profile => ({
        value: profile.id,
        label: joinDetails([
          profile.name,
          formatPercent(getRatesOnDate(profile, treatmentDate).benefitRate),
        ]),
      })),
    [formatPercent, profiles, treatmentDate],
  );
  const categoryOptions = useMemo(
    () =>
      BILL_CATEGORIES.map(value => ({
        value,
        label: t(`common:category.${value}`),
      })),
    [t],
  );

  return (
    <>
      <ChipField
        label={t('profile')}
        hint={reading.getHint('profileId')}
        options={profileOptions}
        {...form.bindField('profileId')}
        error={form.getError('profileId') && t('profileRequired')}
      />
      <ProviderField form={form} reading={reading} />
      <EqualColumns>
        <AmountField
          label={t('amount')}
          hint={reading.getHint('amountCents')}
          {...form.bindField('amountCents')}
        />
        <DateField
          label={t('billDate')}
          hint={reading.getHint('billDate')}
          maximumDate={today}
          {...form.bindField('billDate')}
        />
      </EqualColumns>
      <ChipField
        label={t('category')}
        options={categoryOptions}
        {...form.bindField('category')}
      />
      {(form.values.category === 'care' ||
        ['careHealthCents', 'careCareCents'].some(form.getError)) && (
        <CareSplitFields form={form} />
      )}
    </>
  );
}
