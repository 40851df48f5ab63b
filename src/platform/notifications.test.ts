import notifee, {
  AndroidForegroundServiceType,
  EventType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifications} from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/jest-mock'),
  AndroidForegroundServiceType: {FOREGROUND_SERVICE_TYPE_LOCATION: 8},
}));

const TEXT = {title: 'Title', body: 'Body', channelName: 'Channel'};
const TAPPED = {notification: {data: {topic: 'jobs'}}};
const settled = () => new Promise(setImmediate);

function on(os) {
  jest.replaceProperty(Platform, 'OS', os);
  return createNotifications();
}

beforeEach(() => jest.clearAllMocks());

test("runs Android's service as a location service", async () => {
  await on('android').showOnlineNotice(TEXT);

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
  });
});

test("keeps the service's task pending until the notice is hidden", async () => {
  const notifications = on('android');
  const ended = jest.fn();
  notifee.registerForegroundService.mock.lastCall[0]().then(ended);
  await settled();
  expect(ended).not.toHaveBeenCalled();

  await notifications.hideOnlineNotice();

  expect(ended).toHaveBeenCalled();
});

test('shows no online notice on iOS, which has its own indicator', async () => {
  await on('ios').showOnlineNotice(TEXT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['android', 'Capacity &lt;5 kg'],
  ['ios', 'Capacity <5 kg'],
])("keeps the operator's words as text on %s", async (os, body) => {
  await on(os).show({
    ...TEXT,
    id: 'account',
    topic: 'account',
    body: 'Capacity <5 kg',
  });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(body);
});

test('reports the tap that launched the app, once', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce(TAPPED);
  const notifications = on('android');
  const listener = jest.fn();
  await settled();

  notifications.onOpen(listener)();
  notifications.onOpen(listener);

  expect(listener.mock.calls).toEqual([['jobs']]);
});

test.each([
  [EventType.PRESS, [['jobs']]],
  [EventType.DISMISSED, []],
])('reports only taps among background events (%i)', async (type, calls) => {
  const listener = jest.fn();
  on('ios').onOpen(listener);

  await notifee.onBackgroundEvent.mock.lastCall[0]({type, detail: TAPPED});

  expect(listener.mock.calls).toEqual(calls);
});
