// The session's chat, and reads of it.
import type { Area, Geohash } from '@hereabouts/common';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { showFailure } from '../../../components/ui';
import { perSession, useSession } from '../../../core/session';
import { discardPhoto, prunePhotos, uploadPhoto } from '../../photos';
import { createChat, type Chat } from '../sync/chat';
import type { Unsent } from '../sync/outbox';
import { findMessage, type MessageRef, type RoomLog } from '../sync/roomLog';
import type { VisitStatus } from '../sync/visit';

const chatOf = perSession((session) => {
  const chat = createChat(session, {
    photos: {
      upload: (photo, options) => uploadPhoto(session, photo, options),
      discard: (photo) => discardPhoto(session, photo),
    },
    onVoteRefused: showFailure,
  });
  const waiting = chat.outbox.store.getState().unsent.flatMap(({ photo }) => photo ?? []);
  prunePhotos(session, waiting);
  return chat;
});

export function useChat(): Chat {
  return chatOf(useSession());
}

/** Null until the room has been loaded once. */
export function useRoomLog(geohash: Geohash): RoomLog | null {
  return useQuery(useChat().rooms.query(geohash)).data;
}

/** The message as it now stands, while it is in the room's window. */
export function useMessage(geohash: Geohash, ref: MessageRef | null) {
  const select = (log: RoomLog | null) => findMessage(log, ref);
  return useQuery({ ...useChat().rooms.query(geohash), select }).data;
}

export function useUnsent(geohash: Geohash): Unsent[] {
  return useStore(
    useChat().outbox.store,
    useShallow(({ unsent }) => unsent.filter(({ area }) => area.geohash === geohash)),
  );
}

export function useVisitStatus<Field extends keyof VisitStatus>({ geohash }: Area, field: Field) {
  return useStore(useChat().openRoom.status, (status) =>
    status.geohash === geohash ? status[field] : null,
  );
}
