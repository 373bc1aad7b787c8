// What stands between signing in and the chat, in order. There is no way back through these.
import type { ReactNode } from 'react';
import { LocationScreen, useFollowLocation, useLocationIntroduced } from '../features/area';

export function FirstSteps({ children }: { children: ReactNode }) {
  const locationIntroduced = useLocationIntroduced();
  useFollowLocation();

  if (!locationIntroduced) return <LocationScreen />;
  return children;
}
