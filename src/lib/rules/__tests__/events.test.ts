import { getEventOptions, getOptionsAt, getPhaseAt } from '@/lib/rules/events';

import { logDose, tryLogDose } from '../../../../test/support/record-commands';
import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const findOption = ({ app, record, nowMs }, optionId: string) =>
  getOptionsAt(app.content, record, nowMs).find(({ id }) => id === optionId);
const startAfterRosc = () => startArrest().skipTo('1:00').press('rosc').skipTo('2:00');

describe('"Log event"', () => {
  it.each([
    ['epinephrine_iv_1', 'arrest', 'Epinephrine', '1 mg IV/IO', 'none'],
    ['epinephrine_im_1', 'anaphylaxis', 'Epinephrine', '0.5 mg IM', 'none'],
    ['amiodarone_1', 'arrest', 'Amiodarone', '300 mg', 'none'],
    ['amiodarone_2', 'arrest', 'Amiodarone', '150 mg', 'none'],
    ['autoinjector', 'anaphylaxis', 'Autoinjector', '0.3 mg IM', 'none'],
    ['calcium', 'other_drug', 'Calcium', null, 'dose'],
    ['etco2', 'procedure', 'EtCO2', null, 'number'],
    ['dopamine_infusion', 'infusion', 'Dopamine infusion', null, 'dose'],
    ['vitals', 'procedure', 'Vitals', 'BP, SpO2', 'vitals'],
    ['typed_drug', 'other_drug', 'Another drug', 'By name', 'typed_drug'],
    ['typed_infusion', 'infusion', 'Another infusion', 'By name', 'typed_infusion'],
  ])('offers %s in the group %s', (optionId, group, label, caption, type) => {
    expect(findOption(startArrest(), optionId)).toMatchObject({
      group,
      label,
      caption,
      form: { type },
    });
  });

  it.each([
    ['epinephrine_infusion', 'infusion_stopped', 'Epinephrine'],
    ['dopamine_infusion', 'infusion_stopped:dopamine', 'Dopamine'],
  ])('offers a stop while %s runs', (startId, stopId, caption) => {
    expect(findOption(startArrest().logEvent(startId), stopId)).toMatchObject({
      group: 'infusion',
      label: 'Infusion stopped',
      caption,
      needsConfirmation: false,
    });
  });

  it.each([
    ['0:59', ['shockable', 'nonshockable']],
    ['1:00', []],
  ])('offers for %s, with ROSC at 1:00, the rhythms %j', (time, expected) => {
    const driver = startAfterRosc();
    const options = getEventOptions(driver.app.content, driver.state, driver.getTimeMs(time));

    expect(options.filter(({ group }) => group === 'rhythm').map(({ id }) => id)).toEqual(expected);
  });

  it('takes a time before the start as one of the first phase', () => {
    const driver = startAfterRosc();

    expect(getPhaseAt(driver.state, driver.getTimeMs('-5:00'))).toBe('arrest');
  });
});

describe('a temperature', () => {
  it.each([
    [9.9, 'ignored'],
    [10, 'applied'],
    [45, 'applied'],
    [45.1, 'ignored'],
  ])('of %d °C is %s', (value, result) => {
    expect(
      startArrest().tryCommand({ type: 'log_event', optionId: 'temperature', agoSec: 0, value }),
    ).toBe(result);
  });

  it('is stored as a measurement', () => {
    expect(startArrest().logEvent('temperature', 0, 29.5).getEntry('Temperature').effects).toEqual({
      measurements: { temperatureC: 29.5 },
    });
  });
});

it.each([
  ['vitals', { name: 'Esmolol' }],
  ['typed_drug', {}],
  ['typed_infusion', {}],
])('the option %s logs nothing with the dose %j', (optionId, dose) => {
  expect(tryLogDose(startArrest(), optionId, dose)).toBe('ignored');
});

describe('an infusion from "Log event"', () => {
  it('is marked as typed if the catalog does not hold its drug', () => {
    expect(logDose(startArrest(), 'typed_infusion', { name: 'Esmolol' }).actionTexts).toEqual([
      'Other infusion: Esmolol started',
    ]);
  });

  it('is started, not changed, while another drug runs', () => {
    const driver = startArrest().logEvent('dopamine_infusion').logEvent('epinephrine_infusion');

    expect(driver.actionTexts.at(-1)).toBe('Epinephrine infusion started');
  });

  it('is changed while it runs beside another drug', () => {
    const driver = startArrest().logEvent('dopamine_infusion').logEvent('epinephrine_infusion');

    expect(driver.skipTo('1:00').logEvent('dopamine_infusion').actionTexts.at(-1)).toBe(
      'Dopamine infusion changed',
    );
  });

  it('of epinephrine makes the IM dose due again when it is stopped', () => {
    const driver = startAnaphylaxis().logEvent('epinephrine_infusion').skipTo('10:00');

    expect(driver.logEvent('infusion_stopped').dueDoses).toEqual(['epinephrine_im 0.5 mg due']);
  });
});
