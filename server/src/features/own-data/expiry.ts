// Deletes the posts of members who chose a lifetime for them, once they reach it.
import { sql } from 'kysely';
import type { Core } from '../../core/core';
import { deletePosts } from './withdrawal';

export function expirePosts(core: Core): void {
  core.jobs.repeat('expire-posts', '*/5 * * * *', async () => {
    const cutoff = sql<Date>`${core.clock.now()}::timestamptz - post_lifetime_days * interval '24 hours'`;
    const overdue = await core.db
      .selectFrom('users')
      .select(['id as authorId', cutoff.as('olderThan')])
      .where('postLifetimeDays', 'is not', null)
      .where((eb) =>
        eb.exists(
          eb
            .selectFrom('messages')
            .whereRef('authorId', '=', 'users.id')
            .where('messages.createdAt', '<=', cutoff),
        ),
      )
      .execute();
    for (const posts of overdue) await deletePosts(core, posts);
  });
}
