// Stands in for the push relay: pushes wait here until each dev app collects its own.
import { randomUUID } from 'node:crypto';
import { geohashSchema } from '@hereabouts/common';
import type { Core } from '@hereabouts/server/core/core';
import type { Http } from '@hereabouts/server/core/http/http';
import { writePush } from '@hereabouts/server/features/notifications/announcing';
import type { Push, PushOutcome } from '@hereabouts/server/features/notifications/sender';
import { z } from 'zod';

const SAMPLE_AREA = geohashSchema.parse('u33d9k');

type PushTray = ReturnType<typeof createPushTray>;

export function createPushTray() {
  const sent: Push[] = [];
  const collected = new Set<Push>();
  return {
    sent,
    send(pushes: Push[]): Promise<PushOutcome[]> {
      sent.push(...pushes);
      return Promise.resolve(pushes.map(() => 'sent'));
    },
    collect(token: string): Push[] {
      const waiting = sent.filter((push) => push.token === token && !collected.has(push));
      for (const push of waiting) collected.add(push);
      return waiting;
    },
  };
}

export function pushRoutes(dev: Http, core: Core, tray: PushTray): void {
  dev.get('/pushes/:token', { schema: { params: z.object({ token: z.string() }) } }, ({ params }) =>
    tray.collect(params.token),
  );

  // One push to every registered device, about an area that its member follows.
  dev.post('/pushes/test', async () => {
    const devices = await core.db
      .selectFrom('deviceTokens')
      .innerJoin('users', 'users.id', 'deviceTokens.userId')
      .leftJoin('followers', 'followers.userId', 'users.id')
      .select(['deviceTokens.userId', 'token', 'platform', 'language', 'geohash'])
      .distinctOn('token')
      .execute();
    await tray.send(
      devices.map(({ geohash, ...device }) =>
        writePush(core, { id: randomUUID(), geohash: geohash ?? SAMPLE_AREA }, device),
      ),
    );
    return { sent: devices.length };
  });
}
