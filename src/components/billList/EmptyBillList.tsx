import { useTranslation } from 'react-i18next';
import { useCanEdit } from '../../hooks/useAccess';
import { useBillCreation } from '../../hooks/useBillCreation';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { Button } from '../common/Button';
import { ScreenLayout } from '../common/ScreenLayout';
import { ScrollContent } from '../common/ScrollContent';
import { StateMessage } from '../common/StateMessage';
import { ReceiptTextIcon, ScanLineIcon } from '../icons';

export function EmptyBillList() {
  const { t } = useTranslation('billList');
  const canEdit = useCanEdit();
  const { scanBill, enterBill, isScanning, intakeSheet } = useBillCreation();
  return (
    <ScreenLayout title={t('title')}>
      <ScrollContent refreshControl={useSyncRefreshControl()}>
        <StateMessage
          icon={ReceiptTextIcon}
          title={t('empty.title')}
          message={t(canEdit ? 'empty.message' : 'empty.viewerMessage')}
        >
          {canEdit && (
            <Button
              icon={ScanLineIcon}
              label={t('empty.scan')}
              isBusy={isScanning}
              onPress={scanBill}
            />
          )}
          {canEdit && (
            <Button
              variant="text"
              label={t('empty.enter')}
              onPress={enterBill}
            />
          )}
        </StateMessage>
      </ScrollContent>
      {intakeSheet}
    </ScreenLayout>
  );
}
