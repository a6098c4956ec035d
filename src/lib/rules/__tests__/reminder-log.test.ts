import { getDueReminders, reconcileReminders } from '@/lib/rules/reminders';
import { updateEntry, updateMetadata } from '@/lib/session/record';

import { startArrest } from '../../../../test/support/session-driver';

const startWithDose = () => startArrest().press('nonshockable', 'epinephrine_iv');
const getInputs = ({ app, context }) => ({ content: app.content, settings: context.settings });

function getInputsWithoutProtocol(driver) {
  const { content, settings } = getInputs(driver);
  return { content: { ...content, protocols: { ...content.protocols, acls: null } }, settings };
}

describe('the reminders to log', () => {
  function listReminders(driver, time: string, changeTime = '0:00') {
    const record = updateMetadata(driver.record, { changedAtMs: driver.getTimeMs(changeTime) });
    return getDueReminders(record, getInputs(driver), driver.getTimeMs(time)).map(
      ({ atMs, text }) => `${driver.formatTime(atMs)} ${text}`,
    );
  }

  it('are in order of their due times', () => {
    const driver = startWithDose().skipTo('1:30').press('nonshockable');

    expect(listReminders(driver, '5:00')).toEqual([
      '3:00 Epinephrine 1 mg IV/IO due',
      '3:30 Rhythm check / switch compressor',
      '5:00 Epinephrine 1 mg IV/IO overdue',
    ]);
  });

  it('are dated now if the last change was not before their due time', () => {
    expect(listReminders(startArrest(), '1:10', '1:00')).toEqual(['1:10 Check rhythm']);
  });

  it('leave out such a one from the instant at which it is superseded', () => {
    expect(
      listReminders(startWithDose(), '5:00', '3:00').filter((text) => /Epi/.test(text)),
    ).toEqual(['5:00 Epinephrine 1 mg IV/IO overdue']);
  });

  it('are none without a valid protocol', () => {
    const driver = startWithDose();

    expect(
      getDueReminders(driver.record, getInputsWithoutProtocol(driver), driver.getTimeMs('5:00')),
    ).toEqual([]);
  });
});

it('reconciling returns the same record if every reminder was due', () => {
  const driver = startWithDose().skipTo('5:00');

  expect(reconcileReminders(driver.record, getInputs(driver))).toBe(driver.record);
});

it('reconciling strikes out a reminder although another is due at its time', () => {
  const driver = startArrest().press('nonshockable').skipTo('2:10').logEvent('nonshockable', 40);

  expect(driver.getReminders()).toEqual(['2:00 Epinephrine 1 mg IV/IO overdue']);
});

describe('reconciling without a valid protocol', () => {
  const listTexts = (record, driver) =>
    reconcileReminders(record, getInputsWithoutProtocol(driver))
      .log.filter(({ kind, undone }) => kind === 'reminder' && !undone)
      .map(({ text }) => text);

  it('keeps a reminder', () => {
    const driver = startArrest().skipTo('1:30');

    expect(listTexts(driver.record, driver)).toEqual(['Check rhythm']);
  });

  it('restores no reminder', () => {
    const driver = startArrest().skipTo('1:30').logEvent('nonshockable', 60);

    expect(listTexts(driver.record, driver)).toEqual([]);
  });

  it('strikes out a reminder after the end', () => {
    const driver = startArrest().skipTo('1:30').endSession('terminated');
    const at = new Date(driver.getTimeMs('0:30')).toISOString();
    const record = updateEntry(driver.record, driver.getEntry('Code ended').id, { at });

    expect(listTexts(record, driver)).toEqual([]);
  });
});
