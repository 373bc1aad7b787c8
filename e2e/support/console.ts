// Collects what the pages complain of, so that a test fails on whatever it did not expect.
import type { BrowserContext } from '@playwright/test';

/** What Chromium prints by itself when a request finds no network, no server, or one that is stopping. */
export const UNREACHABLE = /net::ERR_(?!BLOCKED|FILE)|status of 503|^WebSocket connection to/;

// The app starts its link anew on a return to the foreground, which may come mid-handshake.
const ABANDONED_HANDSHAKE = /WebSocket is closed before the connection is established/;

export type ConsoleWatch = ReturnType<typeof watchConsole>;

export function watchConsole() {
  const complaints: string[] = [];
  const allowed = [ABANDONED_HANDSHAKE];

  return {
    allow: (...patterns: RegExp[]) => void allowed.push(...patterns),
    unexpected: () => complaints.filter((text) => !allowed.some((pattern) => pattern.test(text))),
    listenTo(context: BrowserContext) {
      context.on('weberror', (thrown) =>
        complaints.push(thrown.error().stack || String(thrown.error())),
      );
      context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        complaints.push(`${message.text()} (${message.location().url})`);
      });
    },
  };
}
