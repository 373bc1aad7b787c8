// The accessibility check.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails the test, without stopping it, on any serious or critical fault. */
export async function expectAccessible(page: Page, screen = 'the screen') {
  // The legacy mode checks in the page itself, where the default opens a second one each time.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(faults, `accessibility of ${screen}`).toEqual([]);
}
