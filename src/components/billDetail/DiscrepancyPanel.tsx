import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillWithItems, Claim } from '../../domain/claim';
import { getObjectionDeadline } from '../../domain/deadlines';
import { useCanEdit } from '../../hooks/useAccess';
import { useFormats } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useStore';
import {
  useSetAcceptedDateMutation,
  useSetObjectedDateMutation,
} from '../../store/api/submissionEndpoints';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DateSheet } from '../common/DateSheet';
import { EqualColumns } from '../common/EqualColumns';
import type { LabeledAction } from '../common/TextLink';
import { CheckIcon, GavelIcon, TriangleAlertIcon } from '../icons';

interface Props {
  bill: BillWithItems;
  claim: Claim;
}

/** Explains a discrepancy and lets the user accept it or object to it. */
export function DiscrepancyPanel({ bill, claim }: Props) {
  const { t } = useTranslation('billDetail');
  const { formatAmount, formatDate } = useFormats();
  const canEdit = useCanEdit();
  const [setAcceptedDate] = useSetAcceptedDateMutation();
  const [setObjectedDate] = useSetObjectedDateMutation();
  const [isObjecting, setIsObjecting] = useState(false);
  const today = useToday();

  const {
    billId,
    payer,
    discrepancy,
    shortfallCents,
    claimedDifferenceCents,
    answeredDate,
  } = claim;
  const { objectedDate } = bill.submissions[payer];
  const findings = [
    shortfallCents > 0 &&
      t('discrepancy.shortfall', { amount: formatAmount(shortfallCents) }),
    claimedDifferenceCents !== 0 &&
      t('discrepancy.claimed', {
        claimed: formatAmount(bill.amountCents + claimedDifferenceCents),
        amount: formatAmount(bill.amountCents),
      }),
  ];
  const title = findings.filter(Boolean).join('\n');
  const reasons = bill.items
    .filter(item => item.payer === payer)
    .map(item => item.reason);

  function createUndoAction(
    setDate: typeof setAcceptedDate,
  ): LabeledAction | undefined {
    return canEdit
      ? {
          label: t('discrepancy.undo'),
          onPress: () => void setDate({ billId, payer, date: null }),
        }
      : undefined;
  }

  if (discrepancy === 'accepted') {
    return (
      <Banner
        tone="neutral"
        icon={CheckIcon}
        title={title}
        message={joinDetails([t('discrepancy.accepted'), ...reasons])}
        action={createUndoAction(setAcceptedDate)}
      />
    );
  }
  return (
    <>
      <Banner
        tone="danger"
        icon={TriangleAlertIcon}
        title={title}
        message={joinDetails(reasons)}
      />
      {objectedDate && (
        <Banner
          tone="info"
          icon={GavelIcon}
          message={t(`objection.${payer}.recorded`, {
            date: formatDate(objectedDate),
          })}
          action={createUndoAction(setObjectedDate)}
        />
      )}
      {canEdit && (
        <EqualColumns>
          <Button
            variant="outline"
            isCompact
            label={t('discrepancy.accept')}
            onPress={() => void setAcceptedDate({ billId, payer, date: today })}
          />
          {!objectedDate && (
            <Button
              variant="outline"
              isCompact
              label={t(`objection.${payer}.action`)}
              onPress={() => setIsObjecting(true)}
            />
          )}
        </EqualColumns>
      )}
      {payer === 'benefits' && !objectedDate && answeredDate && (
        <AppText variant="caption">
          {t('objection.deadline', {
            date: formatDate(getObjectionDeadline(answeredDate)),
          })}
        </AppText>
      )}
      {isObjecting && (
        <DateSheet
          title={t(`objection.${payer}.title`)}
          message={t('objection.message')}
          dateLabel={t('objection.date')}
          confirmLabel={t('objection.confirm')}
          minimumDate={answeredDate ?? undefined}
          onConfirm={date => void setObjectedDate({ billId, payer, date })}
          onClose={() => setIsObjecting(false)}
        />
      )}
    </>
  );
}
