// Who should hear of a room's new posts.
import { HOUR, type DeviceToken, type Geohash, type Language } from '@hereabouts/common';
import { sql } from 'kysely';
import type { Core } from '../../core/core';

/** A post older than this is no longer news, which is also what ends a job's retries. */
const NEWS_LIFETIME = HOUR;

/** The posts of one room from a `seq` on. */
export interface News {
  id: string;
  geohash: Geohash;
  seq: number;
}

export interface Device extends DeviceToken {
  userId: string;
  language: Language;
}

/** The followers worth a closer look. Those in their quiet time are not even read. */
export async function findListeners({ db, clock }: Core, geohash: Geohash): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    select distinct user_id from reachable_followers
    where geohash = ${geohash} and quiet_until <= ${clock.now()}
  `.execute(db);
  return rows.map(({ userId }) => userId);
}

/** The devices of those members for whom the news holds something. */
export async function findDevices(
  { db, clock }: Core,
  news: News,
  userIds: string[],
): Promise<Device[]> {
  const stale = new Date(clock.now().getTime() - NEWS_LIFETIME);
  const { rows } = await sql<Device>`
    select distinct user_id, language, token, platform
    from reachable_followers follower
    join device_tokens using (user_id)
    cross join lateral (
      select from messages
      where geohash = ${news.geohash}
        and seq >= greatest(${news.seq}, last_read_seq + 1)
        and created_at >= greatest(${stale}, quiet_until)
        and status = 'visible'
        and author_id is distinct from user_id
        and not exists (select from blocks where blocker_id = user_id and blocked_id = author_id)
      order by seq desc
      limit 1
    ) newest
    where geohash = ${news.geohash} and user_id = any(${userIds})
  `.execute(db);
  return rows;
}
