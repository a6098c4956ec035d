import { expect, type Page, test } from '@playwright/test';
import type * as Axe from 'axe-core';

import { openState, SCREEN_STATES } from './support/screen-states';

/** A global of the page, once `AXE_PATH` has loaded. */
declare const axe: typeof Axe;

const AXE_PATH = require.resolve('axe-core/axe.min.js');
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-required-attr',
  'aria-dialog-name',
  'label',
  'nested-interactive',
];
const MIN_TARGET_SIZE = 44;

function findSmallTargets(page: Page) {
  return page.evaluate((minSize) => {
    const controls = document.querySelectorAll(
      'button, [role="button"], [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]',
    );
    return [...controls]
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return control.checkVisibility() && Math.round(Math.min(width, height)) < minSize;
      })
      .map((control) => control.ariaLabel ?? control.textContent);
  }, MIN_TARGET_SIZE);
}

function findViolations(page: Page) {
  return page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({ runOnly, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }, AXE_RULES);
}

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} has AA contrast and named 44-point controls`, async ({ page }) => {
    await openState(page, state);
    expect(await findSmallTargets(page)).toEqual([]);
    await page.addScriptTag({ path: AXE_PATH });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.clock.runFor(100);
      expect(await findViolations(page), colorScheme).toEqual([]);
    }
  });
}
