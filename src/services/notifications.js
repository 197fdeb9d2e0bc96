import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape.js';
import unescapeHtml from 'lodash/unescape.js';
import { Platform } from 'react-native';
import { trackSystemSheet } from './system-sheets.js';

const CHANNEL = { id: 'stock-alerts', name: 'Low stock and expiry' };
const PERMISSIONS_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

// Notifee parses title and body as HTML on Android only.
const encodeText = text =>
  Platform.OS === 'android' ? escapeHtml(text).replaceAll('\n', '<br>') : text;
const decodeText = text =>
  Platform.OS === 'android'
    ? unescapeHtml(text.replaceAll('<br>', '\n'))
    : text;

async function prepareNotification({ id, title, body, data = {} }) {
  await notifee.createChannel(CHANNEL);
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
    },
  };
}

/** A press that launches the app precedes every subscriber, so it is kept for the first. */
function listenForPresses() {
  const listeners = new Set();
  let undeliveredData = null;

  function deliverPress({ data = {} }) {
    undeliveredData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching press as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && deliverPress(initial.notification));
  }

  return function subscribeToPresses(listener) {
    listeners.add(listener);
    if (undeliveredData) {
      deliverPress({ data: undeliveredData });
    }
    return () => {
      listeners.delete(listener);
    };
  };
}

export function createNotifications() {
  return {
    async getPermission() {
      const settings = await notifee.getNotificationSettings();
      return PERMISSIONS_BY_STATUS[settings.authorizationStatus];
    },
    async requestPermission() {
      const settings = await trackSystemSheet(() =>
        notifee.requestPermission(),
      );
      return PERMISSIONS_BY_STATUS[settings.authorizationStatus];
    },
    async show(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async schedule({ timestamp, ...notification }) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    async listScheduled() {
      const entries = await notifee.getTriggerNotifications();
      return entries.map(
        ({ notification: { id, title, body, data }, trigger }) => ({
          id,
          title: decodeText(title),
          body: decodeText(body),
          data,
          timestamp: trigger.timestamp,
        }),
      );
    },
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses: listenForPresses(),
  };
}
