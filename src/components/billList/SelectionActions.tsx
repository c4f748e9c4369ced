import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payer } from '../../domain/payer';
import type { BillSelection } from '../../hooks/useBillSelection';
import { MarkPaidSheet } from '../bills/MarkPaidSheet';
import { SubmitSheet } from '../bills/SubmitSheet';
import { Button } from '../common/Button';
import { SendIcon } from '../icons';

interface Props {
  selection: BillSelection;
  /** The payer that the list is filtered for, if any. */
  payer: Payer | undefined;
}

export function SelectionActions({ selection, payer }: Props) {
  const { t } = useTranslation('billList');
  // The ids are copied, because the changed bills can drop out of the filter.
  const [billIdsToSubmit, setBillIdsToSubmit] = useState<string[]>();
  const [billIdsToPay, setBillIdsToPay] = useState<string[]>();
  const billIds = [...selection.selectedIds];
  const isDisabled = billIds.length === 0;

  return (
    <>
      <Button
        icon={SendIcon}
        label={t('submit.action')}
        isDisabled={isDisabled}
        onPress={() => setBillIdsToSubmit(billIds)}
      />
      <Button
        variant="text"
        label={t('pay.action')}
        isDisabled={isDisabled}
        onPress={() => setBillIdsToPay(billIds)}
      />
      {billIdsToSubmit && (
        <SubmitSheet
          billIds={billIdsToSubmit}
          payer={payer}
          onSubmitted={selection.endSelection}
          onClose={() => setBillIdsToSubmit(undefined)}
        />
      )}
      {billIdsToPay && (
        <MarkPaidSheet
          billIds={billIdsToPay}
          onPaid={selection.endSelection}
          onClose={() => setBillIdsToPay(undefined)}
        />
      )}
    </>
  );
}
