import { getMetronomeConfig } from '@/lib/metronome';
import { getCheckedItems } from '@/lib/prompts/checklist';
import { DEFAULT_SETTINGS } from '@/models/settings';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

type Driver = ReturnType<typeof startArrest>;

const CAUSES = 'Treat reversible causes';
const CONFIRM_AIRWAY = 'Confirm the airway';

function giveDueDrugs(driver: Driver) {
  for (const actionId of ['epinephrine_iv', 'amiodarone'])
    if (driver.getButton(actionId)?.variant.match(/due|danger/)) driver.press(actionId);
  return driver;
}

/** Runs `cycleCount` cycles, giving each drug `delaySec` after the rhythm check that it follows. */
function runCycles(actionIds: string[], cycleCount: number, delaySec = 0) {
  const driver = startArrest();
  for (let index = 0; index < cycleCount; index += 1)
    giveDueDrugs(
      driver
        .waitUntil(`${index * 2}:00`)
        .press(...actionIds)
        .wait(delaySec),
    );
  return driver;
}

const runShocks = (count: number, delaySec?: number) =>
  runCycles(['shockable', 'shock_delivered'], count, delaySec);

describe('the topics', () => {
  it('begin with the roles, and move on every 40 s', () => {
    const driver = runShocks(1);

    expect(driver.waitUntil('0:39').prompt.headline).toBe('Assign roles');
    expect(driver.waitUntil('0:40').prompt.headline).toBe('Get IV/IO access');
    expect(driver.waitUntil('1:20').prompt.headline).toBe('Check the surface');
  });

  it.each([
    [2, 'Consider an airway'],
    [3, CAUSES],
    [4, CAUSES],
    [9, CAUSES],
  ])('after shock %d begin with "%s"', (shockCount, headline) => {
    expect(runShocks(shockCount).prompt.headline).toBe(headline);
  });

  it.each([2, 3, 8])('begin with the causes in non-shockable cycle %d', (cycleCount) => {
    expect(runCycles(['nonshockable'], cycleCount).prompt.headline).toBe(CAUSES);
  });

  it('differ from those of the cycle before, however long the code', () => {
    const driver = runShocks(5);
    for (const time of ['10:00', '12:00', '14:00', '16:00']) {
      const { dialogue } = driver.prompt;

      expect(giveDueDrugs(driver.deliverShocks(time)).prompt.dialogue).not.toBe(dialogue);
    }
  });

  it.each([
    [2, 'Consider an airway'],
    [3, CAUSES],
  ])('after shock %d are not lost to a drug that takes 60 s', (shockCount, headline) => {
    expect(runShocks(shockCount, 60).prompt.headline).toBe(headline);
  });

  it('assign the roles after a first epinephrine dose that takes 60 s', () => {
    expect(runCycles(['nonshockable'], 1, 60).prompt.headline).toBe('Assign roles');
  });

  it('do not start again after a drug that became due later in the cycle', () => {
    const driver = runCycles(['nonshockable'], 2).waitUntil('3:25').press('epinephrine_iv');

    expect(driver.prompt.headline).not.toBe(CAUSES);
  });

  it('do not start again after a drug that was not due', () => {
    const driver = runShocks(1).waitUntil('0:30').press('epinephrine_iv').waitUntil('0:40');

    expect(driver.prompt.headline).not.toBe('Assign roles');
  });

  it.each(['access', 'epinephrine_iv'])('skip IV/IO access after %s', (actionId) => {
    expect(runShocks(1).press(actionId).wait(40).prompt.headline).toBe('Check the surface');
  });

  it('ask for a fluid bolus in an arrest from anaphylaxis, until one is logged', () => {
    const driver = startAnaphylaxis().press('fluid').wait(60).press('cardiac_arrest');

    expect(driver.deliverShocks('1:10').wait(40).prompt.headline).toBe('Give a fluid bolus');
    expect(driver.logEvent('fluid').prompt.headline).toBe('Get IV/IO access');
  });
});

describe('an advanced airway', () => {
  it('prompts its confirmation for 40 s', () => {
    const driver = runShocks(1).wait(10).press('airway');

    expect(driver.prompt.dialogue).toContain('waveform capnography');
    expect(driver.wait(39).prompt.headline).toBe(CONFIRM_AIRWAY);
    expect(driver.wait(1).prompt.headline).not.toBe(CONFIRM_AIRWAY);
  });

  it('stops that prompt when it is confirmed', () => {
    const driver = runShocks(1).press('airway').wait(5).logEvent('airway_confirmed');

    expect(driver.prompt.headline).not.toBe(CONFIRM_AIRWAY);
  });

  it('prompts it in the next cycle if the rhythm check came first', () => {
    const driver = runCycles(['nonshockable'], 1).waitUntil('1:50').press('airway');

    expect(driver.waitUntil('2:00').press('nonshockable').wait(35).prompt.headline).toBe(
      CONFIRM_AIRWAY,
    );
  });

  it('prompts it after a drug that held the card for over 40 s', () => {
    const driver = startArrest().press('nonshockable').wait(10).press('airway').wait(60);

    expect(driver.press('epinephrine_iv').prompt.headline).toBe(CONFIRM_AIRWAY);
  });

  it('changes the breaths from 30:2 to one every 6 s', () => {
    const driver = startArrest();
    const getPattern = () =>
      getMetronomeConfig(driver.record, { ...DEFAULT_SETTINGS, breathCuesOn: true }).breathPattern;

    expect(getPattern()).toBe('thirty_to_two');
    driver.press('airway');
    expect(getPattern()).toBe('every_six_seconds');
  });
});

describe('Experienced mode', () => {
  const startExperienced = () => startArrest({ settings: { defaultMode: 'experienced' } });

  it('keeps one headline for the whole cycle', () => {
    const driver = startExperienced().deliverShocks('0:00');

    expect(driver.prompt.headline).toBe('Continue CPR');
    expect(driver.wait(80).prompt.headline).toBe('Continue CPR');
  });

  it('keeps its ticks through a mode switch and a relaunch', () => {
    const driver = startExperienced().deliverShocks('0:00');
    driver.store.toggleChecklistItem('Backboard');
    driver.store.setMode('guided');

    expect(getCheckedItems(driver.relaunch(10).record)).toEqual(['Backboard']);
  });

  it('clears its ticks with each cycle', () => {
    const driver = startExperienced().press('nonshockable');
    driver.store.toggleChecklistItem('CPR quality');

    expect(getCheckedItems(driver.wait(120).press('nonshockable').record)).toEqual([]);
  });
});
