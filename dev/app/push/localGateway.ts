// Stands in for the phone's push service: a made-up token, and pushes from the dev server.
import { SECOND, type PushData } from '@hereabouts/common';
import type { KeyValueStorage } from '@hereabouts/mobile/src/services/adapters';
import type { PushGateway, PushPermission } from '@hereabouts/mobile/src/services/push';
import { AppState } from 'react-native';
import { hideBanner, showBanner } from './PushBanner';

const TOKEN = 'dev/push-token';
/** Set it to `blocked` to see the app as it is after a refusal. */
const PERMISSION = 'dev/push-permission';
const UNHEARD_TAP = 'dev/push-tap';

interface Delivery {
  title: string;
  body: string;
  data: PushData;
}

type Handler = (push: PushData) => void;

export function createLocalGateway(serverUrl: string, storage: KeyValueStorage): PushGateway {
  let receive: Handler | undefined;
  let open: Handler | undefined;

  function present({ title, body, data }: Delivery) {
    showBanner({
      title,
      body,
      onPress: () => (open ? open(data) : void storage.setItem(UNHEARD_TAP, data.id)),
    });
  }

  async function collect() {
    const token = await storage.getItem(TOKEN);
    if (!token) return;
    const response = await fetch(`${serverUrl}/dev/pushes/${token}`);
    for (const push of (await response.json()) as Delivery[]) {
      if (receive && AppState.currentState !== 'background') receive(push.data);
      else present(push);
    }
  }
  // A server that is away is asked again in a second.
  setInterval(() => void collect().catch(() => undefined), SECOND);

  return {
    platform: 'web',
    permission: async () => ((await storage.getItem(PERMISSION)) ?? 'unasked') as PushPermission,
    askPermission: () => storage.setItem(PERMISSION, 'granted'),

    async register() {
      const token =
        (await storage.getItem(TOKEN)) ?? `local-${Math.random().toString(36).slice(2)}`;
      await storage.setItem(TOKEN, token);
      return token;
    },

    show({ id, ...words }) {
      present({ ...words, data: { id } });
      return Promise.resolve();
    },

    dismissAll() {
      hideBanner();
      return Promise.resolve();
    },

    onReceive(handle) {
      receive = handle;
      return () => (receive = undefined);
    },

    onOpen(handle) {
      open = handle;
      void storage.getItem(UNHEARD_TAP).then(async (id) => {
        await storage.removeItem(UNHEARD_TAP);
        if (id) handle({ id });
      });
      return () => (open = undefined);
    },
  };
}
