import { useTranslation } from 'react-i18next';
import {
  useSyncProgress,
  useSyncScheduler,
} from '../../hooks/useSyncScheduler';
import { useSyncTimeFormats } from '../../hooks/useSyncTimeFormats';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/QueryState';
import {
  CloudCheckIcon,
  CloudIcon,
  CloudOffIcon,
  CloudUploadIcon,
  RefreshCwIcon,
} from '../icons';
import { RowAction } from './RowAction';

interface Props {
  status: SyncStatus;
}

export function SyncStatusRow({
  status: { lastSyncAt, pauseCause, pendingChangeCount },
}: Props) {
  const { t } = useTranslation(['sync', 'errors']);
  const { formatLastSync } = useSyncTimeFormats();
  const { requestSync } = useSyncScheduler();
  const progress = useSyncProgress();

  if (progress) {
    return (
      <ListRow
        icon={CloudIcon}
        title={t('status.running')}
        subtitle={t(`step.${progress.step}`)}
        trailing={<Spinner isInline />}
      />
    );
  }

  const syncButton = (
    <RowAction
      icon={RefreshCwIcon}
      label={t(pauseCause ? 'status.retry' : 'status.sync')}
      accessibleLabel={t(pauseCause ? 'status.retrySync' : 'status.syncNow')}
      onPress={() => void requestSync()}
    />
  );
  if (pauseCause) {
    return (
      <ListRow
        icon={CloudOffIcon}
        tone="warning"
        title={t('status.paused')}
        subtitle={[t(`errors:${pauseCause}`), formatLastSync(lastSyncAt)].join(
          '\n',
        )}
        trailing={syncButton}
      />
    );
  }

  const hasPendingChanges = pendingChangeCount > 0;
  return (
    <ListRow
      icon={hasPendingChanges ? CloudUploadIcon : CloudCheckIcon}
      tone={hasPendingChanges ? 'primary' : 'success'}
      title={
        hasPendingChanges
          ? t('status.pending', { count: pendingChangeCount })
          : t('status.synced')
      }
      subtitle={formatLastSync(lastSyncAt)}
      trailing={syncButton}
    />
  );
}
