import { getShockStage, needsDisarming } from '@/lib/rules/pacing';
import { areShocksDeferred, isStackingShocks } from '@/lib/session/situations';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const startWithShock = () => startArrest().skipThroughShocks('0:00');
const startCold = () => startArrest().markSituations('hypothermia').skipThroughShocks('0:00');

it('a new arrest has no rhythm, shock, dose or charge', () => {
  expect(startArrest().state).toMatchObject({
    mode: 'guided',
    rhythm: 'unknown',
    firstRhythm: 'unknown',
    isChargeOrdered: false,
    roscTimesMs: [],
    nonshockableTimesMs: [],
    shockTimesMs: [],
    arrestShockTimesMs: [],
    measurements: [],
  });
});

describe('the rhythm', () => {
  it('dates from its last change, not from its last check', () => {
    const driver = startArrest().press('nonshockable').skipThroughShocks('2:00', '4:00');

    expect(driver.state.rhythmSinceMs).toBe(driver.getTimeMs('2:00'));
  });

  it('starts the cycle if it is non-shockable', () => {
    expect(startArrest().press('nonshockable').state.cprStartedBy).toBe('rhythm');
  });

  it('is unknown again after "Pulse lost"', () => {
    const driver = startWithShock().press('rosc').skipTo('5:00').press('pulse_lost');

    expect(driver.state.rhythm).toBe('unknown');
  });

  it('is kept at ROSC', () => {
    expect(startWithShock().press('rosc').state.rhythm).toBe('shockable');
  });

  it('becomes shockable with a "Shockable" that is only a question', () => {
    const driver = startWithShock().skipTo('0:15').press('nonshockable').skipTo('0:40');

    expect(driver.press('shockable').state).toMatchObject({
      rhythm: 'shockable',
      stepId: 'cpr_shockable',
      cycleCount: 3,
    });
  });

  it('begins a cycle with a "Shockable" that orders a shock', () => {
    expect(startWithShock().skipTo('2:00').press('shockable').state).toMatchObject({
      stepId: 'shock',
      cycleCount: 2,
    });
  });
});

describe('the defibrillator counts as ordered to charge', () => {
  it.each([
    ['after "Shockable"', () => startArrest().press('shockable'), true],
    ['after the shock', startWithShock, false],
    ['after a question', () => startWithShock().skipTo('0:20').press('shockable'), false],
    ['after a deferred shock', () => startCold().skipTo('2:00').press('shockable'), false],
    ['after ROSC', () => startArrest().press('shockable', 'rosc'), false],
    [
      'after "Non-shockable"',
      () => startArrest().press('shockable').skipTo('0:20').press('nonshockable'),
      false,
    ],
  ])('%s', (_name, startSession, expected) => {
    expect(startSession().state.isChargeOrdered).toBe(expected);
  });
});

it('a "Non-shockable" slip charges nothing', () => {
  const driver = startArrest().press('nonshockable').skipTo('0:05').press('nonshockable');

  expect(needsDisarming(driver.context)).toBe(false);
});

describe('"Resume CPR"', () => {
  it('leads from the Shock step to CPR', () => {
    expect(startArrest().press('shockable', 'resume_cpr').state).toMatchObject({
      stepId: 'cpr_shockable',
      cprStartedBy: 'resume',
    });
  });

  it('starts no cycle once the rhythm before it is struck out', () => {
    const driver = startArrest().press('shockable', 'resume_cpr').strikeEntry('Shockable');

    expect(driver.state).toMatchObject({ stepId: 'start_cpr', cprStartedAtMs: null });
  });

  it('keeps a non-shockable rhythm that is entered late before it', () => {
    const driver = startArrest().press('shockable').skipTo('0:25').press('resume_cpr');

    expect(driver.logEvent('nonshockable', 5).state.stepId).toBe('cpr_nonshockable');
  });
});

describe('under 30 °C', () => {
  it('a deferred shock keeps the time of its deferral through another mark', () => {
    const driver = startCold().skipTo('2:00').press('shockable').skipTo('2:20');

    expect(driver.markSituations('opioid').state.shockRequest.deferredAtMs).toBe(
      driver.getTimeMs('2:00'),
    );
  });

  it('a deferred shock leaves the step at CPR', () => {
    expect(startCold().skipTo('2:00').press('shockable').state.stepId).toBe('cpr_shockable');
  });

  it('a question about a recent shock stays a question', () => {
    expect(getShockStage(startCold().skipTo('0:20').press('shockable').context)).toBe('question');
  });

  it.each([
    ['0:00', false],
    ['1:50', true],
  ])('from %s, the check at 2:00 calls for disarming: %s', (time, expected) => {
    const driver = startWithShock().skipTo(time).markSituations('hypothermia').skipTo('2:00');

    expect(needsDisarming(driver.press('nonshockable').context)).toBe(expected);
  });

  it('a mark that repeats the last one does not change its time', () => {
    const driver = startArrest().markSituations('hypothermia').skipTo('1:00');
    driver.clearSituation('hypothermia').skipTo('2:00').markSituations('hypothermia');

    expect(driver.strikeEntry('Situation cleared').state.situations.hypothermia.atMs).toBe(
      driver.getTimeMs('0:00'),
    );
  });
});

