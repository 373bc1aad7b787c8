// Who is online in each room. It lives in memory only, and no list of it is ever sent out.
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND, type Geohash } from '@hereabouts/common';
import { coalesce } from '../../core/coalesce';
import type { Core } from '../../core/core';

const GRACE = 30 * SECOND;
/** A crowd that arrives within this time costs one announcement. */
const ANNOUNCEMENT_GAP_MS = 250;

/** One device's place in a room. */
export interface Seat {
  /** No longer looking, and no longer online once the grace after the last contact is over. */
  lapse(lastContact: number): void;
  leave(): void;
}

interface Device {
  /** Set while the device's grace runs. */
  cancelLapse?: () => void;
}

interface Room {
  members: Map<string, Set<Device>>;
  announce: () => void;
}

export type Presence = ReturnType<typeof createPresence>;

export function createPresence(
  { clock, log }: Core,
  onCount: (geohash: Geohash, count: number) => void,
) {
  const rooms = new Map<Geohash, Room>();
  const count = (geohash: Geohash) => rooms.get(geohash)?.members.size ?? 0;

  function open(geohash: Geohash): Room {
    const announce = coalesce(log, async () => {
      onCount(geohash, count(geohash));
      await pause(ANNOUNCEMENT_GAP_MS);
    });
    const room = { members: new Map(), announce };
    rooms.set(geohash, room);
    return room;
  }

  return {
    count,

    enter(geohash: Geohash, userId: string): Seat {
      const { members, announce } = rooms.get(geohash) ?? open(geohash);
      const devices = members.get(userId) ?? new Set();
      const device: Device = {};
      // A device that comes back takes its old seat, so that leaving afterwards drops at once.
      for (const other of devices) if (other.cancelLapse) devices.delete(other);
      members.set(userId, devices.add(device));
      announce();

      function leave() {
        device.cancelLapse?.();
        if (!devices.delete(device) || devices.size > 0) return;
        members.delete(userId);
        if (members.size === 0) rooms.delete(geohash);
        announce();
      }
      return {
        leave,
        lapse(lastContact) {
          device.cancelLapse ??= clock.after(lastContact + GRACE - clock.now().getTime(), leave);
        },
      };
    },

    /** The members who have the room on screen right now. */
    lookingAt(geohash: Geohash): Promise<Set<string>> {
      const members = [...(rooms.get(geohash)?.members ?? [])];
      const looking = members.filter(([, devices]) => [...devices].some((one) => !one.cancelLapse));
      return Promise.resolve(new Set(looking.map(([userId]) => userId)));
    },
  };
}
