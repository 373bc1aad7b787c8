// What app and server must agree on about a picture: its format, its size and its frame in a list.

export interface Dimensions {
  width: number;
  height: number;
}

export interface Region extends Dimensions {
  left: number;
  top: number;
}

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n/,
  // The brand is the first one, or among those that a plain HEIF file says it also follows.
  heic: /^[^]{4}ftyp(?:m[is]f1(?:[^]{4})+)?he[iv][cx]/,
};
export type PictureFormat = keyof typeof SIGNATURES;
export const SIGNATURE_BYTES = 32;

/** Reads the format from a file's first bytes, since its name and declared type may be wrong. */
export function pictureFormat(bytes: Uint8Array): PictureFormat | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return (Object.keys(SIGNATURES) as PictureFormat[]).find((name) => SIGNATURES[name].test(start));
}

/** The same shape with no side longer than `edge`. It is never enlarged. */
export function shrunkTo(edge: number, { width, height }: Dimensions): Dimensions {
  const scale = Math.min(1, edge / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

export function centreSquare(picture: Dimensions): Region {
  return centred(picture, 1, 1);
}

// Shapes, as width over height.
const TALLEST_FRAME = 3 / 4;
const WIDEST_FRAME = 5 / 2;
const SCREENSHOT = 1 / 2;

/** The part that a list shows: the middle of a panorama, the top of a long screenshot. */
export function previewRegion(picture: Dimensions): Region {
  const region = centred(picture, TALLEST_FRAME, WIDEST_FRAME);
  return picture.width / picture.height < SCREENSHOT ? { ...region, top: 0 } : region;
}

function centred(picture: Dimensions, tallest: number, widest: number): Region {
  const width = Math.min(picture.width, Math.round(picture.height * widest));
  const height = Math.min(picture.height, Math.round(picture.width / tallest));
  return {
    left: Math.floor((picture.width - width) / 2),
    top: Math.floor((picture.height - height) / 2),
    width,
    height,
  };
}
