import { DAY, HOUR, MINUTE } from '@hereabouts/common';
import { beforeEach, expect, test } from 'vitest';
import { serverForFile } from '../support/server';
import { fieldsOf, lastCode, openSignIn } from '../support/sign-in';

const server = await serverForFile();
const { page: emailPage } = await openSignIn(server);
const [HOME, STRANGER] = ['192.0.2.1', '198.51.100.1'];

// Each test starts at midnight, with fresh allowances.
beforeEach(() => server.clock.advance(DAY - (server.clock.now().getTime() % DAY)));

const submitFrom = (remoteAddress: string, url: string, fields: URLSearchParams) =>
  server.http.inject({ method: 'POST', url, remoteAddress, body: Object.fromEntries(fields) });
const askFrom = (ip: string, email = 'ana@example.org') =>
  submitFrom(ip, '/auth/authorize', fieldsOf(emailPage, { email }));

/** Asks once from each, and returns how many codes that brought. */
async function mailedFor(ips: string[]) {
  const before = server.mails.length;
  for (const ip of ips) await askFrom(ip);
  return server.mails.length - before;
}

async function mailedInThreeQuarters(ips: string[]) {
  const mailed = [];
  for (let quarter = 0; quarter < 3; quarter++) {
    server.clock.advance(15 * MINUTE);
    mailed.push(await mailedFor(ips));
  }
  return mailed;
}

async function signsInFrom(ip: string) {
  const fields = fieldsOf(await askFrom(ip), { code: lastCode(server) });
  return (await submitFrom(ip, '/auth/authorize/code', fields)).statusCode === 303;
}

test('one network gets five codes for an address in a quarter of an hour, and eight in a day', async () => {
  expect(await mailedInThreeQuarters(Array(6).fill(HOME))).toEqual([5, 3, 0]);
  expect(await askFrom(HOME, 'ANA@example.org')).toMatchObject({
    statusCode: 429,
    body: expect.stringContaining('Too many codes'),
  });
  expect((await askFrom(HOME, 'ben@example.org')).statusCode).toBe(200);
});

test('all networks together get twelve in a quarter of an hour, and twenty in a day', async () => {
  const networks = Array.from({ length: 13 }, (_, index) => `203.0.113.${index}`);
  expect(await mailedInThreeQuarters(networks)).toEqual([12, 8, 0]);
});

test('a stranger with an IPv4 address and a whole IPv6 /48 cannot lock the owner out', async () => {
  const tries = Array.from({ length: 13 }, (_, index) => [STRANGER, `2001:db8:1:${index}::1`]);
  expect(await mailedInThreeQuarters(tries.flat())).toEqual([10, 6, 0]);
  expect(await signsInFrom(HOME)).toBe(true);
});

test('signing in again and again is not throttled, and wins a stranger no more codes', async () => {
  await mailedFor(Array(5).fill(STRANGER));
  for (let times = 0; times < 9; times++) expect(await signsInFrom(HOME)).toBe(true);
  expect(await mailedFor([STRANGER])).toBe(0);
});

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.2'],
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', '2001:db8:0:2::1'],
])('%s shares 300 codes an hour with %s, but not with %s', async (ip, sameNetwork, another) => {
  const statusFor = async (from: string) =>
    (await askFrom(from, `${crypto.randomUUID()}@example.org`)).statusCode;
  await statusFor(ip);
  await server.db.updateTable('codeCounters').set({ codes: 299 }).execute();

  expect([await statusFor(ip), await statusFor(sameNetwork), await statusFor(another)]).toEqual([
    200, 429, 200,
  ]);
  server.clock.advance(HOUR);
  expect(await statusFor(ip)).toBe(200);
});
