// Reads of the open room and the own cell.
import { areaOf, enclosingCell, type Area, type Geohash, type Precision } from '@hereabouts/common';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../../core/session';
import { locatingStore, whereaboutsStore } from '../store/stores';
import type { Whereabouts } from '../store/whereabouts';

export function useWhereabouts<Slice>(select: (whereabouts: Whereabouts) => Slice): Slice {
  return useStore(whereaboutsStore(useSession()), select);
}

/** The same object for as long as the room is the same. */
export function useOpenArea(): Area | null {
  const cell = useWhereabouts(({ anchor, range }) => anchor && enclosingCell(anchor, range));
  return useMemo(() => cell && areaOf(cell), [cell]);
}

/** All six characters. Cut it to the selected range before it goes into any request. */
export function useOwnCell(): Geohash | null {
  return useWhereabouts(({ ownCell }) => ownCell);
}

export function useRange(): Precision {
  return useWhereabouts(({ range }) => range);
}

export function useLocationIntroduced(): boolean {
  return useWhereabouts(({ introduced }) => introduced);
}

/** The member left the location screen to pick an area by hand. */
export function useStartsOnMap(): boolean {
  return useStore(locatingStore(useSession()), ({ startsOnMap }) => startsOnMap);
}
