import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecoveryImport } from '../../components/backup/RecoveryImport';
import { Button } from '../../components/common/Button';
import { ConfirmationSheet } from '../../components/common/ConfirmationSheet';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { KeyRoundIcon } from '../../components/icons';
import { useStoreDispatch } from '../../hooks/useStore';
import {
  openDatabase,
  startWithEmptyDatabase,
} from '../../store/startupThunks';

/** Shown when a database exists but its key is missing or unreadable. */
export function RecoveryScreen() {
  const { t } = useTranslation(['startup', 'common', 'errors']);
  const dispatch = useStoreDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isImporting, setIsImporting] = useState(false);

  if (isImporting) {
    return <RecoveryImport onBack={() => setIsImporting(false)} />;
  }
  return (
    <ScreenLayout leading={null}>
      <ScrollContent>
        <StateMessage
          icon={KeyRoundIcon}
          tone="warning"
          title={t('recovery.title')}
          message={t('errors:database_key_unavailable')}
        >
          <Button
            label={t('common:actions.retry')}
            onPress={() => void dispatch(openDatabase())}
          />
          <Button
            variant="outline"
            label={t('recovery.importBackup')}
            onPress={() => setIsImporting(true)}
          />
          <Button
            variant="dangerText"
            label={t('recovery.startOver')}
            onPress={() => setIsConfirming(true)}
          />
        </StateMessage>
      </ScrollContent>
      {isConfirming && (
        <ConfirmationSheet
          tone="danger"
          title={t('recovery.confirmTitle')}
          message={t('recovery.confirmMessage')}
          confirmLabel={t('recovery.confirm')}
          onConfirm={() => void dispatch(startWithEmptyDatabase())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
