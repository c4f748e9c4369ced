import { useTranslation } from 'react-i18next';
import { BackupImportFlow } from '../../components/backup/BackupImportFlow';
import { useServiceContext } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { restoreBackup } from '../../services/backup/restoreBackup';
import type { StagedBackup } from '../../services/backup/stageBackup';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function BackupImportScreen({
  navigation,
}: ScreenProps<'BackupImport'>) {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const { showConfirmation } = useToast();
  const { data: access } = useGetAccessQuery();
  const isFirstRun = access?.profileCount === 0;

  async function restoreData(backup: StagedBackup) {
    await restoreBackup(context, backup);
    showConfirmation(t('import.restored'));
    // At first run, the restored profiles make the navigator switch to Home.
    if (!isFirstRun && navigation.isFocused()) {
      navigation.popToTop();
    }
  }

  return (
    <BackupImportFlow
      target={{
        currentData: isFirstRun ? 'none' : 'readable',
        isSyncOn: access?.syncRole === 'owner',
      }}
      onRestore={restoreData}
    />
  );
}
