import { getReminderSchedule, isSessionIdle } from '@/lib/rules/reminders';
import { selectAlert } from '@/lib/rules/transition';
import { formatTimer } from '@/lib/time';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const HOUR_MS = 3_600_000;

const startWithDose = () => startArrest().press('nonshockable', 'epinephrine_iv');

function listNotifications(driver: ReturnType<typeof startArrest>) {
  return driver.services.notifications.scheduled.map(
    ({ dueAtMs, title }) => `${formatTimer((dueAtMs - driver.getTimeMs('0:00')) / 1000)} ${title}`,
  );
}

describe('the schedule', () => {
  it('holds every pending reminder in time order', () => {
    expect(listNotifications(startWithDose().waitUntil('1:30').press('shockable'))).toEqual([
      '2:00 No shock logged',
      '3:00 Epinephrine 1 mg IV/IO due',
      '3:30 Rhythm check / switch compressor',
      '5:00 Epinephrine 1 mg IV/IO overdue',
    ]);
  });

  it('holds the next five "Check rhythm" reminders', () => {
    expect(listNotifications(startArrest().waitUntil('2:30'))).toEqual(
      [3, 4, 5, 6, 7].map((minute) => `${minute}:00 Check rhythm`),
    );
  });

  it('keys each reminder by its kind and due time', () => {
    const driver = startWithDose().press('shockable');

    expect(getReminderSchedule(driver.context).map(({ key }) => key)).toEqual([
      `shock_unanswered:${driver.getTimeMs('0:30')}`,
      `rhythm_check:${driver.getTimeMs('2:00')}`,
      `epinephrine_iv_due:${driver.getTimeMs('3:00')}`,
      `epinephrine_iv_overdue:${driver.getTimeMs('5:00')}`,
    ]);
    expect(getReminderSchedule(startArrest().context)[0].key).toBe(
      `first_rhythm:${driver.getTimeMs('1:00')}`,
    );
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

    expect(getReminderSchedule(driver.context)).toEqual([]);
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
    expect(startWithDose().relaunch(400).services.audioCues.tones).toEqual(['overdue']);
  });
});

it('ranks a rhythm check above a due drug', () => {
  const alerts = [
    { tone: 'drug_due', text: 'Drug' },
    { tone: 'rhythm_check', text: 'Rhythm' },
  ];

  expect(selectAlert(alerts).text).toBe('Rhythm');
});

it('sounds a reminder that is reached at the instant of a press', () => {
  const driver = startArrest().deliverShocks('0:00');
  driver.services.clock.advanceTime(120_000);

  expect(driver.press('access').services.audioCues.tones).toEqual(['rhythm_check']);
});

it('writes nothing on a tick with no reminder', () => {
  const driver = startWithDose();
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

    expect(driver.undoLast().services.audioCues.tones).toEqual(['rhythm_check']);
  });

  it('does not fire again if it was logged', () => {
    const driver = startWithDose().waitUntil('3:10').press('epinephrine_iv').wait(5).undoLast();

    expect(driver.getReminders(/Epinephrine/)).toEqual(['3:00 Epinephrine 1 mg IV/IO due']);
  });

  it('does not fire if a later one supersedes it', () => {
    const driver = startWithDose().press('rosc').waitUntil('6:00').strikeEntry('ROSC').wait(5);

    expect(driver.getReminders(/Epinephrine/)).toEqual(['6:00 Epinephrine 1 mg IV/IO overdue']);
  });

  it('fires only the latest "Check rhythm"', () => {
    const driver = startArrest().press('rosc').waitUntil('3:30').strikeEntry('ROSC').wait(30);

    expect(driver.getReminders()).toEqual(['3:30 Check rhythm', '4:00 Check rhythm']);
  });
});

describe('a session with no entry for 2 hours', () => {
  it('is idle from that instant', () => {
    const { state, nowMs } = startArrest().wait(10).press('nonshockable');

    expect(isSessionIdle(state, nowMs + 2 * HOUR_MS - 1)).toBe(false);
    expect(isSessionIdle(state, nowMs + 2 * HOUR_MS)).toBe(true);
  });

  it('logs no reminder and plays nothing from then on', () => {
    const driver = startArrest().relaunch(30 * 3600);

    expect(driver.getReminders().at(-1)).toBe('119:00 Check rhythm');
    expect(driver.services.audioCues).toMatchObject({ metronome: null, tones: [], utterances: [] });
  });

  it('prompts again when it is resumed', () => {
    const driver = startArrest().relaunch(3 * 3600);
    driver.store.resumeIdleSession();

    expect(driver.getReminders().slice(-2)).toEqual(['119:00 Check rhythm', '180:00 Check rhythm']);
    expect(driver.services.audioCues.metronome).not.toBeNull();
  });

  it('ends at its last entry', () => {
    const driver = startArrest()
      .wait(50)
      .press('rosc')
      .advanceTime(3 * HOUR_MS);

    expect(driver.endSession('rosc').copiedText).toContain('Duration: 00:50');
  });
});

describe('"Skip ahead"', () => {
  it('moves a practice session to its next reminder', () => {
    const driver = startArrest({ isPractice: true }).deliverShocks('0:10');
    driver.store.skipAhead();

    expect(driver.getReminders()).toEqual(['2:10 Rhythm check / switch compressor']);
    expect(driver.prompt.kind).toBe('rhythm_check');
  });

  it('does nothing in a real session', () => {
    const driver = startArrest().deliverShocks('0:10');
    driver.store.skipAhead();

    expect(driver.mainTimer.seconds).toBe(120);
  });
});
