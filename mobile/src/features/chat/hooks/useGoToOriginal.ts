// Scrolls to a quoted message, after loading the pages in between, and lights it up for a moment.
import { SECOND, type Geohash } from '@hereabouts/common';
import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, showToast } from '../../../components/ui';
import type { Row } from '../rules/rows';
import { findMessage, type MessageRef } from '../sync/roomLog';
import { useChat } from './useChat';

const MOST_PAGES = 40;
const LIT_FOR = 2 * SECOND;

export function useGoToOriginal(
  list: RefObject<FlashListRef<Row> | null>,
  geohash: Geohash,
  onLeaveNewest: () => void,
) {
  const { t } = useTranslation();
  const { rooms, openRoom } = useChat();

  const {
    mutate,
    reset,
    isPending,
    data: litId,
  } = useMutation({
    mutationFn: async (original: MessageRef) => {
      const isBelowWindow = () => original.seq < (rooms.read(geohash)?.floor ?? 0);
      for (let page = 0; page < MOST_PAGES && isBelowWindow() && list.current; page++) {
        // Otherwise the window is trimmed as fast as it grows.
        onLeaveNewest();
        await openRoom.loadOlder();
      }
      return findMessage(rooms.read(geohash), original)?.id;
    },
    onSuccess: (id) => {
      if (!id && list.current) showToast({ text: t('chat.quote.tooFar') });
    },
    onError: showFailure,
  });

  useEffect(() => {
    const index = list.current?.props.data?.findIndex(({ key }) => key === litId) ?? -1;
    if (index < 0) return;
    onLeaveNewest();
    void list.current?.scrollToIndex({ index, viewPosition: 0.4 });
    const timer = setTimeout(reset, LIT_FOR);
    return () => clearTimeout(timer);
  }, [list, litId, onLeaveNewest, reset]);

  return { goToOriginal: mutate, seeking: isPending, litId };
}
