import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { Spinner } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SectionHeader } from '../../components/common/Section';
import { StateMessage } from '../../components/common/StateMessage';
import { CloudOffIcon, UserPlusIcon, UsersIcon } from '../../components/icons';
import { DeviceRow } from '../../components/sync/DeviceRow';
import { EndSyncRow } from '../../components/sync/EndSyncRow';
import { InviteCard } from '../../components/sync/InviteCard';
import { InviteSheet } from '../../components/sync/InviteSheet';
import { usePendingInvite } from '../../components/sync/usePendingInvite';
import { useSyncDevices } from '../../hooks/useSyncDevices';
import type { ScreenProps } from '../../types/navigation';

export function SyncDevicesScreen({ navigation }: ScreenProps<'SyncDevices'>) {
  const { t } = useTranslation(['sync', 'common', 'errors']);
  const { devices, errorCode, reloadDevices } = useSyncDevices();
  const [isInviting, setIsInviting] = useState(false);
  const { invite, trackInvite } = usePendingInvite(
    devices ?? [],
    reloadDevices,
  );

  if (!devices) {
    return (
      <ScreenLayout title={t('devices.title')}>
        <ScrollContent>
          {errorCode ? (
            <StateMessage
              icon={CloudOffIcon}
              tone="warning"
              title={t('devices.loadFailed')}
              message={t(`errors:${errorCode}`)}
            >
              <Button
                label={t('common:actions.retry')}
                onPress={() => void reloadDevices()}
              />
            </StateMessage>
          ) : (
            <Spinner />
          )}
        </ScrollContent>
      </ScreenLayout>
    );
  }

  const hasOtherOwnerDevice = devices.some(
    device => device.role === 'owner' && !device.isCurrentDevice,
  );
  return (
    <ScreenLayout
      title={t('devices.title')}
      footer={
        <Button
          variant={invite ? 'outline' : 'primary'}
          icon={UserPlusIcon}
          label={t('invite.title')}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      {/* The key scrolls a new invite into view. */}
      <ScrollContent key={invite?.joinCode}>
        {invite && <InviteCard joinCode={invite.joinCode} role={invite.role} />}
        <SectionHeader title={t('devices.connected')} />
        <ListCard>
          {devices.map(device => (
            <DeviceRow
              key={device.memberId}
              device={device}
              onRemoved={reloadDevices}
            />
          ))}
        </ListCard>
        {hasOtherOwnerDevice && (
          <ListCard>
            <EndSyncRow
              kind="disconnect"
              onTerminated={() => navigation.popTo('Settings')}
            />
          </ListCard>
        )}
        {devices.length === 1 && !invite && (
          <StateMessage
            icon={UsersIcon}
            title={t('devices.empty.title')}
            message={t('devices.empty.message')}
          />
        )}
      </ScrollContent>
      {isInviting && (
        <InviteSheet
          onCreated={trackInvite}
          onClose={() => setIsInviting(false)}
        />
      )}
    </ScreenLayout>
  );
}
