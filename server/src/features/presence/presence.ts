// How many are online in each room. It lives in memory and Redis, and only the number is sent out.
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND, type Geohash } from '@hereabouts/common';
import { coalesce } from '../../core/coalesce';
import type { Core } from '../../core/core';
import { createRosters } from './rosters';
import { createSeats, type Seat, type Seats } from './seats';

/**
 * A crowd that arrives within this time costs one announcement. Each is a frame for everyone in the
 * room, so a full room waits longer.
 */
const announcementGap = (listeners: number) => Math.min(300 + 2 * listeners, 3 * SECOND);
const RENEWAL_INTERVAL = 5 * SECOND;

interface Room {
  seats: Seats;
  /** The members that other processes have here, as last read. */
  elsewhere?: string[];
  unpublished: boolean;
  announcedCount?: number;
  settle: () => void;
}

export type Presence = ReturnType<typeof createPresence>;

export function createPresence(core: Core, announce: (geohash: Geohash, count: number) => void) {
  const { clock, log, redis, signals } = core;
  const rooms = new Map<Geohash, Room>();
  const rosters = redis && createRosters(core, redis);

  async function onlineElsewhere(geohash: Geohash): Promise<string[]> {
    const others = await rosters?.others(geohash);
    return [...new Set(others?.flatMap(({ online }) => online))];
  }

  async function settle(geohash: Geohash, room: Room): Promise<void> {
    if (room.unpublished) {
      room.unpublished = false;
      await rosters?.publish(geohash, room.seats.roster());
    }
    room.elsewhere = await onlineElsewhere(geohash);
    const count = countOf(room);
    if (count !== room.announcedCount) announce(geohash, count);
    room.announcedCount = count;

    await pause(announcementGap(room.seats.size()));
    if (isDeserted(room) && rooms.get(geohash) === room) rooms.delete(geohash);
  }

  function open(geohash: Geohash): Room {
    const room: Room = {
      seats: createSeats(clock, () => republish(room)),
      unpublished: false,
      settle: coalesce(log, () => settle(geohash, room)),
    };
    rooms.set(geohash, room);
    return room;
  }

  const renew = () => rosters && rooms.forEach(republish);
  redis?.on('ready', renew);
  signals.on('presence:changed', ({ geohash }) => rooms.get(geohash)?.settle());

  return {
    stop: clock.every(RENEWAL_INTERVAL, renew),

    enter(geohash: Geohash, userId: string): Seat {
      const room = rooms.get(geohash) ?? open(geohash);
      // The newcomer is told the count even if it stays the same.
      room.announcedCount = undefined;
      return room.seats.take(userId);
    },

    async count(geohash: Geohash): Promise<number> {
      const room = rooms.get(geohash);
      const elsewhere = room?.elsewhere ?? (await onlineElsewhere(geohash));
      return room ? countOf({ ...room, elsewhere }) : elsewhere.length;
    },

    /** The members who have the room on screen right now, in any process. */
    lookingAt: async (geohash: Geohash): Promise<Set<string>> => {
      const others = (await rosters?.others(geohash)) ?? [];
      const here = rooms.get(geohash)?.seats.roster().looking ?? [];
      return new Set([...here, ...others.flatMap(({ looking }) => looking)]);
    },
  };
}

function republish(room: Room): void {
  room.unpublished = true;
  room.settle();
}

function countOf({ seats, elsewhere = [] }: Room): number {
  return seats.size() + elsewhere.filter((userId) => !seats.has(userId)).length;
}

function isDeserted({ seats, unpublished }: Room): boolean {
  return seats.size() === 0 && !unpublished;
}
