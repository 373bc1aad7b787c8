// The operator's image store, tried once at start so that a wrong setting is named at once.
import { randomUUID } from 'node:crypto';
import { Refusal } from '@hereabouts/common';
import { errorCodeOf, type Log } from '../../core/logging';
import { StartupError, type ReleaseSettings } from '../../core/settings';
import { folderStore } from './folder-store';
import { s3Store } from './s3-store';
import type { ImageStore } from './store';

export async function openImageStore(
  { S3_URL, MEDIA_DIR = '' }: Pick<ReleaseSettings, 'S3_URL' | 'MEDIA_DIR'>,
  log: Log,
): Promise<ImageStore> {
  const store = S3_URL ? s3Store(S3_URL) : folderStore(MEDIA_DIR);
  const probe = randomUUID();
  try {
    await store.put(probe, Buffer.from(probe));
    await store.get(probe);
    await store.remove(probe);
  } catch (failure) {
    if (!(failure instanceof Refusal)) {
      const reason = errorCodeOf(failure) ?? 'no reason given';
      throw new StartupError(`${S3_URL ? 'S3_URL' : 'MEDIA_DIR'}: cannot keep files (${reason})`);
    }
    // An outage passes, and meanwhile chat works without photos.
    log.warn('The image store cannot be reached');
  }
  return store;
}
