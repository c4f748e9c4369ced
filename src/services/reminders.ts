import type { TFunction } from 'i18next';
import { planReminders } from '../domain/reminders';
import { getIds } from '../utils/collections';
import { getToday, type ServiceContext } from './context';
import { listTasks } from './home';

/** Makes the scheduled notifications match the tasks. Their text names no person, provider or amount. */
export async function reconcileReminders(
  context: ServiceContext,
  t: TFunction<'reminders'>,
): Promise<void> {
  const { clock, notifications } = context.platform;
  const tasks = (await notifications.hasPermission())
    ? await listTasks(context, getToday(context))
    : [];

  const expectedNotifications = planReminders(tasks, clock.getTime()).map(
    ({ timestamp, kind, billIds }) => {
      const content = {
        timestamp,
        billId: billIds.length === 1 ? (billIds[0] ?? null) : null,
        title: t(`title.${kind}`),
        body: t('body', { count: billIds.length }),
      };
      // The id covers the content, so an unchanged notification needs no native call.
      return {
        ...content,
        id: Object.values(content).join('|'),
        channelName: t('channelName'),
      };
    },
  );

  const expectedIds = getIds(expectedNotifications);
  const scheduledIds = await notifications.listScheduledIds();
  for (const id of scheduledIds.filter(
    scheduledId => !expectedIds.includes(scheduledId),
  )) {
    await notifications.cancelNotification(id);
  }
  for (const notification of expectedNotifications.filter(
    ({ id }) => !scheduledIds.includes(id),
  )) {
    await notifications.scheduleNotification(notification);
  }
}
