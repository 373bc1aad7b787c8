// What stands between signing in and the chat, in order. There is no way back through these.
import type { ReactNode } from 'react';
import { useMe } from '../core/session';
import { LocationScreen, useFollowLocation, useLocationIntroduced } from '../features/area';
import { ProfileSetupScreen } from '../features/profile';
import { SuspendedScreen } from '../features/settings';

export function FirstSteps({ children }: { children: ReactNode }) {
  const me = useMe();
  const locationIntroduced = useLocationIntroduced();
  useFollowLocation();

  if (me.suspended) return <SuspendedScreen />;
  if (!locationIntroduced) return <LocationScreen />;
  if (me.username === null) return <ProfileSetupScreen />;
  return children;
}
