// Keeps the room open while its screen is mounted, and tells whether the member is looking at it.
import type { Area } from '@hereabouts/common';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useInForeground } from '../../../core/network';
import { useChat } from './useChat';

export function useLooking(area: Area): boolean {
  const { openRoom } = useChat();
  const focused = useIsFocused();
  const looking = useInForeground() && focused;

  useEffect(() => () => openRoom.close(), [openRoom, area]);
  useEffect(() => (looking ? openRoom.look(area) : openRoom.lookAway()), [openRoom, area, looking]);
  return looking;
}
