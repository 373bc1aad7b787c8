// Puts the features together around the adapters that an entry point hands in.
import type { Clock } from './core/clock';
import { openCore, type Core } from './core/core';
import { healthRoute } from './core/http/health';
import { createHttp, type Http } from './core/http/http';
import { describeApi } from './core/http/openapi';
import { limitRequests } from './core/http/request-limit';
import type { Log } from './core/logging';
import type { Mailer } from './core/mail';
import type { Settings } from './core/settings';
import { aboutRoute } from './features/about/routes';
import { keepFoldingActivity } from './features/activity/rollup';
import { activityRoute } from './features/activity/routes';
import { guardRoutes } from './features/auth/guard';
import { sessionRoutes } from './features/auth/routes';
import { signInPages } from './features/auth/sign-in-pages';
import { sweepSignIns } from './features/auth/sweep';
import { finishDeletions } from './features/deletion/deletion';
import { deletionPages } from './features/deletion/deletion-pages';
import { deletionRoute } from './features/deletion/routes';
import { favoriteRoutes } from './features/favorites/routes';
import { removeUnusedImages } from './features/images/removal';
import { imageRoutes } from './features/images/routes';
import type { ImageStore } from './features/images/store';
import { legalPages } from './features/legal/legal-pages';
import { startLive } from './features/live/live';
import { createMessaging, type Messaging } from './features/messages/messaging';
import { messageRoutes } from './features/messages/routes';
import { startNotifications } from './features/notifications/pipeline';
import { notificationRoutes } from './features/notifications/routes';
import type { PushSender } from './features/notifications/sender';
import { expirePosts } from './features/own-data/expiry';
import { ownDataRoutes } from './features/own-data/routes';
import { areaLinkPage } from './features/pages/area-link-page';
import { addPages } from './features/pages/pages';
import { blockRoutes } from './features/safety/block-routes';
import { moderationRoutes } from './features/safety/moderation-routes';
import { userRoutes } from './features/users/routes';
import { weatherRoute } from './features/weather/routes';
import type { WeatherSource } from './features/weather/snapshots';

export interface ServerAdapters {
  clock: Clock;
  log: Log;
  mailer: Mailer;
  imageStore: ImageStore;
  /** Left out when the operator has no source. */
  weather?: WeatherSource;
  /** Left out when the operator runs no relay. */
  pushSender?: PushSender;
  /** The exact addresses that sign-in may return to. */
  redirectUris: string[];
  corsOrigins: string[];
}

export type Server = Awaited<ReturnType<typeof createServer>>;

export async function createServer(settings: Settings, adapters: ServerAdapters) {
  const core = await openCore(settings, adapters.clock, adapters.log);
  const { http } = await createHttp(core, adapters.corsOrigins);
  const messaging = createMessaging(core);

  // These apply to every route that is added after them.
  await describeApi(http, core);
  guardRoutes(http, core);
  limitRequests(http, core);

  await servePages(http, core, adapters);
  await serveApi(http, core, adapters, messaging);
  const live = startLive(http, core, messaging);
  startNotifications(core, live, adapters.pushSender);
  scheduleUpkeep(core, adapters);

  return {
    core,
    http,
    messaging,
    live,
    imageStore: adapters.imageStore,
    /** Starts answering, and returns the address. Background work starts with `core.jobs.start`. */
    async listen(): Promise<string> {
      const { HOST, PORT, METRICS_PORT } = settings;
      if (METRICS_PORT !== undefined) await core.metrics.serve(HOST, METRICS_PORT);
      // Node's default queue of 511 overflows when a crowd connects at once.
      return http.listen({ host: HOST, port: PORT, backlog: 4096 });
    },
    async close(): Promise<void> {
      await http.close();
      await core.close();
    },
  };
}

function servePages(http: Http, core: Core, adapters: ServerAdapters): Promise<void> {
  return addPages(http, core, (pages) => {
    signInPages(pages, core, adapters);
    deletionPages(pages, core, adapters.mailer);
    legalPages(pages, core);
    areaLinkPage(pages);
  });
}

async function serveApi(http: Http, core: Core, adapters: ServerAdapters, messaging: Messaging) {
  healthRoute(http, core);
  aboutRoute(http, {
    contactEmail: core.settings.CONTACT_EMAIL,
    pushAvailable: adapters.pushSender !== undefined,
  });

  await sessionRoutes(http, core);
  userRoutes(http, core);
  ownDataRoutes(http, core);
  deletionRoute(http, core);

  messageRoutes(http, core, messaging);
  await imageRoutes(http, core, adapters.imageStore);
  blockRoutes(http, core);
  moderationRoutes(http, core);

  activityRoute(http, core);
  weatherRoute(http, core, adapters.weather);
  favoriteRoutes(http, core);
  notificationRoutes(http, core);
}

function scheduleUpkeep(core: Core, adapters: ServerAdapters): void {
  sweepSignIns(core);
  expirePosts(core);
  finishDeletions(core);
  removeUnusedImages(core, adapters.imageStore);
  keepFoldingActivity(core);
}
