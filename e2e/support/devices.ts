import type { Page } from '@playwright/test';

import { type DeviceName, DEVICES } from '../../test/support/devices';

/** Sets the viewport and the safe area insets that the device's status and home bars take. */
export async function emulateDevice(page: Page, name: DeviceName) {
  const { width, height, insets } = DEVICES[name];
  await page.setViewportSize({ width, height });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
