// What the member has typed and not sent, for each room.
import type { Geohash } from '@hereabouts/common';
import { savedStore, type Session } from '../../../core/session';
import type { MessageRef } from '../sync/roomLog';

interface Draft {
  text: string;
  replyTo: MessageRef | null;
}

export const NO_DRAFT: Draft = { text: '', replyTo: null };

export const draftsStore = savedStore<Partial<Record<string, Draft>>>(
  { name: 'drafts', version: 1 },
  {},
);

export function changeDraft(session: Session, geohash: Geohash, changes: Partial<Draft>): void {
  const store = draftsStore(session);
  const { [geohash]: before = NO_DRAFT, ...others } = store.getState();
  const draft = { ...before, ...changes };
  store.setState(draft.text || draft.replyTo ? { ...others, [geohash]: draft } : others, true);
}

/** Puts an unsent message back into the composer, ahead of whatever was typed since. */
export function restoreDraft(session: Session, geohash: Geohash, { text, replyTo }: Draft): void {
  const typed = draftsStore(session).getState()[geohash]?.text;
  changeDraft(session, geohash, { text: typed ? `${text}\n${typed}` : text, replyTo });
}
