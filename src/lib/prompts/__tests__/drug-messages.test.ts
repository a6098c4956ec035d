import { getDrugMessage, getLastCheckMs } from '@/lib/prompts/drug-messages';
import { getDrugStatuses } from '@/lib/rules/drugs';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const ORDER = { headline: 'Give {drug}', dialogue: 'Give dose {number}.' };

function getMessage({ context }, drugId = 'epinephrine_iv') {
  const status = getDrugStatuses(context).find(({ drug }) => drug.id === drugId);
  return getDrugMessage(context, status, ORDER);
}

const startDue = () => startArrest().press('nonshockable');

describe('an order', () => {
  it('names the drug and the number of its dose', () => {
    expect(getMessage(startDue())).toMatchObject({
      headline: 'Give epinephrine 1 mg IV/IO',
      dialogue: 'Give dose 1.',
      speech: 'Give dose 1.',
      isOrder: true,
    });
  });

  it('begins with "If no pulse:" during a rhythm check', () => {
    const driver = startDue().press('epinephrine_iv').skipTo('1:00').press('nonshockable');

    expect(getMessage(driver.skipTo('3:00'))).toMatchObject({
      headline: 'If no pulse: give epinephrine 1 mg IV/IO',
      dialogue: 'If no pulse: give dose 2.',
    });
  });

  it.each([
    ['3:10', true],
    ['3:11', false],
  ])('of a dose that was due at 3:00 survives a rhythm check at %s: %s', (time, expected) => {
    const driver = startDue().press('epinephrine_iv').skipTo(time).press('nonshockable');

    expect(getMessage(driver).isOrder).toBe(expected);
  });

  it('stays an order while the alert of another drug repeats', () => {
    const driver = startDue().skipThroughShocks('0:20', '1:30', '3:00').skipTo('4:00');

    expect(getMessage(driver, 'amiodarone').isOrder).toBe(true);
  });

  it('keeps its key until its amount or its condition changes', () => {
    const driver = startDue();
    const keys = [
      getMessage(driver).key,
      getMessage(driver.skipTo('0:30')).key,
      getMessage(driver.markSituations('heart_surgery')).key,
      getMessage(driver.markSituations('local_anesthetic')).key,
    ];

    expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2, 3]);
  });
});

it('a dose that is not due has no follow-up', () => {
  expect(getMessage(startArrest().skipTo('5:00')).isOrder).toBe(true);
});

describe('the key that the record stores, so that a relaunch repeats nothing,', () => {
  it('names the episode, the dose count and the dose of an order', () => {
    const driver = startDue();

    expect(getMessage(driver).key).toBe(
      `${driver.state.episode.entryId}:0:epinephrine 1 mg IV/IO::order`,
    );
  });

  it('tells a question from an order', () => {
    const driver = startDue().press('epinephrine_iv').skipTo('0:30');
    driver.tryPress('epinephrine_iv');

    expect(getMessage(driver).key).toMatch(/:1:epinephrine 1 mg IV\/IO::question$/);
  });
});

describe('a dose that is not logged', () => {
  it('is asked about once it is overdue', () => {
    const driver = startDue().skipTo('2:00');

    expect(getMessage(driver)).toMatchObject({
      dialogue: 'If given, log it. If not, give it now.',
      speech:
        'If no pulse: epinephrine 1 mg IV/IO not logged. If given, log it. If not, give it now.',
      isOrder: false,
    });
  });

  it('is asked about in anaphylaxis once its alert repeats', () => {
    const driver = startAnaphylaxis().press('epinephrine_im');

    expect(getMessage(driver.skipTo('9:59'), 'epinephrine_im').isOrder).toBe(true);
    expect(getMessage(driver.skipTo('10:00'), 'epinephrine_im').isOrder).toBe(false);
  });

  it.each([
    ['1:00', true],
    ['1:01', false],
  ])('after a rhythm check at %s is asked about again at 2:00: %s', (time, expected) => {
    const driver = startDue().skipTo(time).press('nonshockable');
    const { key } = getMessage(driver);

    expect(getMessage(driver.skipTo('2:00')).key !== key).toBe(expected);
  });
});

describe('an open confirmation', () => {
  function startConfirmation() {
    const driver = startArrest().skipThroughShocks('0:00', '2:00', '4:00').press('epinephrine_iv');
    driver.skipTo('4:30').tryPress('epinephrine_iv');
    return driver;
  }

  it('turns the message of its drug into a question', () => {
    expect(getMessage(startConfirmation())).toMatchObject({
      headline: 'Was dose 2 given?',
      isOrder: false,
    });
  });

  it('leaves the order of another drug', () => {
    expect(getMessage(startConfirmation(), 'amiodarone').isOrder).toBe(true);
  });
});

it.each([
  ['on "Start CPR"', startArrest],
  ['in anaphylaxis', startAnaphylaxis],
])('there is no last rhythm check %s', (_name, startSession) => {
  expect(getLastCheckMs(startSession().context)).toBe(-Infinity);
});
