// On Android, the sign-in pages stay open behind the app while the member fetches their code.
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { createSignInPages } from '../../src/services/signIn';

jest.mock('expo-web-browser');
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async ({ code }) => ({ accessToken: `token for ${code}` })),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (_algorithm, verifier) => `digestOf${verifier}`,
}));

async function leftOpen() {
  const listeners = new Set();
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const late = [];
  const pages = createSignInPages(
    { serverUrl: 'https://hereabouts.example', redirectUri: 'hereabouts://auth' },
    (token) => late.push(token),
  );
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  expect(await pages.open('en')).toBeNull();

  const asked = new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
  return {
    pages,
    late,
    challenge: asked.get('code_challenge'),
    answer: `hereabouts://auth?code=right&state=${asked.get('state')}`,
    arrive: (url: string) => listeners.forEach((listener) => listener({ url })),
  };
}

test('pages finished later sign the member in, once, and no other link does', async () => {
  const { late, challenge, answer, arrive } = await leftOpen();

  arrive('hereabouts://area/u33d9k');
  arrive('hereabouts://auth?code=foreign&state=other');
  arrive(answer);
  arrive(answer);

  expect(await Promise.all(late)).toEqual(['token for right']);
  const [{ extraParams }] = exchangeCodeAsync.mock.lastCall;
  expect(`digestOf${extraParams.code_verifier}`).toBe(challenge);
});

test('opening the pages again takes the answer of the ones still open', async () => {
  const { pages, late, answer, arrive } = await leftOpen();
  openAuthSessionAsync.mockImplementation(async () => {
    arrive(answer);
    return { type: 'success', url: answer };
  });

  expect(await pages.open('en')).toBe('token for right');
  expect(late).toEqual([]);
  await expect(pages.open('en')).rejects.toMatchObject({ code: 'invalid_grant' });
});
