// Work that every process repeats by itself, more often than the job queue's once a minute.
import type { Clock } from './clock';
import { coalesce } from './coalesce';
import type { Log } from './logging';

/** Runs of one piece of work never overlap, and a failed one is only logged. */
export type Poll = (intervalMs: number, work: () => Promise<void>) => void;

export function createPolling(clock: Clock, log: Log): { poll: Poll; stop: () => void } {
  const stops: (() => void)[] = [];
  return {
    poll: (intervalMs, work) => void stops.push(clock.every(intervalMs, coalesce(log, work))),
    stop: () => stops.forEach((stop) => stop()),
  };
}
