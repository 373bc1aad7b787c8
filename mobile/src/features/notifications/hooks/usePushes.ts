// All that the app does about pushes. Mount it once, where the chat can be navigated to.
import { usePushArrivals } from './usePushArrivals';
import { usePushStatus } from './usePushStatus';
import { usePushTaps } from './usePushTaps';

export function usePushes(): void {
  usePushStatus();
  usePushArrivals();
  usePushTaps();
}
