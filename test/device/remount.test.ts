import { connectDevice } from '@/subscriptions/connect-device';

import { type SessionDriver, startArrest } from '../support/session-driver';

/** Connects the same stores again, as a second mount of the root does, and returns the new tones. */
function getTonesAfterRemount(driver: SessionDriver) {
  const { tones } = driver.services.audioCues;
  const toneCount = tones.length;
  driver.close();
  const disconnect = connectDevice(driver.app);
  disconnect();
  return tones.slice(toneCount);
}

const startWithAlert = () => startArrest().waitUntil('1:00');

test('a remount does not replay the last alert', () => {
  expect(getTonesAfterRemount(startWithAlert())).toEqual([]);
});

test("a remount does not replay the previous code's alert", () => {
  const driver = startWithAlert().endSession('terminated');
  driver.store.startSession({ protocolId: 'acls', isPractice: false });

  expect(getTonesAfterRemount(driver)).toEqual([]);
});
