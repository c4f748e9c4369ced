import { groupBy } from '../utils/collections';
import { toLocalDate } from './calendarDate';
import type { Task, TaskKind } from './tasks';

const REMINDER_HOUR = 9;
/** The systems keep only 50 to 64 scheduled notifications per app. */
const MAX_REMINDER_COUNT = 25;

interface Reminder {
  timestamp: number;
  kind: TaskKind | 'mixed';
  billIds: string[];
}

/** Returns the next reminders after `currentTime`: one per due day, at 09:00 local time. */
export function planReminders(
  tasks: readonly Task[],
  currentTime: number,
): Reminder[] {
  const entries = tasks.flatMap(task =>
    task.notificationDates.map(date => ({
      date,
      kind: task.kind,
      billId: task.bill.id,
    })),
  );
  return [...groupBy(entries, entry => entry.date)]
    .map(([date, dayEntries]): Reminder => {
      const { kind } = dayEntries[0];
      return {
        timestamp: toLocalDate(date).setHours(REMINDER_HOUR),
        kind: dayEntries.every(entry => entry.kind === kind) ? kind : 'mixed',
        billIds: [...new Set(dayEntries.map(entry => entry.billId))],
      };
    })
    .filter(reminder => reminder.timestamp > currentTime)
    .sort((left, right) => left.timestamp - right.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
}
