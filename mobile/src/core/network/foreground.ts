// Whether the app is on screen. iOS's brief "inactive", as under a system prompt, still counts.
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const inForeground = () => AppState.currentState !== 'background';

export function onForegroundChange(handle: (inForeground: boolean) => void): () => void {
  let last = inForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    const current = state !== 'background';
    if (current === last) return;
    last = current;
    handle(current);
  });
  return () => subscription.remove();
}

export function useInForeground(): boolean {
  return useSyncExternalStore(onForegroundChange, inForeground);
}
