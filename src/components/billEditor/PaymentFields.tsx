import { useTranslation } from 'react-i18next';
import type { BillReading } from '../../hooks/useBillReading';
import type { Form } from '../../hooks/useForm';
import { useToday } from '../../hooks/useStore';
import { Disclosure } from '../common/Disclosure';
import { EqualColumns } from '../common/EqualColumns';
import { OptionalDateField } from '../forms/DateField';
import { AmountField, IntegerField } from '../forms/NumberFields';
import { TextField } from '../forms/TextField';
import type { BillFormValues } from './billFormValues';

interface Props {
  form: Form<BillFormValues>;
  reading: BillReading;
}

const READABLE_FIELDS = ['invoiceNumber', 'dueDate', 'iban'] as const;
const FIELD_NAMES = [
  ...READABLE_FIELDS,
  'paidDate',
  'transferCents',
  'reminderDays',
  'note',
];

export function PaymentFields({ form, reading: { getHint } }: Props) {
  const { t } = useTranslation(['billEditor', 'common']);
  const today = useToday();
  return (
    <Disclosure
      title={t('paymentSection')}
      subtitle={READABLE_FIELDS.map(getHint).find(Boolean)}
      hasError={FIELD_NAMES.some(form.getError)}
    >
      <TextField
        label={t('invoiceNumber')}
        hint={getHint('invoiceNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindField('invoiceNumber')}
      />
      <EqualColumns>
        <OptionalDateField
          label={t('dueDate')}
          hint={getHint('dueDate')}
          minimumDate={form.values.billDate}
          {...form.bindField('dueDate')}
        />
        <OptionalDateField
          label={t('paidDate')}
          maximumDate={today}
          {...form.bindField('paidDate')}
        />
      </EqualColumns>
      <TextField
        label={t('iban')}
        hint={getHint('iban')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindField('iban')}
      />
      <AmountField
        label={t('transferAmount')}
        hint={t('transferAmountHint')}
        {...form.bindField('transferCents')}
      />
      <IntegerField
        label={t('reminderDays')}
        unit={t('days')}
        {...form.bindField('reminderDays')}
      />
      <TextField
        label={t('common:note')}
        multiline
        {...form.bindField('note')}
      />
    </Disclosure>
  );
}
