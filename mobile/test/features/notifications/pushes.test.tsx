import { Refusal } from '@hereabouts/common';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { memoryFavorites } from '../../support/memoryFavorites';
import { memoryPush } from '../../support/memoryPush';
import { createPhone, tap } from '../../support/phone';

const HAMBURG = { geohash: 'u1x0', precision: 4, label: 'Hamburg' };

function phoneWith(push, routes = {}) {
  const phone = createPhone({
    adapters: { push },
    routes: { ...memoryFavorites(), 'GET /notifications/hamburg': HAMBURG, ...routes },
  });
  phone.launch();
  const calls = (wanted: string) => phone.rest.requests.filter(({ route }) => route === wanted);
  return { ...phone, calls };
}

const press = async (text: string) => tap(await screen.findByText(text));

describe('a tap', () => {
  test('that launched the app opens its chat once the session is back, and never again', async () => {
    const push = memoryPush({ launchedBy: 'hamburg' });
    const phone = phoneWith(push);
    await screen.findByText('City u1x0');

    await press('Region');
    await push.tap('hamburg');
    screen.unmount();
    phone.launch();
    expect(await screen.findByText('Region u33')).toBeOnTheScreen();
    expect(phone.calls('GET /notifications/hamburg')).toHaveLength(1);
  });

  test('can be tried again after an outage, and is ignored if it was for another account', async () => {
    const push = memoryPush();
    const phone = phoneWith(push, {
      'GET /notifications/foreign': () => Promise.reject(new Refusal('not_found')),
    });
    await screen.findByText('Neighborhood u33d9k');
    await push.tap('foreign');
    expect(phone.calls('GET /notifications/foreign')).toHaveLength(1);
    expect(screen.queryByText('Try again')).toBeNull();

    await push.tap('later');
    phone.rest.routes['GET /notifications/later'] = HAMBURG;
    await press('Try again');
    expect(await screen.findByText('City u1x0')).toBeOnTheScreen();
  });
});

test('a push in the foreground shows the label, never on a locked phone, and moves only the badge', async () => {
  const push = memoryPush({ permission: 'granted' });
  const phone = phoneWith(push, { 'GET /notifications/unnamed': { ...HAMBURG, label: '' } });
  await screen.findByText('Neighborhood u33d9k');

  Object.assign(phone.rest.routes, memoryFavorites({ ...HAMBURG, unreadCount: 1 }));
  for (const id of ['hamburg', 'unnamed', 'unanswered']) await push.arrive(id);
  await screen.findByLabelText('Favourites, 1 unread');
  expect(screen.getByText('Neighborhood u33d9k')).toBeOnTheScreen();

  await phone.setAppState('background');
  await push.arrive('hamburg');
  expect(push.show.mock.calls.map(([{ title }]) => title)).toEqual([
    'Hamburg',
    'City u1x0',
    'An area you follow',
    'An area you follow',
  ]);
  await phone.setAppState('active');
});

describe('permission', () => {
  test('is asked for at the first star, not at launch, and then the token is sent', async () => {
    const push = memoryPush();
    const phone = phoneWith(push);
    await press('Settings');
    await screen.findByText('Not allowed yet');
    expect(push.askPermission).not.toHaveBeenCalled();
    expect(push.register).not.toHaveBeenCalled();

    await press('Chat');
    await tap(await screen.findByLabelText('Add to favourites'));
    await waitFor(() =>
      expect(phone.calls('POST /device-tokens')).toMatchObject([
        { body: { token: 'device-token', platform: 'android' } },
      ]),
    );
    expect(push.askPermission).toHaveBeenCalledTimes(1);
  });

  test('refused at a toggle shows as blocked, until it is granted in the system’s settings', async () => {
    const push = memoryPush({ answer: 'blocked' });
    const phone = phoneWith(push, { 'PATCH /me': {} });
    await press('Settings');
    await screen.findByText('Not allowed yet');
    fireEvent.press(screen.getByLabelText('Area messages'));
    await screen.findByText('Blocked by your phone');
    expect(phone.calls('PATCH /me')).toMatchObject([
      { body: { notifyCurrentArea: true, lastArea: 'u33d9k' } },
    ]);

    await press('Open Settings');
    expect(phone.adapters.openSettings).toHaveBeenCalled();
    expect(push.register).not.toHaveBeenCalled();
    await phone.setAppState('background');
    push.system.permission = 'granted';
    await phone.setAppState('active');
    await screen.findByText('On for this phone');
    await waitFor(() => expect(phone.calls('POST /device-tokens')).toHaveLength(1));
  });

  test('is not asked for when the server has no relay', async () => {
    const push = memoryPush();
    const phone = phoneWith(push, { 'GET /about': { pushAvailable: false }, 'PATCH /me': {} });
    await press('Settings');
    await screen.findByText('Not set up on this server');
    fireEvent.press(screen.getByLabelText('Area messages'));
    await waitFor(() => expect(phone.calls('PATCH /me')).toHaveLength(1));
    expect(push.askPermission).not.toHaveBeenCalled();
  });
});

describe('Settings does not say "on"', () => {
  test('in a build without credentials', async () => {
    phoneWith(undefined);
    await press('Settings');
    expect(await screen.findByText('Not set up in this version of the app')).toBeOnTheScreen();
  });

  test('while the system gives no token', async () => {
    const push = memoryPush({ permission: 'granted' });
    push.register.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    phoneWith(push);
    await press('Settings');
    await screen.findByText("This phone couldn't be registered");

    push.register.mockResolvedValue('device-token');
    await press('Try again');
    expect(await screen.findByText('On for this phone')).toBeOnTheScreen();
  });
});
