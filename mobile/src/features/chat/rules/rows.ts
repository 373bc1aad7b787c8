// The list's rows: the messages with a heading for each day, then what is still unsent.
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
  for (const unsent of outbox) rows.push({ kind: 'unsent', key: unsent.clientId, unsent });
  return rows;
}

/** The visible messages by others below the newest one that the reader has seen. */
export function unseenCount(log: RoomLog | null, seenSeq: number, readerId: string): number {
  const below = log?.messages.slice(placeOf(log.messages, seenSeq + 1)) ?? [];
  return below.filter(({ status, authorId }) => status === 'visible' && authorId !== readerId)
    .length;
}
