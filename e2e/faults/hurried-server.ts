// The real server, on a clock so fast that its rate limits let a whole day's talk through.
import { createServer } from '@hereabouts/server/app';
import { systemClock } from '@hereabouts/server/core/clock';
import { createLog } from '@hereabouts/server/core/logging';
import { createStandIns } from '@hereabouts/dev/server/stand-ins';
import { RELEASE_SETTINGS } from '@hereabouts/server/tools/server-process';

const SPEED = 2000;

const started = Date.now();
const server = await createServer(
  { ...RELEASE_SETTINGS, ...process.env, PORT: Number(process.env.PORT) },
  {
    ...createStandIns({ dataFolder: process.env.DATA_FOLDER }),
    clock: { ...systemClock, now: () => new Date(started + SPEED * (Date.now() - started)) },
    log: createLog(),
    redirectUris: [],
    corsOrigins: [],
  },
);
await server.listen();
console.log('Listening');
