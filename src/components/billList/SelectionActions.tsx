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
  const [action, setAction] = useState<{
    name: 'submit' | 'pay';
    billIds: string[];
  }>();
  const billIds = [...selection.selectedIds];
  const isDisabled = billIds.length === 0;
  const closeSheet = () => setAction(undefined);

  return (
    <>
      <Button
        icon={SendIcon}
        label={t('submit.action')}
        isDisabled={isDisabled}
        onPress={() => setAction({ name: 'submit', billIds })}
      />
      <Button
        variant="text"
        label={t('pay.action')}
        isDisabled={isDisabled}
        onPress={() => setAction({ name: 'pay', billIds })}
      />
      {action?.name === 'submit' && (
        <SubmitSheet
          billIds={action.billIds}
          payer={payer}
          onSubmitted={selection.endSelection}
          onClose={closeSheet}
        />
      )}
      {action?.name === 'pay' && (
        <MarkPaidSheet
          billIds={action.billIds}
          onPaid={selection.endSelection}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
