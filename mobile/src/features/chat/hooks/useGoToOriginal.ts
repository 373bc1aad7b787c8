// Scrolls to a quoted message, after loading the pages in between, and lights it up for a moment.
import { SECOND, type Geohash } from '@hereabouts/common';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, showToast } from '../../../components/ui';
import { findMessage, type MessageRef, type RoomLog } from '../sync/roomLog';
import { useChat } from './useChat';

const MOST_PAGES = 40;
const LIT_FOR = 2 * SECOND;

export function useGoToOriginal(
  geohash: Geohash,
  shown: RoomLog | null,
  goToRow: (key: string) => Promise<void>,
) {
  const { t } = useTranslation();
  const { rooms, openRoom } = useChat();
  const stillOpen = () => openRoom.status.getState().geohash === geohash;

  const search = useMutation({
    mutationFn: async (original: MessageRef) => {
      const isBelowWindow = () => original.seq < (rooms.read(geohash)?.floor ?? 0);
      for (let page = 0; page < MOST_PAGES && isBelowWindow() && stillOpen(); page++) {
        await openRoom.loadOlder();
      }
      return findMessage(rooms.read(geohash), original);
    },
    onSettled: (found, failure) => {
      if (!stillOpen()) return;
      if (failure) showFailure(failure);
      else if (!found) showToast({ text: t('chat.quote.tooFar') });
    },
  });

  const { data: found = null, reset } = search;
  // The search can end a render before the list has its last page.
  const litId = findMessage(shown, found)?.id;
  useEffect(() => {
    if (!litId) return;
    void goToRow(litId);
    const timer = setTimeout(reset, LIT_FOR);
    return () => clearTimeout(timer);
  }, [litId, goToRow, reset]);

  return { goToOriginal: search.mutate, seeking: search.isPending, litId };
}
