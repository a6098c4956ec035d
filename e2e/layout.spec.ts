import { expect, type Page, test } from '@playwright/test';

import { getButton, openApp, pressButtons } from './support/app';
import { type DeviceName, emulateDevice, scaleText } from './support/devices';
import { SESSION_STATES } from './support/session-states';

const DEVICE_NAMES: DeviceName[] = [
  'phone-small',
  'phone-narrow',
  'phone-tall',
  'phone',
  'landscape',
  'tablet-portrait',
];

/** Describes each text or control that is off screen, cut off, or outside its button or card. */
function findClippedElements(page: Page) {
  return page.evaluate(() => {
    const isInside = (inner: DOMRect, outer: DOMRect) =>
      inner.top >= outer.top - 1 &&
      inner.left >= outer.left - 1 &&
      inner.bottom <= outer.bottom + 1 &&
      inner.right <= outer.right + 1;
    const viewport = new DOMRect(0, 0, innerWidth, innerHeight);
    return [...document.querySelectorAll('[dir="auto"], button')]
      .filter(
        (element) => element.checkVisibility() && !element.closest('[data-testid="prompt-body"]'),
      )
      .filter((element) => {
        const box = element.getBoundingClientRect();
        const container = element.parentElement?.closest(
          'button, [data-testid="prompt-hint"], [data-testid="prompt-card"]',
        );
        const isTruncated =
          element.scrollWidth > element.clientWidth + 1 &&
          !element.closest('[data-testid="mini-log"]');
        return (
          !isInside(box, viewport) ||
          (container && !isInside(box, container.getBoundingClientRect())) ||
          isTruncated
        );
      })
      .map((element) => element.textContent);
  });
}

for (const [name, session] of Object.entries(SESSION_STATES)) {
  for (const mode of ['guided', 'experienced'] as const) {
    test(`${name} fits every device in ${mode} mode`, async ({ page }) => {
      await openApp(page, { session, mode });
      for (const deviceName of DEVICE_NAMES) {
        await emulateDevice(page, deviceName);
        await expect.poll(() => findClippedElements(page), deviceName).toEqual([]);
      }
    });
  }

  test(`${name} shows its whole dialogue on a small phone`, async ({ page }) => {
    await emulateDevice(page, 'phone-small');
    await openApp(page, { session });
    await expect(page.getByTestId('prompt-dialogue')).toBeInViewport({ ratio: 0.98 });
  });

  test(`${name} keeps its timers and buttons in view at 200% text`, async ({ page }) => {
    await emulateDevice(page, 'phone-small');
    await openApp(page, { session });
    await scaleText(page, 2);
    expect(await findClippedElements(page)).toEqual([]);
  });
}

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

test('a banner moves no button', async ({ page }) => {
  await openApp(page, { session: SESSION_STATES.shock });
  const initialBox = await getButton(page, 'Shock delivered').boundingBox();
  await page.goto('/session?muted');
  await expect(page.getByRole('alert')).toHaveText(
    'Device muted — metronome and reminders silent.',
  );
  expect(await getButton(page, 'Shock delivered').boundingBox()).toEqual(initialBox);
});

for (const label of ['Log event', 'Reversible causes', 'Add note', 'End code']) {
  test(`the "${label}" sheet leaves the timer panel uncovered`, async ({ page }) => {
    await openApp(page, { session: SESSION_STATES['look-ahead'] });
    await pressButtons(page, label, 'Increase rate');
    await expect(page.getByTestId('metronome-rate')).toHaveText('111');
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}
