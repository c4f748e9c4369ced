import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetainedScreen } from '../../hooks/useRetainedScreen';
import { useServiceContext } from '../../hooks/useRuntime';
import { useSyncScheduler } from '../../hooks/useSyncScheduler';
import { useToast } from '../../hooks/useToast';
import { setCloudDirectory } from '../../services/sync/cloudDirectory';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { ListRow } from '../common/ListRow';
import { FolderIcon } from '../icons';

interface Props {
  status: SyncStatus;
}

export function CloudDirectoryRow({
  status: { role, syncDirectoryName, missingFileCount },
}: Props) {
  const { t } = useTranslation('sync');
  const context = useServiceContext();
  const { requestSync } = useSyncScheduler();
  const { showError } = useToast();
  const [isPicking, setIsPicking] = useState(false);
  useRetainedScreen(isPicking);

  async function pickDirectory() {
    setIsPicking(true);
    try {
      const location = await context.platform.cloudDirectory.pickDirectory();
      if (location) {
        await setCloudDirectory(context, location);
        void requestSync();
      }
    } catch (error) {
      showError(error);
    }
    setIsPicking(false);
  }

  function getSubtitle(): string {
    if (syncDirectoryName === null) {
      return t(
        role === 'viewer' ? 'directory.viewerHint' : 'directory.ownerHint',
      );
    }
    return missingFileCount > 0
      ? t('directory.missing', {
          name: syncDirectoryName,
          count: missingFileCount,
        })
      : syncDirectoryName;
  }

  return (
    <ListRow
      icon={FolderIcon}
      title={t('directory.title')}
      subtitle={getSubtitle()}
      onPress={() => void pickDirectory()}
    />
  );
}
