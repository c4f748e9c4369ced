import { useTranslation } from 'react-i18next';
import { useCanEdit } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useStore';
import type { BackupStatus } from '../../services/backup/backupStatus';
import { useGetBackupStatusQuery } from '../../store/api/backupEndpoints';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/Section';
import { DownloadIcon, UploadIcon } from '../icons';

export function BackupSettingsSection() {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormats();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const { data: status } = useGetBackupStatusQuery(useToday());

  function describeStatus({ lastBackupDate }: BackupStatus): string {
    return lastBackupDate === null
      ? t('noBackup')
      : t('lastBackup', { date: formatDate(lastBackupDate) });
  }

  if (!canEdit) {
    return null;
  }
  return (
    <ListSection title={t('section')}>
      <ListRow
        icon={UploadIcon}
        title={t('export.title')}
        subtitle={status && describeStatus(status)}
        onPress={() => navigation.navigate('BackupExport')}
      />

      <ListRow
        icon={DownloadIcon}
        title={t('import.title')}
        onPress={() => navigation.navigate('BackupImport')}
      />
    </ListSection>
  );
}
