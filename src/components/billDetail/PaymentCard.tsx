import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { getTransferCents } from '../../domain/payment';
import type { Bill } from '../../domain/records/bill';
import { useCanEdit } from '../../hooks/useAccess';
import { useFormats } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useStore';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EqualColumns } from '../common/EqualColumns';
import { ListRow } from '../common/ListRow';
import { BanknoteIcon, CheckIcon, QrCodeIcon } from '../icons';
import { TransferSheet } from './TransferSheet';

interface Props {
  /** An unpaid bill with a due date or an IBAN. */
  bill: Bill;
  onMarkPaid: () => void;
}

export function PaymentCard({ bill, onMarkPaid }: Props) {
  const { t } = useTranslation(['billDetail', 'billList']);
  const { formatAmount, formatDate } = useFormats();
  const canEdit = useCanEdit();
  const today = useToday();
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  const isOverdue = bill.dueDate !== null && bill.dueDate < today;

  return (
    <Card style={styles.card}>
      <ListRow
        icon={BanknoteIcon}
        tone={isOverdue ? 'danger' : 'warning'}
        title={t(isOverdue ? 'payment.overdue' : 'payment.unpaid')}
        subtitle={
          bill.dueDate
            ? t('payment.dueDate', { date: formatDate(bill.dueDate) })
            : undefined
        }
        amount={formatAmount(getTransferCents(bill))}
      />
      <EqualColumns>
        {bill.iban !== '' && (
          <Button
            variant="outline"
            isCompact
            icon={QrCodeIcon}
            label={t('payment.transfer')}
            onPress={() => setIsTransferOpen(true)}
          />
        )}
        {canEdit && (
          <Button
            variant="outline"
            isCompact
            icon={CheckIcon}
            label={t('payment.markPaid')}
            onPress={onMarkPaid}
          />
        )}
      </EqualColumns>
      {isTransferOpen && (
        <TransferSheet
          bill={bill}
          onMarkPaid={onMarkPaid}
          onClose={() => setIsTransferOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
});
