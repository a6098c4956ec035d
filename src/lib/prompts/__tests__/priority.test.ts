import { startArrest } from '../../../../test/support/session-driver';

const BOTH_DRUGS = 'epinephrine 1 mg IV/IO, then amiodarone 300 mg or lidocaine 1–1.5 mg/kg';

/** Shock 3 at 1:00, with epinephrine due since 0:50 and an antiarrhythmic due too. */
const startWithBothDue = (options = {}) =>
  startArrest(options).deliverShocks('0:00', '0:50', '1:00');

it('puts a shock before a rhythm check', () => {
  const driver = startArrest().deliverShocks('0:00').waitUntil('2:30').press('shockable');

  expect(driver.prompt.kind).toBe('shock');
});

it.each([
  ['2:45', 'precharge', 'Pre-charge now'],
  ['3:00', 'rhythm_check', 'Rhythm check'],
])('at %s puts %s before the drugs, and names them beneath it', (time, kind, headline) => {
  expect(startWithBothDue().waitUntil(time).prompt).toMatchObject({
    kind,
    headline,
    title: 'End of cycle 3',
    hint: { variant: 'due', lines: [`Due: ${BOTH_DRUGS}`] },
  });
});

it('puts epinephrine before an antiarrhythmic, and names both', () => {
  expect(startWithBothDue().wait(20).prompt).toMatchObject({
    kind: 'drug',
    title: 'After shock 3',
    headline: 'Give epinephrine 1 mg IV/IO',
    dialogue: 'Epinephrine 1 mg IV/IO, then amiodarone 300 mg or lidocaine 1–1.5 mg/kg.',
    detail: null,
  });
});

it('puts an antiarrhythmic before the text of the step', () => {
  expect(startWithBothDue().wait(20).press('epinephrine_iv').prompt).toMatchObject({
    headline: 'Give amiodarone 300 mg',
    dialogue: 'Amiodarone 300 mg IV/IO or lidocaine 1–1.5 mg/kg. Tell me when it’s in.',
  });
});

it('names every due drug in Experienced mode, which shows no dialogue', () => {
  const { prompt } = startWithBothDue({ settings: { defaultMode: 'experienced' } });

  expect(prompt.hint).toEqual({ variant: 'due', lines: [`Due: ${BOTH_DRUGS}`] });
});

it('says first that a drug is overdue', () => {
  const driver = startArrest().press('nonshockable').wait(100).press('nonshockable').wait(20);

  expect(driver.prompt.speech).toBe('Overdue. Epinephrine 1 mg IV/IO. Tell me when it’s in.');
});

it('says "Resume CPR" before a drug after a shock', () => {
  expect(startArrest().deliverShocks('0:00', '2:00').prompt.speech).toBe(
    'Resume CPR, no pulse check. Epinephrine 1 mg IV/IO. Tell me when it’s in.',
  );
});

it('does not repeat the drug when "Resume CPR" leaves the card', () => {
  const driver = startArrest().deliverShocks('0:00', '2:00');
  const { utterances } = driver.services.audioCues;
  const utteranceCount = utterances.length;

  expect(driver.wait(30).prompt.dialogue).not.toContain('Resume CPR');
  expect(utterances).toHaveLength(utteranceCount);
});

it('speaks a drug once the rhythm check is 10 s late', () => {
  const driver = startArrest().press('nonshockable');

  expect(driver.waitUntil('2:09').prompt.speech).not.toContain('Epinephrine');
  expect(driver.waitUntil('2:10').prompt.speech).toMatch(/Epinephrine 1 mg IV\/IO is overdue\.$/);
});

describe('a drug that becomes due while the shock leads', () => {
  function startAtDueTime() {
    const driver = startArrest().press('nonshockable', 'epinephrine_iv').waitUntil('2:50');
    return driver.press('shockable').waitUntil('3:00');
  }

  it('has its tone, tile, button and log entry on time', () => {
    const driver = startAtDueTime();

    expect(driver.services.audioCues.tones.at(-1)).toBe('drug_due');
    expect(driver.tiles[0].urgency).toBe('due');
    expect(driver.getButton('epinephrine_iv').urgency).toBe('due');
    expect(driver.getReminders(/Epinephrine/)).toEqual(['3:00 Epinephrine 1 mg IV/IO due']);
  });

  it('is not spoken', () => {
    expect(startAtDueTime().services.audioCues.currentUtterance).toMatch(/^Charge, clear, shock/);
  });

  it('outranks the shock after 30 s', () => {
    expect(startAtDueTime().waitUntil('3:20').prompt.speech).toBe(
      'No shock logged. Epinephrine 1 mg IV/IO. Tell me when it’s in.',
    );
  });
});

it('opens with "Start CPR" and the pregnancy line', () => {
  expect(startArrest().prompt).toMatchObject({
    headline: 'Start CPR',
    dialogue: 'Start compressions. Bag with oxygen. Pads on, and show me the rhythm.',
    hint: { lines: [expect.stringMatching(/^If pregnant: .* left, .* 5 minutes$/)] },
  });
});
