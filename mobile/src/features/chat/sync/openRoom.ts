// The one room that is open. It is visited anew whenever the link or the member comes back.
import { Refusal, type Area, type Geohash, type Message } from '@hereabouts/common';
import { createStore } from 'zustand/vanilla';
import type { Session } from '../../../core/session';
import { keepNewest, keepOldest, merge, placeOf, type Step } from './roomLog';
import type { Rooms } from './rooms';
import { startVisit, type Visit, type VisitStatus } from './visit';

/** At the newest message the window keeps this many, and up to twice as many between trims. */
const KEPT = 200;
/** Above it nothing is trimmed, but the window takes only this many more below the reader. */
const MOST_UNREAD = 500;

const NO_NEWS: VisitStatus = { online: null, failure: null };

export function createOpenRoom(link: Pick<Session, 'api' | 'realtime'>, rooms: Rooms) {
  const status = createStore<VisitStatus & { geohash?: Geohash }>(() => NO_NEWS);
  let area: Area | null = null;
  let visit: Visit | null = null;
  let looking = false;
  let readerAt: number | null = null;

  const bound: Step = (log) => {
    if (readerAt !== null) return keepOldest(log, placeOf(log.messages, readerAt) + MOST_UNREAD);
    return log.messages.length > 2 * KEPT ? keepNewest(log, KEPT) : log;
  };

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
      area && looking ? startVisit(link, { area, rooms, bound, report: status.setState }) : null;
  }

  function stopLooking(event: 'away' | 'leave'): void {
    looking = false;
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
      [area, looking] = [at, true];
      revisit();
    },

    /** Messages keep arriving, but the server may now notify, and soon stops counting the member. */
    lookAway: () => stopLooking('away'),

    close(): void {
      if (!area) return;
      endVisit();
      rooms.update(area.geohash, (log) => keepNewest(log, KEPT));
      [area, readerAt] = [null, null];
      status.setState({ geohash: undefined });
      stopLooking('leave');
    },

    /** The newest `seq` that a reader who scrolled up has seen, or null once they are back down. */
    placeReader(seq: number | null): void {
      const returned = readerAt !== null && seq === null;
      readerAt = seq;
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
