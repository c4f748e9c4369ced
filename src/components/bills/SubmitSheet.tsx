import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAYERS, type Payer } from '../../domain/payer';
import { usePlatform } from '../../hooks/useRuntime';
import { useSheet } from '../../hooks/useSheet';
import { useToday } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { SubmissionPreview } from '../../services/submissions';
import {
  useGetSubmissionPreviewQuery,
  useMarkSubmittedMutation,
} from '../../store/api/submissionEndpoints';
import { toggleItem } from '../../utils/collections';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { OptionRow } from '../common/OptionRow';
import { QueryState, type PendingQuery } from '../common/QueryState';
import { SwitchRow } from '../common/SwitchRow';
import { DateField } from '../forms/DateField';
import { CheckCheckIcon, PauseIcon } from '../icons';
import { PAYER_APPEARANCE } from '../icons/appearance';
import { RefundWarnings } from './RefundWarnings';

interface Props {
  billIds: string[];
  /** The preselected payer. Without it, each payer that has open bills. */
  payer?: Payer;
  message?: string;
  onSubmitted?: () => void;
  onClose: () => void;
}

/** Marks bills as submitted to one or both payers on one date. */
export function SubmitSheet(props: Props) {
  const previewQuery = useGetSubmissionPreviewQuery(props.billIds);
  // Keeps the first result, so that the sheet does not change while it closes.
  const [preview, setPreview] = useState<SubmissionPreview>();
  if (!preview && previewQuery.data) {
    setPreview(previewQuery.data);
  }
  if (preview) {
    return <SubmitForm {...props} preview={preview} />;
  }
  return (
    previewQuery.isError && (
      <PreviewFailure query={previewQuery} onClose={props.onClose} />
    )
  );
}

function PreviewFailure({
  query,
  onClose,
}: {
  query: PendingQuery;
  onClose: () => void;
}) {
  const { t } = useTranslation('billList');
  const sheet = useSheet(onClose);
  return (
    <BottomSheet sheet={sheet} title={t('submit.action')}>
      <QueryState queries={[query]} />
    </BottomSheet>
  );
}

function SubmitForm({
  billIds,
  payer: preselectedPayer,
  message,
  onSubmitted,
  onClose,
  preview,
}: Props & { preview: SubmissionPreview }) {
  const { t } = useTranslation(['billList', 'common']);
  const { notifications } = usePlatform();
  const { showConfirmation } = useToast();
  const sheet = useSheet(onClose);
  const today = useToday();
  const [markSubmitted, { isLoading }] = useMarkSubmittedMutation();

  const { billCounts, heldBillCount, refundsAtRisk } = preview;
  const openCounts = {
    ...billCounts,
    insurer: billCounts.insurer - heldBillCount,
  };
  const availablePayers = PAYERS.filter(payer => billCounts[payer] > 0);
  const [payers, setPayers] = useState(
    availablePayers.filter(payer =>
      preselectedPayer ? payer === preselectedPayer : openCounts[payer] > 0,
    ),
  );
  const [includesHeldBills, setIncludesHeldBills] = useState(
    heldBillCount > 0 && openCounts.insurer === 0,
  );
  const [date, setDate] = useState(today);

  async function submitBills() {
    // Home lists the reminders whatever the answer is.
    await notifications.requestPermission().catch(() => false);
    const { error } = await markSubmitted({
      billIds,
      payers,
      date,
      includesHeldBills,
    });
    if (!error) {
      showConfirmation(t('submit.done'));
      sheet.closeSheet(onSubmitted);
    }
  }

  if (availablePayers.length === 0) {
    return (
      <BottomSheet
        sheet={sheet}
        icon={CheckCheckIcon}
        title={t('submit.nothingTitle')}
        message={t('submit.nothingMessage')}
      />
    );
  }
  return (
    <BottomSheet
      sheet={sheet}
      title={t('submit.title')}
      message={message}
      actions={
        <Button
          label={t('submit.confirm')}
          isBusy={isLoading}
          isDisabled={payers.length === 0}
          onPress={() => void submitBills()}
        />
      }
    >
      <Column>
        {availablePayers.map(payer => (
          <OptionRow
            key={payer}
            {...PAYER_APPEARANCE[payer]}
            role="checkbox"
            title={t(`common:payer.${payer}`)}
            subtitle={t('common:billCount', {
              count: (includesHeldBills ? billCounts : openCounts)[payer],
            })}
            isChecked={payers.includes(payer)}
            onPress={() => setPayers(toggleItem(payers, payer))}
          />
        ))}
      </Column>
      {payers.includes('insurer') && (
        <>
          {heldBillCount > 0 && openCounts.insurer > 0 && (
            <SwitchRow
              title={t('submit.includeHeld', { count: heldBillCount })}
              isOn={includesHeldBills}
              onToggle={setIncludesHeldBills}
            />
          )}
          {includesHeldBills && (
            <Banner
              tone="warning"
              icon={PauseIcon}
              message={t('submit.holdEnds', { count: heldBillCount })}
            />
          )}
          <RefundWarnings
            refunds={
              includesHeldBills
                ? refundsAtRisk.withHeldBills
                : refundsAtRisk.withoutHeldBills
            }
          />
        </>
      )}
      <DateField
        name="date"
        label={t('submit.date')}
        value={date}
        minimumDate={preview.latestBillDate}
        maximumDate={today}
        onChange={(_, value) => setDate(value)}
      />
    </BottomSheet>
  );
}
