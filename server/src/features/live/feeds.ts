// The live path only follows the log: one reader a room, woken by a signal or by a slow sweep.
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND, type Geohash, type Message } from '@hereabouts/common';
import { sql } from 'kysely';
import { coalesce } from '../../core/coalesce';
import type { Core } from '../../core/core';
import { readHead } from '../messages/reading';
import { toMessage, type MessageRow } from '../messages/to-message';
import { createLogReader, MAX_READ, type LogReader } from './log-reader';
import { socketsOf, type LiveServer } from './sockets';

const SWEEP_INTERVAL = 2 * SECOND;

// After a costly broadcast the reader rests, so a busy room gathers messages by itself. Past 50 ms
// it rests only as long as it worked, which leaves half of the process for everything else.
const COSTLY_MS = 1;
const restAfter = (tookMs: number) => Math.min(6 * tookMs, Math.max(50, tookMs));

interface Feed {
  followers: number;
  epoch: string;
  reader: LogReader;
  wake: (written?: Message[]) => void;
}

export type Feeds = ReturnType<typeof createFeeds>;

export function createFeeds({ db, clock, log, metrics, prepare, signals }: Core, io: LiveServer) {
  const feeds = new Map<Geohash, Feed>();
  const readSince = prepare<MessageRow>(
    'read since',
    'select * from messages_since($1, $2, null, $3)',
  );

  async function deliver(geohash: Geohash, feed: Feed): Promise<void> {
    const { changed, posted, hasMore } = await feed.reader.next();
    if (feeds.get(geohash) !== feed) return;

    const started = performance.now();
    // A client's cursor moves with `message:new`, so that goes last: a cut link leaves no hole.
    if (changed.length > 0) io.to(geohash).emit('message:update', ...changed);
    if (posted.length > 0) io.to(geohash).emit('message:new', ...posted);
    // A socket's second frame is written a tick after its first.
    await new Promise((resolve) => process.nextTick(resolve));
    const took = performance.now() - started;
    metrics.deliveries.inc((changed.length + posted.length) * feed.followers);

    if (hasMore) feed.wake();
    else if (took > COSTLY_MS) await pause(restAfter(took));
  }

  async function open(geohash: Geohash): Promise<Feed> {
    const { epoch, revision } = await readHead(db, geohash);
    const reader = createLogReader(revision, async (cursor) =>
      (await readSince(geohash, cursor, MAX_READ)).map(toMessage),
    );
    const run = coalesce(log, () => deliver(geohash, feed));
    const feed: Feed = {
      followers: 0,
      epoch,
      reader,
      wake(written) {
        reader.note(written);
        run();
      },
    };
    return feed;
  }

  const sweep = coalesce(log, async () => {
    if (feeds.size === 0) return;
    const { rows: heads } = await sql<{ geohash: Geohash; epoch: string; revision: number }>`
      select geohash, (select epoch from installation), coalesce(revision, 0) as revision
      from unnest(${[...feeds.keys()]}::text[]) as geohash left join rooms using (geohash)
    `.execute(db);
    for (const { geohash, epoch, revision } of heads) {
      const feed = feeds.get(geohash);
      if (!feed) continue;
      // After a restore the cursor means nothing. Clients come back by themselves, and catch up.
      if (epoch !== feed.epoch) for (const { conn } of socketsOf(io, geohash)) conn.close(true);
      else if (revision > feed.reader.cursor()) feed.wake();
    }
  });
  metrics.sample('rooms', 'Rooms with a socket in them', () => feeds.size);
  signals.on('room:changed', ({ geohash, local }) => feeds.get(geohash)?.wake(local));

  return {
    stop: clock.every(SWEEP_INTERVAL, sweep),

    /** Once this resolves, every later change is broadcast, until the result is called. */
    async follow(geohash: Geohash): Promise<() => void> {
      const opened = feeds.get(geohash) ?? (await open(geohash));
      // Another join may have opened it meanwhile.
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
