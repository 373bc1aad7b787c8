// sharp reads a HEIC file's header but not its pixels, so such a file becomes a JPEG first.
import { LIMITS, Refusal, SECOND, shrunkTo, type Dimensions } from '@hereabouts/common';
import { Piscina } from 'piscina';
import sharp, { type Metadata } from 'sharp';

const TIMEOUT = 30 * SECOND;
const MDAT = Buffer.from('mdat').readUInt32BE();

interface Decoded extends Dimensions {
  data: Uint8ClampedArray;
}

// WebAssembly never gives memory back, so the thread ends when it has nothing to do.
const decoder = new Piscina<unknown, Decoded | undefined>({
  filename: new URL('heic-worker.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5 * SECOND,
});

/** Upright and already shrunk, but still in the file's own colours. */
export async function heicToJpeg(bytes: Buffer, { pagePrimary = 0, icc }: Metadata) {
  if (isCutShort(bytes)) throw new Refusal('image_damaged');
  const signal = AbortSignal.timeout(TIMEOUT);
  const decoded = await decoder
    .run({ bytes, index: pagePrimary, maxPixels: LIMITS.imagePixels }, { signal })
    .catch((failure: unknown) => {
      throw signal.aborted
        ? new Refusal('image_damaged', 'The image takes too long to decode.')
        : failure;
    });
  if (!decoded) throw new Refusal('image_damaged');

  const { data, ...size } = decoded;
  const jpeg = await sharp(data, { raw: { ...size, channels: 4 } })
    .flatten({ background: 'white' })
    .resize({ ...shrunkTo(LIMITS.imageEdge, size), fit: 'fill' })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return icc ? labelled(jpeg, icc) : jpeg;
}

// The decoder would leave the missing tiles blank. The file is a row of boxes that each start with
// their length and name, and `mdat` holds the pixels.
function isCutShort(file: Buffer): boolean {
  for (let start = 0; start + 16 <= file.length;) {
    const stated = file.readUInt32BE(start);
    const length = stated === 1 ? Number(file.readBigUInt64BE(start + 8)) : stated;
    if (file.readUInt32BE(start + 4) === MDAT) return start + length > file.length;
    start += Math.max(length, 8);
  }
  return true;
}

// An iPhone's colours are Display P3, and look washed out if taken for sRGB. sharp cannot be told
// the profile of bare pixels, so it goes into the JPEG: an APP2 segment, part 1 of 1.
function labelled(jpeg: Buffer, profile: Buffer): Buffer {
  const header = Buffer.from('\xff\xe2..ICC_PROFILE\0\x01\x01', 'latin1');
  const length = header.length - 2 + profile.length;
  if (length > 0xffff) return jpeg;
  header.writeUInt16BE(length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}
