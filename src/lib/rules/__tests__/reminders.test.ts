import { getUpcomingAlerts } from '@/lib/rules/alerts';
import { formatTimer } from '@/lib/time';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const HOUR_MS = 3_600_000;

const startWithDose = () => startArrest().press('nonshockable', 'epinephrine_iv');

function listNotifications(driver: ReturnType<typeof startArrest>, count = 8) {
  return driver.services.notifications.scheduled
    .slice(0, count)
    .map(
      ({ dueAtMs, title }) =>
        `${formatTimer((dueAtMs - driver.getTimeMs('0:00')) / 1000)} ${title}`,
    );
}

describe('the schedule', () => {
  it('holds every reminder, repeat and cue in time order', () => {
    expect(listNotifications(startWithDose().waitUntil('1:30').press('shockable'))).toEqual([
      '2:00 No shock logged. If given, log it. If not, shock now.',
      '3:00 Epinephrine 1 mg IV/IO due',
      '3:15 Pre-charge now.',
      '3:30 Rhythm check / switch compressor',
      '3:40 If no pulse: resume compressions.',
      '5:00 If no pulse: epinephrine 1 mg IV/IO not logged. If given, log it. If not, give it now.',
      '5:30 Rhythm check / switch compressor',
      '5:40 If no pulse: resume compressions.',
    ]);
  });

  it.each([
    ['"Start CPR" with a dose', () => startArrest().press('epinephrine_iv')],
    ['an unanswered shock with a dose', () => startWithDose().wait(20).press('shockable')],
    ['anaphylaxis', startAnaphylaxis],
  ])('reaches 30 minutes ahead with at most 64 notifications in %s', (_name, startSession) => {
    const driver = startSession().wait(600);
    const { scheduled } = driver.services.notifications;

    expect(scheduled.length).toBeLessThanOrEqual(64);
    expect(scheduled.at(-1).dueAtMs - driver.nowMs).toBeGreaterThanOrEqual(HOUR_MS / 2);
  });

  it('repeats overdue IV epinephrine every 2 minutes', () => {
    const times = listNotifications(startWithDose(), 60).filter((text) => /not logged/.test(text));

    expect(times.slice(0, 3).map((text) => text.slice(0, 4))).toEqual(['5:00', '7:00', '9:00']);
  });

  it('repeats IM epinephrine every 5 minutes', () => {
    const times = listNotifications(startAnaphylaxis().press('epinephrine_im'), 4);

    expect(times.map((text) => text.split(' ')[0])).toEqual(['5:00', '10:00', '15:00', '20:00']);
  });

  it('repeats "Check rhythm" every minute', () => {
    expect(listNotifications(startArrest().waitUntil('2:30'), 5)).toEqual(
      [3, 4, 5, 6, 7].map((minute) => `${minute}:00 Check rhythm`),
    );
  });

  it('keys each alert by its kind and due time', () => {
    const driver = startWithDose().press('shockable');

    expect(getUpcomingAlerts(driver.context, 2).map(({ key }) => key)).toEqual([
      `shock_unanswered:${driver.getTimeMs('0:30')}`,
      `precharge:${driver.getTimeMs('1:45')}`,
    ]);
  });

  it('logs two reminders that are due at the same time', () => {
    expect(startArrest().press('nonshockable').wait(120).getReminders()).toEqual([
      '2:00 Rhythm check / switch compressor',
      '2:00 Epinephrine 1 mg IV/IO overdue',
    ]);
  });

  it.each([
    ['an arrest', startWithDose],
    ['anaphylaxis', startAnaphylaxis],
  ])('is empty after the end of %s', (_name, startSession) => {
    const driver = startSession().endSession('transferred').advanceTime(HOUR_MS);

    expect(getUpcomingAlerts(driver.context, 1)).toEqual([]);
    expect(driver.getReminders()).toEqual([]);
    expect(listNotifications(driver)).toEqual([]);
  });
});

describe('after an absence', () => {
  it('each missed reminder is logged at its due time', () => {
    expect(startWithDose().relaunch(400).getReminders()).toEqual([
      '2:00 Rhythm check / switch compressor',
      '3:00 Epinephrine 1 mg IV/IO due',
      '5:00 Epinephrine 1 mg IV/IO overdue',
    ]);
  });

  it('one tone sounds, for the most urgent', () => {
    expect(startWithDose().relaunch(400).services.audioCues.tones).toEqual(['rhythm_check']);
  });
});

it('sounds the rhythm check when a drug becomes overdue at the same time', () => {
  expect(startArrest().press('nonshockable').wait(120).services.audioCues.tones.at(-1)).toBe(
    'rhythm_check',
  );
});

it('sounds a reminder that is reached at the instant of a press', () => {
  const driver = startArrest().deliverShocks('0:00');
  driver.services.clock.advanceTime(120_000);

  expect(driver.press('access').services.audioCues.tones).toEqual(['rhythm_check']);
});

it('writes nothing on a tick with nothing to log or to say', () => {
  const driver = startWithDose().setMode('experienced');
  const { writeCount } = driver.services.storage;

  expect(driver.wait(100).services.storage.writeCount).toBe(writeCount);
});

describe('a reminder that an undo or a correction puts in the past', () => {
  it('fires once, now', () => {
    const driver = startWithDose().waitUntil('2:55').press('rosc').waitUntil('3:04').undoLast();

    expect(driver.wait(30).getReminders(/Epinephrine/)).toEqual([
      '3:04 Epinephrine 1 mg IV/IO due',
    ]);
  });

  it('fires if it is due at that instant', () => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('1:55').press('rosc');

    expect(driver.waitUntil('2:00').undoLast().getReminders()).toHaveLength(1);
  });

  it('sounds its own tone', () => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('1:55').press('rosc').wait(8);

    expect(driver.undoLast().services.audioCues.tones).toEqual(['cue', 'rhythm_check']);
  });

  it('sounds a rhythm check again that was logged and answered by mistake', () => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('2:02').press('rosc').wait(3);

    expect(driver.undoLast().services.audioCues.tones.slice(-2)).toEqual([
      'rhythm_check',
      'rhythm_check',
    ]);
  });

  it('does not fire again if it was logged', () => {
    const driver = startWithDose().waitUntil('3:10').press('epinephrine_iv').wait(5).undoLast();

    expect(driver.getReminders(/Epinephrine/)).toEqual(['3:00 Epinephrine 1 mg IV/IO due']);
  });

  it('does not fire if a later one supersedes it', () => {
    const driver = startWithDose().press('rosc').waitUntil('6:00').strikeEntry('ROSC').wait(5);

    expect(driver.getReminders(/Epinephrine/)).toEqual(['6:00 Epinephrine 1 mg IV/IO overdue']);
  });

  it('logs one "Check rhythm"', () => {
    const driver = startArrest().press('rosc').waitUntil('3:30').strikeEntry('ROSC').wait(30);

    expect(driver.getReminders()).toEqual(['3:30 Check rhythm']);
  });
});
