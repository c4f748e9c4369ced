import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/common/Banner';
import { ConfirmationSheet } from '../components/common/ConfirmationSheet';
import { CloudOffIcon, CloudUploadIcon } from '../components/icons';
import { leaveHousehold, stopSync } from '../services/sync/endSync';
import { useGetSyncStatusQuery } from '../store/api/syncEndpoints';
import { useServiceContext } from './useRuntime';
import { useToast } from './useToast';

/** `stop` ends sync for all devices, `leave` for this viewer, `disconnect` for this owner device. */
export type TerminationKind = 'stop' | 'leave' | 'disconnect';

interface SyncTermination {
  isTerminating: boolean;
  /** Opens `terminationSheet`, which asks for confirmation. */
  requestTermination: () => void;
  terminationSheet: ReactNode;
}

export function useSyncTermination(
  kind: TerminationKind,
  onTerminated?: () => void,
): SyncTermination {
  const { t } = useTranslation('sync');
  const context = useServiceContext();
  const { showConfirmation, showError } = useToast();
  const pendingChangeCount =
    useGetSyncStatusQuery().data?.pendingChangeCount ?? 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const [isTerminating, setIsTerminating] = useState(false);

  async function terminateSync() {
    setIsTerminating(true);
    try {
      await (kind === 'stop' ? stopSync(context) : leaveHousehold(context));
      showConfirmation(t(`end.${kind}.done`));
      onTerminated?.();
    } catch (error) {
      showError(error);
    }
    setIsTerminating(false);
  }

  return {
    isTerminating,
    requestTermination: () => setIsConfirming(true),
    terminationSheet: isConfirming && (
      <ConfirmationSheet
        icon={CloudOffIcon}
        tone="danger"
        title={t(`end.${kind}.title`)}
        message={t(`end.${kind}.message`)}
        confirmLabel={t(`end.${kind}.confirm`)}
        onConfirm={() => void terminateSync()}
        onClose={() => setIsConfirming(false)}
      >
        {kind === 'disconnect' && pendingChangeCount > 0 && (
          <Banner
            tone="warning"
            icon={CloudUploadIcon}
            message={t('end.disconnect.pending', { count: pendingChangeCount })}
          />
        )}
      </ConfirmationSheet>
    ),
  };
}
