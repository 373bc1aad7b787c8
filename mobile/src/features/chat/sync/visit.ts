// One stay in a room on one unbroken link: join, catch up, then follow the live events.
import { Refusal, SECOND, type Area, type Message } from '@hereabouts/common';
import type { Session } from '../../../core/session';
import { fetchAuthors, fetchChanges, fetchHistory } from '../../../services/messages';
import { authorIdsIn, withCurrentAuthors } from './authors';
import { createPace } from './pace';
import {
  advanced,
  bounded,
  fromNewestPage,
  merge,
  withOlderPage,
  withOwnVote,
  type Step,
} from './roomLog';
import type { Rooms } from './rooms';

const LONGEST_BACKOFF = 30 * SECOND;

export interface VisitStatus {
  online: number | null;
  /** Why the last attempt to catch up failed. Another will follow. */
  failure: unknown;
}

export interface Reader {
  looking: boolean;
  /** The newest `seq` that they have seen since they scrolled up. Null at the newest message. */
  at: number | null;
}

interface Setting {
  area: Area;
  rooms: Rooms;
  reader: Readonly<Reader>;
  report: (status: Partial<VisitStatus>) => void;
}

export type Visit = ReturnType<typeof startVisit>;

export function startVisit(
  { api, realtime }: Pick<Session, 'api' | 'realtime'>,
  { area, rooms, reader, report }: Setting,
) {
  const { geohash } = area;
  const ending = new AbortController();
  const { signal } = ending;
  const ended = () => signal.aborted;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Live changes wait out a read: they may concern messages that it has yet to bring.
  let reading = true;
  let waiting: Step[] = [];
  let olderPage: Promise<void> | undefined;

  const pace = createPace(() => {
    if (!reading) rooms.update(geohash, ...waiting.splice(0), (log) => bounded(log, reader.at));
  });

  function hear(from: string | undefined, step: Step, newMessages = 0): void {
    if (from !== geohash) return;
    waiting.push(step);
    if (!reading) pace.request(newMessages);
  }

  function finishReading(): void {
    reading = false;
    if (waiting.length > 0) pace.drawNow();
  }

  const subscriptions = [
    realtime.on('message:new', (...messages) => {
      const revision = Math.max(...messages.map((message) => message.revision));
      // A post also brings its author's name and photo up to date on their earlier ones.
      const authors = messages.flatMap(({ author }) => author ?? []);
      const step: Step = (log) => withCurrentAuthors(advanced(log, messages, revision), authors);
      hear(messages[0]?.geohash, step, messages.length);
    }),
    // An update may overtake earlier posts, so it does not move the cursor.
    realtime.on('message:update', (...messages) => {
      hear(messages[0]?.geohash, (log) => merge(log, messages));
    }),
    realtime.on('vote:mine', (vote) => hear(vote.geohash, (log) => withOwnVote(log, vote))),
    realtime.on('presence:count', (presence) => {
      if (presence.geohash === geohash) report({ online: presence.count });
    }),
  ];

  /** False when the saved window cannot be brought up to date, and must be replaced. */
  async function catchUp(): Promise<boolean> {
    const known = rooms.read(geohash);
    if (!known || known.incomplete || (known.ceiling && reader.at === null)) return false;
    const changes = await fetchChanges(api, geohash, signal, known.cursor);
    if ('reset' in changes) return false;
    rooms.enterEpoch(changes.epoch);
    rooms.update(geohash, (log) => advanced(log, changes.messages, changes.revision));

    fetchAuthors(api, authorIdsIn(known), signal).then(
      (authors) => rooms.update(geohash, (log) => withCurrentAuthors(log, authors)),
      // The saved names do until the next visit.
      () => undefined,
    );
    return rooms.read(geohash) !== null;
  }

  async function enter(attempt: number): Promise<void> {
    waiting = [];
    try {
      const { count } = await realtime.call('join', area);
      if (ended()) return;
      report({ online: count });
      if (!(await catchUp())) {
        const page = await fetchHistory(api, geohash, signal);
        rooms.enterEpoch(page.epoch);
        rooms.replace(geohash, fromNewestPage(page));
      }
      report({ failure: null });
      finishReading();
    } catch (failure) {
      if (ended()) return;
      report({ failure });
      const backoff = Math.min(LONGEST_BACKOFF, 2 ** attempt * SECOND) * (0.5 + Math.random() / 2);
      retry = setTimeout(() => {
        if (reader.looking) entering = enter(attempt + 1);
      }, backoff);
    }
  }
  let entering = enter(0);

  async function readOlderPage(): Promise<void> {
    await entering;
    if (reading) throw new Refusal('unavailable');
    const floor = rooms.read(geohash)?.floor;
    if (!floor) return;
    reading = true;
    try {
      const page = await fetchHistory(api, geohash, signal, floor);
      rooms.update(geohash, (log) => withOlderPage(log, page));
    } finally {
      if (!ended()) finishReading();
    }
  }

  return {
    noteTyping: pace.noteTyping,
    loadOlder: () => (olderPage ??= readOlderPage().finally(() => (olderPage = undefined))),

    /** Repeats an acknowledgement after the read under way, which may replace the window. */
    remember(message: Message): void {
      if (reading) hear(message.geohash, (log) => merge(log, [message]));
    },

    end(): void {
      pace.drawNow();
      ending.abort();
      clearTimeout(retry);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
