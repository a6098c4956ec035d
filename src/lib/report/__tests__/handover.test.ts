import { randomUUID } from 'node:crypto';

import { formatHandover } from '@/lib/report/copy-text';
import { getSummary } from '@/lib/report/summary';
import { appendEntries } from '@/lib/session/record';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

type Driver = ReturnType<typeof startArrest>;

const getHandover = ({ record, nowMs }: Driver) => formatHandover(record, nowMs);

/** ROSC at 5:00 and 8:00, with the pulse lost at 7:00. */
function startAfterTwoArrests() {
  const driver = startArrest().deliverShocks('0:20', '2:20').press('epinephrine_iv', 'airway');
  driver.logEvent('airway_confirmed').deliverShocks('4:20').press('amiodarone');
  driver.waitUntil('5:00').press('rosc').waitUntil('7:00').press('pulse_lost', 'nonshockable');
  return driver.press('epinephrine_iv').waitUntil('8:00').press('rosc').waitUntil('9:00');
}

describe('the handover', () => {
  it('reports an arrest', () => {
    expect(getHandover(startAfterTwoArrests()).split('\n')).toEqual([
      'Algorithm: Cardiac arrest',
      'Start time: 2027-01-10 13:58:10',
      'Duration: 09:00',
      'Outcome: In progress',
      '',
      'Handover at 14:07:10',
      'Time in arrest: 06:00',
      'First rhythm: Shockable',
      'Current rhythm: Pulse present',
      'Shocks: 3, last at 14:02:30',
      'Epinephrine IV/IO: 2, last at 14:05:10 (1 mg IV/IO), 2 mg in total',
      'Amiodarone: 1, last at 14:02:30 (300 mg IV/IO)',
      'Advanced airway: 14:00:30, confirmed',
      'ROSC: 14:03:10, 14:06:10',
    ]);
  });

  it('says what has not happened', () => {
    expect(getHandover(startArrest()).split('\n').slice(-6)).toEqual([
      'First rhythm: Unknown',
      'Current rhythm: Unknown',
      'Shocks: None',
      'Drugs: None',
      'Advanced airway: None',
      'ROSC: None',
    ]);
  });

  it('reports anaphylaxis without the lines of an arrest', () => {
    const driver = startAnaphylaxis().press('epinephrine_im', 'fluid').wait(300);
    driver.press('epinephrine_im', 'not_improving', 'infusion');

    expect(getHandover(driver).split('\n').slice(6)).toEqual([
      'Epinephrine IM: 2, last at 14:03:10 (0.5 mg IM), 1 mg in total',
      'Fluid boluses: 1, last at 13:58:10',
      'Epinephrine infusion: Since 14:03:10',
      'Advanced airway: None',
    ]);
  });

  describe('an infusion', () => {
    const startRelapse = () => {
      const driver = startAnaphylaxis().press('epinephrine_im').wait(300);
      return driver
        .press('epinephrine_im', 'not_improving', 'infusion', 'improving')
        .wait(60)
        .press('symptoms_returned');
    };

    it('stays through "Symptoms returned"', () => {
      expect(getHandover(startRelapse())).toContain('Epinephrine infusion: Since 14:03:10');
    });

    it('ends with "Infusion stopped"', () => {
      expect(getHandover(startRelapse().press('infusion_stopped'))).toContain(
        'Epinephrine infusion: Stopped at 14:04:10, from 14:03:10',
      );
    });
  });

  it('reports a shock that was logged during anaphylaxis', () => {
    expect(getHandover(startAnaphylaxis().logEvent('shock'))).toContain(
      'Shocks: 1, last at 13:58:10',
    );
  });

  it('of an ended session is dated at its end', () => {
    expect(getHandover(startArrest().wait(50).endSession('rosc').wait(600))).toContain(
      'Handover at 13:59:00',
    );
  });

  it('lists only the latest value of each kind', () => {
    const driver = startArrest().logEvent('etco2', 0, 8).wait(10).logEvent('temperature', 0, 28.5);

    expect(getHandover(driver.wait(10).logEvent('etco2', 0, 25))).toContain(
      'Last values: Temperature 28.5 °C at 13:58:20; EtCO2 25 mm Hg at 13:58:30',
    );
  });

  it('totals a dose whose drug has no row in the drug table', () => {
    const { record, nowMs } = startArrest();
    const dose = { drugId: 'esmolol', name: 'Esmolol', amount: '40 mg', route: 'IV' };
    const input = { kind: 'action', text: 'Esmolol given', effects: { dose } } as const;

    expect(
      formatHandover(appendEntries(record, [input, input], nowMs, randomUUID), nowMs),
    ).toContain('Esmolol: 2, last at 13:58:10 (40 mg IV), 80 mg in total');
  });

  it('gives no total if one dose has no amount', () => {
    const driver = startArrest().logEvent('calcium').wait(10);
    driver.runCommand({
      type: 'log_event',
      optionId: 'calcium',
      agoSec: 0,
      dose: { quantity: { value: 1, unit: 'g' } },
    });

    expect(getHandover(driver)).toContain('Calcium: 2, last at 13:58:20 (1 g)\n');
  });

  it('keeps IM and IV epinephrine apart', () => {
    const driver = startAnaphylaxis().press('epinephrine_im').wait(60);

    expect(getHandover(driver.press('cardiac_arrest', 'epinephrine_iv'))).toContain(
      'Epinephrine IM: 1, last at 13:58:10 (0.5 mg IM)\nEpinephrine IV/IO: 1, last at 13:59:10',
    );
  });

  it('does not count the reaction as time in arrest', () => {
    expect(getHandover(startAnaphylaxis().wait(100).press('cardiac_arrest').wait(20))).toContain(
      'Time in arrest: 00:20',
    );
  });

  it('reports the ROSC with which a reopened session had ended', () => {
    const driver = startArrest()
      .wait(50)
      .endSession('rosc')
      .wait(60)
      .reopenSession({ isPulseLost: true });

    expect(getHandover(driver)).toContain('ROSC: 13:59:00');
  });
});

describe('the summary', () => {
  it('counts each time from the start', () => {
    const { state, nowMs } = startAfterTwoArrests().endSession('rosc').wait(60);

    expect(getSummary(state, nowMs)).toMatchObject({
      durationSec: 540,
      shockTimesSec: [20, 140, 260],
      firstEpinephrineSec: 140,
      roscTimesSec: [300, 480],
    });
  });

  it('takes IV epinephrine as the first if anaphylaxis arrests before an IM dose', () => {
    const { state, nowMs } = startAnaphylaxis().wait(40).press('cardiac_arrest', 'epinephrine_iv');

    expect(getSummary(state, nowMs).firstEpinephrineSec).toBe(40);
  });

  it.each([
    ['rosc', [50]],
    ['terminated', []],
  ])('has, for an arrest that is ended as %s, the ROSC times %j', (outcome, roscTimesSec) => {
    const { state, nowMs } = startArrest().wait(50).endSession(outcome);

    expect(getSummary(state, nowMs).roscTimesSec).toEqual(roscTimesSec);
  });
});
