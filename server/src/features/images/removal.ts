// Deletes the files of images that were let go or never claimed. The row goes last, so whatever a
// crash or an outage interrupts is still there for the next sweep.
import { IMAGE_SIZES } from '@hereabouts/common';
import type { Core } from '../../core/core';
import { fileName, type ImageStore } from './store';

const BATCH = 20;

export function removeUnusedImages({ db, clock, jobs }: Core, store: ImageStore): void {
  async function remove(url: string): Promise<void> {
    await Promise.all(IMAGE_SIZES.map((size) => store.remove(fileName(url, size))));
    await db.deleteFrom('images').where('url', '=', url).execute();
  }

  // Without its uploader an image can no longer be claimed, even by a process whose clock is behind.
  function takeExpired() {
    const expired = db.selectFrom('images').select('url').where('expiresAt', '<=', clock.now());
    return db
      .updateTable('images')
      .set({ uploaderId: null })
      .where('url', 'in', expired.limit(BATCH).forUpdate())
      .returning('url')
      .execute();
  }

  // Queued by the database's release_image.
  jobs.define('remove-image', remove);

  jobs.repeat('sweep-images', '*/10 * * * *', async () => {
    for (let batch = await takeExpired(); batch.length > 0; batch = await takeExpired()) {
      await Promise.all(batch.map(({ url }) => remove(url)));
    }
  });
}
