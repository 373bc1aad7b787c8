import { expect, test } from 'vitest';
import { serverForFile } from '../support/server';

const server = await serverForFile();

test('health answers without a session, and no reply may be stored', async () => {
  const reply = await server.stranger.get('/health');
  expect(reply).toMatchObject({ status: 200, body: { status: 'ok' } });
  expect(reply.headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['/nowhere/u33d9k', 404, 'not_found'],
  ['/health/u33d9k%zz', 400, 'invalid_request'],
])('%s is refused without repeating or logging the address', async (path, status, code) => {
  const reply = await server.stranger.get(path);
  expect(reply).toMatchObject({ status, body: { error: { code } } });
  expect(reply.bytes.toString() + server.logLines.join()).not.toContain('u33d9k');
});
