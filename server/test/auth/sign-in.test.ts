import { expect, test } from 'vitest';
import { serverForFile } from '../support/server';
import { signIn } from '../support/sign-in';

const server = await serverForFile();

test('a first sign-in makes an account in the page’s language, and the next finds it', async () => {
  const first = await signIn(server, ' Ana@Example.org ', { ui_locales: 'pt-BR de-AT' });
  expect((await first.get('/me')).body).toMatchObject({ username: null, language: 'de' });
  await first.patch('/me', { username: 'river_fox' });

  const again = await signIn(server, 'ana@example.org', { ui_locales: 'fr' });
  expect((await again.get('/me')).body).toMatchObject({ username: 'river_fox', language: 'de' });
  expect((await again.post('/auth/sign-out')).status).toBe(204);
  expect((await again.get('/me')).status).toBe(401);
});
