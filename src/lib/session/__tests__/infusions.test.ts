import { getInfusions, getRunningInfusions } from '@/lib/session/infusions';

import { createDose, logDose } from '../../../../test/support/record-commands';
import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

/** Dopamine from 1:00, at 5 mcg/kg/min. It is now 2:00. */
const startInfusion = () =>
  logDose(startArrest().skipTo('1:00'), 'dopamine_infusion', createDose(5, 'mcg/kg/min')).skipTo(
    '2:00',
  );

const listInfusions = (driver) =>
  getInfusions(driver.record.log).map(({ name, startedAtMs, stoppedAtMs, rate }) => [
    name,
    driver.formatTime(startedAtMs),
    stoppedAtMs && driver.formatTime(stoppedAtMs),
    rate,
  ]);

it('a new rate changes the run', () => {
  const driver = logDose(startInfusion(), 'dopamine_infusion', createDose(10, 'mcg/kg/min'));

  expect(listInfusions(driver)).toEqual([['Dopamine', '1:00', null, '10 mcg/kg/min']]);
});

it('a change without a rate keeps the last rate', () => {
  expect(listInfusions(startInfusion().logEvent('dopamine_infusion'))).toEqual([
    ['Dopamine', '1:00', null, '5 mcg/kg/min'],
  ]);
});

it('each drug has its own run, which another entry does not stop', () => {
  expect(listInfusions(startInfusion().logEvent('epinephrine_infusion').press('access'))).toEqual([
    ['Dopamine', '1:00', null, '5 mcg/kg/min'],
    ['Epinephrine', '2:00', null, undefined],
  ]);
});

it('a start after a stop is a new run', () => {
  const driver = startInfusion().logEvent('infusion_stopped:dopamine').skipTo('3:00');

  expect(listInfusions(driver.logEvent('dopamine_infusion'))).toEqual([
    ['Dopamine', '1:00', '2:00', '5 mcg/kg/min'],
    ['Dopamine', '3:00', null, undefined],
  ]);
});

it('a stop whose start is struck out is no run', () => {
  const driver = startInfusion().logEvent('infusion_stopped:dopamine');

  expect(listInfusions(driver.strikeEntry('Dopamine infusion started'))).toEqual([]);
});

it('the buttons of anaphylaxis start and stop epinephrine', () => {
  const driver = startAnaphylaxis().press('epinephrine_im').skipTo('5:00');
  driver.press('epinephrine_im', 'not_improving', 'infusion').skipTo('9:00');

  expect(listInfusions(driver.press('infusion_stopped'))).toEqual([
    ['Epinephrine', '5:00', '9:00', undefined],
  ]);
});

it.each([
  ['0:59', 0],
  ['1:00', 1],
  ['1:59', 1],
  ['2:00', 0],
])('at %s, a run from 1:00 to 2:00 counts as %d running', (time, count) => {
  const driver = startInfusion().logEvent('infusion_stopped:dopamine');

  expect(getRunningInfusions(driver.record.log, driver.getTimeMs(time))).toHaveLength(count);
});
