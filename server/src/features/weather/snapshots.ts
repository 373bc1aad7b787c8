// The weather of each area, kept for ten minutes. Only in memory: a table would list rooms opened.
import {
  cellCenter,
  MINUTE,
  Refusal,
  type Geohash,
  type Point,
  type Weather,
} from '@hereabouts/common';
import type { Core } from '../../core/core';

const LIFETIME = 10 * MINUTE;

/** Is told a cell's centre, and nothing about who asked. */
export type WeatherSource = (center: Point) => Promise<Omit<Weather, 'fetchedAt'>>;

export function createSnapshots({ clock, log }: Core, source: WeatherSource) {
  // Promises, so that everyone who asks during a call waits for that same call.
  const snapshots = new Map<Geohash, Promise<Weather>>();

  function takeSnapshot(cell: Geohash): Promise<Weather> {
    const forget = () => snapshots.delete(cell);
    const snapshot = source(cellCenter(cell)).then(
      (reading) => {
        clock.after(LIFETIME, forget);
        return { ...reading, fetchedAt: clock.now().toISOString() };
      },
      (failure: unknown) => {
        forget();
        log.warn({ failure }, 'The weather source failed');
        throw new Refusal('weather_unavailable');
      },
    );
    snapshots.set(cell, snapshot);
    return snapshot;
  }

  return (cell: Geohash) => snapshots.get(cell) ?? takeSnapshot(cell);
}
