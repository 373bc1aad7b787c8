// When the app takes a fix: on request, at launch and on return to the foreground.
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { onForegroundChange } from '../../../core/network';
import { useMe, useSession } from '../../../core/session';
import type { LocationOutcome } from '../../../services/location';
import { locate, locatingStore, whereaboutsStore } from '../store/stores';

interface Locate {
  outcome: LocationOutcome | null;
  busy: boolean;
  /** Takes a fix, opening the system's prompt if it has not been answered. */
  request: () => Promise<LocationOutcome>;
}

export function useLocate(): Locate {
  const session = useSession();
  const { outcome, attempt } = useStore(locatingStore(session));
  return { outcome, busy: attempt !== null, request: () => locate(session, true) };
}

export function useFollowLocation(): void {
  const session = useSession();
  const newcomer = useMe().username === null;

  useEffect(() => {
    function follow() {
      // A newcomer first reads what a fix is for, even on a phone that already allows it.
      const explained =
        whereaboutsStore(session).getState().introduced ||
        locatingStore(session).getState().outcome !== null;
      if (explained || !newcomer) void locate(session, false);
    }
    follow();
    return onForegroundChange((inForeground) => {
      if (inForeground) follow();
    });
  }, [session, newcomer]);
}
