// One queue a room. Posts and votes that wait together commit together, in one statement.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Refusal, type ErrorCode, type Geohash, type Message } from '@hereabouts/common';
import type { Core } from '../../core/core';
import { isOutage } from '../../core/errors';
import { toMessage, type MessageRow } from './to-message';

const MAX_BATCH = 200;

/** A row for `messages` or `votes`, with the columns' own names. */
interface Write {
  kind: 'post' | 'vote';
  row: Record<string, string | number | undefined>;
}

interface Written {
  message: Message;
  /** The same post or vote was there already. */
  replayed: boolean;
}

interface Waiting extends Write {
  resolve: (written: Written) => void;
  reject: (failure: unknown) => void;
}

type Answer = MessageRow & { outcome: 'written' | 'replayed' | ErrorCode };

/** Resolves once the write is committed. */
export type WriteToRoom = (geohash: Geohash, write: Write) => Promise<Written>;

export function createWriteQueue({ clock, metrics, prepare, signals }: Core): WriteToRoom {
  const queues = new Map<Geohash, Waiting[]>();
  const writeBatch = prepare<Answer>(
    'write to room',
    'select outcome, (message).* from write_to_room($1, $2, $3, $4)',
  );

  async function commit(geohash: Geohash, batch: Waiting[]): Promise<void> {
    const posts = batch.filter(({ kind }) => kind === 'post');
    const votes = batch.filter(({ kind }) => kind === 'vote');
    const rows = await writeBatch(geohash, asJson(posts), asJson(votes), clock.now());
    metrics.batches.observe(batch.length);

    const asked = [...posts, ...votes];
    const written: Message[] = [];
    rows.forEach((row, index) => {
      if (row.outcome === 'written' || row.outcome === 'replayed') {
        const [message, replayed] = [toMessage(row), row.outcome === 'replayed'];
        if (!replayed) written.push(message);
        asked[index]?.resolve({ message, replayed });
      } else {
        asked[index]?.reject(new Refusal(row.outcome));
      }
    });
    signals.send('room:changed', { geohash, local: written });
  }

  // Alone, a bad or racing row fails nobody else. Repeating a write is harmless.
  async function commitSingly(geohash: Geohash, batch: Waiting[]): Promise<void> {
    for (let write = batch.shift(); write; write = batch.shift()) {
      try {
        await commit(geohash, [write]);
      } catch (failure) {
        write.reject(failure);
        // The rest would each wait for the same timeout.
        if (isOutage(failure)) for (const { reject } of batch.splice(0)) reject(failure);
      }
    }
  }

  async function workThrough(geohash: Geohash, queue: Waiting[]): Promise<void> {
    queues.set(geohash, queue);
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH);
      await commit(geohash, batch).catch(() => commitSingly(geohash, batch));
      // Calls that have arrived but are still unread belong in the next batch, not the one after.
      if (queue.length > 0) await nextTurn();
    }
    queues.delete(geohash);
  }

  return (geohash, write) =>
    new Promise((resolve, reject) => {
      const waiting = { ...write, resolve, reject };
      const queue = queues.get(geohash);
      if (queue) queue.push(waiting);
      else void workThrough(geohash, [waiting]);
    });
}

function asJson(writes: Write[]): string {
  return JSON.stringify(writes.map(({ row }) => row));
}
