const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function createDevice(
  platform: 'ios' | 'android',
  width: number,
  height: number,
  insets: Partial<typeof NO_INSETS>,
) {
  return { platform, width, height, insets: { ...NO_INSETS, ...insets } };
}

/** Window sizes in points. The insets are those of the status bar, notch and navigation bar. */
export const DEVICES = {
  'phone-smallest': createDevice('android', 360, 640, { top: 24, bottom: 48 }),
  'phone-small': createDevice('ios', 375, 667, { top: 20 }),
  'phone-narrow': createDevice('android', 360, 740, { top: 24, bottom: 48 }),
  phone: createDevice('ios', 390, 844, { top: 47, bottom: 34 }),
  'landscape-smallest': createDevice('android', 640, 360, { top: 24, right: 48 }),
  'landscape-small': createDevice('ios', 667, 375, {}),
  'landscape-narrow': createDevice('android', 800, 360, { top: 24, bottom: 16 }),
  landscape: createDevice('ios', 844, 390, { left: 47, right: 47, bottom: 21 }),
  tablet: createDevice('android', 1180, 820, { top: 24, bottom: 20 }),
  'tablet-portrait': createDevice('ios', 820, 1180, { top: 24, bottom: 20 }),
};

export type DeviceName = keyof typeof DEVICES;
export type Device = (typeof DEVICES)[DeviceName];
