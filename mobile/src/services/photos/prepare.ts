// Turns a picked file into one that may leave the phone. Only its pixels are written to the new
// file, upright, so no metadata can come along.
import {
  centreSquare,
  LIMITS,
  pictureFormat,
  Refusal,
  shrunkTo,
  type Dimensions,
} from '@hereabouts/common';
import { randomUUID } from 'expo-crypto';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageResult,
} from 'expo-image-manipulator';
import type { PhotoFiles } from './files';
import type { PhotoShape } from './pick';

const JPEG_QUALITY = 0.85;
const SHRINK_STEP = 0.8;

export interface PreparedPhoto extends Dimensions {
  /** Its name among the kept files. */
  file: string;
}

/** Deletes the picked file, whatever the outcome. */
export async function preparePhoto(
  files: PhotoFiles,
  pickedUri: string,
  shape: PhotoShape,
): Promise<PreparedPhoto> {
  try {
    const original = pictureFormat((await files.inspect(pickedUri)).signature);
    // Any other format may have transparent parts, which a JPEG would turn black.
    const format = original === 'jpeg' || original === 'heic' ? SaveFormat.JPEG : SaveFormat.PNG;
    const { uri, width, height } = await reEncode(files, pickedUri, shape, format).catch(() => {
      throw new Refusal(original ? 'image_damaged' : 'image_unsupported');
    });

    const file = `${randomUUID()}.${format}`;
    await files.keep(uri, file);
    return { file, width, height };
  } finally {
    files.release(pickedUri);
  }
}

async function reEncode(
  files: PhotoFiles,
  uri: string,
  shape: PhotoShape,
  format: SaveFormat,
): Promise<ImageResult> {
  const picture = ImageManipulator.manipulate(await files.decodable(uri));
  try {
    if (shape === 'square') {
      const { left, top, ...size } = centreSquare(await measure(picture));
      picture.crop({ originX: left, originY: top, ...size });
    }
    const whole = await measure(picture);

    // Only a PNG as detailed as a photograph needs a second round.
    for (let edge: number = LIMITS.imageEdge; ; edge *= SHRINK_STEP) {
      if (Math.max(whole.width, whole.height) > edge) picture.resize(shrunkTo(edge, whole));
      const saved = await save(picture, format);
      if ((await files.inspect(saved.uri)).bytes <= LIMITS.imageBytes) return saved;
      files.release(saved.uri);
    }
  } finally {
    picture.release();
  }
}

// The picker's own figures are zero for a file that it cannot read by itself.
async function measure(picture: ImageManipulatorContext): Promise<Dimensions> {
  const image = await picture.renderAsync();
  const { width, height } = image;
  image.release();
  return { width, height };
}

async function save(picture: ImageManipulatorContext, format: SaveFormat): Promise<ImageResult> {
  const image = await picture.renderAsync();
  return image.saveAsync({ format, compress: JPEG_QUALITY }).finally(() => image.release());
}
