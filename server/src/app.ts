// Puts the features together around the adapters that an entry point hands in.
import type { Clock } from './core/clock';
import { openCore } from './core/core';
import { healthRoute } from './core/http/health';
import { createHttp } from './core/http/http';
import type { Log } from './core/logging';
import type { Settings } from './core/settings';
import { guardRoutes } from './features/auth/guard';

export interface ServerAdapters {
  clock: Clock;
  log: Log;
  /** The exact addresses that sign-in may return to. */
  redirectUris: string[];
  corsOrigins: string[];
}

export type Server = Awaited<ReturnType<typeof createServer>>;

export async function createServer(settings: Settings, adapters: ServerAdapters) {
  const core = await openCore(settings, adapters.clock, adapters.log);
  const { http } = await createHttp(core, adapters.corsOrigins);

  guardRoutes(http, core);
  healthRoute(http, core);

  return {
    core,
    http,
    /** Starts answering, and returns the address. Background work starts with `core.jobs.start`. */
    listen: (): Promise<string> => http.listen({ host: settings.HOST, port: settings.PORT }),
    async close(): Promise<void> {
      await http.close();
      await core.close();
    },
  };
}
