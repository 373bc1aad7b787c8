// What the dev panel asks of the stand-ins. Every path here is under /dev, and needs no session.
import type { Http } from '@hereabouts/server/core/http/http';
import { z } from 'zod';
import { addressOf, TEST_LOGINS } from '../sample-members';
import type { StandIns } from './stand-ins';
import { signInByMail } from './test-login';

export function devRoutes(dev: Http, standIns: StandIns): void {
  const login = z.strictObject({ username: z.enum(TEST_LOGINS) });
  dev.post('/logins', { schema: { body: login } }, async ({ body }) => ({
    token: await signInByMail(dev, standIns.mailer, addressOf(body.username)),
  }));

  dev.get('/inbox', () =>
    standIns.mailer.mails
      .slice(-2)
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
