// Uploads the drawn pictures as a member would, for a message or a profile.
import type { Server } from '@hereabouts/server/app';
import { claimProfilePhoto } from '@hereabouts/server/features/images/profile-photo';
import { saveImage } from '@hereabouts/server/features/images/saving';
import type { MemberIds } from './members';
import { drawPicture, PICTURES, type PictureName } from './pictures';

const PROFILE_PHOTOS = [
  ['mei_lin', 'fox'],
  ['tomasz', 'buns'],
  ['kwame', 'kites'],
] as const;

export async function uploadPicture(
  { core, imageStore }: Server,
  userId: string,
  name: PictureName,
) {
  const upload = { file: await drawPicture(name), covers: [] };
  const { imageUrl } = await saveImage(core, imageStore, userId, upload);
  return { imageUrl, imageAlt: PICTURES[name].alt };
}

export async function addProfilePhotos(server: Server, ids: MemberIds): Promise<void> {
  const { db, clock } = server.core;
  for (const [member, picture] of PROFILE_PHOTOS) {
    const { imageUrl } = await uploadPicture(server, ids[member], picture);
    await claimProfilePhoto(db, ids[member], imageUrl, clock.now());
    await db
      .updateTable('users')
      .set({ photoUrl: imageUrl })
      .where('id', '=', ids[member])
      .execute();
  }
}
