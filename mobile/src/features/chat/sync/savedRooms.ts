// The newest messages of the rooms last opened, kept on the phone for reading offline.
import type { Geohash } from '@hereabouts/common';
import type { Session } from '../../../core/session';
import { keepNewest, type RoomLog } from './roomLog';

/** Raise it when `RoomLog` or `Message` changes shape: what was saved before is then dropped. */
const VERSION = 1;
// Android reads no entry over 2 MB, and gives the whole store 6 MB.
const MOST = { messagesEach: 100, rooms: 30, characters: 1_000_000 };

const INDEX_KEY = 'rooms';
const ROOM_PREFIX = 'room/';

interface Index {
  version: number;
  epoch: string | null;
  /** Last saved first. */
  rooms: Geohash[];
}

export function openSavedRooms(storage: Session['storage']) {
  const parse = (key: string): unknown => JSON.parse(storage.getItem(key) ?? 'null');
  const stored = parse(INDEX_KEY) as Index | null;
  let index = stored?.version === VERSION ? stored : { version: VERSION, epoch: null, rooms: [] };

  function keepOnly(rooms: Geohash[], epoch = index.epoch) {
    index = { version: VERSION, epoch, rooms };
    storage.setItem(INDEX_KEY, JSON.stringify(index));
    const kept = new Set(rooms.map((geohash) => ROOM_PREFIX + geohash));
    for (const key of storage.keys()) {
      if (key.startsWith(ROOM_PREFIX) && !kept.has(key)) storage.removeItem(key);
    }
  }

  function thatFit(rooms: Geohash[]): Geohash[] {
    let size = 0;
    return rooms.slice(0, MOST.rooms).filter((geohash) => {
      size += storage.getItem(ROOM_PREFIX + geohash)?.length ?? 0;
      return size <= MOST.characters;
    });
  }

  keepOnly(index.rooms);

  return {
    epoch: () => index.epoch,
    list: (): Geohash[] => index.rooms,

    load: (geohash: Geohash) => parse(ROOM_PREFIX + geohash) as RoomLog | null,

    save(geohash: Geohash, log: RoomLog): void {
      storage.setItem(ROOM_PREFIX + geohash, JSON.stringify(keepNewest(log, MOST.messagesEach)));
      keepOnly(thatFit([...new Set([geohash, ...index.rooms])]));
    },

    clear: (epoch: string) => keepOnly([], epoch),
  };
}
