import { friendlyFormatIBAN } from 'ibantools';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createGiroCodePayload, getTransferCents } from '../../domain/payment';
import type { Bill } from '../../domain/records/bill';
import { positiveCentsSchema } from '../../domain/validation';
import { useCanEdit } from '../../hooks/useAccess';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { useSheet } from '../../hooks/useSheet';
import { useSetTransferAmountMutation } from '../../store/api/billEndpoints';
import { AmountRow } from '../common/AmountRow';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { QrCode } from '../common/QrCode';
import { AmountField } from '../forms/NumberFields';

interface Props {
  bill: Bill;
  onMarkPaid: () => void;
  onClose: () => void;
}

/** Selectable transfer details and a GiroCode. Closing it saves a changed amount. */
export function TransferSheet({ bill, onMarkPaid, onClose }: Props) {
  const { t } = useTranslation([
    'billDetail',
    'billEditor',
    'billList',
    'validation',
  ]);
  const canEdit = useCanEdit();
  const [setTransferAmount] = useSetTransferAmountMutation();
  const [enteredCents, setEnteredCents] = useState<number | null>(
    getTransferCents(bill),
  );
  const transferCents = positiveCentsSchema.safeParse(enteredCents).data;

  const isAmountChanged = enteredCents !== getTransferCents(bill);
  useRetainedScreen(isAmountChanged);

  const sheet = useSheet(() => {
    if (isAmountChanged && transferCents !== undefined) {
      void setTransferAmount({ billId: bill.id, transferCents });
    }
    onClose();
  });

  const details = [
    { label: t('payment.recipient'), text: bill.provider },
    { label: t('billEditor:iban'), text: friendlyFormatIBAN(bill.iban) },
    { label: t('payment.reference'), text: bill.invoiceNumber },
  ].filter(detail => detail.text);

  return (
    <BottomSheet
      sheet={sheet}
      hasUnsavedInput={transferCents === undefined}
      title={t('payment.transferTitle')}
      actions={
        canEdit && (
          <Button
            label={t('billList:pay.action')}
            onPress={() => sheet.closeSheet(onMarkPaid)}
          />
        )
      }
    >
      {canEdit ? (
        <AmountField
          name="transferCents"
          label={t('billEditor:transferAmount')}
          value={enteredCents}
          error={
            transferCents === undefined
              ? t(
                  enteredCents === 0
                    ? 'validation:amount_zero'
                    : 'validation:amount_invalid',
                )
              : undefined
          }
          onChange={(_, cents) => setEnteredCents(cents)}
        />
      ) : (
        <AmountRow
          label={t('billEditor:transferAmount')}
          cents={getTransferCents(bill)}
        />
      )}
      {details.map(({ label, text }) => (
        <Column key={label}>
          <AppText variant="fieldLabel" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Column>
      ))}
      {transferCents !== undefined && (
        <QrCode
          label={t('payment.giroCode')}
          payload={createGiroCodePayload({ ...bill, transferCents })}
        />
      )}
      <AppText variant="caption" isCentered>
        {t('payment.giroCodeHint')}
      </AppText>
    </BottomSheet>
  );
}
