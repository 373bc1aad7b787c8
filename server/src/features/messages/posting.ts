// Sending a message: once for each client id, and ten in any minute.
import { hasVisibleText, LIMITS, MINUTE, type Message, type NewMessage } from '@hereabouts/common';
import type { Core } from '../../core/core';
import { sha256 } from '../../core/secrets';
import { toMessage } from './to-message';
import type { WriteToRoom } from './write-queue';

export function createPosting(core: Core, writeToRoom: WriteToRoom) {
  const limit = core.rateLimit({ name: 'posts', uses: LIMITS.messagesPerMinute, windowMs: MINUTE });

  async function write(authorId: string, sendKey: string, draft: NewMessage): Promise<Message> {
    core.refuseBlockedWords(draft.text, draft.imageAlt);
    const use = await limit(authorId);
    try {
      const row = toRow(authorId, sendKey, draft);
      const { message, replayed } = await writeToRoom(draft.geohash, { kind: 'post', row });
      if (replayed) use.giveBack();
      return message;
    } catch (failure) {
      use.giveBack();
      throw failure;
    }
  }

  return async function post(authorId: string, draft: NewMessage): Promise<Message> {
    const sendKey = sha256(`${authorId} ${draft.clientId}`);
    try {
      return await write(authorId, sendKey, draft);
    } catch (failure) {
      // What was accepted once stays accepted, whatever would refuse it now.
      const first = await core.db
        .selectFrom('messageDetails')
        .selectAll()
        .where('sendKey', '=', sendKey)
        .executeTakeFirst();
      if (!first) throw failure;
      return toMessage(first);
    }
  };
}

function toRow(authorId: string, sendKey: string, draft: NewMessage) {
  const { clientId, text = '', imageUrl, imageAlt = '', replyToId } = draft;
  return {
    author_id: authorId,
    client_id: clientId,
    send_key: sendKey,
    text: hasVisibleText(text) ? text : undefined,
    image_url: imageUrl,
    image_alt: imageUrl && hasVisibleText(imageAlt) ? imageAlt : undefined,
    reply_to_id: replyToId,
  };
}
