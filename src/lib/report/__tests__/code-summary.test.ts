import { formatSummary } from '@/lib/report/copy-text';
import { formatArrestFacts } from '@/lib/report/history-rows';
import { projectSession } from '@/lib/session/record';
import type { Outcome } from '@/models/clinical';

import {
  addDetail,
  createDose,
  logDose,
  logVitals,
  setDose,
} from '../../../../test/support/record-commands';
import {
  type SessionDriver,
  startAnaphylaxis,
  startArrest,
} from '../../../../test/support/session-driver';

const getSummaryText = ({ record, nowMs }: SessionDriver) => formatSummary(record, nowMs);

/** 20 minutes, with ROSC at 7:00, the pulse lost at 12:00 and ROSC again at 16:30. */
function runCode(outcome: Outcome) {
  const driver = startArrest();
  addDetail(driver.waitUntil('0:20').press('shockable'), 'Shockable', 'VF');
  addDetail(driver.waitUntil('0:28').press('shock_delivered'), 'Shock 1', 150);
  addDetail(driver.waitUntil('1:00').press('access'), 'IV/IO access', 'IO');
  addDetail(driver.deliverShocks('2:30'), 'Shock 2', 200);
  setDose(
    driver.waitUntil('2:50').press('epinephrine_iv'),
    'Epinephrine',
    createDose(1, 'mg', 'IO'),
  );
  addDetail(driver.waitUntil('3:30').press('airway'), 'Advanced airway', 'Tube');
  addDetail(driver.waitUntil('3:50').press('airway_confirmed'), 'Airway placement', 'Capnography');
  addDetail(driver.deliverShocks('4:35'), 'Shock 3', 200);
  driver.waitUntil('5:00').press('amiodarone').waitUntil('6:20').press('epinephrine_iv');
  driver.waitUntil('7:00').press('rosc');
  logVitals(driver.waitUntil('8:00'), { systolic: 78, diastolic: 44, spo2: 93 });
  logDose(driver.waitUntil('9:00'), 'norepinephrine_infusion', createDose(0.1, 'mcg/kg/min'));
  driver.waitUntil('12:00').press('pulse_lost').wait(10).press('nonshockable', 'epinephrine_iv');
  logDose(driver.waitUntil('13:00'), 'calcium', createDose(1, 'g', 'IO'));
  driver.waitUntil('14:00').logEvent('ultrasound').waitUntil('16:30').press('rosc');
  logVitals(driver.waitUntil('18:00'), { systolic: 110, diastolic: 65, spo2: 96 });
  return driver
    .waitUntil('20:00')
    .endSession(outcome)
    .runCommand({
      type: 'set_details',
      details: {
        witnessed: 'yes',
        monitored: 'no',
        cprBeforeArrival: 'yes',
        location: 'ward',
        destination: 'cath_lab',
        familyInformed: 'yes',
      },
    });
}

