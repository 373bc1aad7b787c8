// Every room's log: in react-query for the screens, and behind that in storage.
import { SECOND, type Geohash } from '@hereabouts/common';
import { skipToken } from '@tanstack/react-query';
import throttle from 'es-toolkit/compat/throttle';
import type { Session } from '../../../core/session';
import { withoutBlocked } from './authors';
import type { RoomLog, Step } from './roomLog';
import { openSavedRooms } from './savedRooms';

const SAVE_INTERVAL = 2 * SECOND;
const ALL_ROOMS = ['room'];

export type Rooms = ReturnType<typeof createRooms>;

export function createRooms(
  { queries, storage }: Pick<Session, 'queries' | 'storage'>,
  onChange: (log: RoomLog) => void,
) {
  const saved = openSavedRooms(storage);
  const unsaved = new Map<Geohash, RoomLog>();
  let blocked: ReadonlySet<string> = new Set();

  // Nothing fetches these queries, and the steps already share what they leave unchanged.
  queries.setQueryDefaults(ALL_ROOMS, { queryFn: skipToken, structuralSharing: false });
  const keyOf = (geohash: Geohash) => [...ALL_ROOMS, geohash];

  const saveSoon = throttle(() => {
    unsaved.forEach((log, geohash) => saved.save(geohash, log));
    unsaved.clear();
  }, SAVE_INTERVAL);

  function read(geohash: Geohash): RoomLog | null {
    return queries.getQueryData<RoomLog | null>(keyOf(geohash)) ?? saved.load(geohash);
  }

  function replace(geohash: Geohash, unfiltered: RoomLog): void {
    const log = withoutBlocked(unfiltered, blocked);
    queries.setQueryData(keyOf(geohash), log);
    unsaved.set(geohash, log);
    saveSoon();
    onChange(log);
  }

  /** A room that the phone has not loaded stays that way. */
  function update(geohash: Geohash, ...steps: Step[]): void {
    const before = read(geohash);
    const after = before && steps.reduce((log, step) => step(log), before);
    if (after && after !== before) replace(geohash, after);
  }

  function updateAll(step: Step): void {
    saveSoon.flush();
    const inMemory = queries.getQueryCache().findAll({ queryKey: ALL_ROOMS });
    const known = [...saved.list(), ...inMemory.map(({ queryKey }) => queryKey.at(-1) as Geohash)];
    // The latest last, so that it is still the last to be dropped.
    for (const geohash of [...new Set(known)].reverse()) update(geohash, step);
    saveSoon.flush();
  }

  return {
    read,
    replace,
    update,
    saveNow: () => saveSoon.flush(),
    query: (geohash: Geohash) => ({ queryKey: keyOf(geohash), initialData: () => read(geohash) }),

    /** Revisions mean nothing across a restore of the database, which starts a new epoch. */
    enterEpoch(epoch: string): void {
      if (epoch === saved.epoch()) return;
      unsaved.clear();
      saved.clear(epoch);
      queries.setQueriesData({ queryKey: ALL_ROOMS }, null);
    },

    /** Returns false if the rooms must be read again: they lack the messages of someone unblocked. */
    applyBlocks(ids: ReadonlySet<string>): boolean {
      const kept = [...blocked].every((id) => ids.has(id));
      const added = ids.size > blocked.size;
      blocked = ids;
      if (!kept) updateAll((log) => ({ ...log, incomplete: true }));
      else if (added) updateAll((log) => withoutBlocked(log, ids));
      return kept;
    },
  };
}
