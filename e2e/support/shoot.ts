// Shows one state of a screen in light, in dark, and on a small phone in German.
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { expectAccessible } from './axe';

const SMALL_SCREEN = { width: 320, height: 640 };

/** Checks both colour schemes with axe. Saves pictures only when given a folder. */
export async function shoot(page: Page, name: string, folder?: string) {
  async function save(variant: string) {
    if (folder) await page.screenshot({ path: join(folder, `${name}.${variant}.png`) });
  }

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(untilStill);
    await save(colorScheme);
    await expectAccessible(page, `${name} in ${colorScheme}`);
  }
  if (!folder) return;

  const screen = page.viewportSize();
  await showAs(page, SMALL_SCREEN, 'de');
  await save('de-320');
  await showAs(page, screen, 'en');
}

async function showAs(page: Page, screen: typeof SMALL_SCREEN, language: string) {
  await page.setViewportSize(screen);
  // The server's own pages have no such switch, and keep the language they were asked for in.
  await page.evaluate((code) => void window.showInLanguage?.(code), language);
  await page.evaluate(untilStill);
}

// Frames are counted, not time, so a busy computer waits longer. A skeleton never stops pulsing.
async function untilStill() {
  let quietFrames = 0;
  const changes = new MutationObserver(() => (quietFrames = 0));
  changes.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (let frame = 0; frame < 90 && quietFrames < 8; frame++) {
    await new Promise(requestAnimationFrame);
    const fading = document
      .getAnimations()
      .some(
        ({ playState, effect }) =>
          playState === 'running' && effect.getTiming().iterations < Infinity,
      );
    quietFrames = fading ? 0 : quietFrames + 1;
  }
  changes.disconnect();
}
