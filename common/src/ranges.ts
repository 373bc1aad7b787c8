// The four ranges, and the areas (rooms) that they cut the world into.
import { enclosingCell, parseGeohash, type Geohash } from './geohash';

/** Nearest first, the order in which the app offers them. */
export const PRECISIONS = [6, 5, 4, 3] as const;
export type Precision = (typeof PRECISIONS)[number];

/** `sizeKm` is the cell's long side at the equator; `cellSizeKm` gives a real cell's size. */
export const RANGES = {
  6: { name: 'neighborhood', sizeKm: 1.2 },
  5: { name: 'district', sizeKm: 4.9 },
  4: { name: 'city', sizeKm: 39 },
  3: { name: 'region', sizeKm: 156 },
} as const satisfies Record<Precision, { name: string; sizeKm: number }>;

export interface Area {
  geohash: Geohash;
  precision: Precision;
}

export function isPrecision(length: number): length is Precision {
  return PRECISIONS.some((precision) => precision === length);
}

/** The room of a cell, or the wider room around it when a range is given. */
export function areaOf(cell: Geohash, range?: Precision): Area {
  const geohash = enclosingCell(cell, range ?? cell.length);
  const precision = geohash.length;
  if (!isPrecision(precision)) throw new RangeError('A cell wider than a Region is not a room');
  return { geohash, precision };
}

/** Reads an area code as people type it: any case or width, with spaces or a leading #. */
export function parseAreaCode(typed: string): Area | null {
  const cell = parseGeohash(typed.normalize('NFKC').replace(/\s/g, '').replace(/^#/, ''));
  return cell && isPrecision(cell.length) ? areaOf(cell) : null;
}
