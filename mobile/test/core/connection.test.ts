import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createPhone } from '../support/phone';

const banner = () => screen.queryByText(/^You're offline/);
const composer = () => screen.getByLabelText('Message');
const sendButton = () => screen.getByRole('button', { name: 'Send' });

async function startTyping() {
  const phone = createPhone();
  phone.launch();
  await screen.findByText(/^1 online/);
  fireEvent.changeText(composer(), 'Half a thought');
  return phone;
}

test('a cut that mends at once holds Send back, but shows no banner and leaves the keyboard', async () => {
  const { socket } = await startTyping();

  await act(async () => socket.cut());
  expect(sendButton()).toBeDisabled();
  expect(composer()).toBeEnabled();
  expect(banner()).toBeNull();

  await act(async () => socket.realtime.connect());
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(sendButton()).toBeEnabled();
  expect(banner()).toBeNull();
});

test.each([
  ['the next attempt fails', (socket) => socket.refuse('unavailable')],
  ['the next attempt takes two seconds', () => jest.advanceTimersByTimeAsync(2000)],
])('after a cut the app is offline once %s', async (_when, fail) => {
  const { socket } = await startTyping();
  await act(async () => socket.cut());

  await act(async () => fail(socket));
  expect(banner()).toBeVisible();
  expect(composer()).toBeDisabled();
});

test('a phone that has lost its network is offline at once', async () => {
  const { socket } = await startTyping();
  socket.realtime.connect = () => {};

  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
  expect(banner()).toBeVisible();
});

test('NetInfo is told to probe nobody before it is listened to', async () => {
  await startTyping();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});
