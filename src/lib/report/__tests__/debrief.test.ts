import { getDebrief } from '@/lib/report/debrief';
import { formatTimer } from '@/lib/time';

import { addDetail, addMissedEntry } from '../../../../test/support/record-commands';
import {
  type SessionDriver,
  startAnaphylaxis,
  startArrest,
} from '../../../../test/support/session-driver';

// The expected values are model-labelled, from the definitions in docs/clinical.md.

const readDebrief = ({ record, nowMs }: SessionDriver) =>
  getDebrief(record, record.state.endedAtMs ?? nowMs);

/** For example, '3:31 5:36 outside_target'. Undefined if the measure is left out. */
function readMeasure(driver: SessionDriver, measureId: string) {
  const measure = readDebrief(driver).measures.find(({ id }) => id === measureId);
  return measure && [...measure.valuesSec.map(formatTimer), measure.status].join(' ');
}

const startPea = () => startArrest().waitUntil('0:15').press('nonshockable');

describe('the first shock', () => {
  it.each([
    ['2:00', '2:00 within_target'],
    ['2:01', '2:01 outside_target'],
  ])('at %s counts from the onset if the first rhythm is shockable', (time, expected) => {
    expect(readMeasure(startArrest().deliverShocks(time), 'onset_to_shock')).toBe(expected);
  });

  it('counts from the first shockable rhythm otherwise', () => {
    const driver = startPea().waitUntil('7:39').press('shockable').wait(8).press('shock_delivered');

    expect(readMeasure(driver, 'rhythm_to_shock')).toBe('0:08 within_target');
  });

  it('counts from an onset that was moved back', () => {
    const driver = startArrest()
      .deliverShocks('0:30')
      .runCommand({ type: 'move_onset', agoSec: 180 });

    expect(readMeasure(driver, 'onset_to_shock')).toBe('3:00 outside_target');
  });

  it('counts from "Pulse lost" in a later arrest', () => {
    const driver = startPea().press('rosc').waitUntil('9:00').press('pulse_lost');

    expect(readMeasure(driver.deliverShocks('9:25'), 'onset_to_shock')).toBe('0:25 within_target');
  });

  it('is not logged if no shock followed the rhythm', () => {
    expect(readMeasure(startArrest().press('shockable'), 'onset_to_shock')).toBe('not_logged');
  });

  it('is not logged if only the shock shows that the rhythm changed', () => {
    expect(readMeasure(startPea().wait(60).logEvent('shock'), 'rhythm_to_shock')).toBe(
      'not_logged',
    );
  });

  it('takes a rhythm that was added after the end', () => {
    const driver = startPea().waitUntil('2:30').logEvent('shock').endSession('rosc');

    expect(readMeasure(addMissedEntry(driver, 'shockable', '2:18'), 'rhythm_to_shock')).toBe(
      '0:12 within_target',
    );
  });

  it('is left out after a "Shockable" that was a slip', () => {
    const driver = startArrest().press('shockable').wait(3).press('nonshockable');

    expect(readDebrief(driver).measures.map(({ id }) => id)).toEqual(['first_epinephrine']);
  });
});

describe('the first epinephrine', () => {
  it.each([
    ['5:00', '5:00 within_target'],
    ['5:01', '5:01 outside_target'],
  ])('at %s counts from the onset', (time, expected) => {
    expect(
      readMeasure(startPea().waitUntil(time).press('epinephrine_iv'), 'first_epinephrine'),
    ).toBe(expected);
  });

  it('takes the time of a late entry, not of its press', () => {
    const driver = startPea().waitUntil('6:00').logEvent('epinephrine_iv_1', 240);

    expect(readMeasure(driver, 'first_epinephrine')).toBe('2:00 within_target');
  });

  it('is not logged once the dose is struck out', () => {
    const driver = startPea().press('epinephrine_iv').strikeEntry('Epinephrine');

    expect(readMeasure(driver, 'first_epinephrine')).toBe('not_logged');
  });

  it('is left out if the first rhythm is shockable', () => {
    expect(
      readMeasure(startArrest().deliverShocks('0:10').press('epinephrine_iv'), 'first_epinephrine'),
    ).toBeUndefined();
  });

  it('counts from the arrest, not from the reaction before it', () => {
    const driver = startAnaphylaxis().wait(400).press('cardiac_arrest', 'nonshockable').wait(45);

    expect(readMeasure(driver.press('epinephrine_iv'), 'first_epinephrine')).toBe(
      '0:45 within_target',
    );
  });
});

