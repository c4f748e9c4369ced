import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { PendingScreen } from '../../components/common/PendingScreen';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StateMessage } from '../../components/common/StateMessage';
import {
  CircleCheckIcon,
  LockIcon,
  TriangleAlertIcon,
} from '../../components/icons';
import { useSyncTimeFormats } from '../../hooks/useSyncTimeFormats';
import { useListSyncLogEntriesQuery } from '../../store/api/syncEndpoints';
import { joinDetails } from '../../utils/joinDetails';

export function SyncLogScreen() {
  const { t } = useTranslation(['sync', 'errors']);
  const { formatSyncTime } = useSyncTimeFormats();
  const logQuery = useListSyncLogEntriesQuery();
  const entries = logQuery.data;

  if (!entries) {
    return <PendingScreen title={t('log.title')} queries={[logQuery]} />;
  }
  return (
    <ScreenLayout title={t('log.title')}>
      <ScrollContent>
        {entries.length === 0 ? (
          <StateMessage
            icon={CircleCheckIcon}
            tone="success"
            title={t('log.empty.title')}
            message={t('log.empty.message')}
          />
        ) : (
          <>
            <Banner tone="info" icon={LockIcon} message={t('log.privacy')} />
            <ListCard>
              {entries.map(({ id, errorCode, occurredAt }) => (
                <ListRow
                  key={id}
                  icon={TriangleAlertIcon}
                  tone="warning"
                  title={t(`errors:${errorCode}`)}
                  subtitle={joinDetails([
                    formatSyncTime(occurredAt),
                    errorCode,
                  ])}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
