import type {Unsubscribe} from './unsubscribe';

export type NotificationTopic = 'offers' | 'jobs' | 'account';

export interface NotificationText {
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export interface LocalNotification extends NotificationText {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  topic: NotificationTopic;
}

export interface Notifications {
  /** Does nothing when notifications are denied. */
  show(notification: LocalNotification): Promise<void>;
  /** Reports each tap, including the one that launched the app. */
  onOpen(listener: (topic: NotificationTopic) => void): Unsubscribe;
  /** Runs Android's foreground service. Call while the app is visible. */
  showOnlineNotice(text: NotificationText): Promise<void>;
  hideOnlineNotice(): Promise<void>;
}
