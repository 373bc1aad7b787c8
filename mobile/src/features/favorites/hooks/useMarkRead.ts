// Lets a chat say which is the newest message that it has shown.
import type { Area } from '@hereabouts/common';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onForegroundChange } from '../../../core/network';
import { useSession } from '../../../core/session';
import { readMarks } from '../store/readMarks';

export function useMarkRead({ geohash }: Area): (seq: number) => void {
  const marks = readMarks(useSession());

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = onForegroundChange(marks.flush);
      return () => {
        unsubscribe();
        marks.flush();
      };
    }, [marks]),
  );

  return useCallback((seq) => marks.note(geohash, seq), [marks, geohash]);
}
