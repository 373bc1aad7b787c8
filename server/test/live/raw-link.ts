// A signed-in link with no client library in the way.
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export async function rawLink({ url, token }, greetings = 1) {
  const link = new WebSocket(`${url}/socket.io/?EIO=4&transport=websocket`);
  onTestFinished(() => link.terminate());
  const closed = new Promise((resolve) => link.on('error', () => undefined).on('close', resolve));
  await once(link, 'message');
  for (let sent = 0; sent < greetings; sent++) link.send(`40${JSON.stringify({ token })}`);
  await Promise.race([once(link, 'message'), closed]);
  return { link, closed };
}
