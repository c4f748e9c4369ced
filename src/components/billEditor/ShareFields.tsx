import { useTranslation } from 'react-i18next';
import type { Rates } from '../../domain/records/profile';
import type { Form } from '../../hooks/useForm';
import { Disclosure } from '../common/Disclosure';
import { SwitchRow } from '../common/SwitchRow';
import { OptionalDateField } from '../forms/DateField';
import { AmountField } from '../forms/NumberFields';
import { RateFields } from '../profiles/RateFields';
import type { BillFormValues } from './billFormValues';

interface Props {
  form: Form<BillFormValues>;
  /** The rates that an override starts from. */
  rates: Rates | undefined;
}

const FIELD_PATHS = [
  'treatmentDate',
  'eligibleCents',
  'rateOverride.benefitRate',
  'rateOverride.insurerRate',
];
const EMPTY_RATES = { benefitRate: null, insurerRate: null };

/** The optional fields that change the expected shares. */
export function ShareFields({ form, rates }: Props) {
  const { t } = useTranslation('billEditor');
  const { rateOverride } = form.values;
  return (
    <Disclosure
      title={t('shareSection')}
      hasError={FIELD_PATHS.some(form.getError)}
    >
      <OptionalDateField
        label={t('treatmentDate')}
        hint={t('treatmentDateHint')}
        {...form.bindField('treatmentDate')}
      />
      <AmountField
        label={t('eligibleAmount')}
        hint={t('eligibleAmountHint')}
        {...form.bindField('eligibleCents')}
      />
      <SwitchRow
        title={t('rateOverride')}
        isOn={rateOverride !== null}
        onToggle={isOn =>
          form.setValue('rateOverride', isOn ? (rates ?? EMPTY_RATES) : null)
        }
      />
      {rateOverride && (
        <RateFields
          benefitRate={form.bindPath(
            'rateOverride.benefitRate',
            rateOverride.benefitRate,
          )}
          insurerRate={form.bindPath(
            'rateOverride.insurerRate',
            rateOverride.insurerRate,
          )}
        />
      )}
    </Disclosure>
  );
}
