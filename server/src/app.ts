// Puts the features together around the adapters that an entry point hands in.
import type { Clock } from './core/clock';
import { openCore } from './core/core';
import { healthRoute } from './core/http/health';
import { createHttp } from './core/http/http';
import { describeApi } from './core/http/openapi';
import { limitRequests } from './core/http/request-limit';
import type { Log } from './core/logging';
import type { Mailer } from './core/mail';
import type { Settings } from './core/settings';
import { aboutRoute } from './features/about/routes';
import { guardRoutes } from './features/auth/guard';
import { sessionRoutes } from './features/auth/routes';
import { signInPages } from './features/auth/sign-in-pages';
import { sweepSignIns } from './features/auth/sweep';
import { finishDeletions } from './features/deletion/deletion';
import { deletionPages } from './features/deletion/deletion-pages';
import { deletionRoute } from './features/deletion/routes';
import { removeUnusedImages } from './features/images/removal';
import { imageRoutes } from './features/images/routes';
import type { ImageStore } from './features/images/store';
import { favoriteRoutes } from './features/favorites/routes';
import { legalPages } from './features/legal/legal-pages';
import { startNotifications } from './features/notifications/pipeline';
import { notificationRoutes } from './features/notifications/routes';
import type { PushSender } from './features/notifications/sender';
import { expirePosts } from './features/own-data/expiry';
import { ownDataRoutes } from './features/own-data/routes';
import { addPages } from './features/pages/pages';
import { blockRoutes } from './features/safety/block-routes';
import { moderationRoutes } from './features/safety/moderation-routes';
import { userRoutes } from './features/users/routes';
import { startLive } from './features/live/live';
import { createMessaging } from './features/messages/messaging';
import { messageRoutes } from './features/messages/routes';
import { activityRoute } from './features/activity/routes';
import { areaLinkPage } from './features/pages/area-link-page';
import { weatherRoute } from './features/weather/routes';
import type { WeatherSource } from './features/weather/snapshots';

export interface ServerAdapters {
  clock: Clock;
  log: Log;
  mailer: Mailer;
  weather?: WeatherSource;
  imageStore: ImageStore;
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

  await describeApi(http, core);
  guardRoutes(http, core);
  limitRequests(http, core);
  healthRoute(http, core);
  aboutRoute(http, {
    contactEmail: settings.CONTACT_EMAIL,
    pushAvailable: adapters.pushSender !== undefined,
  });
  await addPages(http, core, (pages) => {
    signInPages(pages, core, adapters);
    deletionPages(pages, core, adapters.mailer);
    legalPages(pages, core);
    areaLinkPage(pages);
  });
  await sessionRoutes(http, core);
  sweepSignIns(core);
  userRoutes(http, core);
  await imageRoutes(http, core, adapters.imageStore);
  removeUnusedImages(core, adapters.imageStore);
  blockRoutes(http, core);
  moderationRoutes(http, core);
  ownDataRoutes(http, core);
  expirePosts(core);
  deletionRoute(http, core);
  finishDeletions(core);
  const messaging = createMessaging(core);
  const live = startLive(http, core, messaging);
  messageRoutes(http, core, messaging);
  activityRoute(http, core);
  weatherRoute(http, core, adapters.weather);
  favoriteRoutes(http, core);
  notificationRoutes(http, core);
  startNotifications(http, core, live, adapters.pushSender);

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
      return http.listen({ host: HOST, port: PORT });
    },
    async close(): Promise<void> {
      await http.close();
      await core.close();
    },
  };
}
