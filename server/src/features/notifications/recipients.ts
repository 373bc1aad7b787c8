// Who should hear of a room's new posts.
import { HOUR, type DeviceToken, type Geohash, type Language } from '@hereabouts/common';
import { sql } from 'kysely';
import type { Core } from '../../core/core';

/** A post older than this is no longer news, which is also what ends a job's retries. */
const NEWS_LIFETIME = HOUR;
/** Bounds a late retry in a busy room. It is more than one author can post in that hour. */
const POSTS_CONSIDERED = 1000;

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
    with posts as materialized (
      select author_id, seq, created_at from messages
      where geohash = ${news.geohash} and seq >= ${news.seq} and status = 'visible'
      order by seq desc
      limit ${POSTS_CONSIDERED}
    )
    select distinct user_id, language, token, platform
    from reachable_followers join device_tokens using (user_id)
    where geohash = ${news.geohash}
      and user_id = any(${userIds})
      and exists (
        select from posts
        where seq > last_read_seq
          and created_at >= greatest(${stale}, quiet_until)
          and author_id is distinct from user_id
          and not exists (select from blocks where blocker_id = user_id and blocked_id = author_id)
      )
  `.execute(db);
  return rows;
}