it.each([
  [[], false, false],
  [['0:10'], true, false],
  [['0:10', '0:25'], true, false],
  [['0:10', '0:25', '0:40'], false, true],
])(
  'after heart surgery and under 30 °C, with the shocks %j, stacking is %s and deferral %s',
  (times, isStacking, isDeferred) => {
    const driver = startArrest().markSituations('heart_surgery', 'hypothermia');
    const { state } = driver.skipThroughShocks(...times);

    expect([isStackingShocks(state), areShocksDeferred(state)]).toEqual([isStacking, isDeferred]);
  },
);

describe('a phase change', () => {
  it('is recorded from the start on', () => {
    const { state, record } = startArrest().press('rosc');

    expect(state.phaseChanges.map(({ entryId }) => entryId)).toEqual(
      record.log.map(({ id }) => id),
    );
  });

  it('into the current phase, once ROSC is struck out, begins no second arrest', () => {
    const driver = startArrest().press('rosc').skipTo('1:00').press('pulse_lost');

    expect(driver.endSession('terminated').strikeEntry('ROSC').state.episodes).toHaveLength(1);
  });

  it('lists each protocol once', () => {
    const driver = startArrest().press('rosc').skipTo('1:00').press('pulse_lost');

    expect(driver.state.protocolIds).toEqual(['acls']);
  });

  it('that is an end with the outcome ROSC adds one ROSC to an arrest', () => {
    const driver = startArrest().skipTo('1:00').endSession('rosc');

    expect(driver.state.roscTimesMs).toEqual([driver.getTimeMs('1:00')]);
  });

  it('that is an end with the outcome ROSC adds none outside an arrest', () => {
    expect(startAnaphylaxis().logEvent('shock').endSession('rosc').state.roscTimesMs).toEqual([]);
  });

  it('that is an end with another outcome adds no ROSC', () => {
    expect(startArrest().endSession('terminated').state.roscTimesMs).toEqual([]);
  });
});

describe('in a reaction', () => {
  it('"Not improving" does not leave Treat', () => {
    expect(startAnaphylaxis().press('not_improving').state.stepId).toBe('treat');
  });

  it('another entry after two doses does not lead to Refractory', () => {
    const driver = startAnaphylaxis()
      .press('epinephrine_im')
      .skipTo('5:00')
      .press('epinephrine_im');

    expect(driver.press('fluid').addNote('Wheeze').state.stepId).toBe('support');
  });

  it('"Not improving" counts as no dose', () => {
    const { state } = startAnaphylaxis().press('epinephrine_im', 'not_improving');

    expect(state.reactionDoseCount).toBe(1);
  });
});

it('an IM dose in an arrest does not change the step', () => {
  expect(startArrest().logEvent('autoinjector').state.stepId).toBe('start_cpr');
});

it('a dose whose amount is not known to be a first dose is not one', () => {
  const { dosesByDrugId } = startArrest().logEvent('calcium').state;

  expect(dosesByDrugId.calcium[0].isFirstDoseAmount).toBe(false);
});

it('a stop of an infusion whose start is struck out has no time', () => {
  const driver = startAnaphylaxis().logEvent('epinephrine_infusion').skipTo('1:00');
  driver.logEvent('infusion_stopped').strikeEntry('Epinephrine infusion started');

  expect(driver.state.infusionStoppedAtMs).toBeNull();
});

it('the mode is the last that was chosen', () => {
  expect(startArrest().setMode('experienced').state.mode).toBe('experienced');
});

it('only an intervention has an intervention time', () => {
  const { state, nowMs } = startArrest().press('access', 'epinephrine_iv');

  expect(state.interventionTimesMs).toEqual({ access: [nowMs] });
});

it('only an entry with a value is a measurement', () => {
  const { state, nowMs } = startArrest().press('access').logEvent('etco2', 0, 20);

  expect(state.measurements).toEqual([{ etco2: 20, atMs: nowMs }]);
});

it('only an option of a cause or a situation has an option time', () => {
  const { state, nowMs } = startArrest().press('access').giveOption('magnesium');

  expect(state.optionTimesMs).toEqual({ magnesium: nowMs });
});
