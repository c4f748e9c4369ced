import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import {
  useSyncProgress,
  useSyncScheduler,
} from '../../hooks/useSyncScheduler';
import { useSyncTimeFormats } from '../../hooks/useSyncTimeFormats';
import type { ErrorCode } from '../../domain/errors';
import { useGetSyncStatusQuery } from '../../store/api/syncEndpoints';
import { Banner } from '../common/Banner';
import { CloudOffIcon, EyeIcon, UnlinkIcon } from '../icons';

/** Renders nothing on an owner device whose sync works. */
export function SyncStatusBanner() {
  const { t } = useTranslation('sync');
  const { formatLastSync } = useSyncTimeFormats();
  const { data: status } = useGetSyncStatusQuery();
  if (!status) {
    return null;
  }

  const { role, lastSyncAt, pauseCause } = status;
  const isFirstDownload = lastSyncAt === null && pauseCause === null;
  return (
    <>
      {role === 'viewer' && (
        <Banner
          tone="info"
          icon={EyeIcon}
          title={t('readOnly')}
          message={
            isFirstDownload ? t('step.download') : formatLastSync(lastSyncAt)
          }
        />
      )}
      {pauseCause !== null && <PauseBanner cause={pauseCause} />}
    </>
  );
}

function PauseBanner({ cause }: { cause: ErrorCode }) {
  const { t } = useTranslation(['sync', 'common', 'errors']);
  const navigation = useAppNavigation();
  const { requestSync } = useSyncScheduler();
  const isSyncing = useSyncProgress() !== null;

  if (cause === 'sync_device_removed') {
    return (
      <Banner
        tone="danger"
        icon={UnlinkIcon}
        title={t('status.removed')}
        message={t(`errors:${cause}`)}
        action={{
          label: t('status.openSettings'),
          onPress: () => navigation.navigate('Settings'),
        }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={CloudOffIcon}
      title={t('status.paused')}
      message={t(`errors:${cause}`)}
      action={{
        label: isSyncing ? t('status.running') : t('common:actions.retry'),
        onPress: () => void requestSync(),
      }}
    />
  );
}
