import { addPulseCondition, getAlertSeries } from '@/lib/rules/alert-series';
import { getUpcomingAlerts, selectAlert } from '@/lib/rules/alerts';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const startWithShock = () => startArrest().skipThroughShocks('0:00');
const startWithDose = () => startArrest().press('nonshockable', 'epinephrine_iv');
const startStack = () => startArrest().markSituations('heart_surgery').skipThroughShocks('0:00');
const startAfterRosc = () => startArrest().skipTo('1:00').press('rosc');
const startInfusion = () => startAnaphylaxis().skipTo('1:00').logEvent('epinephrine_infusion');

/** For example, ['1:45 precharge cue']: the time, the kind and the tone. */
function listAlerts(driver, count: number) {
  return getUpcomingAlerts(driver.context, count).map(
    ({ dueAtMs, key, tone }) => `${driver.formatTime(dueAtMs)} ${key.split(':')[0]} ${tone}`,
  );
}

const listTexts = ({ context }, count: number) =>
  getUpcomingAlerts(context, count).map(({ text }) => text);

/** The alert that sounds when time goes from `fromTime` to `toTime` in one step. */
function selectAlertBetween(driver, fromTime: string, toTime: string) {
  const [before, after] = [fromTime, toTime].map((time) => ({
    ...driver.context,
    nowMs: driver.getTimeMs(time),
  }));
  return selectAlert(before, after);
}

it('a cycle with deferred shocks has only the rhythm check and the limit of its pause', () => {
  const { context } = startWithShock().markSituations('hypothermia');

  expect(getAlertSeries(context).map(({ kind }) => kind)).toEqual([
    'rhythm_check',
    'resume_compressions',
  ]);
});

describe('the upcoming alerts', () => {
  it('ask for the first rhythm every 60 s', () => {
    expect(listAlerts(startArrest(), 2)).toEqual([
      '1:00 first_rhythm rhythm_check',
      '2:00 first_rhythm rhythm_check',
    ]);
  });

  it('pre-charge once, and repeat the rhythm check and its 10 s limit every 2 minutes', () => {
    expect(listAlerts(startWithShock(), 5)).toEqual([
      '1:45 precharge cue',
      '2:00 rhythm_check rhythm_check',
      '2:10 resume_compressions cue',
      '4:00 rhythm_check rhythm_check',
      '4:10 resume_compressions cue',
    ]);
  });

  it('report a missing shock once, after 30 s', () => {
    expect(listAlerts(startArrest().press('shockable'), 2)).toEqual([
      '0:30 shock_unanswered overdue',
      '1:45 precharge cue',
    ]);
  });

  it('limit the pause after a stacked shock to 10 s', () => {
    expect(listAlerts(startStack(), 2)).toEqual([
      '0:10 stacked_resume_compressions cue',
      '1:45 precharge cue',
    ]);
  });

  it('hold neither a pre-charge nor a missing shock while shocks are deferred', () => {
    const driver = startArrest().markSituations('hypothermia').skipThroughShocks('0:00');

    expect(listAlerts(driver.skipTo('2:00').press('shockable'), 1)).toEqual([
      '4:00 rhythm_check rhythm_check',
    ]);
  });

  it('make IM epinephrine due at 5 and 10 minutes, and overdue from 15', () => {
    expect(listAlerts(startAnaphylaxis().press('epinephrine_im'), 4)).toEqual([
      '5:00 epinephrine_im_due drug_due',
      '10:00 epinephrine_im_due drug_due',
      '15:00 epinephrine_im_overdue overdue',
      '20:00 epinephrine_im_overdue overdue',
    ]);
  });

  it('remind of a delivery in pregnancy at 4:00', () => {
    const driver = startArrest().markSituations('pregnancy').skipTo('3:30').press('shockable');

    expect(listAlerts(driver.press('shock_delivered'), 1)).toEqual([
      '4:00 pregnancy_deadline overdue',
    ]);
  });

  it('end before the session becomes idle, 2 hours after its last entry', () => {
    expect(listAlerts(startArrest().skipTo('118:30'), 5)).toEqual([
      '119:00 first_rhythm rhythm_check',
    ]);
  });
});

it('names the condition of an epinephrine dose after heart surgery', () => {
  const { context } = startArrest().markSituations('heart_surgery').press('nonshockable');

  expect(selectAlert(null, context).text).toBe(
    'Epinephrine 1 mg IV/IO due, only on a senior’s order',
  );
});

describe('the words of an IM alert', () => {
  it('ask about a first dose without a condition', () => {
    expect(listTexts(startAnaphylaxis(), 1)).toEqual([
      'Epinephrine 0.5 mg IM not logged. If given, log it. If not, give it now.',
    ]);
  });

  it('call for a later dose only if the patient is not improving', () => {
    expect(listTexts(startAnaphylaxis().press('epinephrine_im'), 2)).toEqual([
      'Reassess. Epinephrine 0.5 mg IM due if not improving',
      'Epinephrine 0.5 mg IM not logged. If given, log it. If not, and not improving, give it now.',
    ]);
  });

  it('do not ask to reassess before the first dose', () => {
    expect(selectAlert(null, startAnaphylaxis().context)).toEqual({
      tone: 'drug_due',
      text: 'Epinephrine 0.5 mg IM due',
    });
  });
});

