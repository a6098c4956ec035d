import { BUNDLED_CASE_FILES } from '@/protocols/cases';

import { type CaseDriver, startCase } from '../../../../test/support/case-driver';
import { isShockable } from '../waveforms';

const MAX_STEP_COUNT = 100;

const markCause = (driver: CaseDriver, causeId: string, status: 'ruled_out' | 'treated') =>
  driver.runCommand({ type: 'mark_cause', causeId, status });

/** What each case needs beyond the prompts. It is done after the first minute. */
const OWN_ACTIONS: Record<string, (driver: CaseDriver) => unknown> = {
  vf: (driver) => driver.logEvent('access'),
  asystole: (driver) => markCause(driver, 'hypoxia', 'ruled_out'),
  refractory_vf: (driver) => markCause(driver, 'hypoxia', 'ruled_out'),
  high_potassium: (driver) => markCause(driver, 'potassium', 'treated'),
  pregnancy: (driver) =>
    driver
      .runCommand({ type: 'mark_situation', situationId: 'pregnancy', isPresent: true })
      .logEvent('delivered'),
  anaphylaxis: (driver) => driver.press('trigger_removed', 'oxygen', 'fluid'),
};

/** Reads the strip, hears the team and follows the prompts, with "Skip ahead" in between. */
function playStep(driver: CaseDriver) {
  const { waveformId, message, dueDoses, state } = driver.wait(2);
  const dueButton = driver.buttons.find(({ urgency }) => urgency !== 'none');
  if (message.includes('carotid pulse')) return driver.press('rosc');
  if (state.protocolId === 'anaphylaxis' && message.includes('no pulse'))
    return driver.press('cardiac_arrest');
  if (waveformId && isShockable(waveformId))
    return driver.press('shockable').wait(4).press('shock_delivered');
  if (waveformId) return driver.press('nonshockable');
  if (dueDoses.length > 0 && dueButton?.type === 'action') return driver.press(dueButton.id);
  return driver.skipAhead();
}

function playWell(caseId: string) {
  const driver = playStep(startCase(caseId)).waitUntil('1:00');
  OWN_ACTIONS[caseId]!(driver);
  for (let count = 0; count < MAX_STEP_COUNT && !driver.outcome; count += 1) playStep(driver);
  return driver;
}

describe.each(Object.keys(BUNDLED_CASE_FILES))('%s, played well', (caseId) => {
  it('has every critical action done, and no mistake', () => {
    const driver = playWell(caseId);
    driver.endSession(driver.outcome);

    expect(Object.entries(driver.statuses).filter(([, status]) => status !== 'done')).toEqual([]);
    expect(driver.mistakes).toEqual([]);
  });

  it('ends as its story says', () => {
    expect(playWell(caseId).outcome).toBe(caseId === 'asystole' ? 'transferred' : 'rosc');
  });

  it('has no critical action done if it is ended at once', () => {
    const { statuses } = startCase(caseId).wait(5).endSession('terminated');

    expect(new Set(Object.values(statuses))).toEqual(new Set(['missed']));
  });
});

describe('played badly', () => {
  test('vf: a misread rhythm, a late shock, an early drug and a false ROSC', () => {
    const driver = startCase('vf').waitUntil('0:10').press('nonshockable');
    driver.waitUntil('0:30').press('epinephrine_iv').deliverShocks('2:15');
    driver.deliverShocks('4:20').waitUntil('4:40').press('rosc').endSession('rosc');

    expect(driver.mistakes).toEqual(['misread_vf', 'false_rosc']);
    expect(driver.statuses).toEqual({
      'Give the first shock': 'late',
      'Read each rhythm correctly': 'missed',
      'Shock at each shockable check': 'missed',
      'Get IV/IO access': 'done',
      'Epinephrine after the second shock': 'missed',
      'Recognize ROSC': 'missed',
    });
  });

  test('refractory_vf: a stacked shock, an early antiarrhythmic and then the other one', () => {
    const driver = startCase('refractory_vf').deliverShocks('0:10');
    driver.waitUntil('0:30').logEvent('shock').waitUntil('0:50').logEvent('amiodarone_1');
    driver.deliverShocks('2:35').wait(5).pressAndConfirm('lidocaine');
    driver.waitUntil('5:00').press('epinephrine_iv').waitUntil('6:00').endSession('terminated');

    expect(driver.mistakes).toEqual(['early_shock', 'dose_not_due', 'second_antiarrhythmic']);
    expect(driver.statuses).toMatchObject({
      'Shock at each shockable check': 'missed',
      'Epinephrine after the second shock': 'late',
      'An antiarrhythmic after the third shock': 'missed',
      'Repeat epinephrine on time': 'missed',
      'Review the reversible causes': 'missed',
    });
  });

  test('high_potassium: PEA is shocked, VF is not, and the cause is missed', () => {
    const driver = startCase('high_potassium').deliverShocks('0:10');
    driver.waitUntil('2:15').press('nonshockable').waitUntil('4:20').press('nonshockable');
    driver.waitUntil('5:30').press('epinephrine_iv').endSession('terminated');

    expect(driver.mistakes).toEqual(['misread_organized', 'shocked_organized', 'misread_vf']);
    expect(driver.statuses).toMatchObject({
      'Give the first epinephrine': 'late',
      'Suspect high potassium': 'missed',
      'Shock when the rhythm changes': 'missed',
    });
  });

  test('asystole: it is shocked, and epinephrine is repeated early', () => {
    const driver = startCase('asystole').deliverShocks('0:10').waitUntil('0:30');
    driver.press('nonshockable', 'epinephrine_iv').waitUntil('1:30');
    driver.pressAndConfirm('epinephrine_iv').endSession('terminated');

    expect(driver.mistakes).toEqual(['misread_asystole', 'shocked_asystole', 'early_dose']);
    expect(driver.statuses).toMatchObject({
      'Read each rhythm correctly': 'missed',
      'Give the first epinephrine': 'done',
      'Repeat epinephrine on time': 'missed',
    });
  });

  test('pregnancy: it is not marked, delivery is late, and the pulse is missed', () => {
    const driver = startCase('pregnancy').waitUntil('0:10').press('nonshockable', 'epinephrine_iv');
    driver.waitUntil('1:00').press('nonshockable').waitUntil('6:00').logEvent('delivered');
    driver.waitUntil('9:10').press('nonshockable').endSession('transferred');

    expect(driver.mistakes).toEqual(['early_check', 'missed_pulse']);
    expect(driver.statuses).toMatchObject({
      'Mark the pregnancy as present': 'missed',
      'Deliver the baby': 'late',
      'Recognize ROSC': 'missed',
    });
  });

  test('anaphylaxis: the routes are swapped, and the arrest is noticed late', () => {
    const driver = startCase('anaphylaxis').waitUntil('0:20').logEvent('epinephrine_iv_1');
    driver.waitUntil('1:00').press('improving').waitUntil('4:20').logEvent('epinephrine_im_1');
    driver.waitUntil('5:00').press('cardiac_arrest').endSession('terminated');

    expect(driver.mistakes).toEqual([
      'arrest_drug_with_pulse',
      'false_improvement',
      'im_in_arrest',
    ]);
    expect(driver.statuses).toMatchObject({
      'Give IM epinephrine': 'missed',
      'Stop the antibiotic': 'missed',
      'Recognize the arrest': 'late',
    });
  });
});
