// Every change to a message other than posting and voting, made under its room's lock.
import type { Geohash } from '@hereabouts/common';
import { sql, type Expression, type SqlBool, type Updateable } from 'kysely';
import type { Core } from '../../core/core';
import type { Database } from '../../core/database/connect';
import type { Tables } from '../../core/database/tables';
import { NO_CONTENT } from './to-message';

export interface LockedRoom {
  /** The transaction that holds the lock. */
  db: Database;
  geohash: Geohash;
}

/** One transaction on one room, which it locks before anything else: any other order deadlocks. */
export async function reviseRoom<Result>(
  { db, signals }: Pick<Core, 'db' | 'signals'>,
  geohash: Geohash,
  work: (room: LockedRoom) => Promise<Result>,
): Promise<Result> {
  const result = await db.transaction().execute(async (transaction) => {
    // A machine that vanishes while it holds the lock must not silence the room.
    await sql`
      select set_config('idle_in_transaction_session_timeout', '10s', true), lock_room(${geohash})
    `.execute(transaction);
    return work({ db: transaction, geohash });
  });
  signals.send('room:changed', { geohash });
  return result;
}

export async function hideMessages(room: LockedRoom, ids: string[]): Promise<void> {
  await reviseWithReplies(room, ids, sql`status = 'visible'`, { status: 'hidden' });
}

export async function restoreMessages(room: LockedRoom, ids: string[]): Promise<void> {
  await reviseWithReplies(room, ids, sql`status = 'hidden'`, { status: 'visible' });
}

/** Leaves only a place in the room. Even a name on it would show who was there, and when. */
export async function deleteMessages(room: LockedRoom, ids: string[]): Promise<void> {
  const deleted = await reviseWithReplies(room, ids, sql`status <> 'deleted'`, {
    status: 'deleted',
    authorId: null,
    clientId: null,
    ...NO_CONTENT,
    replyToId: null,
    likeCount: 0,
    dislikeCount: 0,
  });
  await room.db.deleteFrom('votes').where(isOneOf('messageId', deleted)).execute();
}

export async function anonymiseMessages(room: LockedRoom, ids: string[]): Promise<void> {
  const nobody = { authorId: null, clientId: null, sendKey: null };
  await reviseWithReplies(room, ids, sql`status <> 'deleted'`, nobody);
}

/** Takes back all of a member's votes in the room, and corrects the counts. */
export async function dropVotes({ db, geohash }: LockedRoom, userId: string): Promise<void> {
  await sql`
    select from cast_votes(${geohash}, at => null, wanted => (
      select json_agg(json_build_object('message_id', message_id, 'user_id', user_id, 'value', 0))
      from votes join messages on messages.id = message_id
      where user_id = ${userId} and geohash = ${geohash}
    ))
  `.execute(db);
}

type Change = Updateable<Tables['messages']>;

// A reply shows its original, so it changes with it.
async function reviseWithReplies(
  room: LockedRoom,
  ids: string[],
  applies: Expression<SqlBool>,
  change: Change,
): Promise<string[]> {
  const changed = await revise(room, sql`${isOneOf('id', ids)} and ${applies}`, change);
  if (changed.length > 0) await revise(room, isOneOf('replyToId', changed), {});
  return changed;
}

/** Gives each matching message the change and a revision of its own. */
async function revise({ db, geohash }: LockedRoom, matches: Expression<SqlBool>, change: Change) {
  const rows = await db
    .with('chosen', (query) =>
      query
        .selectFrom('messages')
        .select(['id', sql<number>`row_number() over (order by seq desc) - 1`.as('fromEnd')])
        .where('geohash', '=', geohash)
        .where(matches),
    )
    .with('head', (query) =>
      query
        .updateTable('rooms')
        .set({ revision: sql`revision + (select count(*) from chosen)` })
        .where('geohash', '=', geohash)
        .returning('revision'),
    )
    .updateTable('messages')
    .from(['chosen', 'head'])
    .set({ ...change, revision: sql`head.revision - chosen.from_end` })
    .whereRef('messages.id', '=', 'chosen.id')
    .returning('messages.id')
    .execute();
  return rows.map(({ id }) => id);
}

function isOneOf(column: string, ids: string[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids})`;
}
