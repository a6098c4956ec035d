import { createVitalsInput, findVitalsError, VITAL_RANGES } from '@/lib/rules/vitals';

import { logVitals } from '../../../../test/support/record-commands';
import { startArrest } from '../../../../test/support/session-driver';

it.each([
  [{ systolic: 90, diastolic: 52, spo2: 94 }, 'BP 90/52 mm Hg (MAP 65), SpO2 94%'],
  [{ systolic: 120, diastolic: 60 }, 'BP 120/60 mm Hg (MAP 80)'],
  [{ spo2: 100 }, 'SpO2 100%'],
])('logs %j as "%s"', (measurements, text) => {
  const entry = logVitals(startArrest(), measurements).record.log.at(-1);

  expect([entry?.text, entry?.effects]).toEqual([text, { measurements }]);
});

it('makes an action of the SpO2 alone if the pressure is incomplete', () => {
  expect(createVitalsInput({ systolic: 120, spo2: 95 })).toEqual({
    kind: 'action',
    text: 'SpO2 95%',
    effects: { measurements: { spo2: 95 } },
  });
});

describe.each([
  [{}, 'empty', 'systolic'],
  [{ spo2: 101 }, 'out_of_range', 'spo2'],
  [{ spo2: 0 }, 'out_of_range', 'spo2'],
  [{ systolic: 1200, diastolic: 80 }, 'out_of_range', 'systolic'],
  [{ systolic: 250, diastolic: 201 }, 'out_of_range', 'diastolic'],
  [{ systolic: 120, spo2: 95 }, 'pressure_incomplete', 'diastolic'],
  [{ diastolic: 80 }, 'pressure_incomplete', 'systolic'],
  [{ systolic: 80, diastolic: 80 }, 'diastolic_too_high', 'diastolic'],
  [{ systolic: 80, diastolic: 120 }, 'diastolic_too_high', 'diastolic'],
])('%j', (measurements, code, field) => {
  it(`has the error ${code} in ${field}`, () => {
    expect(findVitalsError(measurements)).toEqual({ code, field });
  });

  it('is not logged', () => {
    expect(startArrest().tryCommand({ type: 'log_vitals', measurements, agoSec: 0 })).toBe(
      'ignored',
    );
  });
});

it.each([
  { systolic: 30, diastolic: 10, spo2: 20 },
  { systolic: 300, diastolic: 200, spo2: 100 },
])('accepts the limits %j', (measurements) => {
  expect(findVitalsError(measurements)).toBeNull();
});

it.each([
  ['systolic', 'mm Hg'],
  ['diastolic', 'mm Hg'],
  ['spo2', '%'],
])('asks for %s in %s', (field, unit) => {
  expect(VITAL_RANGES[field].unit).toBe(unit);
});
