import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { startArrest } from '../support/session-driver';

/** The copied lines in `timeZone` of a code that stores no zone, with ROSC at 4:00 and the end at 75:10. */
function copyInTimeZone(startTime: string, timeZone: string) {
  const driver = startArrest({ wallMs: Date.parse(startTime) }).press(
    'nonshockable',
    'epinephrine_iv',
  );
  driver.advanceTime(240_000).press('rosc').advanceTime(4_270_000).endSession('rosc');
  const { id, log, metadata } = driver.record;
  return execFileSync(process.execPath, ['--import', 'tsx', path.join(__dirname, 'print-log.ts')], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, TZ: timeZone },
    input: JSON.stringify({
      id,
      log,
      metadata: { ...metadata, timeZone: undefined },
      nowMs: driver.nowMs,
    }),
    encoding: 'utf8',
  }).split('\n');
}

it.each([
  {
    name: 'midnight',
    startTime: '2027-12-31T23:58:00Z',
    timeZone: 'UTC',
    date: '2027-12-31',
    times: ['23:58:00', '00:00:00', '00:01:00', '00:02:00', '01:13:10'],
  },
  {
    name: 'the start of daylight saving time',
    startTime: '2027-03-14T06:58:00Z',
    timeZone: 'America/New_York',
    date: '2027-03-14',
    times: ['01:58:00', '03:00:00', '03:01:00', '03:02:00', '04:13:10'],
  },
  {
    name: 'the end of daylight saving time',
    startTime: '2027-11-07T05:58:00Z',
    timeZone: 'America/New_York',
    date: '2027-11-07',
    times: ['01:58:00', '01:00:00', '01:01:00', '01:02:00', '02:13:10'],
  },
  {
    name: 'a half-hour time zone',
    startTime: '2027-01-10T20:00:00Z',
    timeZone: 'Asia/Kolkata',
    date: '2027-01-11',
    times: ['01:30:00', '01:32:00', '01:33:00', '01:34:00', '02:45:10'],
  },
])('copies a code of over an hour across $name', ({ startTime, timeZone, date, times }) => {
  expect(copyInTimeZone(startTime, timeZone)).toEqual([
    'Algorithm: Cardiac arrest',
    `Start time: ${date} ${times[0]}`,
    'Duration: 75:10',
    'Outcome: ROSC',
    '',
    `${times[0]} (+00:00) Cardiac arrest started`,
    `${times[0]} (+00:00) Non-shockable (Asystole/PEA)`,
    `${times[0]} (+00:00) Epinephrine 1 mg IV/IO given (dose 1)`,
    `${times[1]} (+02:00) Reminder: Rhythm check / switch compressor`,
    `${times[2]} (+03:00) Reminder: Epinephrine 1 mg IV/IO due`,
    `${times[3]} (+04:00) ROSC`,
    `${times[4]} (+75:10) Code ended: ROSC`,
  ]);
});
