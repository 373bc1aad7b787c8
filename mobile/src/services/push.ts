// The phone's push notifications as the app sees them, and the server's side of them.
import type { DeviceToken, PushData, PushSubject } from '@hereabouts/common';
import type { Api } from './api';

/** `unasked` lasts for as long as the system would still show its prompt. */
export type PushPermission = 'granted' | 'unasked' | 'blocked';

type Subscribe = (handle: (push: PushData) => void) => () => void;

export interface PushGateway {
  platform: DeviceToken['platform'];
  /** Resolves with this device's token. */
  register: () => Promise<string>;
  /** A push came while the app was on screen. Nothing has been shown for it yet. */
  onReceive: Subscribe;
  /** A notification was tapped. A tap that nobody heard goes to the next handler, once. */
  onOpen: Subscribe;
  /** Shows a notification for as long as the app stays on screen. */
  show: (notice: PushData & { title: string; body: string }) => Promise<void>;
  /** Takes away every notification that is still showing. */
  dismissAll: () => Promise<void>;
  permission: () => Promise<PushPermission>;
  /** Opens the system's prompt, and resolves once it is answered. */
  askPermission: () => Promise<void>;
}

export async function registerDevice(api: Api, gateway: PushGateway): Promise<DeviceToken> {
  const device = { token: await gateway.register(), platform: gateway.platform };
  await api.post('/device-tokens', device);
  return device;
}

export async function resolvePush(api: Api, { id }: PushData): Promise<PushSubject> {
  return (await api.get<PushSubject>(`/notifications/${id}`)).data;
}
