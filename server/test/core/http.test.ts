import { SECOND } from '@hereabouts/common';
import { sql } from 'kysely';
import { Client } from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { refusal } from '../support/refusal';
import { serverForFile } from '../support/server';

const server = await serverForFile();

test('health answers without a session, and no reply may be stored', async () => {
  const reply = await server.stranger.get('/health');
  expect(reply).toMatchObject({ status: 200, body: { status: 'ok' } });
  expect(reply.headers.get('cache-control')).toBe('no-store');
});

test('health says so when the database has frozen', async () => {
  let thaw;
  const frozen = new Promise((resolve) => (thaw = resolve));
  const query = vi.spyOn(Client.prototype, 'query').mockReturnValueOnce(frozen);
  onTestFinished(() => {
    query.mockRestore();
    thaw({ rows: [] });
  });

  const reply = server.stranger.get('/health');
  await expect.poll(() => query).toHaveBeenCalled();
  server.clock.advance(3 * SECOND);
  expect(await reply).toMatchObject(refusal(503, 'unavailable'));
});

test.each([
  ['/nowhere/u33d9k', 404, 'not_found'],
  ['/health/u33d9k%zz', 400, 'invalid_request'],
])('%s is refused without repeating or logging the address', async (path, status, code) => {
  const reply = await server.stranger.get(path);
  expect(reply).toMatchObject({ status, body: { error: { code } } });
  expect(reply.bytes.toString() + server.logLines.join()).not.toContain('u33d9k');
});

test('a write that a sign-out overtakes is refused, and is no fault of the server', async () => {
  const ana = await server.member();
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  const { reply } = await server.db.transaction().execute(async (signOut) => {
    await signOut.deleteFrom('sessions').where('userId', '=', ana.id).execute();
    const reply = ana.post('/device-tokens', { token: 'phone', platform: 'ios' });
    await expect.poll(async () => (await waiting.execute(server.db)).rows).toHaveLength(1);
    return { reply };
  });
  expect(await reply).toMatchObject(refusal(404, 'not_found'));
});
