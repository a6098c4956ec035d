import { createApp } from '@/stores/create-app';

import { type SessionDriver, startArrest } from '../support/session-driver';

const HOUR_MS = 3_600_000;

/** At 1:00, with a cycle that ends at 2:20 and epinephrine that is due at 3:20. */
function startMidCycle() {
  return startArrest().deliverShocks('0:20').press('epinephrine_iv').waitUntil('1:00');
}

function getClockChangeTexts(driver: SessionDriver) {
  return driver.record.log
    .map(({ text }) => text)
    .filter((text) => text.startsWith('Device clock'));
}

describe.each([
  ['forward', HOUR_MS],
  ['back', -HOUR_MS],
])('when the clock moves %s an hour during a code', (direction, changeMs) => {
  function startAndMoveClock() {
    const driver = startMidCycle();
    driver.services.clock.wallMs += changeMs;
    return driver;
  }

  test('the change is logged once', () => {
    expect(getClockChangeTexts(startAndMoveClock().wait(10))).toEqual([
      `Device clock moved ${direction} 60:00; log times continue unchanged`,
    ]);
  });

  test('the CPR timer runs on, with no alert', () => {
    const driver = startAndMoveClock().wait(10);

    expect(driver.mainTimer.seconds).toBe(70);
    expect(driver.services.audioCues.tones).toEqual([]);
  });

  test('reminders keep their intervals', () => {
    expect(startAndMoveClock().wait(140).getReminders()).toEqual([
      '2:20 Rhythm check / switch compressor',
      '3:20 Epinephrine 1 mg IV/IO due',
    ]);
  });

  test('a press before the next tick has its true time', () => {
    expect(startAndMoveClock().press('airway').copiedText).toContain(
      '13:59:10 (+01:00) Advanced airway placed',
    );
  });

  test('the correction survives a relaunch', () => {
    const driver = startAndMoveClock().wait(10).relaunch(30);

    expect(driver.mainTimer.seconds).toBe(40);
    expect(getClockChangeTexts(driver)).toHaveLength(1);
  });
});

test('log times never decrease after a clock was set back across a reboot', () => {
  const driver = startMidCycle().press('airway').relaunch(-3600).wait(10).press('access');

  expect(getClockChangeTexts(driver)).toHaveLength(1);
  expect(driver.getEntry('IV/IO access').elapsedSec).toBe(70);
});

test('time asleep counts as time, not as a clock change', () => {
  const driver = startMidCycle();
  const { appLifecycle, clock } = driver.services;

  appLifecycle.setActive(false);
  clock.advanceTime(30_000);
  appLifecycle.setActive(true);

  expect(driver.mainTimer.seconds).toBe(50);
  expect(getClockChangeTexts(driver)).toEqual([]);
});

test('a forward change in the background does not make a dose due', () => {
  const driver = startMidCycle();
  const { appLifecycle, clock } = driver.services;

  appLifecycle.setActive(false);
  clock.wallMs += 180_000;
  appLifecycle.setActive(true);

  expect(driver.getReminders()).toEqual([]);
});

test('a change between sessions is not logged in the next one', () => {
  const driver = startArrest().endSession('terminated');
  driver.services.clock.wallMs -= HOUR_MS;

  driver.store.startSession({ protocolId: 'acls', isPractice: false });

  expect(getClockChangeTexts(driver.wait(1))).toEqual([]);
});

test('a forward change while the app is killed is not counted as elapsed time', () => {
  const driver = startMidCycle();
  const { services } = driver;
  driver.close();
  services.clock.bootId = 'boot-1';
  const { nowMs } = createApp(services).sessionStore.getState();

  services.clock.advanceTime(40_000);
  services.clock.wallMs += 180_000;

  expect(createApp(services).sessionStore.getState().nowMs).toBe(nowMs + 40_000);
});
