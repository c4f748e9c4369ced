import type { Unsubscribe } from './device';

export interface NotificationTarget {
  /** `null` when the notification covers several bills. */
  billId: string | null;
}

export interface ScheduledNotification extends NotificationTarget {
  id: string;
  /** Milliseconds since the Unix epoch. Must be in the future. */
  timestamp: number;
  title: string;
  body: string;
  /** The channel name that Android shows in its settings. */
  channelName: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same `id`. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Also reports, once, the press that launched the app. */
  subscribeToPresses(
    listener: (target: NotificationTarget) => void,
  ): Unsubscribe;
}
