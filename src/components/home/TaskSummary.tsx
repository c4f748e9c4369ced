import { useTranslation } from 'react-i18next';
import type { Task } from '../../domain/tasks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { HomeSummary } from '../../services/home';
import { ListCard } from '../common/Card';
import { SectionHeader } from '../common/Section';
import { TextLink } from '../common/TextLink';
import { NoTasksCard } from './NoTasksCard';
import { PreviousYearRow } from './PreviousYearRow';
import { TaskRow } from './TaskRow';

interface Props {
  tasks: Task[];
  summary: HomeSummary;
}

const VISIBLE_TASK_COUNT = 3;

export function TaskSummary({ tasks, summary }: Props) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const hasPreviousYearRow = summary.previousYearOpenCents > 0;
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
      {tasks.length > 0 || hasPreviousYearRow ? (
        <ListCard>
          {tasks.slice(0, VISIBLE_TASK_COUNT).map(task => (
            <TaskRow key={task.id} task={task} />
          ))}
          {hasPreviousYearRow && <PreviousYearRow summary={summary} />}
        </ListCard>
      ) : (
        <NoTasksCard />
      )}
    </>
  );
}
