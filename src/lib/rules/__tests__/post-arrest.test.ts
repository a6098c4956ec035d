import { getPostArrestTopics } from '@/lib/rules/post-arrest';
import { getPressureReadings, getSpo2Readings } from '@/lib/rules/vital-readings';

import { startArrest } from '../../../../test/support/session-driver';

const LOW_PRESSURE = { systolic: 80, diastolic: 40 };
const NORMAL_PRESSURE = { systolic: 110, diastolic: 70 };

const startAfterRosc = () => startArrest().skipTo('1:00').press('rosc');
const listClosedIds = ({ context }) =>
  getPostArrestTopics(context).flatMap(({ id, isOpen }) => (isOpen ? [] : id));
const listTurns = (driver) =>
  getPostArrestTopics(driver.context).map(
    ({ id, turnStartMs, turnEndMs }) =>
      `${id} ${driver.formatTime(turnStartMs)}–${driver.formatTime(turnEndMs)}`,
  );

describe('the turns of the topics, after ROSC at 1:00,', () => {
  it('begin after 10 s and last 30 s each', () => {
    expect(listTurns(startAfterRosc())).toEqual([
      'airway 1:10–1:40',
      'oxygen 1:40–2:10',
      'pressure 2:10–2:40',
      'ecg 2:40–3:10',
      'cause 3:10–3:40',
      'neurology 3:40–4:10',
    ]);
  });

  it('count from the press if ROSC is moved earlier', () => {
    expect(listTurns(startAfterRosc().retimeEntry('ROSC', '0:30'))[0]).toBe('airway 1:10–1:40');
  });

  it('begin at once if the airway is assessed in those 10 s', () => {
    const driver = startAfterRosc().skipTo('1:04').press('airway_adequate');

    expect(listTurns(driver).slice(0, 2)).toEqual(['airway 1:04–1:04', 'oxygen 1:04–1:34']);
  });

  it('end the airway with its first assessment', () => {
    const driver = startAfterRosc().skipTo('1:20').press('airway_adequate');

    expect(listTurns(driver.skipTo('1:30').logEvent('airway_confirmed'))[0]).toBe(
      'airway 1:10–1:20',
    );
  });

  it('end oxygen with the first SpO2 in range', () => {
    const driver = startAfterRosc().skipTo('1:45').logVitals({ spo2: 85 });

    expect(listTurns(driver.skipTo('1:50').logVitals({ spo2: 94 }))[1]).toBe('oxygen 1:40–1:50');
  });

  it('end the pressure with the first MAP of 65 or more', () => {
    const driver = startAfterRosc().skipTo('2:15').logVitals(LOW_PRESSURE);

    expect(listTurns(driver.skipTo('2:20').logVitals(NORMAL_PRESSURE))[2]).toBe(
      'pressure 2:10–2:20',
    );
  });

  it('leave out a topic that was closed before its turn', () => {
    expect(listTurns(startAfterRosc().press('ecg'))[3]).toBe('ecg 2:40–2:40');
  });
});

describe('a topic', () => {
  it.each([
    ['nothing', (driver) => driver, []],
    ['"Airway adequate"', (driver) => driver.press('airway_adequate'), ['airway']],
    [
      '"Airway confirmed"',
      (driver) => driver.press('rosc_airway', 'rosc_airway_confirmed'),
      ['airway'],
    ],
    ['an SpO2 of 94%', (driver) => driver.logVitals({ spo2: 94 }), ['oxygen']],
    ['a pressure of 110/70', (driver) => driver.logVitals(NORMAL_PRESSURE), ['pressure']],
    ['"12-lead ECG done"', (driver) => driver.press('ecg'), ['ecg']],
  ])('is closed by %s', (_name, logEntry, expected) => {
    expect(listClosedIds(logEntry(startAfterRosc()))).toEqual(expected);
  });

  it('is opened again by the latest vitals', () => {
    const driver = startAfterRosc()
      .logVitals({ spo2: 94, ...NORMAL_PRESSURE })
      .skipTo('1:10');
    driver.logVitals({ spo2: 95, ...NORMAL_PRESSURE }).skipTo('1:20');

    expect(listClosedIds(driver.logVitals({ spo2: 99, ...LOW_PRESSURE }))).toEqual([]);
  });

  it('of the airway is opened again by a new airway', () => {
    const driver = startAfterRosc().press('airway_adequate').skipTo('1:30').logEvent('airway');

    expect(listClosedIds(driver)).toEqual([]);
  });

  it('of the airway is closed again by the confirmation of that airway', () => {
    const driver = startAfterRosc().press('airway_adequate').skipTo('1:30').logEvent('airway');

    expect(listClosedIds(driver.logEvent('airway_confirmed'))).toEqual(['airway']);
  });

  it('is not closed by an entry from the arrest', () => {
    const driver = startArrest().logEvent('airway_confirmed').logVitals({ spo2: 94 });

    expect(listClosedIds(driver.skipTo('1:00').press('rosc'))).toEqual([]);
  });

  it('cannot be closed if it is the cause or the response', () => {
    const topics = getPostArrestTopics(startAfterRosc().context);

    expect(topics.flatMap(({ id, canClose }) => (canClose ? [] : id))).toEqual([
      'cause',
      'neurology',
    ]);
  });
});

it.each([
  [89, 'low'],
  [90, 'in_range'],
  [98, 'in_range'],
  [99, 'high'],
])('an SpO2 of %d is %s', (spo2, level) => {
  expect(getSpo2Readings(startAfterRosc().logVitals({ spo2 }).context)).toMatchObject([
    { value: spo2, level },
  ]);
});

it.each([
  [89, 52, 64, true],
  [90, 52, 65, false],
])('a pressure of %d/%d has a MAP of %d', (systolic, diastolic, map, isLow) => {
  const { context } = startAfterRosc().logVitals({ systolic, diastolic });

  expect(getPressureReadings(context)).toMatchObject([{ map, isLow }]);
});

it.each([{ systolic: 80 }, { diastolic: 40 }])(
  'a stored %j alone is no pressure',
  (measurement) => {
    const { context, nowMs } = startAfterRosc();
    const state = { ...context.state, measurements: [{ ...measurement, atMs: nowMs }] };

    expect(getPressureReadings({ ...context, state })).toEqual([]);
  },
);
