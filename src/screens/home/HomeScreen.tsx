import { useTranslation } from 'react-i18next';
import { BackupHint } from '../../components/backup/BackupHint';
import { IconButton } from '../../components/common/IconButton';
import { Logo } from '../../components/common/Logo';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { HeroCard } from '../../components/home/HeroCard';
import { PayerCards } from '../../components/home/PayerCards';
import { Shortcuts } from '../../components/home/Shortcuts';
import { TaskSummary } from '../../components/home/TaskSummary';
import { PlusIcon, SettingsIcon } from '../../components/icons';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';
import { getYear } from '../../domain/calendarDate';
import { useCanEdit } from '../../hooks/useAccess';
import { useBillCreation } from '../../hooks/useBillCreation';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useToday } from '../../hooks/useStore';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import {
  useGetHomeSummaryQuery,
  useListActiveTasksQuery,
} from '../../store/api/homeEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation(['common', 'home', 'settings']);
  const today = useToday();
  const isNarrow = useIsNarrow();
  const canEdit = useCanEdit();
  const { enterBill } = useBillCreation();
  const summaryQuery = useGetHomeSummaryQuery(getYear(today));
  const tasksQuery = useListActiveTasksQuery(today);
  const refreshControl = useSyncRefreshControl();
  const summary = summaryQuery.data;

  return (
    <ScreenLayout
      title={t('appName')}
      leading={<Logo size={36} />}
      actions={
        <>
          {canEdit && (
            <IconButton
              icon={PlusIcon}
              label={t('home:enterBill')}
              onPress={enterBill}
            />
          )}
          <IconButton
            icon={SettingsIcon}
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScrollContent refreshControl={refreshControl}>
        <SyncStatusBanner />
        {summary && tasksQuery.data ? (
          <>
            <HeroCard summary={summary} />
            {!isNarrow && <PayerCards summary={summary} />}
            <Shortcuts />
            <TaskSummary tasks={tasksQuery.data} summary={summary} />
            {/* Stacked cards come last, so that the to-dos stay near the top. */}
            {isNarrow && <PayerCards summary={summary} />}
            <BackupHint />
          </>
        ) : (
          <QueryState queries={[summaryQuery, tasksQuery]} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
