// Blacks out the covered parts, and only then makes every size and the thumbhash.
import {
  previewRegion,
  shrunkTo,
  type Cover,
  type Dimensions,
  type ImageSize,
} from '@hereabouts/common';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { CHANNELS, decodePicture, type Pixels } from './decode';

const PREVIEW_EDGE = 640;
const AVATAR_EDGE = 144;
const THUMBHASH_EDGE = 24;
// Shrinking a picture smears each pixel this far.
const COVER_MARGIN = 3;

interface Rendered extends Dimensions {
  files: Record<ImageSize, Buffer>;
  thumbhash: string;
}

export async function renderPicture(bytes: Buffer, covers: Cover[]): Promise<Rendered> {
  const full = await decodePicture(bytes);
  for (const cover of covers) blackOut(full, cover);

  const preview = await previewOf(full);
  const side = Math.min(AVATAR_EDGE, preview.width, preview.height);
  // One after another, so that an upload occupies only one of Node's four pool threads.
  const files = {
    full: await open(full).jpeg({ quality: 82 }).toBuffer(),
    preview: await open(preview).webp({ quality: 65, effort: 2 }).toBuffer(),
    avatar: await open(preview).resize(side, side).webp({ effort: 1 }).toBuffer(),
  };
  return { width: full.width, height: full.height, files, thumbhash: await thumbhashOf(preview) };
}

const open = ({ data, ...size }: Pixels) => sharp(data, { raw: { ...size, channels: CHANNELS } });

function blackOut({ data, width, height }: Pixels, cover: Cover): void {
  const [left, right] = pixelSpan(cover.left, cover.width, width);
  const [top, bottom] = pixelSpan(cover.top, cover.height, height);
  for (let row = top; row < bottom; row++) {
    data.fill(0, (row * width + left) * CHANNELS, (row * width + right) * CHANNELS);
  }
}

function pixelSpan(start: number, extent: number, side: number) {
  return [
    Math.max(0, Math.floor(start * side) - COVER_MARGIN),
    Math.min(side, Math.ceil((start + extent) * side) + COVER_MARGIN),
  ] as const;
}

async function previewOf(full: Pixels): Promise<Pixels> {
  const region = previewRegion(full);
  const size = shrunkTo(PREVIEW_EDGE, region);
  const shrunk = open(full)
    .extract(region)
    .resize({ ...size, fit: 'fill', kernel: 'cubic' });
  return { data: await shrunk.raw().toBuffer(), ...size };
}

async function thumbhashOf(preview: Pixels): Promise<string> {
  const { width, height } = shrunkTo(THUMBHASH_EDGE, preview);
  const tiny = open(preview).resize({ width, height, fit: 'fill', kernel: 'linear' });
  const hash = rgbaToThumbHash(width, height, await tiny.ensureAlpha().raw().toBuffer());
  return Buffer.from(hash).toString('base64');
}
