// The dev server on a scratch database and a free port.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDevServer } from '@hereabouts/dev/server/dev-server';
import { createStandIns } from '@hereabouts/dev/server/stand-ins';
import { createLog } from '@hereabouts/server/core/logging';
import { createScratchDatabase } from '@hereabouts/server/tools/local-postgres';
import { createRunningClock } from './clock';

const SETTINGS = {
  PUBLIC_URL: 'http://127.0.0.1',
  SECRET: 'a secret that is only for these tests',
  CONTACT_EMAIL: 'operator@example.org',
  HOST: '127.0.0.1',
};

/** For `route.fulfill`. */
export const SERVER_FAILURE = { status: 500, json: { error: { code: 'internal' } } };

export type TestServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer(appUrl: string) {
  const database = await createScratchDatabase();
  const dataFolder = await mkdtemp(join(tmpdir(), 'hereabouts-'));
  const standIns = createStandIns({ dataFolder });
  const clock = createRunningClock();
  const logLines: string[] = [];
  const log = createLog({ write: (line) => void logLines.push(line) });

  async function launch(port: number) {
    const server = await createDevServer(
      { ...SETTINGS, DATABASE_URL: database.url, PORT: port },
      { standIns, clock, log, appOrigins: [appUrl] },
    );
    await server.core.jobs.start();
    return { ...server, url: await server.listen() };
  }
  let running = await launch(0);
  const { url } = running;

  async function stop() {
    const closing = running?.close();
    // A browser keeps spare connections open, which a polite close would wait for.
    running?.http.server.closeAllConnections();
    running = undefined;
    await closing;
  }

  return {
    url,
    appUrl,
    databaseUrl: database.url,
    dataFolder,
    standIns,
    inbox: standIns.mailer,
    clock,
    logLines,
    /** What `createServer` returned. */
    get app() {
      return running;
    },
    get db() {
      return running.core.db;
    },
    stop,
    async start() {
      running = await launch(Number(new URL(url).port));
    },
    async dispose() {
      await stop();
      await Promise.all([database.drop(), rm(dataFolder, { recursive: true })]);
    },
  };
}
