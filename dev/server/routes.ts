// What the dev panel asks of the stand-ins. Every path here is under /dev, and needs no session.
import type { Http } from '@hereabouts/server/core/http/http';
import { z } from 'zod';
import type { StandIns } from './stand-ins';

export function devRoutes(dev: Http, standIns: StandIns): void {
  dev.get('/inbox', () =>
    standIns.mailer.mails
      .slice(-5)
      .reverse()
      .map(({ to, code }) => ({ to, code })),
  );

  const weatherSwitch = z.object({ failing: z.boolean() });
  dev.get('/weather', () => ({ failing: standIns.weather.failing }));
  dev.put('/weather', { schema: { body: weatherSwitch } }, ({ body }) => {
    standIns.weather.failing = body.failing;
    return body;
  });
}
