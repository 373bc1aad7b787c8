// Who may see an image.
import type { Core } from '../../core/core';
import type { Caller } from '../../core/http/access';

export async function maySeeImage({ db }: Core, caller: Caller, url: string): Promise<boolean> {
  const { userId } = caller;
  const image = await db
    .selectFrom('images')
    .leftJoin('messages', 'messages.id', 'images.messageId')
    .select(['uploaderId', 'expiresAt', 'authorId', 'status'])
    .select((eb) =>
      eb.selectFrom('users').select('photoUrl').where('id', '=', userId).as('ownPhoto'),
    )
    .where('url', '=', url)
    .executeTakeFirst();
  if (!image) return false;

  const isOwn = image.uploaderId === userId || image.authorId === userId || image.ownPhoto === url;
  const isInUse = image.expiresAt === null;
  const mayRead = caller.hasProfile && !caller.suspended;
  return isOwn || (isInUse && mayRead && (image.status !== 'hidden' || caller.moderator));
}
