// The one room that is open. It is visited anew whenever the link or the member comes back.
import { Refusal, type Area, type Geohash, type Message } from '@hereabouts/common';
import { createStore } from 'zustand/vanilla';
import type { Session } from '../../../core/session';
import { bounded, merge } from './roomLog';
import type { Rooms } from './rooms';
import { startVisit, type Reader, type Visit, type VisitStatus } from './visit';

const NO_NEWS: VisitStatus = { online: null, failure: null };

export function createOpenRoom(link: Pick<Session, 'api' | 'realtime'>, rooms: Rooms) {
  const status = createStore<VisitStatus & { geohash?: Geohash }>(() => NO_NEWS);
  let area: Area | null = null;
  let visit: Visit | null = null;
  const reader: Reader = { looking: false, at: null };

  function endVisit(): void {
    visit?.end();
    visit = null;
    status.setState(NO_NEWS);
  }

  // Joining counts as looking, so a member who is away stays out until they return.
  function revisit(): void {
    visit?.end();
    status.setState({ failure: null, geohash: area?.geohash });
    visit =
      area && reader.looking
        ? startVisit(link, { area, rooms, reader, report: status.setState })
        : null;
  }

  function stopLooking(event: 'away' | 'leave'): void {
    reader.looking = false;
    rooms.saveNow();
    // Without a link, the server lets the seat lapse by itself.
    link.realtime.call(event).catch(() => undefined);
  }

  link.realtime.onLink(({ up }) => (up ? revisit() : endVisit()));

  return {
    status,
    revisit,
    noteTyping: () => visit?.noteTyping(),

    look(at: Area): void {
      [area, reader.looking] = [at, true];
      revisit();
    },

    /** Messages keep arriving, but the server may now notify, and soon stops counting the member. */
    lookAway: () => stopLooking('away'),

    close(): void {
      if (!area) return;
      endVisit();
      rooms.update(area.geohash, (log) => bounded(log, null));
      [area, reader.at] = [null, null];
      status.setState({ geohash: undefined });
      stopLooking('leave');
    },

    placeReader(seq: number | null): void {
      const returned = reader.at !== null && seq === null;
      reader.at = seq;
      if (returned && area && rooms.read(area.geohash)?.ceiling) revisit();
    },

    async loadOlder(): Promise<void> {
      if (!visit) throw new Refusal('unavailable');
      await visit.loadOlder();
    },

    /** Takes the server's answer to a send or a vote, in whichever room that was. */
    acknowledged: (message: Message): void => {
      rooms.update(message.geohash, (log) => merge(log, [message]));
      visit?.remember(message);
    },
  };
}
