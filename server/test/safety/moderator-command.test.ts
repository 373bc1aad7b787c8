import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const CLI = join(import.meta.dirname, '../../src/cli.ts');

const run = (...words: string[]) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', CLI, ...words], {
    env: { ...process.env, DATABASE_URL: server.core.settings.DATABASE_URL },
  });

test('the operator appoints and removes a moderator while the server runs', async () => {
  const member = await server.member({ username: 'Grey_Heron' });
  const review = async () => (await member.get('/moderation/reports')).status;

  await run('moderator', 'add', 'grey_heron');
  expect(await review()).toBe(200);
  expect((await run('moderator', 'list')).stdout).toBe('Grey_Heron\n');

  await run('moderator', 'remove', 'GREY_HERON');
  expect(await review()).toBe(403);
  await expect(run('moderator', 'add', 'nobody')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No member is called nobody.'),
  });
});
