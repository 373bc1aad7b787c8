// Where the member is and which room they have open, with the rules that move either.
import {
  cellCenter,
  encodeGeohash,
  type Area,
  type Geohash,
  type Precision,
} from '@hereabouts/common';
import type { LocationOutcome } from '../../../services/location';

export interface Whereabouts {
  /** The 6-character cell of the last fix. */
  ownCell: Geohash | null;
  /** A 6-character cell inside the open room: the room is this, cut to the range. */
  anchor: Geohash | null;
  range: Precision;
  /** The own cell changed, and the member has not yet answered the offer to follow it. */
  moved: boolean;
  /** The member is past the screen that explains location. */
  introduced: boolean;
}

export const NOWHERE: Whereabouts = {
  ownCell: null,
  anchor: null,
  range: 6,
  moved: false,
  introduced: false,
};

/** A fix opens the first room, but never moves a reader out of one. */
export function afterLocating(before: Whereabouts, outcome: LocationOutcome): Whereabouts {
  if (outcome.status === 'denied') return { ...before, ownCell: null, moved: false };
  if (outcome.status !== 'located') return before;
  return {
    ...before,
    ownCell: outcome.cell,
    anchor: before.anchor ?? outcome.cell,
    moved: before.moved || (before.anchor !== null && outcome.cell !== before.ownCell),
    introduced: true,
  };
}

export function withRange(before: Whereabouts, range: Precision): Whereabouts {
  if (range === before.range) return before;
  return { ...before, range, anchor: before.ownCell ?? before.anchor, moved: false };
}

export function withArea(before: Whereabouts, { geohash, precision }: Area): Whereabouts {
  const { lat, lon } = cellCenter(geohash);
  const anchor = before.anchor?.startsWith(geohash) ? before.anchor : encodeGeohash(lat, lon);
  return { ...before, range: precision, anchor, moved: false };
}
