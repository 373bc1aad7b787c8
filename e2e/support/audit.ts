// Records all that a phone sends or keeps and all that the server keeps, and searches it for leaks.
import { encodeGeohash } from '@hereabouts/common';
import { dumpDatabase } from '@hereabouts/server/test/support/dump';
import type { Page } from '@playwright/test';
import type { TestServer } from './server';

// Both numbers are beyond 60, so the seconds of a timestamp can never pass for one.
export const POSITION = { latitude: 64.842917, longitude: -147.723641, accuracy: 15 };
export const CELL = encodeGeohash(POSITION.latitude, POSITION.longitude);

const COORDINATES = [POSITION.latitude, POSITION.longitude];
// Three decimals, rounded or cut. The cell's centre is farther away than this.
const TOO_CLOSE = 0.001;

const FORMS: Record<string, (text: string) => boolean> = {
  coordinates: (text) =>
    // With a point, a comma, or scaled to a whole number.
    [...text.matchAll(/(?<![\w.])(64|147)(?:[.,](\d{3,})|(\d{4,})\b)/g)].some(
      ([, whole, decimals, scaled]) =>
        COORDINATES.some(
          (exact) =>
            Math.abs(Math.abs(exact) - Number(`${whole}.${decimals ?? scaled}`)) < TOO_CLOSE,
        ),
    ),
  'binary coordinates': (text) =>
    COORDINATES.map((exact) => Buffer.from(Float64Array.of(exact).buffer)).some(
      (bytes) =>
        text.includes(bytes.toString('latin1')) ||
        text.includes(bytes.reverse().toString('latin1')),
    ),
  'position field': (text) => /[?&"](lat|lon|lng|latitude|longitude|coords)["=]/i.test(text),
  'finer code': (text) => new RegExp(`${CELL}[0-9b-hjkmnp-z]`).test(text),
  'photo tags': (text) => /Exif\0\0|ns\.adobe\.com\/xap/.test(text),
};

function readings(text: string): string[] {
  const base64Runs = text.match(/[\w+/-]{12,}/g) ?? [];
  return [
    text,
    unescape(text),
    base64Runs.map((run) => Buffer.from(run, 'base64').toString('latin1')).join('\n'),
  ];
}

export function startAudit(server: TestServer) {
  const records: { place: string; text: string }[] = [];
  const origins = new Set<string>();
  const note = (place: string, content: string | Buffer) =>
    records.push({ place, text: content.toString('latin1') });
  function noteAddress(url: string) {
    if (/^(http|ws)/.test(url)) origins.add(new URL(url.replace(/^ws/, 'http')).origin);
  }

  // A browser does not show the files in a request, so they are read as they arrive.
  server.app.http.server.on('connection', (socket) => {
    const arrived = { place: 'request', text: '' };
    records.push(arrived);
    socket.on('data', (bytes) => (arrived.text += bytes.toString('latin1')));
  });

  return {
    listenTo(page: Page) {
      page.context().on('request', (request) => noteAddress(request.url()));
      page.on('websocket', (socket) => {
        noteAddress(socket.url());
        socket.on('framesent', ({ payload }) => note('socket frame', payload));
        socket.on('framereceived', ({ payload }) => note('socket frame', payload));
      });
    },

    /** Adds what is stored at this moment to the record. */
    async readStores(page: Page) {
      note('browser storage', await browserStorage(page));
      note('server log', server.logLines.join('\n'));
      note('database', await dumpDatabase(server.db));
    },

    recorded: (place: string) =>
      records
        .filter((record) => record.place === place)
        .map(({ text }) => text)
        .join('\n'),

    leaks(): string[] {
      const found = records.flatMap(({ place, text }) => {
        const texts = readings(text);
        return Object.keys(FORMS)
          .filter((form) => texts.some(FORMS[form]))
          .map((form) => `${form} in ${place}`);
      });
      const strangers = [...origins].filter(
        (origin) => origin !== server.url && origin !== server.appUrl,
      );
      return [...new Set([...found, ...strangers.map((origin) => `third host ${origin}`)])].sort();
    },
  };
}

export async function browserStorage(page: Page): Promise<string> {
  const shared = await page.context().storageState({ indexedDB: true });
  const ownToTab = await page.evaluate(async () => {
    const entries = Object.entries(sessionStorage);
    for (const name of await caches.keys()) {
      for (const file of await (await caches.open(name)).matchAll())
        entries.push(['cached file', await file.text()]);
    }
    return entries.flat().join('\n');
  });
  return `${JSON.stringify(shared)}\n${ownToTab}`;
}
