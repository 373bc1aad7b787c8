// Scrolls to a quoted message, after loading the pages in between, and lights it up for a moment.
import { SECOND, type Geohash } from '@hereabouts/common';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, showToast } from '../../../components/ui';
import { findMessage, type MessageRef } from '../sync/roomLog';
import { useChat } from './useChat';

const MOST_PAGES = 40;
const LIT_FOR = 2 * SECOND;

export function useGoToOriginal(geohash: Geohash, goToRow: (key: string) => Promise<void>) {
  const { t } = useTranslation();
  const { rooms, openRoom } = useChat();
  const stillOpen = () => openRoom.status.getState().geohash === geohash;

  const search = useMutation({
    mutationFn: async (original: MessageRef) => {
      const isBelowWindow = () => original.seq < (rooms.read(geohash)?.floor ?? 0);
      for (let page = 0; page < MOST_PAGES && isBelowWindow() && stillOpen(); page++) {
        await openRoom.loadOlder();
      }
      return { id: findMessage(rooms.read(geohash), original)?.id };
    },
    onSettled: (found, failure) => {
      if (!stillOpen()) return;
      if (failure) showFailure(failure);
      else if (!found?.id) showToast({ text: t('chat.quote.tooFar') });
    },
  });

  const { data: found, reset } = search;
  useEffect(() => {
    if (!found?.id) return;
    void goToRow(found.id);
    const timer = setTimeout(reset, LIT_FOR);
    return () => clearTimeout(timer);
  }, [found, goToRow, reset]);

  return { goToOriginal: search.mutate, seeking: search.isPending, litId: found?.id };
}
