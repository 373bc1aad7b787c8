// A room's draft, and sending it.
import { hasVisibleText, messageTextSchema, type Area, type ErrorCode } from '@hereabouts/common';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../../core/session';
import type { PhotoDraft } from '../../photos';
import { changeDraft, draftsStore, NO_DRAFT } from '../store/drafts';
import { useChat } from './useChat';

const textMessageSchema = messageTextSchema.refine(
  hasVisibleText,
  'message_empty' satisfies ErrorCode,
);

export function useComposer(area: Area) {
  const session = useSession();
  const { outbox, openRoom } = useChat();
  const drafts = draftsStore(session);
  const draft = useStore(drafts, (all) => all[area.geohash] ?? NO_DRAFT);
  const [refusal, setRefusal] = useState<string>();

  // Read from the store, so that a second tap in the same frame finds nothing left to send.
  const current = () => drafts.getState()[area.geohash] ?? NO_DRAFT;

  function dispatch(text: string, photo?: PhotoDraft) {
    outbox.send({ clientId: randomUUID(), area, text, photo, replyTo: current().replyTo });
    changeDraft(session, area.geohash, NO_DRAFT);
  }

  const attaching = {
    getCaption: () => current().text,
    onSend: (photo: PhotoDraft, caption: string) => dispatch(caption, photo),
  };

  return {
    ...draft,
    /** Why the draft cannot be sent as it is. */
    refusal,

    type: (text: string) => {
      openRoom.noteTyping();
      setRefusal(undefined);
      changeDraft(session, area.geohash, { text });
    },
    cancelReply: () => changeDraft(session, area.geohash, { replyTo: null }),

    send: () => {
      const { text } = current();
      if (text.trim() === '') return;
      const checked = textMessageSchema.safeParse(text);
      if (checked.success) dispatch(checked.data);
      else setRefusal(checked.error.issues[0]?.message);
    },
    attaching,
  };
}
