// Whether the server can be reached, from what the device and the socket each report.
import { SECOND } from '@hereabouts/common';
import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type { Link } from '../../services/realtime';
import { perSession, useSession, type Session } from '../session';
import { onForegroundChange } from './foreground';

const TIME_TO_MEND = 2 * SECOND;

/**
 * `connecting` is the first attempt, at launch or after a cut. Most succeed at once, as on a return
 * to the foreground, and going offline for them would flash the banner and close the keyboard.
 */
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
  let wasDown = false;
  let mending: ReturnType<typeof setTimeout> | undefined;

  function follow({ up }: Link) {
    clearTimeout(mending);
    if (up) {
      connection.setState('online');
      if (wasDown) void queries.invalidateQueries();
    } else if (deviceOnline && connection.getState() === 'online') {
      connection.setState('connecting');
      mending = setTimeout(() => connection.setState('offline'), TIME_TO_MEND);
    } else {
      connection.setState('offline');
    }
    wasDown = !up;
  }

  // Otherwise NetInfo probes a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const subscriptions = [
    realtime.onLink(follow),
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
    clearTimeout(mending);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
