// Members as others see them.
import { Refusal, type Profile } from '@hereabouts/common';
import type { NotNull } from 'kysely';
import type { Database } from '../../core/database/connect';

/** Leaves out deleted accounts, and those that have no profile yet. */
export async function readProfiles(db: Database, ids: string[]): Promise<Profile[]> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'username', 'photoUrl', 'bio', 'createdAt'])
    .where('id', 'in', ids)
    .where('username', 'is not', null)
    .$narrowType<{ username: NotNull }>()
    .execute();
  return users.map((user) => ({ ...user, createdAt: user.createdAt.toISOString() }));
}

export async function readProfile(db: Database, id: string): Promise<Profile> {
  const [profile] = await readProfiles(db, [id]);
  if (!profile) throw new Refusal('not_found');
  return profile;
}
