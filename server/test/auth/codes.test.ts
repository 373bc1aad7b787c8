import { DAY, MINUTE } from '@hereabouts/common';
import { beforeEach, expect, test } from 'vitest';
import { parseAddress } from '../../src/features/auth/addresses';
import { serverForFile } from '../support/server';
import { lastCode, openSignIn, submit } from '../support/sign-in';

const server = await serverForFile();
const { page: emailPage } = await openSignIn(server);

// Each test starts with fresh allowances.
beforeEach(() => server.clock.advance(DAY));

const says = (status: number, text: string) => ({ status, body: expect.stringContaining(text) });
const WRONG = says(400, 'isn’t right');
const DEAD = says(400, 'Ask for a new one');
const ACCEPTED = { status: 303 };

async function askForCode(email = 'ana@example.org') {
  const page = await submit(server, emailPage, { email });
  const code = lastCode(server);
  const wrongCode = code === '000000' ? '000001' : '000000';
  return { page, code, wrongCode, enter: (typed: string) => submit(server, page, { code: typed }) };
}

test.each([
  [' Ana@Example.org ', 'ana@example.org'],
  ['\u202aana@example.org\u202c\u00a0', 'ana@example.org'],
  ['ａｎａ＠example.org', 'ana@example.org'],
  ["o'neil+chat@example.org", "o'neil+chat@example.org"],
  ['Jürgen@Bücher.example', 'jürgen@xn--bcher-kva.example'],
  ['', null],
  ['ana@example', null],
  ['ana@example..org', null],
  ['ana@example.org, ben@example.org', null],
  ['ben,ana@example.org', null],
  ['ana@example.org\r\nBcc: ben@example.org', null],
  [`ana@${'long.'.repeat(50)}org`, null],
])('the address %j is read as %j', (typed, address) => {
  expect(parseAddress(typed)).toBe(address);
});

test('a mistyped address is explained and stays in its field', async () => {
  const reply = await submit(server, emailPage, { email: 'ana.example.org' });
  expect(reply).toMatchObject(says(400, 'Enter an address like'));
  expect(reply.body).toContain('value="ana.example.org"');
});

test('a code works pasted with spaces, and only once', async () => {
  const { code, enter } = await askForCode();
  expect(await enter(` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`)).toMatchObject(ACCEPTED);
  expect(await enter(code)).toMatchObject(DEAD);
});

test('a code survives four wrong tries, and a slip in its length costs none', async () => {
  const { code, wrongCode, enter } = await askForCode();
  for (let tries = 0; tries < 4; tries++) expect(await enter(wrongCode)).toMatchObject(WRONG);
  expect(await enter('123')).toMatchObject(says(400, 'Enter the 6 digits'));
  expect(await enter(code)).toMatchObject(ACCEPTED);
});

test('the fifth wrong try kills a code, also when guesses arrive together', async () => {
  const { code, wrongCode, enter } = await askForCode();
  const replies = await Promise.all(Array.from({ length: 12 }, () => enter(wrongCode)));
  expect(replies.filter(({ body }) => body.includes('isn’t right'))).toHaveLength(4);
  expect(await enter(code)).toMatchObject(DEAD);
});

test('a code dies after ten minutes', async () => {
  const [prompt, late] = [await askForCode(), await askForCode()];
  server.clock.advance(10 * MINUTE - 1);
  expect(await prompt.enter(prompt.code)).toMatchObject(ACCEPTED);
  server.clock.advance(1);
  expect(await late.enter(late.code)).toMatchObject(DEAD);
});

test('a sign-in code cannot delete an account', async () => {
  const { page, code } = await askForCode();
  expect(await submit(server, page, { code }, '/delete-account/code')).toMatchObject(DEAD);
});

test('a code can be sent again without retyping the address', async () => {
  const { page } = await askForCode('again@example.org');
  const resent = await submit(server, page, { code: '' }, '/auth/authorize');
  expect(resent).toMatchObject(says(200, 'We sent a new code'));
  expect(server.mails.filter(({ to }) => to === 'again@example.org')).toHaveLength(2);
  expect(await submit(server, resent, { code: lastCode(server) })).toMatchObject(ACCEPTED);
});
