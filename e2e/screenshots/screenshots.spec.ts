import { test } from '@playwright/test';

import { type DeviceName, emulateDevice, scaleText } from '../support/devices';
import { openState, SCREEN_STATES } from '../support/screen-states';

const VARIANTS: { device: DeviceName; colorScheme: 'light' | 'dark'; textScale?: number }[] = [
  { device: 'phone-small', colorScheme: 'light' },
  { device: 'phone-small', colorScheme: 'dark' },
  { device: 'phone-small', colorScheme: 'light', textScale: 2 },
  { device: 'phone', colorScheme: 'light' },
  { device: 'phone', colorScheme: 'dark' },
  { device: 'landscape', colorScheme: 'light' },
  { device: 'tablet', colorScheme: 'light' },
  { device: 'tablet-portrait', colorScheme: 'dark' },
];

test.use({ deviceScaleFactor: 2 });

for (const { device, colorScheme, textScale } of VARIANTS) {
  const directory = [device, colorScheme, ...(textScale ? ['large-text'] : [])].join('-');
  for (const [name, state] of Object.entries(SCREEN_STATES)) {
    test(`${directory}/${name}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await emulateDevice(page, device);
      await openState(page, state);
      if (textScale) {
        await scaleText(page, textScale);
        // A sheet animates to the height of its larger text.
        await page.waitForTimeout(500);
      }
      await page.screenshot({ path: `build/screenshots/${directory}/${name}.png` });
    });
  }
}
