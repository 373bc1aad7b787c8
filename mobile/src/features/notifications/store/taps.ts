// The pushes already opened. Android repeats the tap that launched the app whenever it
// rebuilds the app's task, so this survives a restart.
import type { PushData } from '@hereabouts/common';
import { savedStore, type Session } from '../../../core/session';

const REMEMBERED = 50;

const tapStore = savedStore<{ ids: string[] }>({ name: 'opened-pushes', version: 1 }, { ids: [] });

/** True the first time it is asked about a push, and never again. */
export function claimTap(session: Session, { id }: PushData): boolean {
  const taps = tapStore(session);
  const { ids } = taps.getState();
  if (ids.includes(id)) return false;
  taps.setState({ ids: [...ids, id].slice(-REMEMBERED) });
  return true;
}
