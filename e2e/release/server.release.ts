import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createScratchDatabase } from '@hereabouts/server/tools/local-postgres';
import { startRelease } from '@hereabouts/server/tools/server-process';
import { build } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../support/expo';
import { ownSources, strays } from './sources';

const DIST = join(ROOT, 'server/dist');

test('the server build holds nothing from dev/, the tests or the tools', () => {
  const sourceMaps = readdirSync(DIST)
    .filter((name) => name.endsWith('.map'))
    .map((name) => join(DIST, name));
  expect(sourceMaps.flatMap(ownSources)).toContain('server/src/main.ts');
  expect(sourceMaps.flatMap(strays)).toEqual([]);
});

test('the same check catches a stand-in and a test helper planted in the entry', async () => {
  const outfile = join(ROOT, 'e2e/.cache/planted.js');
  const contents = `
    import './server/src/main';
    export * from './dev/server/inbox';
    export * from './server/test/support/clock';`;
  await build({
    stdin: { contents, resolveDir: ROOT },
    outfile,
    bundle: true,
    packages: 'external',
    format: 'esm',
    sourcemap: true,
  });
  expect(strays(`${outfile}.map`)).toEqual(['dev/server/inbox.ts', 'server/test/support/clock.ts']);
});

test('with no settings, it stops and names each one that is missing', () => {
  const { status, stderr } = spawnSync(process.execPath, [join(DIST, 'main.js')], {
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr.match(/\b[A-Z][A-Z\d_]+\b/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SECRET',
    'CONTACT_EMAIL',
    'SMTP_URL',
    'MAIL_FROM',
    'MEDIA_DIR',
    'S3_URL',
  ]);
});

test('with settings, it starts on an empty database and has none of the dev server’s ways in', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const server = await startRelease({ DATABASE_URL: database.url });
  onTestFinished(async () => void (await server.stop()));

  const statusOf = async (path: string, method = 'GET') =>
    (await fetch(server.url + path, { method })).status;
  const signInReturningTo = (redirect_uri: string) =>
    statusOf(
      `/auth/authorize?${new URLSearchParams({
        client_id: 'hereabouts',
        code_challenge: 'A'.repeat(43),
        code_challenge_method: 'S256',
        redirect_uri,
      })}`,
    );

  const health = await fetch(`${server.url}/health`, {
    headers: { origin: 'http://127.0.0.1:8081' },
  });
  expect(health.status).toBe(200);
  expect(health.headers.get('access-control-allow-origin')).toBeNull();
  expect(await statusOf('/dev/inbox')).toBe(404);
  expect(await statusOf('/dev/logins', 'POST')).toBe(404);
  expect(await signInReturningTo('hereabouts://auth')).toBe(200);
  expect(await signInReturningTo('http://127.0.0.1:8081/signed-in')).toBe(400);
  expect(await server.stop()).toBe(0);
});
