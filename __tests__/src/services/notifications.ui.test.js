import { DeviceEventEmitter } from 'react-native';
import { nativeModules, setPlatform } from '../../../test/native-modules.js';

// Notifee reads the platform at import, and validates Android options only there.
setPlatform('android');
const { AlarmType, EventType } = require('@notifee/react-native');
const {
  createNotifications,
} = require('../../../src/services/notifications.js');

const { NotifeeApiModule } = nativeModules;
const ALERT = {
  id: 'expiry-2099-03-01',
  title: 'R&D <1W',
  body: 'First line\nSecond line',
  data: { screen: 'Restock' },
  timestamp: Date.UTC(2099, 2, 1, 9),
};

beforeEach(() => setPlatform('android'));

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])(
  'reports authorizationStatus %i as %s',
  async (authorizationStatus, expected) => {
    NotifeeApiModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });

    expect(await createNotifications().getPermission()).toBe(expected);
  },
);

test('schedules with an inexact alarm', async () => {
  await createNotifications().schedule(ALERT);

  const [, trigger] = NotifeeApiModule.createTriggerNotification.mock.lastCall;
  expect(trigger).toMatchObject({
    timestamp: ALERT.timestamp,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('escapes text that Android would parse as HTML', async () => {
  await createNotifications().show(ALERT);

  expect(NotifeeApiModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'R&amp;D &lt;1W',
    body: 'First line<br>Second line',
  });
});

test('lists a scheduled notification as it was given', async () => {
  const notifications = createNotifications();
  await notifications.schedule(ALERT);
  const [notification, trigger] =
    NotifeeApiModule.createTriggerNotification.mock.lastCall;
  NotifeeApiModule.getTriggerNotifications.mockResolvedValue([
    { notification, trigger },
  ]);

  expect(await notifications.listScheduled()).toEqual([ALERT]);
});

test('delivers presses and no other event', () => {
  const onPress = jest.fn();
  createNotifications().subscribeToPresses(onPress);

  for (const type of [EventType.DELIVERED, EventType.PRESS]) {
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: { notification: ALERT },
    });
  }

  expect(onPress.mock.calls).toEqual([[ALERT.data]]);
});

test('delivers the launching press to the first subscriber only', async () => {
  const initialNotification = Promise.resolve({ notification: ALERT });
  NotifeeApiModule.getInitialNotification.mockReturnValueOnce(
    initialNotification,
  );
  const notifications = createNotifications();
  await initialNotification;
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  notifications.subscribeToPresses(firstListener);
  notifications.subscribeToPresses(secondListener);

  expect(firstListener.mock.calls).toEqual([[ALERT.data]]);
  expect(secondListener).not.toHaveBeenCalled();
});
