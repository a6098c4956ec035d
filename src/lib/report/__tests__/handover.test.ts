import { formatHandover } from '@/lib/report/copy-text';
import { getSummary } from '@/lib/report/summary';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

type Driver = ReturnType<typeof startArrest>;

const getHandover = ({ state, nowMs }: Driver) => formatHandover(state, nowMs);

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
      'Epinephrine IV/IO: 2, last at 14:05:10',
      'Amiodarone: 1, last at 14:02:30',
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
      'Epinephrine IM: 2, last at 14:03:10',
      'Fluid boluses: 1, last at 13:58:10',
      'Infusion: Since 14:03:10',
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
      expect(getHandover(startRelapse())).toContain('Infusion: Since 14:03:10');
    });

    it('ends with "Infusion stopped"', () => {
      expect(getHandover(startRelapse().press('infusion_stopped'))).toContain(
        'Infusion: Stopped at 14:04:10',
      );
    });
  });

  it('reports a shock that was logged during anaphylaxis', () => {
    expect(getHandover(startAnaphylaxis().logEvent('shock'))).toContain(
      'Shocks: 1, last at 13:58:10',
    );
  });

  it('keeps IM and IV epinephrine apart', () => {
    const driver = startAnaphylaxis().press('epinephrine_im').wait(60);

    expect(getHandover(driver.press('cardiac_arrest', 'epinephrine_iv'))).toContain(
      'Epinephrine IM: 1, last at 13:58:10\nEpinephrine IV/IO: 1, last at 13:59:10',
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

  it.each([
    ['rosc', [50]],
    ['terminated', []],
  ])('has, for an arrest that is ended as %s, the ROSC times %j', (outcome, roscTimesSec) => {
    const { state, nowMs } = startArrest().wait(50).endSession(outcome);

    expect(getSummary(state, nowMs).roscTimesSec).toEqual(roscTimesSec);
  });
});
