import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  Notifications,
  ScheduledNotification,
} from '../types/notifications';
import { createPressDispatcher } from './pressDispatcher';

const CHANNEL_ID = 'reminders';
/** Notifee plays no sound unless one is named. */
const SOUND_NAME = 'default';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

async function scheduleNotification(
  notification: ScheduledNotification,
): Promise<void> {
  const { id, timestamp, title, body, channelName, billId } = notification;
  const deliveryId = `${id}@${timestamp}`;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    sound: SOUND_NAME,
  });
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      // Notifee rejects `null` as a data value.
      data: billId === null ? { deliveryId } : { deliveryId, billId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: SOUND_NAME },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // The default type schedules nothing without the exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createNotifications(): Notifications {
  const pressDispatcher = createPressDispatcher();

  function handlePress(notification: Notification | undefined): void {
    const { deliveryId, billId } = notification?.data ?? {};
    if (typeof deliveryId === 'string') {
      pressDispatcher.dispatchPress(deliveryId, {
        billId: typeof billId === 'string' ? billId : null,
      });
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => {
    handleEvent(event);
    return Promise.resolve();
  });

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    scheduleNotification,
    cancelNotification: id => notifee.cancelTriggerNotification(id),
    subscribeToPresses(listener) {
      // iOS always emits an event for the press that launched the app. Android
      // may not, and the dispatcher drops the duplicate when it does.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then(initialPress => {
          handlePress(initialPress?.notification);
        });
      }
      return pressDispatcher.subscribe(listener);
    },
  };
}
