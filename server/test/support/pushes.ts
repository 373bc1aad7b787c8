// A server whose pushes a test can count, and the steps of their pipeline.
import { randomUUID } from 'node:crypto';
import { SECOND } from '@hereabouts/common';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import type { Push, PushSender } from '../../src/features/notifications/sender';
import type { Member } from './members';
import { serverForFile } from './server';
import { area } from './sockets';

export async function serverWithPushes(relay?: PushSender) {
  const sent: Push[] = [];
  const send = vi.fn(async (pushes: Push[]) => {
    sent.push(...pushes);
    return pushes.map(() => 'sent');
  });
  const server = await serverForFile({ adapters: { pushSender: relay ?? { send } } });
  const rowsOf = async (table: string) =>
    (await sql`table ${sql.table(table)}`.execute(server.db)).rows;

  async function withDevice(member: Member, device = randomUUID()) {
    await member.post('/device-tokens', { token: device, platform: 'android' });
    return { ...member, device, pushes: () => sent.filter(({ token }) => token === device) };
  }

  /** Lets the second pass in which posts become jobs. */
  async function queue() {
    server.clock.advance(SECOND);
    await expect.poll(() => rowsOf('unannounced_posts')).toEqual([]);
  }

  const post = async (room: string, author?: Member) =>
    server.messaging.post((author ?? (await server.member())).id, {
      ...area(room),
      clientId: randomUUID(),
      text: 'Anyone have a ladder?',
    });

  return {
    ...server,
    send,
    sent,
    rowsOf,
    withDevice,
    queue,
    post,

    /** A member with a device, who has starred the room. */
    async follower(room: string, user = {}) {
      const member = await withDevice(await server.member(user));
      const { body } = await member.post('/favorites', { ...area(room), label: 'Canal side' });
      return { ...member, favorite: `/favorites/${body.id}` };
    },

    /** Posts, by default as a stranger, and runs the pipeline to its end. */
    async announce(room: string, author?: Member) {
      const message = await post(room, author);
      await queue();
      await server.runJobs();
      return message;
    },

    /** Skips the backoff, which the queue counts in the database's time. */
    async retryJobs() {
      await sql`
        select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())
      `.execute(server.db);
      await server.runJobs();
    },
  };
}
