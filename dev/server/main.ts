// `npm run dev`: the dev server with its sample data, then the dev app.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs, styleText } from 'node:util';
import { systemClock } from '@hereabouts/server/core/clock';
import { createLog } from '@hereabouts/server/core/logging';
import { StartupError } from '@hereabouts/server/core/settings';
import { renderUnicodeCompact } from 'uqr';
import { APP_PORT, SERVER_PORT } from '../ports';
import { openDevData, seedOnce } from './dev-data';
import { createDevServer } from './dev-server';
import { startMetro } from './metro';
import { createStandIns } from './stand-ins';

const LOOPBACK = '127.0.0.1';

try {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, fresh: { type: 'boolean', default: false } },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());
  await Promise.all([SERVER_PORT, APP_PORT].map(requireFreePort));
  const lanAddress = flags.lan ? findLanAddress() : undefined;

  await startServer(lanAddress, flags.fresh);
  console.log('Bundling the app. The first time takes about a minute…');
  await startMetro(lanAddress);
  printDirections(lanAddress);
} catch (failure) {
  console.error(failure instanceof StartupError ? failure.message : failure);
  process.exit(1);
}

async function startServer(lanAddress: string | undefined, fresh: boolean): Promise<void> {
  const { secret, databaseUrl, dataFolder } = await openDevData(fresh);
  const hosts = [LOOPBACK, 'localhost', ...(lanAddress ? [lanAddress] : [])];
  const server = await createDevServer(
    {
      DATABASE_URL: databaseUrl,
      SECRET: secret,
      PUBLIC_URL: `http://${lanAddress ?? LOOPBACK}:${SERVER_PORT}`,
      CONTACT_EMAIL: 'operator@example.org',
      HOST: lanAddress ? '0.0.0.0' : LOOPBACK,
      PORT: SERVER_PORT,
    },
    {
      clock: systemClock,
      log: createLog().child({}, { level: 'warn' }),
      appOrigins: hosts.map((host) => `http://${host}:${APP_PORT}`),
      standIns: createStandIns({
        dataFolder,
        onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
      }),
    },
  );
  await seedOnce(server);
  await server.core.jobs.start();
  await server.listen();
}

function findLanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  const address = process.env.LAN_ADDRESS ?? found?.address;
  if (!address) throw new StartupError('This computer is on no network that a phone could reach.');
  return address;
}

async function requireFreePort(port: number): Promise<void> {
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(() => {
    throw new StartupError(`Port ${port} is in use. Is \`npm run dev\` already running?`);
  });
  await once(probe.close(), 'close');
}

function printDirections(lanAddress: string | undefined): void {
  console.log(`
  Hereabouts is running. Open ${styleText('bold', `http://${LOOPBACK}:${APP_PORT}`)}

  Pick a test login in the dev panel, or sign in with any address: codes appear there and here.
  The server is at http://${LOOPBACK}:${SERVER_PORT}. Ctrl-C stops everything.
  To start over with new sample data: npm run dev -- --fresh
`);
  if (!lanAddress) return;
  const link = `exp://${lanAddress}:${APP_PORT}`;
  console.log(`${renderUnicodeCompact(link)}

  On a phone, open ${link} in Expo Go.
  Anyone on this network can now read the dev inbox, and so sign in as anyone.
`);
}
