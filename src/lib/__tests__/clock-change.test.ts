import { getClockChangeMs } from '@/lib/clock-change';

import { startArrest } from '../../../test/support/session-driver';

const HOUR_MS = 3_600_000;

describe('getClockChangeMs', () => {
  it.each([
    ['drift of 2 s forward', 2000, 0],
    ['drift of 2 s back', -2000, 0],
    ['a change forward', 2001, 2001],
    ['a change back', -2001, -2001],
  ])('measures %s', (_name, skewMs, expectedMs) => {
    const previous = { wallMs: 0, monotonicMs: 0 };
    const current = { wallMs: 250 + skewMs, monotonicMs: 250 };

    expect(getClockChangeMs(previous, current)).toBe(expectedMs);
  });
});

function changeClock(changeMs: number) {
  const driver = startArrest().press('nonshockable', 'epinephrine_iv').wait(30);
  driver.services.clock.wallMs += changeMs;
  return driver.wait(10);
}

describe.each([
  ['forward', HOUR_MS],
  ['back', -HOUR_MS],
])('a clock that is set %s during a session', (direction, changeMs) => {
  it('moves no timer', () => {
    const driver = changeClock(changeMs);

    expect([driver.mainTimer.seconds, driver.tiles[0].seconds]).toEqual([80, 40]);
    expect(driver.getReminders()).toEqual([]);
  });

  it('is logged once', () => {
    const { log } = changeClock(changeMs).record;

    expect(log.slice(3).map(({ text }) => text)).toEqual([
      `Device clock moved ${direction} 60:00; log times continue unchanged`,
    ]);
  });

  it('stays corrected after a relaunch', () => {
    expect(changeClock(changeMs).relaunch(20).mainTimer.seconds).toBe(60);
  });

  it('moves the notifications to the new clock', () => {
    const { notifications, clock } = changeClock(changeMs).services;

    expect(notifications.scheduled[0].dueAtMs - clock.wallMs).toBe(65_000);
  });

  it('does not count as activity', () => {
    const driver = changeClock(changeMs);

    expect(driver.state.lastActivityAtMs).toBe(driver.getTimeMs('0:00'));
  });
});

describe('a clock that is set back across a reboot', () => {
  it('resumes from the last entry', () => {
    const driver = startArrest().press('nonshockable').wait(30).press('access').relaunch(-3600);

    expect(driver.wait(10).mainTimer.seconds).toBe(80);
  });

  it('resumes from the last reminder, if that is later', () => {
    const driver = startArrest().deliverShocks('0:00').wait(130).relaunch(-3600);

    expect(driver.wait(5).mainTimer.seconds).toBe(5);
  });

  it('is not logged if it moved 2 s at most', () => {
    const driver = startArrest().wait(30).press('access').relaunch(-2);

    expect(driver.record.log).toHaveLength(2);
    expect(driver.store.nowMs).toBe(driver.getTimeMs('0:30'));
  });
});
