import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Platform} from 'react-native';
import {ignore} from '@/shared/lib/ignore';
import type {Notifications, NotificationTopic} from '@/shared/services';
import {lightColors} from '@/shared/theme/colors';

const ONLINE = 'online';
const ANDROID_LOOK = {
  smallIcon: 'ic_mark',
  color: lightColors.main,
  pressAction: {id: 'default'},
};

/** Holds on to a tap that comes before anyone listens, as one that launches the app does. */
function watchTaps(): Notifications['onOpen'] {
  let listener: ((topic: NotificationTopic) => void) | undefined;
  let unheard: NotificationTopic | undefined;

  function onTap(notification: Notification | undefined): void {
    const topic = notification?.data?.topic as NotificationTopic | undefined;
    if (topic && listener) {
      listener(topic);
    } else if (topic) {
      unheard = topic;
    }
  }

  async function onEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      onTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  // iOS reports the launching tap as an event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => onTap(initial?.notification), ignore);
  }

  return newListener => {
    listener = newListener;
    if (unheard) {
      newListener(unheard);
      unheard = undefined;
    }
    return () => {
      listener = undefined;
    };
  };
}

/** Call once, at start-up. */
export function createNotifications(): Notifications {
  let endServiceTask: (() => void) | undefined;
  // Android keeps JavaScript running for as long as this task is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        endServiceTask = resolve;
      }),
  );

  return {
    onOpen: watchTaps(),

    async show({id, topic, title, body, channelName}) {
      await notifee.createChannel({
        id: topic,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title,
        // Notifee reads it as HTML on Android, and it can hold the operator's words.
        body: Platform.OS === 'android' ? escapeHtml(body) : body,
        data: {topic},
        android: {...ANDROID_LOOK, channelId: topic},
        ios: {sound: 'default'},
      });
    },

    async showOnlineNotice({title, body, channelName}) {
      if (Platform.OS !== 'android') {
        return;
      }
      await notifee.createChannel({
        id: ONLINE,
        name: channelName,
        importance: AndroidImportance.LOW,
      });
      await notifee.displayNotification({
        id: ONLINE,
        title,
        body,
        android: {
          ...ANDROID_LOOK,
          channelId: ONLINE,
          ongoing: true,
          autoCancel: false,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
          ],
        },
      });
    },

    async hideOnlineNotice() {
      endServiceTask?.();
      await notifee.stopForegroundService();
    },
  };
}
