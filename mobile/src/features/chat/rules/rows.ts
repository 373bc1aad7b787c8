// The list's rows: the messages with a heading for each day, and what is still unsent.
import type { Message } from '@hereabouts/common';
import { endOfDay } from 'date-fns/endOfDay';
import type { Unsent } from '../sync/outbox';
import { placeOf, type RoomLog } from '../sync/roomLog';

export type Row =
  | { kind: 'day'; key: string; day: string }
  | { kind: 'message'; key: string; message: Message }
  | { kind: 'unsent'; key: string; unsent: Unsent };

export function rowsOf(log: RoomLog | null, outbox: readonly Unsent[]): Row[] {
  const rows: Row[] = [];
  let dayEnd = '';

  for (const message of log?.messages ?? []) {
    // UTC timestamps sort as text, which spares parsing thousands of them.
    if (message.createdAt > dayEnd) {
      // The oldest day may go on above. A heading that moved up later would make the list jump.
      const dayMayGoOn = dayEnd === '' && log?.floor !== null;
      if (!dayMayGoOn) rows.push({ kind: 'day', key: `day ${message.id}`, day: message.createdAt });
      dayEnd = endOfDay(message.createdAt).toISOString();
    }
    rows.push({ kind: 'message', key: message.id, message });
  }
  for (const unsent of outbox) {
    const place = placeAmong(rows, unsent, log?.floor ?? 0);
    rows.splice(place, 0, { kind: 'unsent', key: unsent.clientId, unsent });
  }
  return rows;
}

// A failed message stays where it failed, or it would bury all that is newer. Once that place has
// left the window it returns to the end, where it cannot be forgotten.
function placeAmong(rows: Row[], { failedAfter = -1 }: Unsent, floor: number): number {
  if (failedAfter < floor) return rows.length;
  const next = rows.findIndex((row) =>
    row.kind === 'message'
      ? row.message.seq > failedAfter
      : row.kind === 'unsent' && !row.unsent.failure,
  );
  if (next === -1) return rows.length;
  return rows[next - 1]?.kind === 'day' ? next - 1 : next;
}

/** The visible messages by others below the newest one that the reader has seen. */
export function unseenCount(log: RoomLog | null, seenSeq: number, readerId: string): number {
  const below = log?.messages.slice(placeOf(log.messages, seenSeq + 1)) ?? [];
  return below.filter(({ status, authorId }) => status === 'visible' && authorId !== readerId)
    .length;
}
