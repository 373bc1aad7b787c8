// Stores an upload, which then waits a day for a message or a profile to claim it.
import { randomBytes } from 'node:crypto';
import {
  DAY,
  IMAGE_SIZES,
  pictureFormat,
  type Cover,
  type UploadedImage,
} from '@hereabouts/common';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Core } from '../../core/core';
import { renderPicture } from './render';
import { fileName, type ImageStore } from './store';

const UNCLAIMED_LIFETIME = DAY;
// For the whole process: they bound the memory in use, and leave a pool thread to other work.
// HEIC is slow and the app never sends it, so it waits in a line of its own.
const [quickLine, heicLine] = [pLimit(2), pLimit(1)];

export interface Upload {
  file: Buffer;
  covers: Cover[];
}

export async function saveImage(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  store: ImageStore,
  uploaderId: string,
  { file, covers }: Upload,
): Promise<UploadedImage> {
  const inTurn = pictureFormat(file) === 'heic' ? heicLine : quickLine;
  const { files, ...measures } = await inTurn(() => renderPicture(file, covers));
  const url = `/images/${randomBytes(16).toString('hex')}`;
  const expiresAt = new Date(clock.now().getTime() + UNCLAIMED_LIFETIME);

  // The row comes first, so the sweep knows of every file, wherever a crash may fall.
  await db
    .insertInto('images')
    .values({ url, uploaderId, expiresAt, ...measures })
    .execute();
  await Promise.all(IMAGE_SIZES.map((size) => store.put(fileName(url, size), files[size])));

  // If the account was deleted meanwhile, its removal may have run before the files were there.
  await sql`
    select release_image(${url})
    where not exists (select from images where url = ${url} and uploader_id is not null)
  `.execute(db);
  return { imageUrl: url, ...measures };
}
