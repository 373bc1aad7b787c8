import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { memoryFavorites } from '../../support/memoryFavorites';
import { createPhone, tap } from '../../support/phone';

const OUTAGE = "Can't reach the server. Check your connection and try again.";
const press = async (label: string | RegExp) => tap(await screen.findByLabelText(label));

test('the tab adds up the unread, stops at 99+, and follows a block', async () => {
  const phone = createPhone({
    routes: memoryFavorites(
      { geohash: 'u1x0', unreadCount: 100 },
      { geohash: 'u38', unreadCount: 2 },
    ),
  });
  phone.launch();
  await press('Favourites, 99+ unread');
  expect(await screen.findByLabelText('City u1x0, ~39 km, 99+ unread')).toBeOnTheScreen();

  Object.assign(
    phone.rest.routes,
    memoryFavorites({ geohash: 'u1x0', unreadCount: 5 }, { geohash: 'u38', unreadCount: 2 }),
  );
  await act(async () => phone.socket.emit('blocks:changed'));
  expect(await screen.findByLabelText('Favourites, 7 unread')).toBeOnTheScreen();
});

test('the star answers each tap at once, and the server hears them in order', async () => {
  const routes = memoryFavorites();
  let answer: () => void;
  const answering = new Promise<void>((resolve) => (answer = resolve));
  const phone = createPhone({
    routes: {
      ...routes,
      'POST /favorites': (request) => answering.then(() => routes['POST /favorites'](request)),
    },
  });
  phone.launch();
  await press('Add to favourites');
  await press('Remove from favourites');
  await screen.findByLabelText('Add to favourites');

  await act(async () => answer());
  const edits = () =>
    phone.rest.requests
      .map(({ route }) => route)
      .filter((route) => /^(POST|DELETE) \/fav/.test(route));
  await waitFor(() => expect(edits()).toEqual(['POST /favorites', 'DELETE /favorites/u33d9k']));
  expect(screen.getByText('Removed from favourites.')).toBeOnTheScreen();
});

test('an edit that the server does not take is put back, and a typed label is kept', async () => {
  const phone = createPhone({
    routes: {
      'GET /favorites': memoryFavorites({ geohash: 'u1x0', label: 'Hamburg' })['GET /favorites'],
    },
  });
  phone.launch();
  await press('Favourites');
  await press('Notifications for Hamburg');
  await screen.findByText(OUTAGE);
  await waitFor(() => expect(screen.getByLabelText('Notifications for Hamburg')).toBeChecked());

  fireEvent.press(screen.getByText('Edit'));
  await press('Delete Hamburg');
  await screen.findByText(OUTAGE);

  await press('Rename Hamburg');
  fireEvent.changeText(await screen.findByLabelText('Label'), 'Home port');
  fireEvent.press(screen.getByText('Save'));
  await waitFor(() => expect(screen.getByLabelText('Label')).toHaveProp('aria-invalid', true));
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Home port');
});
