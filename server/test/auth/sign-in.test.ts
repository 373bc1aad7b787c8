import { DAY, MINUTE } from '@hereabouts/common';
import { expect, test } from 'vitest';
import { dumpDatabase } from '../support/dump';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';
import { authorize, lastCode, openSignIn, signIn, submit } from '../support/sign-in';
import { connect } from '../support/sockets';

const WEB_APP = 'http://192.168.1.20:8081/auth';
const server = await serverForFile({ adapters: { redirectUris: ['hereabouts://auth', WEB_APP] } });
const trade = (fields: object) => server.stranger.post('/auth/token', fields);

test('a first sign-in makes an account in the page’s language, and the next finds it', async () => {
  const first = await signIn(server, ' Ana@Example.org ', { ui_locales: 'pt-BR de-AT' });
  expect(server.mails.at(-1)).toMatchObject({
    to: 'ana@example.org',
    subject: expect.stringContaining('Anmeldecode'),
  });
  expect((await first.get('/me')).body).toMatchObject({ username: null, language: 'de' });

  const again = await signIn(server, 'ana@example.org', { ui_locales: 'fr' });
  expect((await again.get('/me')).body).toMatchObject({ id: first.id, language: 'de' });
});

test('a known and an unknown address get the same page and the same mail', async () => {
  await signIn(server, 'known@example.org');
  const { page } = await openSignIn(server);
  async function answerTo(email: string) {
    const { status, body } = await submit(server, page, { email });
    const mail = JSON.stringify(server.mails.at(-1)).replaceAll(lastCode(server), '');
    return [status, body.replace(/name="ticket" value="[^"]+"/, ''), mail]
      .join()
      .replaceAll(email, '');
  }
  expect(await answerTo('known@example.org')).toBe(await answerTo('nobody@example.org'));
});

test.each([
  ['hereabouts://auth', 'hereabouts:'],
  [WEB_APP, 'http://192.168.1.20:8081'],
])('the forms may lead back to %s, with the state untouched', async (uri, source) => {
  const state = '"><b>&ü =';
  const { page } = await openSignIn(server, { redirect_uri: uri, state, login_hint: state });
  expect(page.body).not.toContain('<b>');

  const codePage = await submit(server, page, { email: 'back@example.org' });
  expect(codePage.headers.get('content-security-policy')).toContain(`form-action 'self' ${source}`);
  expect(codePage.headers.get('content-security-policy')).not.toContain('upgrade-insecure');
  expect(codePage.headers.get('cross-origin-opener-policy')).toBeNull();
  expect(codePage.headers.get('set-cookie')).toBeNull();

  const back = (await submit(server, codePage, { code: lastCode(server) })).headers.get('location');
  expect(back.split('?')[0]).toBe(uri);
  expect(new URL(back).searchParams.get('state')).toBe(state);
});

test.each([
  { redirect_uri: 'hereabouts://auth/' },
  { redirect_uri: 'hereabouts://auth.example.org' },
  { client_id: 'another' },
  { response_type: 'token' },
  { code_challenge: '' },
  { code_challenge_method: 'plain' },
])('%o gets an explanation and no redirect, at the first step and at the last', async (wrong) => {
  const explained = { status: 400, body: expect.stringContaining('This link doesn’t work') };
  expect((await openSignIn(server, wrong)).page).toMatchObject(explained);

  const { page } = await openSignIn(server);
  const codePage = await submit(server, page, { email: `${server.mails.length}@example.org` });
  expect(await submit(server, codePage, { code: lastCode(server), ...wrong })).toMatchObject(
    explained,
  );
});

test('an authorization code is traded once, as a form or as JSON', async () => {
  const fields = await authorize(server, 'once@example.org');
  const replies = await Promise.all([trade(fields), trade(fields), trade(fields)]);
  expect(replies.map(({ body }) => body.token_type ?? body.error.code).sort()).toEqual([
    'Bearer',
    'invalid_grant',
    'invalid_grant',
  ]);
});

test.each([{ code_verifier: 'x'.repeat(43) }, { redirect_uri: WEB_APP }])(
  'trading with a wrong %o spoils the authorization code',
  async (wrong) => {
    const fields = await authorize(server, 'pkce@example.org');
    expect(await trade({ ...fields, ...wrong })).toMatchObject(refusal(400, 'invalid_grant'));
    expect(await trade(fields)).toMatchObject(refusal(400, 'invalid_grant'));
  },
);

test('an authorization code expires', async () => {
  const fields = await authorize(server, 'late@example.org');
  server.clock.advance(2 * MINUTE);
  expect(await trade(fields)).toMatchObject(refusal(400, 'invalid_grant'));
});

test('signing out, or signing out other devices, ends those sessions and their sockets', async () => {
  const phone = await server.member();
  const tablet = await phone.anotherDevice();
  const [phoneLink, tabletLink] = [await connect(phone), await connect(tablet)];

  expect((await phone.delete('/me/sessions')).status).toBe(204);
  await expect.poll(() => tabletLink.socket.connected).toBe(false);
  expect(await tablet.get('/me')).toMatchObject(refusal(401, 'unauthorized'));
  expect(await phoneLink.call('leave')).toEqual({ ok: true });

  // A phone names a content type even when it sends no body.
  expect((await phone.post('/auth/sign-out', new URLSearchParams())).status).toBe(204);
  await expect.poll(() => phoneLink.socket.connected).toBe(false);
  expect(await phone.get('/me')).toMatchObject(refusal(401, 'unauthorized'));
});

test('a session lives on while it is used, and dies after 90 unused days', async () => {
  const member = await server.member();
  const statuses = [];
  for (const days of [89, 89, 90]) {
    server.clock.advance(days * DAY);
    statuses.push((await member.get('/me')).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test('no address, IP, code or token is stored or logged, and what has expired is swept', async () => {
  const { token } = await signIn(server, 'secret.person@example.org');
  const { code: grant } = await authorize(server, 'secret.person@example.org');
  await submit(server, (await openSignIn(server)).page, { email: 'secret.person@example.org' });

  const kept = (await dumpDatabase(server.db)) + server.logLines.join();
  for (const secret of ['secret.person', '127.0.0.1', `"${lastCode(server)}"`, grant, token]) {
    expect(kept).not.toContain(secret);
  }

  const tables = ['emailCodes', 'codeCounters', 'grants', 'sessions'] as const;
  async function tablesInUseAfterSweep() {
    await server.runJobs('sweep-sign-ins');
    const rows = await Promise.all(tables.map((table) => server.db.selectFrom(table).execute()));
    return tables.filter((_, index) => rows[index].length > 0);
  }
  expect(await tablesInUseAfterSweep()).toEqual(tables);
  server.clock.advance(DAY);
  expect(await tablesInUseAfterSweep()).toEqual(['sessions']);
  server.clock.advance(89 * DAY);
  expect(await tablesInUseAfterSweep()).toEqual([]);
});
