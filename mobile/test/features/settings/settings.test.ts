import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPhone, ME } from '../../support/phone';

async function press(...texts: string[]) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}

test('a language chosen offline holds, survives a restart, and then reaches the account', async () => {
  const account = { ...ME };
  const phone = createPhone({
    routes: {
      'GET /me': () => ({ ...account }),
      'PATCH /me': ({ body }) => Object.assign(account, body),
    },
  });
  const setReachable = (reachable: boolean) =>
    act(async () => phone.socket.setReachable(reachable));
  phone.launch();
  await press('Settings');
  await setReachable(false);

  await press('Language', 'Español');
  await screen.findByText('Apariencia');
  screen.unmount();
  phone.launch();
  await screen.findByText('Ajustes');
  expect(account.language).toBe('en');

  await setReachable(true);
  await waitFor(() =>
    expect(phone.stored.get('session/unsent-appearance')).not.toContain('language'),
  );
  expect(account.language).toBe('es');

  // Another device has the last word again.
  account.language = 'fr';
  await setReachable(false);
  await setReachable(true);
  expect(await screen.findByText('Réglages')).toBeOnTheScreen();
});

test('automatic deletion asks first, and never shows as on when the server did not take it', async () => {
  const phone = createPhone({ routes: { 'GET /me/areas': { areas: [] } } });
  phone.launch();
  await press('Settings', 'Your data', 'Your posts', 'Automatic deletion', 'After 7 days');
  await screen.findByText('Delete older posts too?');
  const changes = () => phone.rest.requests.filter(({ route }) => route === 'PATCH /me');
  expect(changes()).toEqual([]);

  delete phone.rest.routes['GET /me'];
  await press('Turn on');

  await screen.findByText(/^Can't reach the server/);
  expect(changes()).toMatchObject([{ body: { postLifetimeDays: 7 } }]);
  expect(await screen.findByRole('button', { name: /Never/ })).toBeOnTheScreen();
});
