import {
  getDeadlineMessage,
  getSituationLine,
  getSituationLines,
} from '@/lib/prompts/situation-messages';

import { startArrest } from '../../../../test/support/session-driver';

const startWith = (...situationIds) => startArrest().markSituations(...situationIds);
const getLine = ({ context }, isBrief = false) => getSituationLine(context, isBrief);
const listTexts = ({ context }) => getSituationLines(context).map(({ text }) => text);
const listKeys = ({ context }) => getSituationLines(context).map(({ key }) => key);

it.each([
  ['3:59', undefined],
  ['4:00', 'Deliver if no ROSC'],
  ['4:30', undefined],
  ['6:00', 'Deliver if no ROSC'],
])('the deadline message of a pregnancy at %s is %s', (time, headline) => {
  const { context } = startWith('pregnancy', 'heart_surgery').skipTo(time);

  expect(getDeadlineMessage(context)?.headline).toBe(headline);
});

describe('the line on the card', () => {
  it.each([
    [[], null],
    [['opioid'], null],
    [['torsades'], 'Torsades: shock as for VF'],
    [['pregnancy'], 'Pregnancy: displace the uterus to the left'],
    [['hypothermia', 'torsades'], 'Under 30 °C · Torsades'],
  ])('with %j is %j', (situationIds, expected) => {
    expect(getLine(startWith(...situationIds))).toBe(expected);
  });

  it('is only the name if it must be brief', () => {
    expect(getLine(startWith('torsades'), true)).toBe('Torsades');
  });

  it('is the reminder from 4:00 of a pregnancy', () => {
    expect(getLine(startWith('pregnancy').skipTo('4:00'))).toBe(
      'Pregnancy: delivery due if no ROSC',
    );
  });

  it('drops only the pregnancy after a delivery', () => {
    expect(getLine(startWith('pregnancy', 'torsades').giveOption('delivered'))).toBe(
      'Torsades: shock as for VF',
    );
  });

  it.each([
    ['1:59', 'Under 30 °C · Torsades'],
    ['2:00', 'Still under 30 °C? · Torsades'],
    ['2:30', 'Under 30 °C · Torsades'],
  ])('at %s of a cycle is %j', (time, expected) => {
    const driver = startWith('hypothermia', 'torsades').press('nonshockable').skipTo(time);

    expect(getLine(driver)).toBe(expected);
  });
});

describe('an announcement', () => {
  it.each([
    ['2:59.999', ['Torsades with a long QT. Shock as for VF.']],
    ['3:00', []],
  ])('of a mark at 1:00 is at %s %j', (time, expected) => {
    expect(listTexts(startArrest().skipTo('1:00').markSituations('torsades').skipTo(time))).toEqual(
      expected,
    );
  });

  it('has a key for each of its lines', () => {
    expect(new Set(listKeys(startWith('pregnancy'))).size).toBe(2);
  });

  it('is dropped once the countdown’s intervention is logged', () => {
    expect(listTexts(startWith('pregnancy').giveOption('delivered'))).toEqual([]);
  });

  it.each([
    ['on "Start CPR"', (driver) => driver, false],
    ['during a shock order', (driver) => driver.press('shockable'), true],
    ['during compressions', (driver) => driver.press('nonshockable').skipTo('0:30'), false],
  ])('%s is deferred or not', (_name, advance, isDeferred) => {
    expect(getSituationLines(advance(startWith('torsades')).context)).toMatchObject([
      { isDeferred },
    ]);
  });
});

describe.each([
  ['pregnancy', 'With no pulse back, start the delivery now. Keep compressing.'],
  ['hypothermia', 'Still under 30 °C?'],
])('the repeated line of %s', (situationId, text) => {
  const startAtLine = () => startWith(situationId).press('nonshockable').skipTo('4:00');

  it('is said at 4:00', () => {
    expect(listTexts(startAtLine())).toEqual([text]);
  });

  it('has a new key at 6:00, so that it is said again', () => {
    const driver = startAtLine();
    const keys = listKeys(driver);

    expect(listKeys(driver.skipTo('6:00'))).not.toEqual(keys);
  });
});
