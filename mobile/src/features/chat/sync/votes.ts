// Votes that the server has not answered. They show at once, and are undone by being forgotten.
import { SECOND, type Message, type VoteValue } from '@hereabouts/common';
import type { Session } from '../../../core/session';
import { isOutage } from '../../../services/api';
import { persisted } from '../../../services/persisted';

const RETRY_AFTER = 3 * SECOND;

export type Tally = Pick<Message, 'likeCount' | 'dislikeCount' | 'myVote'>;
type WantedTally = Required<Tally>;

/** The same vote again removes it, and the opposite one switches it. */
function afterTap({ likeCount, dislikeCount, myVote = 0 }: Tally, tapped: 1 | -1): WantedTally {
  const wanted = tapped === myVote ? 0 : tapped;
  const shift = (side: VoteValue) => Number(wanted === side) - Number(myVote === side);
  return {
    likeCount: likeCount + shift(1),
    dislikeCount: dislikeCount + shift(-1),
    myVote: wanted,
  };
}

export function createVotes(
  { realtime, storage }: Pick<Session, 'realtime' | 'storage'>,
  onCounted: (message: Message) => void,
  onRefused: (refusal: unknown) => void,
) {
  // Whole tallies, by message id: a broadcast may already count a vote before its answer comes.
  const store = persisted<Partial<Record<string, WantedTally>>>(
    storage,
    { name: 'votes', version: 1 },
    {},
  );
  let retry: ReturnType<typeof setTimeout> | undefined;
  let linked = true;

  async function submit(messageId: string, wanted: WantedTally): Promise<void> {
    try {
      onCounted((await realtime.call('vote', { messageId, value: wanted.myVote })).message);
    } catch (failure) {
      // It may have been counted, and only asking again will tell.
      if (isOutage(failure)) {
        if (linked) retry ??= setTimeout(resume, RETRY_AFTER);
        return;
      }
      onRefused(failure);
    }
    const { [messageId]: latest, ...others } = store.getState();
    if (latest === wanted) store.setState(others, true);
  }

  function resume(): void {
    stopRetry();
    for (const [id, wanted] of Object.entries(store.getState()))
      if (wanted) void submit(id, wanted);
  }

  function stopRetry(): void {
    clearTimeout(retry);
    retry = undefined;
  }

  realtime.onLink(({ up }) => {
    linked = up;
    stopRetry();
  });

  return {
    store,
    resume,

    tap(message: Message, tapped: 1 | -1): void {
      const wanted = afterTap(store.getState()[message.id] ?? message, tapped);
      store.setState({ [message.id]: wanted });
      void submit(message.id, wanted);
    },
  };
}
