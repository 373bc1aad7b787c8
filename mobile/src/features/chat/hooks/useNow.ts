// The time, often enough for "3 min ago" to stay true.
import { SECOND } from '@hereabouts/common';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '../../../core/network';

const TICK = 20 * SECOND;

export function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK);
    const unsubscribe = onForegroundChange(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
