// The app, under whatever a phone's system would draw over it.
import { App } from '@hereabouts/mobile/App';
import type { Adapters } from '@hereabouts/mobile/src/services/adapters';

export function DevApp({ adapters }: { adapters: Adapters }) {
  return <App adapters={adapters} />;
}
