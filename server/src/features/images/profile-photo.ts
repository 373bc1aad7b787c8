// A profile claims an upload here. A message does so in the database's add_posts.
import { Refusal } from '@hereabouts/common';
import { sql } from 'kysely';
import type { Database } from '../../core/database/connect';

/** Call it in the transaction that sets the photo. Saving the current one again changes nothing. */
export async function claimProfilePhoto(tx: Database, userId: string, url: string, now: Date) {
  const { photoUrl: current } = await tx
    .selectFrom('users')
    .select('photoUrl')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('unauthorized'));
  if (url === current) return;

  const { rows } = await sql`select from claim_image(${url}, ${userId}, null, ${now})`.execute(tx);
  if (rows.length === 0) throw new Refusal('image_unavailable');
}
