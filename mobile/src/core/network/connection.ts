// Whether the server can be reached, from what the device and the socket each report.
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { perSession, useSession, type Session } from '../session';
import { onForegroundChange } from './foreground';

/** `connecting` is only the first attempt, which deserves no offline banner. */
export type Connection = 'connecting' | 'online' | 'offline';

export const connectionStore = perSession(() => createStore<Connection>(() => 'connecting'));

export function useConnection(): Connection {
  return useStore(connectionStore(useSession()));
}

/** Holds the socket open while mounted. */
export function useKeepConnected(): void {
  const session = useSession();
  useEffect(() => keepConnected(session), [session]);
}

function keepConnected(session: Session): () => void {
  const { realtime, queries } = session;
  const connection = connectionStore(session);
  let deviceOnline = true;

  // Otherwise NetInfo probes a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const subscriptions = [
    realtime.onLink(({ up }) => {
      const wasOffline = connection.getState() === 'offline';
      connection.setState(up ? 'online' : 'offline');
      if (up && wasOffline) void queries.invalidateQueries();
    }),
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === null || isConnected === deviceOnline) return;
      deviceOnline = isConnected;
      // The device knows of a lost network long before a heartbeat would. Trying again even then
      // keeps the backoff running, in case its word of the network's return never comes.
      if (!deviceOnline) realtime.disconnect();
      realtime.connect();
    }),
    onForegroundChange((inForeground) => {
      focusManager.setFocused(inForeground);
      if (inForeground) realtime.connect();
    }),
  ];
  realtime.connect();

  return () => {
    realtime.disconnect();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
