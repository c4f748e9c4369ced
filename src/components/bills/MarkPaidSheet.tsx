import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/calendarDate';
import { useToast } from '../../hooks/useToast';
import { useSetPaidDateMutation } from '../../store/api/billEndpoints';
import { DateSheet } from '../common/DateSheet';

interface Props {
  billIds: string[];
  onPaid?: () => void;
  onClose: () => void;
}

export function MarkPaidSheet({ billIds, onPaid, onClose }: Props) {
  const { t } = useTranslation('billList');
  const { showConfirmation } = useToast();
  const [setPaidDate] = useSetPaidDateMutation();

  async function markPaid(paidDate: CalendarDate) {
    const { error } = await setPaidDate({ billIds, paidDate });
    if (!error) {
      showConfirmation(t('pay.done'));
      onPaid?.();
    }
  }

  return (
    <DateSheet
      title={t('pay.title')}
      message={billIds.length > 1 ? t('pay.message') : undefined}
      dateLabel={t('pay.date')}
      confirmLabel={t('pay.confirm')}
      onConfirm={date => void markPaid(date)}
      onClose={onClose}
    />
  );
}
