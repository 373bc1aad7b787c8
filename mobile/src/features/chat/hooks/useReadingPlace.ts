// Where the reader is. At the newest message the list follows what arrives; above it, it holds still.
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { Row } from '../rules/rows';
import { useChat } from './useChat';

const NEAR_END = 12;

export function useReadingPlace(list: RefObject<FlashListRef<Row> | null>, newestSeq: number) {
  const { openRoom, outbox } = useChat();
  const [following, setFollowing] = useState(true);
  /** The newest message that has been on screen. */
  const [seenSeq, setSeenSeq] = useState(newestSeq);
  // The list's events come faster than renders, so they keep their own copy.
  const scroll = useRef({ following: true, offset: 0, height: 0 });

  if (following && seenSeq !== newestSeq) setSeenSeq(newestSeq);
  const heldAt = following ? null : seenSeq;
  useEffect(() => openRoom.placeReader(heldAt), [openRoom, heldAt]);

  const follow = useCallback((wanted: boolean) => {
    scroll.current.following = wanted;
    setFollowing(wanted);
  }, []);

  // The list's own way of following judges by distance, and so lets go in a burst of messages.
  const stayAtEnd = useCallback(() => {
    if (scroll.current.following)
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [list]);

  const hold = useCallback(() => follow(false), [follow]);
  const goToNewest = useCallback(() => {
    follow(true);
    stayAtEnd();
  }, [follow, stayAtEnd]);

  // Whoever sends a message wants to see it.
  useEffect(
    () =>
      outbox.store.subscribe((after, before) => {
        if (after.unsent.length > before.unsent.length) goToNewest();
      }),
    [outbox, goToNewest],
  );

  const listProps = {
    onLayout: stayAtEnd,
    onContentSizeChange: stayAtEnd,

    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const [offset, height] = [contentOffset.y, contentSize.height];
      // Rows that leave also lower the offset, but they take their height with them.
      const scrolledUp = offset < scroll.current.offset && height >= scroll.current.height;
      Object.assign(scroll.current, { offset, height });
      if (height - offset - layoutMeasurement.height <= NEAR_END) follow(true);
      else if (scrolledUp) follow(false);
    },

    onViewableItemsChanged({ viewableItems }) {
      const seqs = viewableItems.map(({ item }) =>
        item.kind === 'message' ? item.message.seq : 0,
      );
      setSeenSeq((seen) => Math.max(seen, ...seqs));
    },
  } satisfies Partial<FlashListProps<Row>>;

  return { following, seenSeq, listProps, hold, goToNewest };
}
