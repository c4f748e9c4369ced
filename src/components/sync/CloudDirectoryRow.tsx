import { useTranslation } from 'react-i18next';
import type { SyncStatus } from '../../services/sync/syncStatus';
import { ListRow } from '../common/ListRow';
import { FolderIcon } from '../icons';
import { useDirectoryPicker } from './useDirectoryPicker';

interface Props {
  status: SyncStatus;
}

export function CloudDirectoryRow({
  status: { role, syncDirectoryName, missingFileCount },
}: Props) {
  const { t } = useTranslation('sync');
  const pickDirectory = useDirectoryPicker();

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
      onPress={pickDirectory}
    />
  );
}
