// Shows one state of a screen in light, in dark, and on a small phone in German.
import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './axe';

const SMALL_SCREEN = { width: 320, height: 640 };

export interface Shot {
  /** Opens the question to show. Its words are fixed then, so it is asked again for each language. */
  askedBy?: Locator;
}

/** Checks both colour schemes with axe. Saves pictures only when given a folder. */
export async function shoot(page: Page, name: string, { askedBy }: Shot = {}, folder?: string) {
  const asker = await askedBy?.elementHandle();
  async function ask() {
    await asker.click();
    await page.getByRole('dialog').waitFor();
  }
  async function showAs(screen: typeof SMALL_SCREEN, language: string) {
    await page.setViewportSize(screen);
    // The server's own pages have no such switch, and keep the language they were asked for in.
    await page.evaluate((code) => void window.showInLanguage?.(code), language);
    if (asker) await page.keyboard.press('Escape').then(ask);
    await page.evaluate(untilStill);
  }
  async function save(variant: string) {
    if (folder) await page.screenshot({ path: join(folder, `${name}.${variant}.png`) });
  }

  if (asker) await ask();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(untilStill);
    await save(colorScheme);
    await expectAccessible(page, `${name} in ${colorScheme}`, {
      coloursOnly: colorScheme === 'dark',
    });
  }
  if (!folder) return;

  const screen = page.viewportSize();
  await showAs(SMALL_SCREEN, 'de');
  await save('de-320');
  await showAs(screen, 'en');
}

// Frames are counted, not time, so a busy computer waits longer.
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
