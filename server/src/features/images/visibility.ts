// Who may see an image.
import type { Core } from '../../core/core';
import type { Caller } from '../../core/http/access';

export async function maySeeImage({ db }: Core, caller: Caller, url: string): Promise<boolean> {
  const image = await db
    .selectFrom('images')
    .leftJoin('messages', 'messages.id', 'images.messageId')
    .select(['uploaderId', 'expiresAt', 'authorId', 'status'])
    .where('url', '=', url)
    .executeTakeFirst();

  if (!image) return false;
  if (image.expiresAt !== null) return image.uploaderId === caller.userId;
  if (image.status !== 'hidden') return true;
  return image.authorId === caller.userId || (caller.moderator && !caller.suspended);
}
