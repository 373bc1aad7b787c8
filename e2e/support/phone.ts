// A browser context that stands for one phone.
import { cellCenter } from '@hereabouts/common';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { UNREACHABLE, type ConsoleWatch } from './console';
import { HOME, type Member } from './members';
import type { TestServer } from './server';

const SCREEN = { width: 390, height: 844 };
// The status bar and the home bar.
const SYSTEM_BARS = { top: 47, bottom: 24 };

type Place = string | { latitude: number; longitude: number; accuracy?: number };

export interface PhoneOptions extends BrowserContextOptions {
  /** Who is signed in. Nobody is, on a fresh install. */
  as?: Member;
  /** A cell, whose centre is taken, or a position. Null refuses the permission. */
  at?: Place | null;
  devPanel?: boolean;
  /** Runs before the app loads: for routes, listeners and init scripts. */
  before?: (page: Page) => unknown;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export async function openPhone(
  {
    browser,
    server,
    complaints,
  }: { browser: Browser; server: TestServer; complaints: ConsoleWatch },
  { as: member, at = HOME, devPanel = false, before, ...options }: PhoneOptions = {},
) {
  const context = await browser.newContext({
    viewport: SCREEN,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    ...options,
  });
  complaints.listenTo(context);

  /** The app notices at its next fix: on a reload, or on a return to the foreground. */
  async function moveTo(place: Place | null) {
    if (place === null) {
      await context.clearPermissions();
      // Whatever is left out of a grant is denied.
      return context.grantPermissions(options.permissions ?? []);
    }
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation(typeof place === 'string' ? centreOf(place) : place);
  }
  await moveTo(at);

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BARS });
  await context.addInitScript(install, {
    'dev/server': server.url,
    ...(!devPanel && { 'dev/panel': 'hidden', 'dev/position': 'device' }),
    ...(member && { 'keychain/token': member.token, 'signed-in': 'true' }),
  });
  await before?.(page);
  await page.goto(server.appUrl);

  return Object.assign(page, {
    member,
    moveTo,
    async goOffline() {
      complaints.allow(UNREACHABLE);
      await context.setOffline(true);
    },
    /** Restarts the app, doing this while it is closed and so cannot notice. */
    async whileClosed(work: () => Promise<unknown>) {
      await page.goto('about:blank');
      await work();
      await page.goto(server.appUrl);
    },
    goOnline: () => context.setOffline(false),
    toBackground: () => page.evaluate(setVisibility, 'hidden'),
    toForeground: () => page.evaluate(setVisibility, 'visible'),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
  });
}

function centreOf(cell: string) {
  const { lat, lon } = cellCenter(cell);
  return { latitude: lat, longitude: lon, accuracy: 20 };
}

// Only at the first load, so that a reload is a restart and finds what the app left.
function install(entries: Record<string, string>) {
  if (location.protocol !== 'http:' || sessionStorage.getItem('dev/server')) return;
  Object.assign(sessionStorage, entries);
}

function setVisibility(value: string) {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
}
