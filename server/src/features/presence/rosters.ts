// Presence across processes. Each keeps its whole roster of a room in Redis and renews it, so a
// restarted Redis fills again by itself and a dead process's members lapse.
import { randomUUID } from 'node:crypto';
import type { Geohash } from '@hereabouts/common';
import type { Redis } from 'ioredis';
import type { Core } from '../../core/core';
import { withoutRedis } from '../../core/redis';
import { GRACE, type Roster } from './seats';

type StoredRoster = Roster & { lapsesAt: number };

export function createRosters({ clock, signals }: Core, redis: Redis) {
  const self = randomUUID();
  const keyOf = (geohash: Geohash) => `presence:${geohash}`;

  return {
    async publish(geohash: Geohash, roster: Roster): Promise<void> {
      const key = keyOf(geohash);
      const stored: StoredRoster = { ...roster, lapsesAt: clock.now().getTime() + GRACE };
      const writing =
        roster.online.length === 0
          ? redis.hdel(key, self)
          : redis.multi().hset(key, self, JSON.stringify(stored)).pexpire(key, GRACE).exec();
      await writing.catch(withoutRedis);
      signals.send('presence:changed', { geohash });
    },

    /** The other processes' rosters: none while Redis is down. */
    async others(geohash: Geohash): Promise<Roster[]> {
      const key = keyOf(geohash);
      const stored = await redis.hgetall(key).catch(withoutRedis);
      return Object.entries(stored ?? {}).flatMap(([owner, text]) => {
        if (owner === self) return [];
        const roster = JSON.parse(text) as StoredRoster;
        if (roster.lapsesAt > clock.now().getTime()) return [roster];
        redis.hdel(key, owner).catch(withoutRedis);
        return [];
      });
    },
  };
}
