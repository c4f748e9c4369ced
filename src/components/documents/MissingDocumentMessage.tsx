import { useTranslation } from 'react-i18next';
import {
  useSyncProgress,
  useSyncScheduler,
} from '../../hooks/useSyncScheduler';
import { useGetSyncStatusQuery } from '../../store/api/syncEndpoints';
import { Button } from '../common/Button';
import { QueryState } from '../common/QueryState';
import { StateMessage } from '../common/StateMessage';
import { CloudOffIcon } from '../icons';
import { useDirectoryPicker } from '../sync/useDirectoryPicker';

/** Says why a document's file is absent, and offers the step that fetches it. */
export function MissingDocumentMessage() {
  const { t } = useTranslation(['documents', 'sync']);
  const { requestSync } = useSyncScheduler();
  const isSyncing = useSyncProgress() !== null;
  const pickDirectory = useDirectoryPicker();
  const statusQuery = useGetSyncStatusQuery();
  if (!statusQuery.data) {
    return <QueryState queries={[statusQuery]} />;
  }

  const { role, syncDirectoryName } = statusQuery.data;
  const heading = {
    icon: CloudOffIcon,
    tone: 'info',
    title: t('viewer.missing.title'),
  } as const;
  if (role === 'off') {
    return <StateMessage {...heading} message={t('viewer.missing.syncOff')} />;
  }
  if (syncDirectoryName === null) {
    return (
      <StateMessage {...heading} message={t('viewer.missing.noDirectory')}>
        <Button
          label={t('viewer.missing.pickDirectory')}
          onPress={pickDirectory}
        />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      {...heading}
      message={t('viewer.missing.pending', {
        directoryName: syncDirectoryName,
      })}
    >
      <Button
        label={t('sync:status.syncNow')}
        isBusy={isSyncing}
        onPress={() => void requestSync()}
      />
    </StateMessage>
  );
}
