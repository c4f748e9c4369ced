import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import { CloudCheckIcon } from '../../components/icons';
import { CloudDirectoryRow } from '../../components/sync/CloudDirectoryRow';
import { FirstSyncState } from '../../components/sync/FirstSyncState';
import { SetupIntro } from '../../components/sync/SetupIntro';
import { SyncStatusRow } from '../../components/sync/SyncStatusRow';
import { useGetSyncStatusQuery } from '../../store/api/syncEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function SyncSetupScreen({ navigation }: ScreenProps<'SyncSetup'>) {
  const { t } = useTranslation('sync');
  const statusQuery = useGetSyncStatusQuery();
  const status = statusQuery.data;

  if (!status) {
    return <PendingScreen title={t('setup.title')} queries={[statusQuery]} />;
  }
  if (status.role === 'off') {
    return <SetupIntro />;
  }
  if (status.lastSyncAt === null) {
    return (
      <ScreenLayout title={t('setup.title')}>
        <ScrollContent>
          <FirstSyncState
            pauseCause={status.pauseCause}
            terminationKind="stop"
          />
        </ScrollContent>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('setup.title')}
      footer={
        <Button
          label={t('setup.done.next')}
          onPress={() => navigation.replace('SyncDevices')}
        />
      }
    >
      <ScrollContent>
        <StateMessage
          icon={CloudCheckIcon}
          tone="success"
          title={t('setup.done.title')}
          message={t('setup.done.message')}
        />
        <ListCard>
          <SyncStatusRow status={status} />
          <CloudDirectoryRow status={status} />
        </ListCard>
      </ScrollContent>
    </ScreenLayout>
  );
}
