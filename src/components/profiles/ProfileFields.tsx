import { useTranslation } from 'react-i18next';
import { ASSUMED_FILING_MONTHS } from '../../domain/deadlines';
import { RELATIONS } from '../../domain/records/profile';
import { useFilingDeadlineOptions } from '../../hooks/useFilingDeadlineOptions';
import type { Form } from '../../hooks/useForm';
import { ChipField } from '../forms/ChipField';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import type { ProfileFormValues } from './profileFormValues';
import { RateFields } from './RateFields';

interface Props {
  form: Form<ProfileFormValues>;
  hasRelation?: boolean;
}

export function ProfileFields({ form, hasRelation = true }: Props) {
  const { t } = useTranslation('profiles');
  const deadlineOptions = useFilingDeadlineOptions();
  const { filingDeadlineMonths } = form.values;

  return (
    <>
      <TextField
        label={t('name')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.bindField('name')}
      />
      {hasRelation && (
        <ChipField
          label={t('relationLabel')}
          options={RELATIONS.map(value => ({
            value,
            label: t(`relation.${value}`),
          }))}
          {...form.bindField('relation')}
        />
      )}
      <RateFields
        benefitRate={form.bindField('benefitRate')}
        insurerRate={form.bindField('insurerRate')}
      />
      <TextField
        label={t('officeName')}
        placeholder={t('optional')}
        {...form.bindField('officeName')}
      />
      <TextField
        label={t('insurerName')}
        placeholder={t('optional')}
        {...form.bindField('insurerName')}
      />
      <SelectField
        label={t('deadline.label')}
        hint={
          filingDeadlineMonths === null
            ? t('deadline.unsetHint', { monthCount: ASSUMED_FILING_MONTHS })
            : t('deadline.hint')
        }
        options={deadlineOptions}
        value={filingDeadlineMonths}
        onSelect={value => form.setValue('filingDeadlineMonths', value)}
      />
    </>
  );
}
