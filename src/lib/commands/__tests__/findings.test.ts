import { getOptionProgress } from '@/lib/display/option-progress';
import { listOptions } from '@/lib/protocols/options';
import { getFindingItems } from '@/lib/report/findings';
import { formatClockTime } from '@/lib/time';

import { startArrest } from '../../../../test/support/session-driver';

describe('a cause', () => {
  const startTreated = () => startArrest().markCause('hypoxia', 'treated');

  it('that is changed within 10 s leaves one entry', () => {
    expect(startTreated().wait(9).markCause('hypoxia', 'ruled_out').actionTexts).toEqual([
      'Cause ruled out: Hypoxia',
    ]);
  });

  it('that is cleared within 10 s leaves none', () => {
    expect(startTreated().wait(2).markCause('hypoxia', 'open').actionTexts).toEqual([]);
  });

  it('that is cleared later leaves both entries, and is not handed over', () => {
    const driver = startTreated().wait(10).markCause('hypoxia', 'open');

    expect(driver.actionTexts).toEqual(['Cause treated: Hypoxia', 'Cause open again: Hypoxia']);
    expect(getFindingItems(driver.record)).toEqual([]);
  });

  it('ignores the second tap of a double tap', () => {
    expect(
      startTreated().tryCommand({ type: 'mark_cause', causeId: 'hypoxia', status: 'open' }),
    ).toBe('ignored');
  });

  it.each([
    ['considered', true],
    ['open', true],
    ['ruled_out', false],
    ['treated', false],
  ])('that is %s is coached: %s', (status, isCoached) => {
    const driver = startArrest().press('nonshockable').markCause('acidosis', 'treated').wait(15);
    driver.tryCommand({ type: 'mark_cause', causeId: 'acidosis', status });

    expect(driver.collectSpeech(480).join().includes('acidosis')).toBe(isCoached);
  });
});

describe('an option', () => {
  const findOption = (driver, optionId) =>
    listOptions(driver.context.protocol).find(({ id }) => id === optionId);
  const getProgress = (driver, optionId) =>
    getOptionProgress(driver.state, findOption(driver, optionId), driver.nowMs);
  const startHyperkalemia = () =>
    startArrest().press('nonshockable').giveOption('calcium').giveOption('bicarbonate');

  it('is logged with its amount', () => {
    expect(startHyperkalemia().actionTexts.slice(1)).toEqual([
      'Calcium chloride 1 g IV/IO given (dose 1)',
      'Bicarbonate 50 mEq IV/IO given (dose 1)',
    ]);
  });

  it('takes its cause out of the coaching', () => {
    const speech = startHyperkalemia().deliverShocks('2:00').collectSpeech(480).join();

    expect(speech).toContain('hypoxia');
    expect(speech).not.toContain('potassium');
  });

  it('is undone together with the status of its cause', () => {
    const { state } = startArrest().giveOption('calcium').undoLast();

    expect([state.causeStatuses, state.dosesByDrugId]).toEqual([{}, {}]);
  });

  it('stays in the log if its cause is cleared at once', () => {
    const driver = startArrest().giveOption('calcium').wait(2).markCause('potassium', 'open');

    expect(driver.state.dosesByDrugId.calcium).toHaveLength(1);
  });

  it('is handed over with its time after ROSC', () => {
    const driver = startArrest()
      .press('nonshockable')
      .wait(90)
      .giveOption('fibrinolytic')
      .wait(60)
      .press('rosc');

    expect(getFindingItems(driver.record)).toEqual([
      { label: 'Treated causes', value: 'Pulmonary thrombosis' },
      {
        label: 'Treatments',
        value: `Fibrinolytic given (dose 1) at ${formatClockTime(driver.getTimeMs('1:30'))}`,
      },
    ]);
  });

  it('names the form of the cause that it treated', () => {
    expect(getFindingItems(startHyperkalemia().record)[0].value).toBe('Potassium (high)');
  });

  it('can be repeated after 10 s', () => {
    const driver = startArrest().giveOption('calcium').wait(9);

    expect([
      getProgress(driver, 'calcium').canRepeat,
      getProgress(driver.wait(1), 'calcium').canRepeat,
    ]).toEqual([false, true]);
  });

  it('shows as given if "Log event" logged the same drug', () => {
    expect(getProgress(startArrest().wait(65).logEvent('calcium'), 'calcium').time).toBe('01:05');
  });

  it('does not show as given for another option of the same drug', () => {
    expect(getProgress(startArrest().giveOption('naloxone_nasal'), 'naloxone_injected')).toBeNull();
  });
});

describe('a situation', () => {
  it('that is cleared within 10 s leaves no entry and no reminder', () => {
    const driver = startArrest()
      .wait(300)
      .markSituations('pregnancy')
      .wait(3)
      .clearSituation('pregnancy');

    expect([driver.actionTexts, driver.getReminders(/Pregnancy/)]).toEqual([[], []]);
  });

  it('is not marked twice', () => {
    const driver = startArrest().markSituations('torsades').wait(20);

    expect(
      driver.tryCommand({ type: 'mark_situation', situationId: 'torsades', isPresent: true }),
    ).toBe('ignored');
  });

  it('is handed over by its name while it is present', () => {
    const driver = startArrest()
      .markSituations('hypothermia', 'opioid')
      .wait(20)
      .clearSituation('opioid');

    expect(getFindingItems(driver.relaunch().record)).toEqual([
      { label: 'Special situations', value: 'Under 30 °C' },
    ]);
  });

  it('is named on the card together with another', () => {
    expect(startArrest().markSituations('pregnancy', 'torsades').prompt.hint.lines).toEqual([
      'Pregnancy · Torsades',
    ]);
  });
});
