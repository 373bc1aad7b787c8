// The real server with stand-ins handed in, as `npm run dev` and the browser tests run it.
import { APP_REDIRECT_URI, Refusal } from '@hereabouts/common';
import { createServer, type ServerAdapters } from '@hereabouts/server/app';
import type { Http } from '@hereabouts/server/core/http/http';
import type { Settings } from '@hereabouts/server/core/settings';
import { RETURN_PATH } from '../ports';
import { pushRoutes } from './pushes';
import { devRoutes } from './routes';
import type { StandIns } from './stand-ins';

interface Options extends Pick<ServerAdapters, 'clock' | 'log'> {
  standIns: StandIns;
  /** Where the dev app is served from. */
  appOrigins: string[];
}

export async function createDevServer(
  settings: Settings,
  { standIns, appOrigins, clock, log }: Options,
) {
  const server = await createServer(settings, {
    ...standIns,
    clock,
    log,
    corsOrigins: appOrigins,
    redirectUris: [APP_REDIRECT_URI, ...appOrigins.flatMap(returnAddresses)],
  });

  await server.http.register(
    (dev: Http, _options, done) => {
      admitOnly(dev, appOrigins);
      devRoutes(dev, standIns);
      pushRoutes(dev, server.core, standIns.pushSender);
      done();
    },
    { prefix: '/dev' },
  );
  return server;
}

/** A browser's, and Expo Go's. */
function returnAddresses(origin: string): string[] {
  return [origin + RETURN_PATH, `exp://${new URL(origin).host}/--/auth`];
}

// The inbox opens every account. Other sites are kept out, also one whose name points here.
function admitOnly(dev: Http, appOrigins: string[]): void {
  const ownHosts = appOrigins.map((origin) => new URL(origin).hostname);

  dev.addHook('onRoute', (route) => {
    route.config = { access: 'public' };
  });
  dev.addHook('onRequest', ({ hostname, headers: { origin } }, _reply, done) => {
    const known = ownHosts.includes(hostname) && (!origin || appOrigins.includes(origin));
    done(known ? undefined : new Refusal('not_found'));
  });
}
