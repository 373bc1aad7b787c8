import { LIMITS } from '@hereabouts/common';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { pictureMeasures } from '../../support/manipulator';
import { createPhone, ME } from '../../support/phone';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED = { assets: [{ uri: 'file:///picked' }] };
const POSTED = {
  id: 'posted',
  geohash: 'u33d9k',
  seq: 1,
  revision: 1,
  author: ME,
  status: 'visible',
  text: null,
  replyTo: null,
  likeCount: 0,
  dislikeCount: 0,
  createdAt: new Date().toISOString(),
  imageUrl: '/images/abc',
  imageWidth: 1600,
  imageHeight: 1200,
};

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const previewShown = () =>
  waitFor(() => screen.UNSAFE_getByProps({ source: 'file:///re-encoded' }));

beforeEach(() => {
  jest.clearAllMocks();
  pictureMeasures({ width: 4000, height: 3000 });
});

test('a refused camera leads to Settings, and on to the library', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue(PICKED);
  const phone = createPhone();
  phone.launch();

  await press('Add a photo');
  await press('Take a photo');
  await screen.findByText('Camera access is off');
  await press('Open Settings');
  expect(phone.adapters.openSettings).toHaveBeenCalled();
  await press('Choose from library');

  await previewShown();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a screen reader can cover part of a new photo, which two taps on Send post once', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(PICKED);
  const { launch, adapters, socket } = createPhone();
  socket.handlers['message:send'] = jest.fn(async () => ({ message: POSTED }));
  launch();

  await press('Add a photo');
  await press('Take a photo');
  await previewShown();
  fireEvent(screen.getByLabelText('Photo'), 'accessibilityAction', {
    nativeEvent: { actionName: 'top' },
  });
  const send = screen.getByRole('button', { name: 'Send photo' });
  const caption = screen.getByLabelText('Add a caption');
  fireEvent.changeText(caption, 'a'.repeat(LIMITS.messageLength + 1));
  expect(screen.getByText('A message can have up to 1000 characters.')).toBeOnTheScreen();
  expect(send).toBeDisabled();

  fireEvent.changeText(caption, 'Short');
  await act(async () => [send, send].forEach((button) => fireEvent.press(button)));

  expect(adapters.uploadMedia.mock.calls.map(([, photo]) => photo)).toEqual([
    { uri: 'file:///re-encoded', covers: [{ left: 0, top: 0, width: 1, height: 1 / 3 }] },
  ]);
  expect(socket.handlers['message:send'].mock.calls).toMatchObject([[{ text: 'Short' }]]);
});

test('a preview is asked for with the token, and again when the connection returns', async () => {
  const history = { messages: [POSTED], nextCursor: null, revision: 1, epoch: 'first' };
  const { launch, socket } = createPhone({ routes: { 'GET /areas/:geohash/messages': history } });
  const failure = () => screen.queryByText("Photo didn't load. Try again", { hidden: true });
  launch();

  const image = await waitFor(() => screen.UNSAFE_getByType(Image));
  expect(image.props.source).toEqual({
    uri: 'http://127.0.0.1/images/abc?size=preview',
    headers: { Authorization: 'Bearer a-token' },
  });

  await act(async () => socket.setReachable(false));
  fireEvent(image, 'error');
  expect(failure()).not.toBeNull();
  await act(async () => socket.setReachable(true));
  expect(failure()).toBeNull();
});
