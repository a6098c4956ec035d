import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { openState, SCREEN_STATES } from './support/screen-states';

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

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withRules([
      'color-contrast',
      'button-name',
      'aria-command-name',
      'aria-toggle-field-name',
      'aria-required-attr',
      'aria-dialog-name',
      'label',
      'nested-interactive',
    ])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} has AA contrast and named 44-point controls`, async ({ page }) => {
    await openState(page, state);
    expect(await findSmallTargets(page)).toEqual([]);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.clock.runFor(100);
      expect(await findViolations(page), colorScheme).toEqual([]);
    }
  });
}
