// The shape of a sample conversation.
import type { Geohash, ReportReason } from '@hereabouts/common';
import type { SampleName } from '../../sample-members';
import type { PictureName } from './pictures';

interface Extras {
  /** Answers this line of the same thread, counted from 0. */
  re?: number;
  picture?: PictureName;
  likes?: number;
  dislikes?: number;
  reports?: ReportReason[];
}

export type Line = [author: SampleName, text: string, extras?: Extras];

/** Its lines follow one another a few minutes apart. */
export interface Thread {
  room: Geohash;
  hoursAgo: number;
  lines: Line[];
}

export const threadsIn =
  (room: Geohash) =>
  (hoursAgo: number, lines: Line[]): Thread => ({ room, hoursAgo, lines });
