// Changes the member between two launches. A running app would see its session end, and wipe the new one.
import { forgetSignIn, saveSignIn } from '@hereabouts/mobile/src/core/session/savedSignIn';
import type { Adapters } from '@hereabouts/mobile/src/services/adapters';
import { useEffect, useState } from 'react';
import { DevApp } from './DevApp';

const NEXT_TOKEN = 'dev/next-token';

/** With no token, the next launch is that of a fresh install. */
export function prepareLaunch({ storage }: Adapters, token = ''): Promise<void> {
  return storage.setItem(NEXT_TOKEN, token);
}

export function Launch({ adapters }: { adapters: Adapters }) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    changeMember(adapters).then(() => setReady(true), adapters.reportCrash);
  }, [adapters]);

  return ready && <DevApp adapters={adapters} />;
}

async function changeMember(adapters: Adapters): Promise<void> {
  const token = await adapters.storage.getItem(NEXT_TOKEN);
  if (token === null) return;
  await (token ? saveSignIn(adapters, token) : forgetSignIn(adapters));
  await adapters.storage.removeItem(NEXT_TOKEN);
}
