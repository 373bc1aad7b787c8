// The live path only reads the log: one reader a room, woken by a signal or by a slow sweep.
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND, type Geohash, type Message } from '@hereabouts/common';
import { sql } from 'kysely';
import { coalesce } from '../../core/coalesce';
import type { Core } from '../../core/core';
import { readHead } from '../messages/reading';
import { toMessage } from '../messages/to-message';
import type { LiveServer } from './sockets';

const SWEEP_INTERVAL = 2 * SECOND;
// A socket.io client closes the link on an event with more arguments.
const MAX_READ = 99;
// After a costly broadcast the reader rests, so a busy room gathers messages by itself.
const REST = { afterMs: 1, factor: 6, maxMs: 50 };

interface Feed {
  followers: number;
  cursor: number;
  wake: () => void;
}

export type Feeds = ReturnType<typeof createFeeds>;

export function createFeeds({ db, clock, log, signals }: Core, io: LiveServer) {
  const feeds = new Map<Geohash, Feed>();

  async function deliver(geohash: Geohash, feed: Feed): Promise<void> {
    if (feed.followers === 0) return;
    const rows = await db
      .selectFrom('messageDetails')
      .selectAll()
      .where('geohash', '=', geohash)
      .where('revision', '>', feed.cursor)
      .orderBy('revision')
      .limit(MAX_READ)
      .execute();
    if (feeds.get(geohash) !== feed) return;

    const started = performance.now();
    for (const { event, messages } of toEvents(rows.map(toMessage), feed.cursor)) {
      io.to(geohash).emit(event, ...messages);
    }
    const took = performance.now() - started;

    feed.cursor = rows.at(-1)?.revision ?? feed.cursor;
    if (rows.length === MAX_READ) feed.wake();
    else if (took > REST.afterMs) await pause(Math.min(REST.maxMs, REST.factor * took));
  }

  async function open(geohash: Geohash): Promise<Feed> {
    const { revision } = await readHead(db, geohash);
    const feed: Feed = {
      followers: 0,
      cursor: revision,
      wake: coalesce(log, () => deliver(geohash, feed)),
    };
    return feed;
  }

  const sweep = coalesce(log, async () => {
    if (feeds.size === 0) return;
    const heads = await db
      .selectFrom('rooms')
      .selectAll()
      .where(sql<boolean>`geohash = any(${[...feeds.keys()]})`)
      .execute();
    for (const { geohash, revision } of heads) {
      const feed = feeds.get(geohash);
      if (feed && revision > feed.cursor) feed.wake();
    }
  });
  signals.on('room:changed', ({ geohash }) => feeds.get(geohash)?.wake());

  return {
    stop: clock.every(SWEEP_INTERVAL, sweep),

    /** Once this resolves, every later change is broadcast, until the result is called. */
    async follow(geohash: Geohash): Promise<() => void> {
      const opened = feeds.get(geohash) ?? (await open(geohash));
      const feed = feeds.get(geohash) ?? opened;
      feeds.set(geohash, feed);
      // A signal sent while the head was being read found no feed to wake.
      if (++feed.followers === 1) feed.wake();
      return () => {
        if (--feed.followers === 0) feeds.delete(geohash);
      };
    },
  };
}

/** Events keep the order of revisions, so a link cut between two leaves no hole behind a cursor. */
function toEvents(messages: Message[], cursor: number) {
  const events: { event: 'message:new' | 'message:update'; messages: Message[] }[] = [];
  for (const message of messages) {
    const event = message.seq > cursor ? 'message:new' : 'message:update';
    const last = events.at(-1);
    if (last?.event === event) last.messages.push(message);
    else events.push({ event, messages: [message] });
  }
  return events;
}
