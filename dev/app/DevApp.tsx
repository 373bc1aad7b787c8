// The app, under whatever a phone's system would draw over it.
import { App } from '@hereabouts/mobile/App';
import type { Adapters } from '@hereabouts/mobile/src/services/adapters';
import { PushBanner } from './push/PushBanner';

export function DevApp({ adapters }: { adapters: Adapters }) {
  return (
    <>
      <App adapters={adapters} />
      <PushBanner />
    </>
  );
}
