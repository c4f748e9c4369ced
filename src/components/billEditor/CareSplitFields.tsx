import { useTranslation } from 'react-i18next';
import { calculateCareRemainderCents } from '../../domain/records/bill';
import type { Form } from '../../hooks/useForm';
import { useFormats } from '../../hooks/useLanguage';
import { Card } from '../common/Card';
import { AmountField } from '../forms/NumberFields';
import type { BillFormValues } from './billFormValues';

interface Props {
  form: Form<BillFormValues>;
}

export function CareSplitFields({ form }: Props) {
  const { t } = useTranslation(['billEditor', 'common']);
  const { formatAmount } = useFormats();
  const remainderCents = calculateCareRemainderCents({
    ...form.values,
    amountCents: form.values.amountCents ?? 0,
  });
  return (
    <Card>
      <AmountField
        label={t('common:carePart.health')}
        {...form.bindField('careHealthCents')}
      />
      <AmountField
        label={t('common:carePart.care')}
        hint={
          remainderCents > 0
            ? t('careRemainder', { amount: formatAmount(remainderCents) })
            : undefined
        }
        {...form.bindField('careCareCents')}
      />
    </Card>
  );
}
