// The sample members' accounts, which their addresses open like any other.
import { areaOf, DAY } from '@hereabouts/common';
import type { Core } from '@hereabouts/server/core/core';
import { authSubjectOf } from '@hereabouts/server/features/auth/addresses';
import { addFavorite } from '@hereabouts/server/features/favorites/writing';
import {
  addressOf,
  MODERATOR,
  SAMPLE_BIOS,
  TEST_LOGINS,
  type SampleName,
} from '../../sample-members';
import { SAMPLE_PLACES } from '../../sample-places';

const NAMES = Object.keys(SAMPLE_BIOS) as SampleName[];

/** Everyone but the spammer. */
export const NEIGHBOURS: SampleName[] = NAMES.filter((name) => name !== 'deals4u');

export type MemberIds = Record<SampleName, string>;

export async function addSampleMembers({ db, settings, clock }: Core): Promise<MemberIds> {
  const accounts = NAMES.map((username, index) => ({
    username,
    authSubject: authSubjectOf(settings.SECRET, addressOf(username)),
    bio: SAMPLE_BIOS[username],
    moderator: username === MODERATOR,
    createdAt: new Date(clock.now().getTime() - (NAMES.length - index) * 17 * DAY),
  }));
  const rows = await db
    .insertInto('users')
    .values(accounts)
    .returning(['username', 'id'])
    .execute();
  return Object.fromEntries(rows.map(({ username, id }) => [username, id])) as MemberIds;
}

const FAVORITES = [
  { ...areaOf(SAMPLE_PLACES.prenzlauerBerg.cell), label: 'Work' },
  { ...areaOf(SAMPLE_PLACES.kreuzberg.cell, 4), label: 'Berlin' },
];

export async function addSampleFavorites(core: Core, ids: MemberIds): Promise<void> {
  for (const name of TEST_LOGINS) {
    for (const favorite of FAVORITES) await addFavorite(core, ids[name], favorite);
  }
}
