import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useStore';
import {
  useDismissBackupHintMutation,
  useGetBackupStatusQuery,
} from '../../store/api/backupEndpoints';
import { Banner } from '../common/Banner';
import { FileLockIcon } from '../icons';

export function BackupHint() {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  const { data: status } = useGetBackupStatusQuery(useToday());
  const [dismissHint] = useDismissBackupHintMutation();

  if (!status?.isHintDue) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={FileLockIcon}
      title={t('hint.title')}
      message={t('hint.message')}
      action={{
        label: t('export.title'),
        onPress: () => navigation.navigate('BackupExport'),
      }}
      onDismiss={() => void dismissHint()}
    />
  );
}
