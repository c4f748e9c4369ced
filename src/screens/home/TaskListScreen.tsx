import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ListCard } from '../../components/common/Card';
import { ListSeparator } from '../../components/common/ListSeparator';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { TaskRow } from '../../components/home/TaskRow';
import { NoTasksCard } from '../../components/home/NoTasksCard';
import { useScrollProps } from '../../hooks/useScrollProps';
import { useToday } from '../../hooks/useStore';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useListActiveTasksQuery } from '../../store/api/homeEndpoints';

export function TaskListScreen() {
  const { t } = useTranslation('home');
  const tasksQuery = useListActiveTasksQuery(useToday());
  return (
    <ScreenLayout title={t('tasks.title')}>
      <FlatList
        {...useScrollProps()}
        data={tasksQuery.data}
        renderItem={({ item }) => (
          <ListCard>
            <TaskRow task={item} />
          </ListCard>
        )}
        refreshControl={useSyncRefreshControl()}
        ItemSeparatorComponent={ListSeparator}
        ListEmptyComponent={
          tasksQuery.data ? (
            <NoTasksCard />
          ) : (
            <QueryState queries={[tasksQuery]} />
          )
        }
      />
    </ScreenLayout>
  );
}
