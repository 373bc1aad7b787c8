// A photo on its way out. Whoever holds a draft discards it, once it is sent or given up.
import { Refusal, type Cover, type UploadedImage } from '@hereabouts/common';
import type { Session } from '../../../core/session';
import type { PreparedPhoto } from '../../../services/photos/prepare';
import type { UploadControls } from '../../../services/photos/upload';
import { justUploadedStore, type CoveredFile } from './justUploaded';

/** Plain data, so it can be saved and sent after a restart. */
export interface PhotoDraft extends PreparedPhoto {
  covers: Cover[];
  /** For screen readers. It may be empty. */
  alt: string;
}

export async function uploadPhoto(
  session: Session,
  { file, covers }: CoveredFile,
  controls: UploadControls,
): Promise<UploadedImage> {
  const { api, adapters } = session;
  const uri = await adapters.photoFiles.find(file);
  if (!uri) throw new Refusal('image_unavailable');

  const uploaded = await adapters.uploadMedia(api, { uri, covers }, controls);
  justUploadedStore(session).setState({ [uploaded.imageUrl]: { file, covers } });
  return uploaded;
}

export function discardPhoto({ adapters }: Session, { file }: PreparedPhoto): void {
  adapters.photoFiles.remove(file).catch(adapters.reportCrash);
}

/** For the start of a session: deletes the files left over when the app was last stopped. */
export function prunePhotos({ adapters }: Session, unsent: readonly PreparedPhoto[]): void {
  adapters.photoFiles.keepOnly(unsent.map(({ file }) => file)).catch(adapters.reportCrash);
}
