// The accessibility check.
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Fails the test, without stopping it, on any serious or critical fault. */
export async function expectAccessible(page: Page, screen: string, { coloursOnly = false } = {}) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    { resultTypes: ['violations'], ...(coloursOnly && { runOnly: COLOUR_RULES }) },
  );
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(faults, `accessibility of ${screen}`).toEqual([]);
}
