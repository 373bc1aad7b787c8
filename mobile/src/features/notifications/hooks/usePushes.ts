// All that the app does about pushes. Mount it once, where the chat can be navigated to.
import { useDeviceToken } from './useDeviceToken';
import { usePushArrivals } from './usePushArrivals';
import { usePushTaps } from './usePushTaps';

export function usePushes(): void {
  useDeviceToken();
  usePushArrivals();
  usePushTaps();
}
