// Sends pushes through the operator's relay, in the request format of Gorush.
import { PUSH_CHANNEL, SECOND } from '@hereabouts/common';
import { chunk } from 'es-toolkit';
import { z } from 'zod';
import { codedError } from '../../core/logging';
import type { Push, PushOutcome, PushSender } from './sender';

/** Gorush's default `max_notification`. It refuses a longer request whole. */
const PUSHES_A_REQUEST = 100;
const PATIENCE = 20 * SECOND;
const GORUSH_IOS = 1;
const GORUSH_ANDROID = 2;
// Gorush passes on APNs's reason or FCM's sentence, and no code.
const DEAD_TOKEN =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|entity was not found|not a valid FCM registration token/i;

// Only failures are listed, and by default with their token starred out.
const replySchema = z.object({
  logs: z
    .array(z.object({ notif_id: z.string(), token: z.string(), error: z.string() }).partial())
    .nullish(),
});

interface Relay {
  /** A user and password in it are sent as basic authentication. */
  url: string;
  /** The iOS app's bundle identifier, which APNs calls its topic. */
  iosTopic: string;
}

export function createRelaySender(relay: Relay): PushSender {
  return {
    async send(pushes) {
      const outcomes: PushOutcome[] = [];
      for (const batch of chunk(pushes, PUSHES_A_REQUEST)) {
        const notifications = batch.map((push, index) => toGorush(push, index, relay.iosTopic));
        outcomes.push(...readOutcomes(batch, await post(relay.url, { notifications })));
      }
      return outcomes;
    },
  };
}

async function post(url: string, body: object): Promise<unknown> {
  const { origin, pathname, search, username, password } = new URL(url);
  const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const response = await fetch(origin + pathname + search, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(username && { authorization: `Basic ${credentials}` }),
    },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(PATIENCE),
  });
  const reply = await response.text();
  if (response.ok) return JSON.parse(reply || '{}');
  throw codedError('The push relay refused', `HTTP_${response.status}`);
}

function readOutcomes(pushes: Push[], reply: unknown): PushOutcome[] {
  const { logs } = replySchema.parse(reply);
  return pushes.map(({ token }, index) => {
    const error = logs?.find((log) => log.notif_id === String(index) || log.token === token)?.error;
    if (!error) return 'sent';
    return DEAD_TOKEN.test(error) ? 'dead' : 'failed';
  });
}

// With its id as collapse id or tag, a push that is sent again replaces itself on the phone.
function toGorush({ token, platform, title, body, data }: Push, index: number, iosTopic: string) {
  const common = {
    notif_id: String(index),
    tokens: [token],
    title,
    message: body,
    priority: 'high',
    // expo-notifications reads `body`: an object on iOS, and JSON, which Gorush makes, on Android.
    data: { body: data },
  };
  if (platform === 'ios') {
    return {
      ...common,
      platform: GORUSH_IOS,
      topic: iosTopic,
      sound: 'default',
      push_type: 'alert',
      collapse_id: data.id,
    };
  }
  // No topic here: to FCM that means a broadcast.
  const notification = { channel_id: PUSH_CHANNEL, tag: data.id };
  return { ...common, platform: GORUSH_ANDROID, android: { notification } };
}
