// The block of cells that covers a view, and how fine its cells can be.
import {
  encodeGeohash,
  enclosingCell,
  LIMITS,
  wrapLongitude,
  type Bounds,
  type Geohash,
} from '@hereabouts/common';
import { TOUCH_TARGET } from '../../../core/theme';
import type { Camera, Size } from '../../../services/mapSurface';
import { boundsInView, scaleOf, stretchAt } from './projection';

const MOST_CELLS = 300;
// At the equator a cell can be twice as wide as tall, and its code and count must still fit.
const SMALLEST_CELL: Size = { width: TOUCH_TARGET, height: 32 };
/** From this size, a cell has room for "Your area" in every language. */
export const ROOMY_CELL: Size = { width: 84, height: 54 };

/** Whole cells of one length. Its longitudes run on past the date line. */
export interface Block extends Bounds {
  length: number;
}

/** Bits halve the longitude and the latitude in turn, five to a character. */
export function cellDegrees(length: number) {
  return { lon: 360 / 2 ** Math.ceil(length * 2.5), lat: 180 / 2 ** Math.floor(length * 2.5) };
}

export function cellOnScreen(length: number, camera: Camera): Size {
  const { lat, lon } = cellDegrees(length);
  const scale = scaleOf(camera.zoom);
  return { width: lon * scale, height: lat * stretchAt(camera.lat) * scale };
}

export function holds(outer: Size, inner: Size): boolean {
  return outer.width >= inner.width && outer.height >= inner.height;
}

/** Cells of the wanted length or, from too far out, the finest that can be read and tapped. */
export function blockInView(camera: Camera, size: Size, wanted: number): Block {
  const view = boundsInView(camera, size);
  const fits = (length: number) =>
    holds(cellOnScreen(length, camera), SMALLEST_CELL) &&
    mostCellsIn(view, length) <= MOST_CELLS &&
    mostCellsIn(view, length - 1) <= LIMITS.activityParents;

  let length = wanted;
  while (length > 1 && !fits(length)) length--;

  const { lat, lon } = cellDegrees(length);
  return {
    length,
    n: Math.ceil(view.n / lat) * lat,
    s: Math.floor(view.s / lat) * lat,
    e: Math.ceil(view.e / lon) * lon,
    w: Math.floor(view.w / lon) * lon,
  };
}

/** Rows from north to south, each from west to east. */
export function cellsOf({ length, n, s, e, w }: Block): Geohash[][] {
  const { lat, lon } = cellDegrees(length);
  return Array.from({ length: (n - s) / lat }, (_, row) =>
    Array.from({ length: (e - w) / lon }, (_, column) =>
      encodeGeohash(n - (row + 0.5) * lat, wrapLongitude(w + (column + 0.5) * lon), length),
    ),
  );
}

/** Sorted, so that their order tells nothing. The widest cells have none: theirs is the world. */
export function parentsOf(cells: Geohash[]): Geohash[] {
  const parents = cells
    .filter((cell) => cell.length > 1)
    .map((cell) => enclosingCell(cell, cell.length - 1));
  return [...new Set(parents)].sort();
}

// Wherever the view's edges fall, so that panning does not flip between two lengths.
function mostCellsIn({ n, s, e, w }: Bounds, length: number): number {
  const { lat, lon } = cellDegrees(length);
  return (Math.ceil((n - s) / lat) + 1) * (Math.ceil((e - w) / lon) + 1);
}
