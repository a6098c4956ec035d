import {
  getCycleStage,
  getFirstRhythmDueMs,
  getShockStage,
  getStackedCheckMs,
  isPrecharged,
  isResumingCpr,
  needsDisarming,
} from '@/lib/rules/pacing';

import { startArrest } from '../../../../test/support/session-driver';

const startWithShock = () => startArrest().skipThroughShocks('0:00');
const startStack = (...times: string[]) =>
  startArrest()
    .markSituations('heart_surgery')
    .skipThroughShocks(...times);

describe('the stage of a cycle', () => {
  it.each([
    ['1:44.999', 'compressions'],
    ['1:45', 'precharge'],
    ['2:00', 'rhythm_check'],
    ['2:10', 'resume_compressions'],
    ['2:30', 'no_rhythm'],
  ])('at %s is %s', (time, stage) => {
    expect(getCycleStage(startWithShock().skipTo(time).context)).toBe(stage);
  });

  it.each([
    ['0:09.999', 'rhythm_check'],
    ['0:29.999', 'resume_compressions'],
    ['0:30', 'compressions'],
  ])('at %s after a stacked shock is %s', (time, stage) => {
    expect(getCycleStage(startStack('0:00').skipTo(time).context)).toBe(stage);
  });

  it('is compressions on "Start CPR", however long it lasts', () => {
    expect(getCycleStage(startArrest().skipTo('5:00').context)).toBe('compressions');
  });

  it('is compressions in place of a pre-charge while shocks are deferred', () => {
    const driver = startWithShock().markSituations('hypothermia').skipTo('1:50');

    expect(getCycleStage(driver.context)).toBe('compressions');
  });
});

describe('the rhythm check of a stacked shock', () => {
  it('counts from the last shock', () => {
    const driver = startStack('0:10', '0:25');

    expect(getStackedCheckMs(driver.context)).toBe(driver.getTimeMs('0:25'));
  });

  it('ends with a rhythm', () => {
    expect(
      getStackedCheckMs(startStack('0:10').skipTo('0:15').press('shockable').context),
    ).toBeNull();
  });
});

describe('the stage of a shock', () => {
  it.each([
    ['0:29.999', 'ordered'],
    ['0:30', 'unanswered'],
    ['2:00', 'none'],
  ])('at %s after "Shockable" is %s', (time, stage) => {
    expect(getShockStage(startArrest().press('shockable').skipTo(time).context)).toBe(stage);
  });

  it.each([
    ['1:00', 'question'],
    ['1:00.001', 'ordered'],
  ])('on "Shockable" at %s after a shock is %s', (time, stage) => {
    expect(getShockStage(startWithShock().skipTo(time).press('shockable').context)).toBe(stage);
  });
});

describe('the defibrillator', () => {
  it.each([
    ['1:44.999', false],
    ['1:45', true],
    ['2:29.999', true],
    ['2:30', false],
  ])('is taken as charged on "Shockable" at %s: %s', (time, expected) => {
    expect(isPrecharged(startWithShock().skipTo(time).press('shockable').context)).toBe(expected);
  });

  it('is not taken as charged before any rhythm', () => {
    expect(isPrecharged(startArrest().context)).toBe(false);
  });

  it('needs no disarming before any rhythm', () => {
    expect(needsDisarming(startArrest().context)).toBe(false);
  });

  it('needs no disarming after a first rhythm that is non-shockable', () => {
    expect(needsDisarming(startArrest().skipTo('2:00').press('nonshockable').context)).toBe(false);
  });
});

it.each([
  ['1:14.999', true],
  ['1:15', false],
])('CPR is being resumed at %s, after "Pulse lost" at 1:00: %s', (time, expected) => {
  const driver = startArrest().press('rosc').skipTo('1:00').press('pulse_lost').skipTo(time);

  expect(isResumingCpr(driver.context)).toBe(expected);
});

it('"Check rhythm" is due 60 s after an onset that is moved later', () => {
  const driver = startArrest().skipTo('0:30').retimeEntry('Cardiac arrest started', '0:20');

  expect(getFirstRhythmDueMs(driver.context)).toBe(driver.getTimeMs('1:20'));
});
