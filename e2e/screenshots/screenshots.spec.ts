import { test } from '@playwright/test';

import type { DeviceName } from '../../test/support/devices';
import { emulateDevice } from '../support/devices';
import { openState, SCREEN_STATES } from '../support/screen-states';

const VARIANTS: { device: DeviceName; colorScheme: 'light' | 'dark' }[] = [
  { device: 'phone-small', colorScheme: 'light' },
  { device: 'phone-small', colorScheme: 'dark' },
  { device: 'phone-smallest', colorScheme: 'light' },
  { device: 'landscape-smallest', colorScheme: 'dark' },
  { device: 'phone', colorScheme: 'light' },
  { device: 'phone', colorScheme: 'dark' },
  { device: 'landscape', colorScheme: 'light' },
  { device: 'tablet', colorScheme: 'light' },
  { device: 'tablet-portrait', colorScheme: 'dark' },
];

test.use({ deviceScaleFactor: 2 });

for (const { device, colorScheme } of VARIANTS) {
  const directory = `${device}-${colorScheme}`;
  for (const [name, state] of Object.entries(SCREEN_STATES)) {
    test(`${directory}/${name}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await emulateDevice(page, device);
      await openState(page, state);
      await page.screenshot({ path: `build/screenshots/${directory}/${name}.png` });
    });
  }
}
