import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../domain/calendarDate';
import { useFormats } from '../../hooks/useLanguage';
import { useServiceContext } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { removeDevice, type SyncDevice } from '../../services/sync/devices';
import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/QueryState';
import { SmartphoneIcon, TrashIcon, UnlinkIcon } from '../icons';
import { ROLE_APPEARANCES } from './roleAppearances';
import { RowAction } from './RowAction';

interface Props {
  device: SyncDevice;
  onRemoved: () => Promise<void>;
}

export function DeviceRow({ device, onRemoved }: Props) {
  const { t } = useTranslation('sync');
  const { formatDate } = useFormats();
  const context = useServiceContext();
  const { showConfirmation, showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);
  const name = device.deviceName ?? t('devices.unnamed');

  async function submitRemoval() {
    setIsRemoving(true);
    try {
      await removeDevice(context, device.memberId);
      showConfirmation(t('remove.done'));
      await onRemoved();
    } catch (error) {
      showError(error);
    }
    setIsRemoving(false);
  }

  const removalControl = isRemoving ? (
    <Spinner isInline />
  ) : (
    <RowAction
      icon={TrashIcon}
      color="danger"
      label={t('remove.action')}
      accessibleLabel={t('remove.label', { name })}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <>
      <ListRow
        icon={SmartphoneIcon}
        tone={ROLE_APPEARANCES[device.role].tone}
        title={device.isCurrentDevice ? t('devices.current') : name}
        subtitle={t(`devices.${device.role}`, {
          date: formatDate(toCalendarDate(device.joinedAt)),
        })}
        trailing={device.isCurrentDevice ? undefined : removalControl}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={UnlinkIcon}
          tone="danger"
          title={t('remove.title', { name })}
          message={t('remove.message')}
          confirmLabel={t('remove.confirm')}
          onConfirm={() => void submitRemoval()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
