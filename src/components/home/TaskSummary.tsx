import { useTranslation } from 'react-i18next';
import type { Task } from '../../domain/tasks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/Section';
import { TextLink } from '../common/TextLink';
import { CheckCheckIcon } from '../icons';
import { TaskRow } from './TaskRow';

interface Props {
  tasks: Task[];
}

const VISIBLE_TASK_COUNT = 3;

export function TaskSummary({ tasks }: Props) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('tasks.title')}>
        {tasks.length > VISIBLE_TASK_COUNT && (
          <TextLink
            label={t('tasks.showAll', { taskCount: tasks.length })}
            onPress={() => navigation.navigate('TaskList')}
          />
        )}
      </SectionHeader>
      {tasks.length === 0 ? (
        <NoTasksCard />
      ) : (
        <ListCard>
          {tasks.slice(0, VISIBLE_TASK_COUNT).map(task => (
            <TaskRow key={task.id} task={task} />
          ))}
        </ListCard>
      )}
    </>
  );
}

export function NoTasksCard() {
  const { t } = useTranslation('home');
  return (
    <ListCard>
      <ListRow
        icon={CheckCheckIcon}
        tone="success"
        title={t('tasks.emptyTitle')}
        subtitle={t('tasks.emptyMessage')}
      />
    </ListCard>
  );
}
