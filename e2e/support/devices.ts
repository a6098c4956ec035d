import type { Page } from '@playwright/test';

const DEVICES = {
  'phone-small': { width: 375, height: 667, insets: { top: 20 } },
  'phone-narrow': { width: 360, height: 740, insets: { top: 24, bottom: 24 } },
  'phone-tall': { width: 360, height: 820, insets: { top: 24, bottom: 16 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  landscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  'tablet-portrait': { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

export type DeviceName = keyof typeof DEVICES;

/** Sets the viewport and the safe area insets that the device's status and home bars take. */
export async function emulateDevice(page: Page, name: DeviceName) {
  const { width, height, insets } = DEVICES[name];
  await page.setViewportSize({ width, height });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Scales text as a phone's largest standard setting does. A browser has no such setting, so each
 * text's `maxFontSizeMultiplier` is read from its React props.
 */
export async function scaleText(page: Page, scale: number) {
  await page.evaluate((systemScale) => {
    const getMaxScale = (element: HTMLElement) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = fiberKey && Reflect.get(element, fiberKey);
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined)
        fiber = fiber.return;
      return fiber ? fiber.memoizedProps.maxFontSizeMultiplier : systemScale;
    };
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, textarea'),
    ].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, factor: Math.min(systemScale, getMaxScale(element)) };
    });
    for (const { element, fontSize, lineHeight, factor } of texts) {
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}
