import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BillSummaryCard } from '../../components/billDetail/BillSummaryCard';
import { ClaimCard } from '../../components/billDetail/ClaimCard';
import { PaymentCard } from '../../components/billDetail/PaymentCard';
import { Timeline } from '../../components/billDetail/Timeline';
import { MarkPaidSheet } from '../../components/bills/MarkPaidSheet';
import { SubmitSheet } from '../../components/bills/SubmitSheet';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { DeleteButton } from '../../components/common/DeleteButton';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { BanknoteIcon, CopyIcon, PencilIcon } from '../../components/icons';
import { getDisplayStatus, getWaitingStartDate } from '../../domain/claim';
import { PAYERS, type Payer } from '../../domain/payer';
import { useCanEdit, usePremiumGuard } from '../../hooks/useAccess';
import { useEditorExit } from '../../hooks/useEditorExit';
import {
  useDeleteBillMutation,
  useGetBillDetailQuery,
} from '../../store/api/billEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function BillDetailScreen({
  navigation,
  route,
}: ScreenProps<'BillDetail'>) {
  const { t } = useTranslation(['billDetail', 'billList', 'common']);
  const { billId } = route.params;
  const canEdit = useCanEdit();
  const guardFeature = usePremiumGuard();
  const { isExiting, exitEditor } = useEditorExit();
  const billQuery = useGetBillDetailQuery(billId);
  const [deleteBill] = useDeleteBillMutation();
  const [submission, setSubmission] = useState<{ payer?: Payer }>();
  const [isMarkingPaid, setIsMarkingPaid] = useState(false);

  // After its own deletion, the bill stays visible while the screen slides out.
  const bill = billQuery.isError && !isExiting ? undefined : billQuery.data;
  if (!bill) {
    return <PendingScreen title={t('title')} queries={[billQuery]} />;
  }

  async function handleDelete() {
    const { error } = await deleteBill(billId);
    if (!error) {
      exitEditor(t('delete.done'));
    }
  }

  const isUnpaid = bill.paidDate === null;
  const hasPaymentDetails = bill.dueDate !== null || bill.iban !== '';
  const awaitedPayer = PAYERS.find(
    payer => getWaitingStartDate(bill, payer) !== null,
  );
  const nextStepButton = PAYERS.some(
    payer => getDisplayStatus(bill, payer) === 'not_submitted',
  ) ? (
    <Button
      label={t('billList:submit.action')}
      onPress={() => setSubmission({})}
    />
  ) : (
    awaitedPayer && (
      <Button
        label={t(`addNotice.${awaitedPayer}`)}
        onPress={() =>
          navigation.navigate('NoticeEditor', { payer: awaitedPayer, billId })
        }
      />
    )
  );

  return (
    <ScreenLayout
      title={t('title')}
      footer={canEdit && nextStepButton}
      actions={
        canEdit && (
          <>
            <IconButton
              icon={PencilIcon}
              label={t('common:actions.edit')}
              onPress={() => navigation.navigate('BillEditor', { billId })}
            />
            <DeleteButton
              title={t('delete.title')}
              message={t(
                bill.items.length > 0
                  ? 'delete.linkedMessage'
                  : 'delete.message',
              )}
              onDelete={() => void handleDelete()}
            />
          </>
        )
      }
    >
      <ScrollContent>
        <BillSummaryCard bill={bill} />
        {isUnpaid && hasPaymentDetails && (
          <PaymentCard bill={bill} onMarkPaid={() => setIsMarkingPaid(true)} />
        )}
        {PAYERS.map(payer => (
          <ClaimCard
            key={payer}
            bill={bill}
            payer={payer}
            onSubmit={() => setSubmission({ payer })}
          />
        ))}
        <Timeline bill={bill} />
        {canEdit && (
          <ListCard>
            {isUnpaid && !hasPaymentDetails && (
              <ListRow
                icon={BanknoteIcon}
                title={t('billList:pay.action')}
                onPress={() => setIsMarkingPaid(true)}
              />
            )}
            <ListRow
              icon={CopyIcon}
              title={t('copy.title')}
              subtitle={t('copy.hint')}
              onPress={() =>
                guardFeature('add_bill', () =>
                  navigation.navigate('BillEditor', { copyOfBillId: billId }),
                )
              }
            />
          </ListCard>
        )}
      </ScrollContent>
      {submission && (
        <SubmitSheet
          billIds={[billId]}
          payer={submission.payer}
          onClose={() => setSubmission(undefined)}
        />
      )}
      {isMarkingPaid && (
        <MarkPaidSheet
          billIds={[billId]}
          onClose={() => setIsMarkingPaid(false)}
        />
      )}
    </ScreenLayout>
  );
}
