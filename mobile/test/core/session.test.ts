import { Refusal } from '@hereabouts/common';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createPhone } from '../support/phone';

const refusing = (code) => () => Promise.reject(new Refusal(code));
const tabBar = () => screen.findByText('Chat');

test.each([
  [
    'REST',
    (phone) => {
      phone.rest.routes['GET /me'] = refusing('unauthorized');
      phone.socket.setReachable(false);
      phone.socket.setReachable(true);
    },
  ],
  ['the socket', (phone) => phone.socket.refuse('unauthorized')],
])('a 401 from %s returns to Welcome and wipes the phone', async (_source, expire) => {
  const clearImages = jest.spyOn(Image, 'clearDiskCache').mockClear();
  const phone = createPhone();
  phone.launch();
  await tabBar();
  expect([...phone.stored.values()].join()).toContain('u33d9k');

  await act(async () => expire(phone));

  expect(await screen.findByText('Sign-in failed, try again.')).toBeVisible();
  await waitFor(() => expect(phone.keychain.token).toBeNull());
  expect([...phone.stored.keys()]).toEqual(['appearance']);
  expect(clearImages).toHaveBeenCalled();
  expect(phone.adapters.jsonFiles.eraseCopies).toHaveBeenCalled();
  expect(phone.adapters.push.dismissAll).toHaveBeenCalled();
});

test('an outage signs nobody out, not even across a restart', async () => {
  const phone = createPhone();
  phone.launch();
  await tabBar();
  screen.unmount();

  phone.rest.routes['GET /me'] = refusing('unavailable');
  phone.launch();
  await tabBar();
  await act(async () => phone.socket.refuse('unavailable'));

  expect(await tabBar()).toBeVisible();
  expect(phone.keychain.token).toBe('a-token');
});

test('a token left by an earlier install is revoked, and used for nothing else', async () => {
  const phone = createPhone();
  phone.stored.clear();
  phone.launch();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  await waitFor(() => expect(phone.keychain.token).toBeNull());
  expect(phone.rest.requests.map(({ route }) => route)).toEqual(['POST /auth/sign-out']);
});
