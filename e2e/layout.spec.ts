import { expect, test } from '@playwright/test';

import { getButton, openApp, pressButtons } from './support/app';
import { emulateDevice } from './support/devices';
import { SESSION_STATES } from './support/session-states';

test('a button keeps its position through an arrest', async ({ page }) => {
  const getBoxes = () =>
    Promise.all(
      ['Shockable', 'Epinephrine given', 'ROSC', 'End code'].map((label) =>
        getButton(page, label).boundingBox(),
      ),
    );
  await openApp(page, { session: SESSION_STATES['start-cpr'] });
  const initialBoxes = await getBoxes();
  for (let shockCount = 0; shockCount < 3; shockCount += 1) {
    for (const label of ['Shockable', 'Shock delivered']) {
      await pressButtons(page, label);
      expect(await getBoxes()).toEqual(initialBoxes);
    }
  }
});

for (const deviceName of ['phone-smallest', 'landscape-smallest', 'landscape'] as const) {
  test(`the keypad needs no scrolling on ${deviceName}`, async ({ page }) => {
    await emulateDevice(page, deviceName);
    await openApp(page, { session: SESSION_STATES['rhythm-check'] });
    await pressButtons(page, 'Log event', 'EtCO2');
    await expect(page.getByRole('button', { name: 'Log', exact: true })).toBeInViewport({
      ratio: 0.99,
    });
  });
}

for (const label of ['30:2', 'Log event', 'Reversible causes', 'Add note', 'End code']) {
  test(`the "${label}" sheet leaves the timer panel uncovered`, async ({ page }) => {
    await openApp(page, { session: SESSION_STATES['look-ahead'] });
    await pressButtons(page, label, 'Increase rate');
    await expect(page.getByTestId('metronome-rate')).toHaveText('111');
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}
