import { useTranslation } from 'react-i18next';
import { BackupHint } from '../../components/backup/BackupHint';
import { EqualColumns } from '../../components/common/EqualColumns';
import { IconButton } from '../../components/common/IconButton';
import { Logo } from '../../components/common/Logo';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollContent } from '../../components/common/ScrollContent';
import { HeroCard } from '../../components/home/HeroCard';
import { PayerCard } from '../../components/home/PayerCard';
import { Shortcuts } from '../../components/home/Shortcuts';
import { TaskSummary } from '../../components/home/TaskSummary';
import { SettingsIcon } from '../../components/icons';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';
import { getYear } from '../../domain/calendarDate';
import { PAYERS } from '../../domain/payer';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useToday } from '../../hooks/useStore';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import {
  useGetHomeSummaryQuery,
  useListActiveTasksQuery,
} from '../../store/api/homeEndpoints';
import type { ScreenProps } from '../../types/navigation';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation(['common', 'settings']);
  const today = useToday();
  const isNarrow = useIsNarrow();
  const summaryQuery = useGetHomeSummaryQuery(getYear(today));
  const tasksQuery = useListActiveTasksQuery(today);
  const refreshControl = useSyncRefreshControl();
  const summary = summaryQuery.data;

  return (
    <ScreenLayout
      title={t('appName')}
      leading={<Logo size={36} />}
      actions={
        <IconButton
          icon={SettingsIcon}
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScrollContent refreshControl={refreshControl}>
        <SyncStatusBanner />
        {summary && tasksQuery.data ? (
          <>
            <HeroCard summary={summary} />
            {/* Stacked payer cards would push the shortcuts off the screen. */}
            {isNarrow && <Shortcuts />}
            <EqualColumns>
              {PAYERS.map(payer => (
                <PayerCard
                  key={payer}
                  payer={payer}
                  year={summary.year}
                  totals={summary.totals[payer]}
                />
              ))}
            </EqualColumns>
            {!isNarrow && <Shortcuts />}
            <BackupHint />
            <TaskSummary tasks={tasksQuery.data} />
          </>
        ) : (
          <QueryState queries={[summaryQuery, tasksQuery]} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
