import { expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../../src/core/clock';
import { openCore } from '../../src/core/core';
import { createLog } from '../../src/core/logging';
import { createScratchDatabase } from '../../tools/local-postgres';
import { startTestServer, TEST_SETTINGS } from '../support/server';
import { freshRoom, postAs } from '../support/sockets';

async function newDatabase(encoding?: string) {
  const database = await createScratchDatabase(encoding);
  onTestFinished(database.drop);
  return {
    open: (SECRET = TEST_SETTINGS.SECRET) =>
      openCore(
        { ...TEST_SETTINGS, DATABASE_URL: database.url, SECRET },
        systemClock,
        createLog({ write() {} }),
      ),
  };
}

test('processes may migrate a new database together, but only with its SECRET', async () => {
  const { open } = await newDatabase();

  const cores = await Promise.all([open(), open(), open()]);
  await Promise.all(cores.map((core) => core.close()));

  await expect(open('another secret, as long as the first')).rejects.toThrow(
    'SECRET is not the one',
  );
});

test('a database that cannot hold every script is refused', async () => {
  const { open } = await newDatabase('LATIN1');
  await expect(open()).rejects.toThrow('must be UTF8, not LATIN1');
});

test('a database made with no locale keeps and quotes any text whole', async () => {
  const server = await startTestServer({ encoding: 'SQL_ASCII' });
  onTestFinished(server.close);
  const [ana, room, text] = [await server.member(), freshRoom(), `é${'🦊'.repeat(139)}`];

  const { id } = await postAs(ana, room, text);
  expect((await postAs(ana, room, 'Cute', { replyToId: id })).replyTo.text).toBe(text);
});