describe('a 20-minute code with a re-arrest', () => {
  it('fills a code sheet from the summary, with no note', () => {
    expect(getSummaryText(runCode('transferred').relaunch()).split('\n')).toEqual([
      'Algorithm: Cardiac arrest',
      'Start time: 2027-01-10 13:58:10',
      'Duration: 20:00',
      'Outcome: Transferred',
      '',
      'Arrest onset: 13:58:10',
      'Witnessed: Yes',
      'Monitored: No',
      'CPR before arrival: Yes',
      'Location: Ward',
      'First rhythm: VF',
      'Shocks: 3, at 13:58:38 (150 J); 14:00:40 (200 J); 14:02:45 (200 J)',
      'IV/IO access: 13:59:10 (IO)',
      'Advanced airway: 14:01:40 (Tube), confirmed by capnography',
      'Epinephrine IV/IO: 3 doses, 3 mg in total, at 14:01:00 (1 mg IO); 14:04:30 (1 mg IV/IO); 14:10:20 (1 mg IV/IO)',
      'Amiodarone: 1 dose, at 14:03:10 (300 mg IV/IO)',
      'Calcium: 1 dose, at 14:11:10 (1 g IO)',
      'Epinephrine IV/IO intervals: 3:30',
      'Norepinephrine infusion: Since 14:07:10, last rate 0.1 mcg/kg/min',
      'Procedures: Ultrasound done at 14:12:10',
      'Last values: BP 110/65 mm Hg (MAP 80), SpO2 96% at 14:16:10',
      'ROSC: 14:05:10; 14:14:40',
      'Pulse lost again: 14:10:10',
      'Time in arrest: 11:30',
      'Ended: 14:18:10 (Transferred)',
      'Destination: Cath lab',
      'Family informed: Yes',
    ]);
  });

  it('has each detail and each set of vitals in the copied log', () => {
    expect(runCode('transferred').copiedText.split('\n')).toEqual(
      expect.arrayContaining([
        '13:58:30 (+00:20) Shockable (VF/pVT): VF',
        '13:58:38 (+00:28) Shock 1 delivered: 150 J',
        '13:59:10 (+01:00) IV/IO access placed: IO',
        '14:01:00 (+02:50) Epinephrine 1 mg IO given (dose 1)',
        '14:06:10 (+08:00) BP 78/44 mm Hg (MAP 55), SpO2 93%',
        '14:07:10 (+09:00) Norepinephrine infusion started: 0.1 mcg/kg/min',
        '14:11:10 (+13:00) Calcium 1 g IO given (dose 1)',
      ]),
    );
  });

  it('has no answer of "Details" in the copied log', () => {
    expect(runCode('transferred').copiedText).not.toMatch(/Witnessed|Cath lab/);
  });

  it('has its first rhythm and shock count in History', () => {
    expect(formatArrestFacts(projectSession(runCode('rosc').record))).toBe('VF · 3 shocks');
  });
});

describe('why a code was stopped, and the time of death', () => {
  function terminateCode() {
    const driver = startArrest().wait(60).endSession('terminated');
    const timeOfDeath = { atMs: driver.nowMs, endEntryId: driver.getEntry('Code ended').id };
    return driver.runCommand({
      type: 'set_details',
      details: { stopReason: 'directive', timeOfDeath },
    });
  }

  it('are in the summary', () => {
    expect(getSummaryText(terminateCode()).split('\n').slice(-3)).toEqual([
      'Ended: 13:59:10 (Terminated)',
      'Time of death: 13:59:10',
      'Why it was stopped: DNR or advance directive',
    ]);
  });

  it('are absent unless the user gives them', () => {
    expect(getSummaryText(startArrest().endSession('terminated'))).not.toMatch(/death|stopped/);
  });

  it('leave if the outcome is corrected', () => {
    const driver = terminateCode().runCommand({ type: 'outcome', outcome: 'rosc' });

    expect(getSummaryText(driver)).not.toMatch(/death|stopped/);
  });

  it('lose the time if the code is reopened and ended again', () => {
    const driver = terminateCode().wait(10).reopenSession().wait(60).endSession('terminated');

    expect(getSummaryText(driver)).not.toContain('death');
  });
});

it('summarizes anaphylaxis without the lines of an arrest', () => {
  const driver = startAnaphylaxis().logEvent('autoinjector').wait(300).press('epinephrine_im');

  expect(getSummaryText(driver.endSession('stabilized')).split('\n').slice(5)).toEqual([
    'Reaction onset: 13:58:10',
    'Advanced airway: None',
    'Epinephrine IM: 2 doses, 0.8 mg in total, at 13:58:10 (0.3 mg IM); 14:03:10 (0.5 mg IM)',
    'Epinephrine IM intervals: 5:00',
    'Ended: 14:03:10 (Stabilized)',
  ]);
});

it('marks the summary of a practice', () => {
  expect(getSummaryText(startArrest({ isPractice: true }))).toMatch(
    /^PRACTICE, NOT A PATIENT RECORD\n/,
  );
});

it('does not count a cardioversion as a shock', () => {
  expect(getSummaryText(startArrest().press('rosc').logEvent('cardioversion'))).toContain(
    'Shocks: None',
  );
});
