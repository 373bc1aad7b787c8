import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { createSystemPush } from '../../native/systemPush';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'from-the-system' }),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const system = jest.mocked(Notifications);
const onAndroid = Platform.OS === 'android';
const remote = (data: unknown) => ({ request: { identifier: 'remote', content: { data } } });

beforeEach(() => jest.clearAllMocks());

test('it registers the system’s own token, and on Android the channel that the server addresses', async () => {
  const gateway = createSystemPush();
  expect([gateway.platform, await gateway.register()]).toEqual([Platform.OS, 'from-the-system']);
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  const channel = ['messages', { name: 'New messages', importance: system.AndroidImportance.HIGH }];
  expect(system.setNotificationChannelAsync.mock.calls).toEqual(onAndroid ? [channel] : []);
});

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'iOS before its prompt',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'unasked',
  ],
  [
    'Android 13 before its prompt',
    { status: 'denied', granted: false, canAskAgain: true },
    'unasked',
  ],
  ['allowed, yet switched off', { status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('permission: %s', async (_case, reported, expected) => {
  system.getPermissionsAsync.mockResolvedValue(reported);
  expect(await createSystemPush().permission()).toBe(expected);
});

test('a channel that is switched off blocks pushes on Android', async () => {
  system.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  system.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: system.AndroidImportance.NONE,
  });
  expect(await createSystemPush().permission()).toBe(onAndroid ? 'blocked' : 'granted');
});

test('on screen only the labelled notification shows, and it leaves with the app', async () => {
  const gateway = createSystemPush();
  const receive = jest.fn();
  gateway.onReceive(receive);
  const [arrive] = system.addNotificationReceivedListener.mock.lastCall;
  const [{ handleNotification }] = system.setNotificationHandler.mock.lastCall;

  await gateway.show({ id: 'opaque', title: 'Canal side', body: 'New messages' });
  const [request] = system.scheduleNotificationAsync.mock.lastCall;
  for (const notification of [
    remote({ id: 'opaque' }),
    { request },
    remote(null),
    remote({ id: '../me' }),
  ]) {
    arrive(notification);
  }
  expect(receive.mock.calls).toEqual([[{ id: 'opaque' }]]);
  expect(await handleNotification(remote({ id: 'opaque' }))).toMatchObject({
    shouldShowBanner: false,
  });
  expect(await handleNotification({ request })).toMatchObject({ shouldShowBanner: true });

  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  changeAppState('background');
  expect(system.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier);
});

test('the tap that launched the app reaches the first handler only, and later taps the current one', () => {
  system.getLastNotificationResponse.mockReturnValue({ notification: remote({ id: 'launch' }) });
  system.clearLastNotificationResponse.mockImplementation(() =>
    system.getLastNotificationResponse.mockReturnValue(null),
  );
  const gateway = createSystemPush();
  const [first, second] = [jest.fn(), jest.fn()];
  gateway.onOpen(first)();
  gateway.onOpen(second);
  const [tap] = system.addNotificationResponseReceivedListener.mock.lastCall;
  tap({ notification: remote({ id: 'later' }) });

  expect(first.mock.calls).toEqual([[{ id: 'launch' }]]);
  expect(second.mock.calls).toEqual([[{ id: 'later' }]]);
});
