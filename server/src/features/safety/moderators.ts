// Who may review reports. Only the operator decides that, by command: no route does.
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../core/database/connect';

/** Returns whether there is such a member. */
export async function setModerator(
  db: Database,
  username: string,
  moderator: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ moderator })
    .where(sql`lower(username collate "C")`, '=', username.toLowerCase())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function listModerators(db: Database): Promise<string[]> {
  const moderators = await db
    .selectFrom('users')
    .select('username')
    .where('moderator', '=', true)
    .$narrowType<{ username: NotNull }>()
    .orderBy('username')
    .execute();
  return moderators.map(({ username }) => username);
}
