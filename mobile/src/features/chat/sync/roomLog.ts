// What the phone knows of a room, and the pure steps that change it. Each step keeps the identity
// of whatever it leaves alone, so that only changed rows are drawn again.
import type { HistoryPage, Message, OwnVote, VoteValue } from '@hereabouts/common';

/** At the newest message the window keeps this many, and up to twice as many between trims. */
const KEPT = 200;
/** Above it nothing is trimmed, but the window takes only this many more below the reader. */
const MOST_UNREAD = 500;

interface KnownMessage extends Message {
  /** The revision that `myVote` was true of. Broadcasts bring later revisions without it. */
  myVoteAt?: number;
}

/** One unbroken window on a room's log. */
export interface RoomLog {
  /** Ordered by `seq`. */
  messages: KnownMessage[];
  /** Every change up to this revision is in the window. */
  cursor: number;
  /** Older messages lie below this `seq`. Null when the window reaches the room's start. */
  floor: number | null;
  /** Set when the window stops at this `seq`, short of the newest message. */
  ceiling?: number;
  /** Set when it lacks the messages of someone since unblocked. It serves until it is replaced. */
  incomplete?: true;
}

export type Step = (log: RoomLog) => RoomLog;

/** The one way in for a message. Order and repeats make no difference to the result. */
export function merge(log: RoomLog, incoming: readonly Message[]): RoomLog {
  const messages = [...log.messages];
  let changed = false;

  for (const message of incoming) {
    if (message.seq < (log.floor ?? 0) || message.seq > (log.ceiling ?? Infinity)) continue;
    const place = placeOf(messages, message.seq);
    const held = messages[place]?.id === message.id ? messages[place] : undefined;
    const latest = reconcile(held, message);
    if (latest === held) continue;
    messages.splice(place, held ? 1 : 0, latest);
    changed = true;
  }
  return changed ? { ...log, messages } : log;
}

function reconcile(held: KnownMessage | undefined, { myVote, ...content }: Message): KnownMessage {
  const latest = held && held.revision >= content.revision ? held : { ...held, ...content };
  return myVote === undefined ? latest : votedAt(latest, myVote, content.revision);
}

function votedAt(message: KnownMessage, myVote: VoteValue, revision: number): KnownMessage {
  return revision > (message.myVoteAt ?? 0) ? { ...message, myVote, myVoteAt: revision } : message;
}

export function fromNewestPage({ messages, revision, nextCursor }: HistoryPage): RoomLog {
  return merge({ messages: [], cursor: revision, floor: nextCursor }, messages);
}

export function withOlderPage(log: RoomLog, { messages, nextCursor }: HistoryPage): RoomLog {
  return merge({ ...log, floor: nextCursor }, messages);
}

/** For a source that leaves out nothing between the cursor and `revision`. */
export function advanced(log: RoomLog, messages: readonly Message[], revision: number): RoomLog {
  return merge(revision > log.cursor ? { ...log, cursor: revision } : log, messages);
}

/** A vote that the member cast on another device. */
export function withOwnVote(log: RoomLog, vote: OwnVote): RoomLog {
  const messages = log.messages.map((message) =>
    message.id === vote.messageId ? votedAt(message, vote.value, vote.revision) : message,
  );
  return { ...log, messages };
}

/** Keeps the window's size in check without taking anything from around the reader. */
export function bounded(log: RoomLog, readerAt: number | null): RoomLog {
  if (readerAt !== null) return keepOldest(log, placeOf(log.messages, readerAt) + MOST_UNREAD);
  return log.messages.length > 2 * KEPT ? keepNewest(log, KEPT) : log;
}

export function keepNewest(log: RoomLog, count: number): RoomLog {
  if (log.messages.length <= count) return log;
  const messages = log.messages.slice(-count);
  return { ...log, messages, floor: messages[0]?.seq ?? null };
}

function keepOldest(log: RoomLog, count: number): RoomLog {
  if (log.messages.length <= count) return log;
  const messages = log.messages.slice(0, count);
  return { ...log, messages, ceiling: messages.at(-1)?.seq };
}

export function newestSeq(log: RoomLog | null): number {
  return log?.messages.at(-1)?.seq ?? 0;
}

/** The index of the first message at or above `seq`. */
export function placeOf(messages: readonly Message[], seq: number): number {
  let [low, high] = [0, messages.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((messages[middle]?.seq ?? seq) < seq) low = middle + 1;
    else high = middle;
  }
  return low;
}

export type MessageRef = Pick<Message, 'id' | 'seq'>;

export function findMessage(log: RoomLog | null, ref: MessageRef | null): Message | undefined {
  if (!log || !ref) return undefined;
  const message = log.messages[placeOf(log.messages, ref.seq)];
  return message?.id === ref.id ? message : undefined;
}
