// Messages that the server has not confirmed. Each is saved before it is sent, and is always sent
// under the same client id, so a retry cannot post it twice.
import { MINUTE, Refusal, type Area, type ErrorCode, type Message } from '@hereabouts/common';
import { createStore } from 'zustand/vanilla';
import type { Session } from '../../../core/session';
import type { UploadControls } from '../../../services/photos/upload';
import type { PhotoDraft } from '../../photos';
import { persisted } from '../../../services/persisted';
import type { MessageRef, RoomLog } from './roomLog';

/** Later than this the conversation has moved on, and sending is the member's call. */
const RESEND_WITHIN = 10 * MINUTE;

interface Written {
  clientId: string;
  area: Area;
  text: string;
  replyTo: MessageRef | null;
  photo?: PhotoDraft;
}

export interface Unsent extends Written {
  triedAt: number;
  /** Null while it is on its way. */
  failure: ErrorCode | null;
  /** The room's newest `seq` when it failed, which is where it stays. */
  failedAfter?: number;
  /** Set once the photo is uploaded. */
  imageUrl?: string;
}

export interface PhotoCarrier {
  upload: (photo: PhotoDraft, controls: UploadControls) => Promise<{ imageUrl: string }>;
  discard: (photo: PhotoDraft) => void;
}

interface Surroundings {
  onSent: (message: Message) => void;
  newestIn: (area: Area) => number | undefined;
}

export function createOutbox(
  { realtime, storage }: Pick<Session, 'realtime' | 'storage'>,
  photos: PhotoCarrier,
  { onSent, newestIn }: Surroundings,
) {
  const store = persisted(storage, { name: 'outbox', version: 1 }, { unsent: [] as Unsent[] });
  /** By client id, for the uploads under way. */
  const progress = createStore<Partial<Record<string, number>>>(() => ({}));
  const uploads = new Map<string, AbortController>();

  const all = () => store.getState().unsent;
  const find = (clientId: string) => all().find((item) => item.clientId === clientId);

  function amend(clientId: string, changes: Partial<Unsent>): void {
    const unsent = all().map((item) =>
      item.clientId === clientId ? { ...item, ...changes } : item,
    );
    store.setState({ unsent });
  }

  function fail({ clientId, area }: Unsent, failure: ErrorCode): void {
    amend(clientId, { failure, failedAfter: newestIn(area) });
  }

  function remove(clientId: string): void {
    const photo = find(clientId)?.photo;
    uploads.get(clientId)?.abort();
    store.setState({ unsent: all().filter((item) => item.clientId !== clientId) });
    if (photo) photos.discard(photo);
  }

  async function deliver(item: Unsent): Promise<void> {
    try {
      onSent(await (item.photo ? postWithPhoto(item, item.photo) : post(item)));
      remove(item.clientId);
    } catch (failure) {
      fail(item, failure instanceof Refusal ? failure.code : 'internal');
    }
  }

  async function post({
    clientId,
    area,
    text,
    replyTo,
    photo,
    imageUrl,
  }: Unsent): Promise<Message> {
    const { message } = await realtime.call('message:send', {
      ...area,
      clientId,
      text,
      replyToId: replyTo?.id,
      imageUrl,
      imageAlt: photo?.alt,
    });
    return message;
  }

  async function postWithPhoto(item: Unsent, photo: PhotoDraft): Promise<Message> {
    try {
      if (item.imageUrl) return await post(item);
    } catch (failure) {
      // The server sweeps away an upload that waited too long.
      if (!(failure instanceof Refusal && failure.code === 'image_unavailable')) throw failure;
    }
    return post({ ...item, imageUrl: await upload(item.clientId, photo) });
  }

  async function upload(clientId: string, photo: PhotoDraft): Promise<string> {
    const cancelling = new AbortController();
    const onProgress = (fraction?: number) => {
      if (uploads.has(clientId)) progress.setState({ [clientId]: fraction });
    };
    uploads.set(clientId, cancelling);
    onProgress(0);
    try {
      const { imageUrl } = await photos.upload(photo, { signal: cancelling.signal, onProgress });
      if (cancelling.signal.aborted) throw new Refusal('image_unavailable');
      amend(clientId, { imageUrl });
      return imageUrl;
    } finally {
      onProgress(undefined);
      uploads.delete(clientId);
    }
  }

  function retry(clientId: string): void {
    const item = find(clientId);
    if (!item?.failure) return;
    amend(clientId, { failure: null, failedAfter: undefined, triedAt: Date.now() });
    void deliver(item);
  }

  // Whatever was on its way when the app last ran has lost its answer.
  for (const item of all()) if (!item.failure) fail(item, 'unavailable');

  return {
    store,
    progress,
    retry,
    discard: remove,

    send(written: Written): void {
      const item = { ...written, triedAt: Date.now(), failure: null };
      store.setState({ unsent: [...all(), item] });
      void deliver(item);
    },

    /** Sends again, in order, what only a lost link held back. A failed upload waits for Retry. */
    resume(): void {
      for (const { clientId, failure, triedAt, photo, imageUrl } of all()) {
        if (photo && !imageUrl) continue;
        if (failure === 'unavailable' && Date.now() - triedAt < RESEND_WITHIN) retry(clientId);
      }
    },

    /** A message that shows up in its room was sent, whether or not its answer ever comes. */
    settle({ messages }: RoomLog): void {
      for (const { clientId } of all()) {
        if (messages.some((message) => message.clientId === clientId)) remove(clientId);
      }
    },
  };
}
