import { expect, type Page, test } from '@playwright/test';

import { advanceTime, openApp, pressButtons } from './support/app';
import { CASE_STATES } from './support/practice-states';

async function measureTraceShift(page: Page) {
  const readX = async () => (await page.getByTestId('rhythm-trace').boundingBox())!.x;
  const initialX = await readX();
  await page.clock.runFor(1000);
  return Math.abs((await readX()) - initialX);
}

test('a case runs from the Run tab to its debrief', async ({ page }) => {
  await openApp(page);
  await pressButtons(page, 'Practice a code', 'Collapse in the waiting room');

  await pressButtons(
    page,
    'Shockable',
    'Shock delivered',
    'IV/IO access placed',
    'Skip ahead',
    'Skip ahead',
  );
  await pressButtons(
    page,
    'Shockable',
    'Shock delivered',
    'Epinephrine given',
    'Skip ahead',
    'Skip ahead',
  );
  await expect(page.getByTestId('case-message')).toContainText('I feel a carotid pulse');
  await pressButtons(page, 'ROSC', 'Debrief');

  await expect(page.getByTestId('critical-action').filter({ hasText: 'Done' })).toHaveCount(6);
});

test('the strip moves', async ({ page }) => {
  await openApp(page, { session: CASE_STATES['coarse-vf'] });

  expect(await measureTraceShift(page)).toBeGreaterThan(40);
});

test('the strip stands still with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { session: CASE_STATES['coarse-vf'] });

  expect(await measureTraceShift(page)).toBe(0);
});

test('the algorithm opens with a late step in view', async ({ page }) => {
  await openApp(page, { session: CASE_STATES.pvt });
  await advanceTime(page, 1);
  await pressButtons(page, 'Shockable', 'Shock delivered');

  await page.getByTestId('card-title').click();

  await expect(page.getByTestId('current-step')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('strip-timer').last()).toBeInViewport();
});
