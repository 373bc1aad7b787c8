// One process's place in one room's log. It never waits for a missing number.
import type { Message } from '@hereabouts/common';

// A socket.io client closes the link on an event with more arguments.
export const MAX_READ = 99;

export type LogReader = ReturnType<typeof createLogReader>;

export function createLogReader(cursor: number, readSince: (cursor: number) => Promise<Message[]>) {
  // What this process has committed since the last read, while nothing else is known to have been.
  let atHand: Message[] | undefined;

  return {
    cursor: () => cursor,

    /** The log has grown, by `written` if that is known. */
    note(written: Message[] = []): void {
      if (written.length === 0) atHand = undefined;
      else atHand?.push(...written);
    },

    async next() {
      const from = cursor;
      const known = atHand && unbrokenRun(atHand, from);
      atHand = [];
      const messages = known ?? (await readSince(from));
      cursor = Math.max(from, ...messages.map(({ revision }) => revision));
      return {
        changed: messages.filter(({ seq }) => seq <= from),
        posted: messages.filter(({ seq }) => seq > from).sort((a, b) => a.seq - b.seq),
        hasMore: messages.length === MAX_READ,
      };
    },
  };
}

/** Rows that hold every revision after the cursor are what a read would return, so they save one. */
function unbrokenRun(rows: Message[], cursor: number): Message[] | undefined {
  const fresh = rows.filter(({ revision }) => revision > cursor);
  const revisions = new Set(fresh.map(({ revision }) => revision));
  if (fresh.some(({ revision }) => revision > cursor + revisions.size)) return undefined;

  const latest = new Map(fresh.map((message) => [message.id, message]));
  return latest.size < MAX_READ ? [...latest.values()] : undefined;
}
