// Short ways to work the app's controls.
import type { Locator, Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true });

/** Presses each button in turn. A name is matched from its start, so a row's value may follow. */
export async function press(scope: Page | Locator, ...names: string[]) {
  for (const name of names)
    await scope.getByRole('button', { name: new RegExp(`^${name}\\b`) }).click();
}

/** Opens a setting's sheet and picks an option. */
export async function choose(page: Page, setting: string, option: string) {
  await press(page, setting);
  await page.getByRole('radio', { name: option }).click();
  await page.getByRole('radio', { name: option }).waitFor({ state: 'detached' });
}
