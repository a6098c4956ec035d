import { formatSessionLog } from '@/lib/report/copy-text';
import { formatSessionTimes } from '@/lib/report/history-rows';
import { formatStartTime, getRecordIdentity } from '@/lib/report/session-identity';
import { projectSession } from '@/lib/session/record';
import { formatClockTime } from '@/lib/time';
import { captureTimeZone } from '@/lib/time-zone';

import { startArrest } from '../../../test/support/session-driver';

describe('a zone that changes to daylight saving time', () => {
  const CHANGE_AT_MS = Date.parse('2027-03-14T07:00:00Z');
  const zone = captureTimeZone(CHANGE_AT_MS - 123_456, (timeMs) =>
    timeMs < CHANGE_AT_MS ? -300 : -240,
  );

  it.each([
    [-1000, '01:59:59'],
    [0, '03:00:00'],
  ])('shows %d ms after the change as %s', (delayMs, expected) => {
    expect(formatClockTime(CHANGE_AT_MS + delayMs, zone)).toBe(expected);
  });
});

describe('a session that ran in UTC+5:30, after a relaunch in another zone', () => {
  function runSession() {
    const driver = startArrest({ wallMs: Date.parse('2027-01-10T20:00:00Z') }).endSession(null);
    driver.services.clock.getUtcOffsetMin = () => 330;
    driver.wait(60).store.startSession({ protocolId: 'acls', isPractice: false });
    return driver.relaunch();
  }

  it('is copied with its own date and times', () => {
    const { record, nowMs } = runSession();

    expect(formatSessionLog(record, nowMs).split('\n')).toEqual(
      expect.arrayContaining([
        'Start time: 2027-01-11 01:31:00',
        '01:31:00 (+00:00) Cardiac arrest started',
      ]),
    );
  });

  it('has them in its title', () => {
    expect(formatStartTime(getRecordIdentity(runSession().record))).toBe('Mon 11 Jan 2027, 01:31');
  });

  it('has them in History', () => {
    expect(formatSessionTimes(projectSession(runSession().record), 0)).toBe('Mon 11, 01:31 · 0 s');
  });
});
