// The real server on a scratch database and a free port.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createServer, type ServerAdapters } from '../../src/app';
import { createLog } from '../../src/core/logging';
import type { Mail } from '../../src/core/mail';
import type { Settings } from '../../src/core/settings';
import { folderStore } from '../../src/features/images/folder-store';
import { createScratchDatabase } from '../../tools/local-postgres';
import { createTestClock } from './clock';
import { runJobs } from './jobs';
import { createMember, restClient } from './members';

export const TEST_SETTINGS = {
  PUBLIC_URL: 'http://127.0.0.1',
  SECRET: 'a secret that is only for these tests',
  CONTACT_EMAIL: 'operator@example.org',
  HOST: '127.0.0.1',
  PORT: 0,
};

interface Overrides {
  settings?: Partial<Settings>;
  adapters?: Partial<ServerAdapters>;
  encoding?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function startTestServer({ settings, adapters, encoding }: Overrides = {}) {
  const database = await createScratchDatabase(encoding);
  const clock = createTestClock();
  const mediaFolder = await mkdtemp(join(tmpdir(), 'hereabouts-media-'));
  const logLines: string[] = [];
  const mails: Mail[] = [];
  const server = await createServer(
    { ...TEST_SETTINGS, DATABASE_URL: database.url, ...settings },
    {
      clock,
      log: createLog({ write: (line) => void logLines.push(line) }),
      imageStore: folderStore(mediaFolder),
      mailer: { send: async (mail) => void mails.push(mail) },
      redirectUris: ['hereabouts://auth'],
      corsOrigins: [],
      ...adapters,
    },
  );
  const url = await server.listen();
  const { core } = server;

  return {
    ...server,
    url,
    clock,
    logLines,
    mediaFolder,
    mails,
    db: core.db,
    stranger: restClient(url),
    member: (user = {}) => createMember(core, url, user),
    runJobs: (...repeating: string[]) => runJobs(core, repeating),
    async close() {
      await server.close();
      await rm(mediaFolder, { recursive: true, force: true });
      await database.drop();
    },
  };
}

/** One server for a whole test file. */
export async function serverForFile(overrides?: Overrides): Promise<TestServer> {
  const server = await startTestServer(overrides);
  afterAll(() => server.close());
  return server;
}