describe('the epinephrine intervals', () => {
  function giveDoses(...times: string[]) {
    const driver = startPea();
    for (const time of times) driver.waitUntil(time).logEvent('epinephrine_iv_1');
    return driver;
  }

  it.each([
    [['1:00', '4:00', '9:00'], '3:00 5:00 within_target'],
    [['1:26', '4:57', '10:33'], '3:31 5:36 outside_target'],
    [['1:00', '3:59'], '2:59 outside_target'],
    [['1:00'], undefined],
  ])('of doses at %j are %s', (times, expected) => {
    expect(readMeasure(giveDoses(...times), 'epinephrine_intervals')).toBe(expected);
  });

  it('follow a retimed dose', () => {
    const driver = giveDoses('1:00', '7:00').retimeEntry('Epinephrine 1 mg IV/IO given', '5:00');

    expect(readMeasure(driver, 'epinephrine_intervals')).toBe('4:00 within_target');
  });

  it('do not span a period with a pulse', () => {
    const driver = giveDoses('1:00', '4:30').press('rosc').waitUntil('15:00').press('pulse_lost');

    expect(readMeasure(driver.press('epinephrine_iv'), 'epinephrine_intervals')).toBe(
      '3:30 within_target',
    );
  });
});

describe('the longest wait for a rhythm', () => {
  it('is the longest from a reminder to its press', () => {
    const driver = startPea()
      .waitUntil('2:19')
      .press('nonshockable')
      .waitUntil('4:28')
      .press('nonshockable');

    expect(readMeasure(driver, 'rhythm_wait')).toBe('0:09 no_target');
  });

  it('ends at ROSC', () => {
    expect(readMeasure(startPea().waitUntil('2:27').press('rosc'), 'rhythm_wait')).toBe(
      '0:12 no_target',
    );
  });

  it('is not logged if no reminder was answered', () => {
    expect(readMeasure(startPea().waitUntil('3:00').endSession('terminated'), 'rhythm_wait')).toBe(
      'not_logged',
    );
  });

  it('is left out if a late entry shows that no reminder was due', () => {
    expect(
      readMeasure(startPea().waitUntil('3:00').logEvent('nonshockable', 60), 'rhythm_wait'),
    ).toBeUndefined();
  });
});

describe('the airway', () => {
  it('is confirmed after its placement', () => {
    const driver = startPea().press('airway').wait(22).press('airway_confirmed');

    expect(readMeasure(driver, 'airway_confirmed')).toBe('0:22 within_target');
  });

  it('needs another confirmation if it is placed again', () => {
    const driver = startPea().press('airway').wait(5).press('airway_confirmed').wait(5);

    expect(readMeasure(driver.logEvent('airway'), 'airway_confirmed')).toBe('not_logged');
  });
});

it('says that no first rhythm was logged', () => {
  expect(readMeasure(startArrest().wait(30).press('rosc'), 'first_rhythm')).toBe('not_logged');
});

it('measures the IM doses of anaphylaxis, with no target', () => {
  const driver = startAnaphylaxis()
    .wait(20)
    .press('epinephrine_im')
    .wait(315)
    .press('epinephrine_im');

  expect(readDebrief(driver).measures).toEqual([
    { id: 'first_im_dose', valuesSec: [20], status: 'no_target' },
    { id: 'im_intervals', valuesSec: [315], status: 'no_target' },
  ]);
});

describe('the timeline', () => {
  function runReArrest() {
    const driver = addDetail(startPea(), 'Non-shockable', 'PEA').deliverShocks('2:00', '4:00');
    driver.waitUntil('5:00').press('rosc').waitUntil('8:00').press('pulse_lost');
    return driver.deliverShocks('8:10').waitUntil('15:30').endSession('terminated');
  }

  it('has a period for each rhythm and each time with a pulse', () => {
    const { periods } = readDebrief(runReArrest());

    expect(
      periods.map(({ kind, detail, toSec }) => `${detail ?? kind} ${formatTimer(toSec)}`),
    ).toEqual([
      'unknown 0:15',
      'PEA 2:00',
      'shockable 5:00',
      'post_arrest 8:00',
      'unknown 8:10',
      'shockable 15:30',
    ]);
  });

  it('marks each re-arrest', () => {
    expect(readDebrief(runReArrest()).reArrestTimesSec).toEqual([480]);
  });

  it.each([
    [0, [0, 1]],
    [930, [0, 4, 8, 12, 16]],
    [18_001, [0, 120, 240, 360]],
  ])('of %d s has the axis %j', (durationSec, expected) => {
    expect(readDebrief(startArrest().advanceTime(durationSec * 1000)).axisMinutes).toEqual(
      expected,
    );
  });
});
