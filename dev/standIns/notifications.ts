import type {
  Notifications,
  NotificationTarget,
} from '../../src/types/notifications';
import type { Emitter } from '../../src/utils/emitter';
import { getIds } from '../../src/utils/collections';
import type { Controls } from './controls';

export function createFakeNotifications(
  { getState, updateState }: Controls,
  presses: Emitter<NotificationTarget>,
): Notifications {
  const hasPermission = () =>
    Promise.resolve(getState().notificationPermission === 'granted');
  const listOtherNotifications = (id: string) =>
    getState().scheduledNotifications.filter(
      notification => notification.id !== id,
    );

  return {
    hasPermission,
    requestPermission() {
      if (getState().notificationPermission === 'undetermined') {
        updateState({ notificationPermission: 'granted' });
      }
      return hasPermission();
    },
    listScheduledIds: () =>
      Promise.resolve(getIds(getState().scheduledNotifications)),
    scheduleNotification(notification) {
      updateState({
        scheduledNotifications: [
          ...listOtherNotifications(notification.id),
          notification,
        ],
      });
      return Promise.resolve();
    },
    cancelNotification(id) {
      updateState({ scheduledNotifications: listOtherNotifications(id) });
      return Promise.resolve();
    },
    subscribeToPresses: presses.subscribe,
  };
}
