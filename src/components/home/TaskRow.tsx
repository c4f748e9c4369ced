import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/calendarDate';
import { getWaitingStartDate } from '../../domain/claim';
import type { Task, TaskKind } from '../../domain/tasks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormats } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useStore';
import { joinDetails } from '../../utils/joinDetails';
import { ListRow } from '../common/ListRow';
import {
  BanknoteIcon,
  BellIcon,
  CalendarClockIcon,
  TriangleAlertIcon,
  type IconComponent,
} from '../icons';

interface Props {
  task: Task;
}

const TASK_ICONS: Record<TaskKind, IconComponent> = {
  pay: BanknoteIcon,
  submit: CalendarClockIcon,
  settle: TriangleAlertIcon,
  follow_up: BellIcon,
};

export function TaskRow({ task }: Props) {
  const { t } = useTranslation(['home', 'common']);
  const { formatAmount, formatShortDate } = useFormats();
  const navigation = useAppNavigation();
  const today = useToday();
  const { bill, kind, payer, dueDate } = task;

  function describeTiming(): string | undefined {
    if (dueDate === null) {
      const waitingStartDate = payer && getWaitingStartDate(bill, payer);
      return waitingStartDate
        ? t('tasks.waiting', {
            count: countDaysBetween(waitingStartDate, today),
          })
        : undefined;
    }
    if (kind === 'submit' && bill.filingDeadlineMonths === null) {
      return t('tasks.assumedDeadline');
    }
    return t(dueDate < today ? 'tasks.overdue' : 'tasks.due', {
      date: formatShortDate(dueDate),
    });
  }

  // The title of a `submit` task already names the payer.
  const details = joinDetails([
    payer && kind !== 'submit' ? t(`common:payer.${payer}`) : null,
    describeTiming(),
  ]);

  return (
    <ListRow
      icon={TASK_ICONS[kind]}
      tone={task.isUrgent ? 'danger' : 'warning'}
      title={t(`tasks.action.${kind}`)}
      subtitle={`${bill.provider}\n${details}`}
      amount={task.amountCents > 0 ? formatAmount(task.amountCents) : undefined}
      onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
    />
  );
}
