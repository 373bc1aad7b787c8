// Where the reader is. At the newest message the list follows what arrives; above it, it holds still.
import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { createFollower } from '../rules/follower';
import type { Row } from '../rules/rows';
import { newestSeq, type RoomLog } from '../sync/roomLog';
import { useChat } from './useChat';

export function useReadingPlace(log: RoomLog | null) {
  const newest = newestSeq(log);
  const { outbox } = useChat();
  const [following, setFollowing] = useState(true);
  const [follower] = useState(() => createFollower(setFollowing));
  const [seenSeq, setSeenSeq] = useState(newest);
  const [topSeq, setTopSeq] = useState(Infinity);
  if (following && seenSeq !== newest) setSeenSeq(newest);

  // After a long gap the window is replaced, and the reader's place is no longer in it.
  const placeIsGone = seenSeq < (log?.floor ?? 0);
  useEffect(() => {
    if (placeIsGone) follower.goToNewest();
  }, [placeIsGone, follower]);

  // Whoever sends a message wants to see it.
  useEffect(
    () =>
      outbox.store.subscribe((after, before) => {
        if (after.unsent.length > before.unsent.length) follower.goToNewest();
      }),
    [outbox, follower],
  );

  const onViewableItemsChanged: FlashListProps<Row>['onViewableItemsChanged'] = ({
    viewableItems,
  }) => {
    // The list reports after a delay, by when a row may have left it.
    const seqs = viewableItems.flatMap(({ item }: { item?: Row }) =>
      item?.kind === 'message' ? item.message.seq : [],
    );
    setSeenSeq((seen) => Math.max(seen, ...seqs));
    setTopSeq(Math.min(...seqs));
  };

  return {
    follower,
    following,
    /** The newest message that has been on screen. */
    seenSeq,
    atOldest: topSeq <= (log?.messages[0]?.seq ?? Infinity),
    onViewableItemsChanged,
  };
}
