import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { CloudCheckIcon, CloudOffIcon } from '../../components/icons';
import { FirstSyncState } from '../../components/sync/FirstSyncState';
import { JoinForm } from '../../components/sync/JoinForm';
import { useLinkedJoinCode } from '../../hooks/useLinkedJoinCode';
import { usePlatform } from '../../hooks/useRuntime';
import { useSyncScheduler } from '../../hooks/useSyncScheduler';
import { useToast } from '../../hooks/useToast';
import { useGetAccessQuery } from '../../store/api/accessEndpoints';
import { useGetSyncStatusQuery } from '../../store/api/syncEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function SyncJoinScreen({ navigation }: ScreenProps<'SyncJoin'>) {
  const { t } = useTranslation(['sync', 'errors']);
  const { connectSyncBackend } = usePlatform();
  const { requestSync } = useSyncScheduler();
  const { showConfirmation } = useToast();
  const { data: access } = useGetAccessQuery();
  const statusQuery = useGetSyncStatusQuery();
  const linkedCode = useLinkedJoinCode();
  const [hasJoined, setHasJoined] = useState(false);
  const status = statusQuery.data;

  // The navigator resets by itself only when a join starts or ends the first run.
  const hasJoinedAsViewer = hasJoined && access?.syncRole === 'viewer';
  useEffect(() => {
    if (hasJoinedAsViewer) {
      navigation.popToTop();
    }
  }, [hasJoinedAsViewer, navigation]);

  function handleJoined() {
    void requestSync();
    showConfirmation(t('join.joined'));
    setHasJoined(true);
  }

  if (!status) {
    return <PendingScreen title={t('join.title')} queries={[statusQuery]} />;
  }
  if (!connectSyncBackend) {
    return (
      <MessageLayout>
        <StateMessage
          icon={CloudOffIcon}
          tone="neutral"
          title={t('unavailable')}
          message={t('errors:sync_unavailable')}
        />
      </MessageLayout>
    );
  }
  if (status.role === 'off' || status.pauseCause === 'sync_device_removed') {
    return (
      <JoinForm
        key={linkedCode}
        initialCode={linkedCode}
        onJoined={handleJoined}
      />
    );
  }
  return (
    <MessageLayout>
      {status.lastSyncAt === null && access?.profileCount === 0 ? (
        <FirstSyncState
          pauseCause={status.pauseCause}
          terminationKind={status.role === 'viewer' ? 'leave' : 'disconnect'}
        />
      ) : (
        <StateMessage
          icon={CloudCheckIcon}
          title={t('join.connected.title')}
          message={t('join.connected.message')}
        />
      )}
    </MessageLayout>
  );
}

function MessageLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation('sync');
  return (
    <ScreenLayout title={t('join.title')}>
      <ScrollContent>{children}</ScrollContent>
    </ScreenLayout>
  );
}
