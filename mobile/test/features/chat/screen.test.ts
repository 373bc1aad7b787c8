import { MINUTE, Refusal } from '@hereabouts/common';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { memoryRooms } from '../../support/memoryRooms';
import { JONAS, MARTA, quoteOf } from '../../support/messages';
import { createPhone, ME } from '../../support/phone';

jest.mock('expo-haptics');
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const INSIDE_A_ROW = { includeHiddenElements: true };
const composer = () => screen.getByLabelText('Message');
const row = (words: string) => screen.getByLabelText(new RegExp(words));
const untilRow = (words: string) => screen.findByLabelText(new RegExp(words));

/** As a screen reader does. */
function perform(words: string, label: string) {
  const { name } = row(words).props.accessibilityActions.find((action) => action.label === label);
  return act(async () =>
    fireEvent(row(words), 'accessibilityAction', { nativeEvent: { actionName: name } }),
  );
}

async function openChat(routes = {}) {
  const phone = createPhone({ routes });
  const server = memoryRooms(phone, ME);
  const ladder = server.post({ author: JONAS, text: 'Ladder?', likeCount: 2 });
  const answer = server.post({ text: 'Try example.org', replyTo: quoteOf(ladder) });
  phone.launch();
  await untilRow('^jonas_b');
  return { ...phone, server, ladder, answer };
}

test('a message is one stop for a screen reader, with all that a finger can do', async () => {
  await openChat({ 'GET /users/:id': { ...MARTA, bio: 'Baker', createdAt: ME.createdAt } });
  expect(row('^marta_k')).toHaveAccessibleName(
    'marta_k, in reply to jonas_b: Ladder?, Try example.org, now, 0 likes, 0 dislikes',
  );
  expect(screen.queryByLabelText(/^Like/)).toBeNull();
  expect(row('^marta_k').props.accessibilityActions.map(({ label }) => label)).toEqual([
    'Message actions',
    'Like',
    'Dislike',
    'Go to the original message',
    'Open example.org',
    'Profile of marta_k',
  ]);

  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await perform('^marta_k', 'Open example.org');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org');
  await perform('^marta_k', 'Profile of marta_k');
  expect(await screen.findByText('Baker')).toBeOnTheScreen();
});

test('a vote shows at once with a haptic, is counted once, and is undone if refused', async () => {
  const { socket, server, ladder } = await openChat();
  let answer;
  socket.handlers.vote.mockImplementation(
    () => new Promise((resolve, reject) => (answer = { resolve, reject })),
  );

  fireEvent.press(screen.getByLabelText('Like, 2', INSIDE_A_ROW));
  expect(row('3 likes, 0 dislikes, Liked by you')).toBeOnTheScreen();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  const counted = await act(async () =>
    server.revise(ladder.id, { likeCount: 3, text: 'Broadcast' }),
  );
  await untilRow('Broadcast, now, 3 likes');
  await act(async () => answer.resolve({ message: { ...counted, myVote: 1 } }));

  await perform('^jonas_b', 'Dislike');
  expect(row('2 likes, 1 dislike, Disliked by you')).toBeOnTheScreen();
  await act(async () => answer.reject(new Refusal('rate_limited')));
  expect(row('3 likes, 0 dislikes, Liked by you')).toBeOnTheScreen();
  expect(screen.getByText('Slow down.')).toBeOnTheScreen();
});

test('typing draws no row again, and a vote only its own', async () => {
  const { socket } = await openChat();
  // A row that is drawn again gives its view a new handler.
  const handlers = () =>
    ['^jonas_b', '^marta_k'].map((name) => row(name).props.onAccessibilityAction);
  const before = handlers();
  const redrawn = () => handlers().map((handler, index) => handler !== before[index]);

  for (const text of ['H', 'He', 'Hey']) fireEvent.changeText(composer(), text);
  expect(redrawn()).toEqual([false, false]);

  const count = socket.handlers.vote.getMockImplementation();
  socket.handlers.vote.mockImplementation((vote) => ({
    message: { ...count(vote).message, revision: 9, likeCount: 7 },
  }));
  await perform('^jonas_b', 'Like');
  await untilRow('7 likes');
  expect(redrawn()).toEqual([true, false]);
});

test('a message shows before it is answered, and a refused one can be reworded', async () => {
  const { socket, server } = await openChat();
  let refuse;
  socket.handlers['message:send'].mockImplementationOnce(
    () => new Promise((_, reject) => (refuse = reject)),
  );
  fireEvent.changeText(composer(), ' Darn ladder ');
  fireEvent.press(screen.getByLabelText('Send'));
  expect(row('river_fox, Darn ladder, Sending…')).toBeOnTheScreen();
  expect(composer()).toHaveDisplayValue('');

  await act(async () => refuse(new Refusal('blocked_word')));
  await perform("Not sent, That contains a word that isn't allowed", 'Edit');
  expect(composer()).toHaveDisplayValue('Darn ladder');
  fireEvent.changeText(composer(), 'Dear ladder');
  fireEvent(composer(), 'submitEditing');
  const sent = await untilRow('river_fox, Dear ladder, now');
  expect(screen.getAllByLabelText(/^river_fox/)).toHaveLength(1);
  expect(sent.props.accessibilityActions.map(({ label }) => label)).not.toContain('Like');
  expect(server.messages()).toHaveLength(3);
});

test('return sends, unless the keyboard is on the screen', async () => {
  await openChat();
  expect(composer()).toHaveProp('submitBehavior', 'submit');
  await jest.mocked(useKeyboardState).withImplementation(
    (select) => select({ height: 300 }),
    async () => {
      fireEvent.changeText(composer(), 'Hi');
      expect(composer()).toHaveProp('submitBehavior', 'newline');
    },
  );
});

test('rows follow the server: hidden, anonymised, deleted, and blocked on another device', async () => {
  const { server, socket, rest, ladder, answer } = await openChat();
  await act(async () => server.revise(ladder.id, { status: 'hidden', text: null }));
  await untilRow('^jonas_b, Hidden pending review.$');

  rest.routes['GET /blocks'] = { blocks: [{ blockedId: JONAS.id, user: JONAS }] };
  await act(async () => socket.emit('blocks:changed'));
  await untilRow('in reply to Message from someone you blocked.');
  expect(screen.queryByLabelText(/jonas_b/)).toBeNull();

  await act(async () => server.revise(answer.id, { author: null, authorId: null }));
  await untilRow('^Deleted user, .*Try example.org');
  await act(async () => server.revise(answer.id, { status: 'deleted', text: null }));
  expect(await untilRow('^Message deleted.$')).toBeOnTheScreen();
});

test('in the background the member is away, and on return the times have moved on', async () => {
  const { socket, setAppState } = await openChat();
  const joins = socket.handlers.join.mock.calls.length;
  await setAppState('background');
  expect(socket.handlers.away).toHaveBeenCalledTimes(1);

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * MINUTE);
  await setAppState('active');
  later.mockRestore();
  expect(row('^jonas_b, Ladder\\?, 5 min ago')).toBeOnTheScreen();
  await waitFor(() => expect(socket.handlers.join).toHaveBeenCalledTimes(joins + 1));
});
