// The devices that one process has in one room. A member is online while any of theirs has a seat.
import { SECOND } from '@hereabouts/common';
import type { Clock } from '../../core/clock';

/** How long a backgrounded or unreachable device stays online. */
export const GRACE = 30 * SECOND;

export interface Seat {
  /** No longer looking, and no longer online once the grace after the last contact is over. */
  lapse(lastContact: number): void;
  leave(): void;
}

/** Member ids. */
export interface Roster {
  online: string[];
  looking: string[];
}

interface Device {
  /** Set while the device's grace runs. */
  cancelLapse?: () => void;
}

export type Seats = ReturnType<typeof createSeats>;

export function createSeats(clock: Clock, onChange: () => void) {
  const members = new Map<string, Set<Device>>();
  const isLooking = (userId: string) =>
    [...(members.get(userId) ?? [])].some((device) => !device.cancelLapse);

  return {
    size: () => members.size,
    has: (userId: string) => members.has(userId),

    roster(): Roster {
      const online = [...members.keys()];
      return { online, looking: online.filter(isLooking) };
    },

    take(userId: string): Seat {
      const devices = members.get(userId) ?? new Set();
      const device: Device = {};
      // A device that comes back takes its old seat, so that leaving afterwards drops at once.
      for (const other of devices) if (other.cancelLapse) devices.delete(other);
      members.set(userId, devices.add(device));
      onChange();

      function leave() {
        device.cancelLapse?.();
        if (!devices.delete(device)) return;
        if (devices.size === 0) members.delete(userId);
        onChange();
      }
      return {
        leave,
        lapse(lastContact) {
          device.cancelLapse ??= clock.after(lastContact + GRACE - clock.now().getTime(), leave);
          onChange();
        },
      };
    },
  };
}
