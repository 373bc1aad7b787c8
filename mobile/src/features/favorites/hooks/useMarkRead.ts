// Lets a chat say which is the newest message that it has shown.
import type { Area } from '@hereabouts/common';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useInForeground } from '../../../core/network';
import { useSession } from '../../../core/session';
import { readMarks } from '../store/readMarks';

export function useMarkRead({ geohash }: Area): (seq: number) => void {
  const marks = readMarks(useSession());
  const focused = useIsFocused();
  const inForeground = useInForeground();

  // Leaving the room, its screen or the app sends whatever still waits.
  useEffect(() => () => void marks.flush(), [marks, geohash, focused, inForeground]);

  return useCallback((seq) => marks.note(geohash, seq), [marks, geohash]);
}
