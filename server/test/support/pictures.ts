// Pictures made for a test, and ways to look into one.
import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';

export const COLOURS = {
  red: [220, 30, 30],
  green: [30, 200, 30],
  blue: [30, 30, 220],
  yellow: [230, 220, 30],
  black: [0, 0, 0],
  white: [255, 255, 255],
};
/** The corners of an upright test card, in reading order. */
export const UPRIGHT = ['red', 'green', 'blue', 'yellow'];

export const cardColourAt = (x: number, y: number) =>
  COLOURS[UPRIGHT[(y < 0.5 ? 0 : 2) + (x < 0.5 ? 0 : 1)]];

/** Four coloured quarters. `grain` adds the same noise each time, which makes the file large. */
export function testCard(width = 400, height = 300, grain = 0) {
  const noise = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(width * height * 3),
  );
  const pixels = new Uint8ClampedArray(noise.length);
  for (let y = 0, at = 0; y < height; y++) {
    const halves = [cardColourAt(0, y / height), cardColourAt(1, y / height)];
    for (let x = 0; x < width; x++) {
      for (const level of halves[x < width / 2 ? 0 : 1]) {
        pixels[at] = level + ((noise[at] - 128) * grain) / 128;
        at++;
      }
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

const TELLTALE = 'Telltale Camera Works';

/** As a phone held upright saves it: on its side, with the turn and the place in its tags. */
export async function cameraPhoto(width = 300, height = 400, grain = 0) {
  const sideways = await testCard(width, height, grain).rotate(-90).raw().toBuffer();
  return sharp(sideways, { raw: { width: height, height: width, channels: 3 } })
    .withMetadata({ orientation: 6 })
    .withExif({
      IFD0: { Make: TELLTALE },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '52/1 30/1 58/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '13/1 22/1 40/1',
      },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${TELLTALE}</x:xmpmeta>`)
    .jpeg({ quality: 98, optimiseCoding: false })
    .toBuffer();
}

/** Its left half is clear, with black underneath, and its right half red. */
export function halfClearPicture() {
  return sharp({ create: { width: 50, height: 100, channels: 4, background: '#dc1e1e' } }).extend({
    left: 50,
    background: '#00000000',
  });
}

/** The kinds of metadata in a file. */
export async function metadataIn(file: Buffer) {
  const found = await sharp(file).metadata();
  const kinds = ['exif', 'xmp', 'iptc', 'orientation', 'comments'].filter((kind) => found[kind]);
  return file.includes(TELLTALE) ? [...kinds, 'telltale'] : kinds;
}

/** The red, green and blue at a place given in fractions. */
export async function levelsAt(file: Buffer, x: number, y: number) {
  const { data, info } = await sharp(file).raw().toBuffer({ resolveWithObject: true });
  const at =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(at, at + 3)];
}

export const difference = (one: number[], other: number[]) =>
  Math.max(...one.map((level, channel) => Math.abs(level - other[channel])));

export async function colourAt(file: Buffer, x: number, y: number) {
  const levels = await levelsAt(file, x, y);
  return Object.keys(COLOURS).find((name) => difference(levels, COLOURS[name]) < 90) ?? `${levels}`;
}

export const cornersOf = (file: Buffer) =>
  Promise.all([0.1, 0.9].flatMap((y) => [0.1, 0.9].map((x) => colourAt(file, x, y))));

export function uploadForm(file: Buffer | string, covers?: unknown) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'photo.jpg');
  if (covers) form.append('covers', JSON.stringify(covers));
  return form;
}