describe('"Check pulse and pressure"', () => {
  it('sounds every 5 minutes for the first 20 after ROSC', () => {
    expect(listAlerts(startAfterRosc(), 9)).toEqual(
      ['6:00', '11:00', '16:00', '21:00'].map((time) => `${time} pulse_check cue`),
    );
  });

  it.each([{ spo2: 95 }, { systolic: 110, diastolic: 70 }])(
    'counts from the vitals %j',
    (vitals) => {
      expect(listAlerts(startAfterRosc().skipTo('13:00').logVitals(vitals), 9)).toEqual([
        '18:00 pulse_check cue',
      ]);
    },
  );

  it('does not follow vitals from the last 5 of those minutes', () => {
    expect(listAlerts(startAfterRosc().skipTo('16:01').logVitals({ spo2: 95 }), 1)).toEqual([]);
  });

  it('ends with the session', () => {
    expect(listAlerts(startAfterRosc().endSession('rosc'), 1)).toEqual([]);
  });
});

describe('"Reassess" on an epinephrine infusion', () => {
  it('sounds every 5 minutes from its start', () => {
    expect(listAlerts(startInfusion(), 2)).toEqual([
      '6:00 infusion_reassess cue',
      '11:00 infusion_reassess cue',
    ]);
  });

  it('ends with "Improving", even at the instant of the start', () => {
    expect(listAlerts(startInfusion().press('improving'), 1)).toEqual([]);
  });

  it('ends with the session', () => {
    expect(listAlerts(startInfusion().endSession('transferred'), 1)).toEqual([]);
  });

  it('does not sound after ROSC', () => {
    const driver = startAfterRosc().logEvent('epinephrine_infusion');

    expect(listTexts(driver, 2)).toEqual(Array(2).fill('Check pulse and pressure'));
  });
});

describe('the alert that sounds', () => {
  it.each([
    ['1:44', '1:44.999', undefined],
    ['1:44', '1:45', 'cue'],
    ['1:45', '1:46', undefined],
    ['1:59', '2:00', 'rhythm_check'],
    ['2:00', '2:09', undefined],
    ['3:59', '4:00', 'rhythm_check'],
  ])('from %s to %s of a cycle has the tone %s', (fromTime, toTime, tone) => {
    expect(selectAlertBetween(startWithShock(), fromTime, toTime)?.tone).toBe(tone);
  });

  it.each([
    ['0:29.999', 'cue'],
    ['0:30', undefined],
  ])('on a return at %s after a stacked shock has the tone %s', (time, tone) => {
    expect(selectAlertBetween(startStack(), '0:05', time)?.tone).toBe(tone);
  });

  it('is a due drug before a cue', () => {
    expect(selectAlertBetween(startWithDose(), '2:05', '3:00').tone).toBe('drug_due');
  });

  it('is an overdue drug before a cue', () => {
    expect(selectAlertBetween(startWithDose(), '4:05', '5:00').tone).toBe('overdue');
  });

  it('is none once the session is idle', () => {
    expect(selectAlertBetween(startWithShock(), '119:59', '120:00')).toBeNull();
  });

  it('is none without a valid protocol', () => {
    expect(selectAlert(startArrest().press('nonshockable').context, null)).toBeNull();
  });

  it('is the next dose if a late entry makes that one due in place of the last', () => {
    const driver = startWithDose().skipTo('3:30').press('nonshockable');
    const before = driver.context;

    expect(selectAlert(before, driver.logEvent('epinephrine_iv_1', 200).context)).toEqual({
      tone: 'drug_due',
      text: 'Epinephrine 1 mg IV/IO due',
    });
  });

  it('is none for a dose that stays due when it is retimed', () => {
    const driver = startWithDose().skipTo('3:30');
    const before = driver.context;
    driver.retimeEntry('Epinephrine 1 mg IV/IO given', '0:10');

    expect(selectAlert(before, driver.context)).toBeNull();
  });
});

describe('a drug prompt', () => {
  const formatPrompt = (driver, time: string) =>
    addPulseCondition(driver.context, 'Give it', driver.getTimeMs(time));

  it.each([
    ['1:59.999', 'Give it'],
    ['2:00', 'If no pulse: give it'],
  ])('at %s of a cycle reads "%s"', (time, expected) => {
    expect(formatPrompt(startWithShock(), time)).toBe(expected);
  });

  it.each([
    ['0:29.999', 'If no pulse: give it'],
    ['0:30', 'Give it'],
  ])('at %s after a stacked shock reads "%s"', (time, expected) => {
    expect(formatPrompt(startStack(), time)).toBe(expected);
  });

  it.each([
    ['on "Start CPR"', startArrest],
    ['in anaphylaxis', startAnaphylaxis],
  ])('has no pulse condition %s', (_name, startSession) => {
    expect(formatPrompt(startSession(), '5:00')).toBe('Give it');
  });
});
