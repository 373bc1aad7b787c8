// Geohash cells of 1 to 6 characters. Nothing finer can be made or read here.

declare const geohashBrand: unique symbol;
/** A checked, lower-case code. The brand keeps positions and loose strings out of signatures. */
export type Geohash = string & { readonly [geohashBrand]: true };

export interface Bounds {
  n: number;
  s: number;
  e: number;
  w: number;
}
export interface Point {
  lat: number;
  lon: number;
}

const MAX_GEOHASH_LENGTH = 6;

const ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
const BITS_PER_CHARACTER = 5;
const PATTERN = new RegExp(`^[${ALPHABET}]{1,${MAX_GEOHASH_LENGTH}}$`, 'i');
const KM_PER_DEGREE = 111.195;

export const DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** The cell holding a point. A point on a line belongs to the cell north or east of it. */
export function encodeGeohash(lat: number, lon: number, length = MAX_GEOHASH_LENGTH): Geohash {
  // The message leaves the values out: an error may end up in a crash report.
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) throw new RangeError('Not a place on Earth');
  if (!Number.isInteger(length) || length < 1 || length > MAX_GEOHASH_LENGTH) {
    throw new RangeError(`A geohash has 1 to ${MAX_GEOHASH_LENGTH} characters`);
  }

  const box = wholeWorld();
  let code = '';
  let digit = 0;
  for (let bit = 0; bit < length * BITS_PER_CHARACTER; bit++) {
    const middle = middleOf(box);
    const upper = splitsLongitude(bit) ? lon >= middle.lon : lat >= middle.lat;
    keepHalf(box, bit, upper);
    digit = digit * 2 + Number(upper);
    if ((bit + 1) % BITS_PER_CHARACTER === 0) {
      code += ALPHABET.charAt(digit);
      digit = 0;
    }
  }
  return code as Geohash;
}

/** Reads a code in any case; null when it is not one. */
export function parseGeohash(text: string): Geohash | null {
  return PATTERN.test(text) ? (text.toLowerCase() as Geohash) : null;
}

export function cellBounds(cell: Geohash): Bounds {
  const box = wholeWorld();
  for (let bit = 0; bit < cell.length * BITS_PER_CHARACTER; bit++) {
    const digit = ALPHABET.indexOf(cell.charAt(Math.floor(bit / BITS_PER_CHARACTER)));
    const shift = BITS_PER_CHARACTER - 1 - (bit % BITS_PER_CHARACTER);
    keepHalf(box, bit, ((digit >> shift) & 1) === 1);
  }
  return box;
}

export function cellCenter(cell: Geohash): Point {
  return middleOf(cellBounds(cell));
}

/** The cell's size on the ground. Cells get narrower towards the poles. */
export function cellSizeKm(cell: Geohash): { width: number; height: number } {
  const box = cellBounds(cell);
  const narrowing = Math.cos((middleOf(box).lat * Math.PI) / 180);
  return {
    width: (box.e - box.w) * KM_PER_DEGREE * narrowing,
    height: (box.n - box.s) * KM_PER_DEGREE,
  };
}

/** The cell next door, across the date line too; null beyond a pole. */
export function cellNeighbor(cell: Geohash, direction: Direction): Geohash | null {
  const box = cellBounds(cell);
  const middle = middleOf(box);
  const step = (forward: string, back: string) =>
    Number(direction.includes(forward)) - Number(direction.includes(back));
  const lat = middle.lat + step('n', 's') * (box.n - box.s);
  const lon = middle.lon + step('e', 'w') * (box.e - box.w);
  return Math.abs(lat) > 90 ? null : encodeGeohash(lat, wrapLongitude(lon), cell.length);
}

/** The cell of that length around this one, or the cell itself when it is no finer. */
export function enclosingCell(cell: Geohash, length: number): Geohash {
  if (length < 1) throw new RangeError('A geohash has at least one character');
  return cell.slice(0, length) as Geohash;
}

/** Brings any longitude into [-180, 180). */
export function wrapLongitude(lon: number): number {
  return ((((lon + 180) % 360) + 360) % 360) - 180;
}

function wholeWorld(): Bounds {
  return { n: 90, s: -90, e: 180, w: -180 };
}

function middleOf(box: Bounds): Point {
  return { lat: (box.n + box.s) / 2, lon: (box.e + box.w) / 2 };
}

function splitsLongitude(bit: number): boolean {
  return bit % 2 === 0;
}

function keepHalf(box: Bounds, bit: number, upper: boolean): void {
  const middle = middleOf(box);
  if (splitsLongitude(bit)) box[upper ? 'w' : 'e'] = middle.lon;
  else box[upper ? 's' : 'n'] = middle.lat;
}
