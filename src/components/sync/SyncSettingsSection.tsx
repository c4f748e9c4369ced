import { useTranslation } from 'react-i18next';
import { usePremiumGuard } from '../../hooks/useAccess';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePlatform } from '../../hooks/useRuntime';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import { useGetSyncStatusQuery } from '../../store/api/syncEndpoints';
import { ListRow } from '../common/ListRow';
import { QueryState } from '../common/QueryState';
import { ListSection } from '../common/Section';
import {
  CloudIcon,
  CloudOffIcon,
  ScrollTextIcon,
  SmartphoneIcon,
  UnlinkIcon,
  UsersIcon,
} from '../icons';
import { CloudDirectoryRow } from './CloudDirectoryRow';
import { EndSyncRow } from './EndSyncRow';
import { SyncStatusRow } from './SyncStatusRow';
import type { SyncStatus } from '../../services/sync/syncStatus';

export function SyncSettingsSection() {
  const { t } = useTranslation(['sync', 'errors']);
  const { connectSyncBackend } = usePlatform();
  const statusQuery = useGetSyncStatusQuery();
  const status = statusQuery.data;

  if (!status) {
    return (
      <ListSection title={t('title')}>
        <QueryState queries={[statusQuery]} />
      </ListSection>
    );
  }
  if (status.pauseCause === 'sync_device_removed') {
    return (
      <ListSection title={t('title')}>
        <ListRow
          icon={UnlinkIcon}
          tone="danger"
          title={t('status.removed')}
          subtitle={t('errors:sync_device_removed')}
        />
        <JoinRow />
        <EndSyncRow kind={status.role === 'viewer' ? 'leave' : 'disconnect'} />
      </ListSection>
    );
  }
  if (status.role !== 'off') {
    return <ConnectedSection status={status} />;
  }
  if (!connectSyncBackend) {
    return (
      <ListSection title={t('title')}>
        <ListRow
          icon={CloudOffIcon}
          tone="neutral"
          title={t('unavailable')}
          subtitle={t('errors:sync_unavailable')}
        />
      </ListSection>
    );
  }
  return (
    <ListSection title={t('title')}>
      <SetupRow />
      <JoinRow />
    </ListSection>
  );
}

function ConnectedSection({ status }: { status: SyncStatus }) {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { role, skippedChangeCount } = status;
  return (
    <ListSection title={t('title')}>
      <SyncStatusRow status={status} />
      {role === 'owner' && (
        <ListRow
          icon={SmartphoneIcon}
          title={t('devices.title')}
          subtitle={t('devices.hint')}
          onPress={() => navigation.navigate('SyncDevices')}
        />
      )}
      <CloudDirectoryRow status={status} />
      <ListRow
        icon={ScrollTextIcon}
        title={t('log.title')}
        subtitle={
          skippedChangeCount > 0
            ? t('log.skipped', { count: skippedChangeCount })
            : undefined
        }
        subtitleColor="warning"
        onPress={() => navigation.navigate('SyncLog')}
      />
      <EndSyncRow kind={role === 'viewer' ? 'leave' : 'stop'} />
    </ListSection>
  );
}

function SetupRow() {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const requireFeature = usePremiumGuard();
  const { data: access } = useGetAccessQuery();
  return (
    <ListRow
      icon={CloudIcon}
      title={t('setup.title')}
      subtitle={t('setup.hint')}
      value={access?.isPremium ? undefined : t('setup.premium')}
      onPress={() =>
        requireFeature('sync', () => navigation.navigate('SyncSetup'))
      }
    />
  );
}

function JoinRow() {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={UsersIcon}
      title={t('join.title')}
      subtitle={t('join.hint')}
      onPress={() => navigation.navigate('SyncJoin')}
    />
  );
}
