// From a file that nobody vouches for to bare pixels, which can carry no metadata.
import { LIMITS, pictureFormat, Refusal, shrunkTo, type Dimensions } from '@hereabouts/common';
import sharp, { type Metadata } from 'sharp';
import { heicToJpeg } from './heic';

const TIMEOUT_SECONDS = 20;
// Shrinking holds whole rows in memory, so one very wide strip could take gigabytes.
const LONGEST_SIDE = 20_000;

// No file is read twice, and the cache would keep uncovered pictures in memory.
sharp.cache(false);

/** Rows of 8-bit sRGB. */
export interface Pixels extends Dimensions {
  data: Buffer;
}
export const CHANNELS = 3;

/** Upright, no larger than the limit, and on white where the file was transparent. */
export async function decodePicture(bytes: Buffer): Promise<Pixels> {
  // By the signature, so that no other format's parser ever sees the file.
  const format = pictureFormat(bytes);
  if (!format) throw new Refusal('image_unsupported');

  const header = await open(bytes).metadata().catch(refuseAsDamaged);
  if (header.width * header.height > LIMITS.imagePixels) throw new Refusal('image_too_many_pixels');
  if (Math.max(header.width, header.height) > LONGEST_SIDE) {
    throw new Refusal(
      'image_too_many_pixels',
      `An image's side has at most ${LONGEST_SIDE} pixels.`,
    );
  }

  if (format === 'heic') return decodePicture(await heicToJpeg(bytes, header));
  return readPixels(bytes, header).catch(refuseAsDamaged);
}

// Some phones write JPEGs that draw warnings and yet decode whole.
const open = (bytes: Buffer) => sharp(bytes, { failOn: 'error', limitInputPixels: false });

function refuseAsDamaged(): never {
  throw new Refusal('image_damaged');
}

async function readPixels(bytes: Buffer, header: Metadata): Promise<Pixels> {
  const size = shrunkTo(LIMITS.imageEdge, header.autoOrient);
  const data = await open(bytes)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize({ ...size, fit: 'fill' })
    .toColourspace('srgb')
    .timeout({ seconds: TIMEOUT_SECONDS })
    .raw()
    .toBuffer();
  return { data, ...size };
}
