import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../support/fake-services';
import { swipeHistoryRow } from '../support/history-row';
import {
  addNote,
  copyLog,
  endCode,
  expectNoText,
  expectText,
  getButton,
  getText,
  openTab,
  press,
  pressEach,
  queryButton,
  typeNote,
} from '../support/interactions';
import { advanceTime, createServices, launchApp, relaunchApp } from '../support/launch-app';
import { getSessionKeys, getStoredTexts } from '../support/stored-records';

async function deliverShocks(count: number) {
  for (let index = 0; index < count; index += 1) {
    await advanceTime(120);
    await pressEach('Shockable', 'Shock delivered');
  }
}

test('1. no session starts until the disclaimer is acknowledged', async () => {
  const { storage } = await launchApp({ services: createFakeServices() });

  await press('Cardiac arrest');
  expectText(/cognitive aid, not a substitute for clinical judgment/);
  expect(getSessionKeys(storage)).toEqual([]);

  await press('I understand');
  expect(getText('prompt-headline')).toBe('Start CPR');
  expect(getStoredTexts(storage)).toEqual(['Cardiac arrest started']);
});

test('2. "Shockable" starts the CPR timer, sets the rhythm and is logged', async () => {
  await launchApp();
  await press('Cardiac arrest');
  await advanceTime(20);

  await press('Shockable');

  expect(getText('cpr-timer')).toBe('2:00');
  expect(getText('rhythm-label')).toBe('Shockable');
  expect(getText('mini-log')).toContain('Shockable (VF/pVT)');
  await advanceTime(5);
  expect(getText('cpr-timer')).toBe('1:55');
});

test('3. at 0:00 the rhythm check sounds, is prompted and is logged', async () => {
  const { audioCues, storage } = await launchApp();
  await pressEach('Cardiac arrest', 'Shockable', 'Shock delivered');
  await advanceTime(119);
  expect(audioCues.tones).toEqual(['cue']);

  await advanceTime(1);

  expect(getText('cpr-timer')).toBe('+0:00');
  expect(audioCues.tones).toEqual(['cue', 'rhythm_check']);
  expect(getText('prompt-headline')).toBe('Rhythm check');
  expect(getStoredTexts(storage).at(-1)).toBe('Rhythm check / switch compressor');
});

test('4. epinephrine 60 s after the last dose is logged once it is confirmed', async () => {
  await launchApp();
  await pressEach('Cardiac arrest', 'Non-shockable', 'Epinephrine given');
  await advanceTime(60);

  await press('Epinephrine given');
  expectText('Log an early dose?');
  await press('Log dose 2');

  expect(getText('epinephrine-count')).toBe('2');
  expect(getText('mini-log')).toContain('Epinephrine 1 mg IV/IO given (dose 2)');
});

test('5. amiodarone 300 mg is prompted after shock 3, and two doses reach the maximum', async () => {
  await launchApp();
  await press('Cardiac arrest');
  await deliverShocks(2);
  await press('Epinephrine given');

  await deliverShocks(1);
  expect(getText('prompt-headline')).toBe('Give amiodarone 300 mg');

  await press('Amiodarone given');
  await deliverShocks(2);
  await press('Amiodarone given');
  expect(getButton('Amiodarone given')).toHaveTextContent(/Max reached/);
  expect(getButton('Amiodarone given')).toBeDisabled();
});

test('6. a non-shockable rhythm prompts epinephrine at once and no antiarrhythmic', async () => {
  await launchApp();

  await pressEach('Cardiac arrest', 'Non-shockable');

  expect(getText('prompt-headline')).toBe('Give epinephrine 1 mg IV/IO');
  expect(queryButton(/^(Amiodarone|Lidocaine) given/)).toBeNull();
});

test('7. Experienced mode replaces the dialogue with a silent checklist, and is logged', async () => {
  const { audioCues } = await launchApp();
  await press('Cardiac arrest');
  const utteranceCount = audioCues.utterances.length;

  await press('Experienced', 'radio');

  expectNoText(/Call for help and the defibrillator/);
  expect(getButton('Compressions', 'checkbox')).toBeVisible();
  expect(getText('mini-log')).toContain('Switched to Experienced mode');
  await press('Shockable');
  expect(audioCues.currentUtterance).toBeNull();
  expect(audioCues.utterances).toHaveLength(utteranceCount);
});

test('8. an undone shock is uncounted, struck through and left out of the copy', async () => {
  await launchApp();
  await pressEach('Cardiac arrest', 'Shockable', 'Shock delivered');
  await advanceTime(9);

  await press('Undo last');

  expect(getText('shock-count')).toBe('0');
  expect(getButton('Live log')).toHaveAccessibleName(/Struck out: Shock 1 delivered/);
  await endCode('Terminated');
  expect(screen.getByText('Shock 1 delivered').props.className).toContain('line-through');
  expect(await copyLog()).not.toContain('Shock 1 delivered');
});

test('9. the copied log has the header, the timestamped lines and the note', async () => {
  await launchApp();
  await press('Cardiac arrest');
  await advanceTime(20);
  await pressEach('Shockable', 'Shock delivered');
  await advanceTime(125);
  await addNote('Family present');
  await endCode('ROSC');
  await press('Edit note');
  typeNote('Witnessed.');
  await press('Save');

  expect(await copyLog()).toBe(
    [
      'Algorithm: Cardiac arrest',
      'Start time: 2027-01-10 13:58:10',
      'Duration: 02:25',
      'Outcome: ROSC',
      '',
      '13:58:10 (+00:00) Cardiac arrest started',
      '13:58:30 (+00:20) Shockable (VF/pVT)',
      '13:58:30 (+00:20) Shock 1 delivered',
      '14:00:30 (+02:20) Reminder: Rhythm check / switch compressor',
      '14:00:35 (+02:25) Note: Family present',
      '14:00:35 (+02:25) Code ended: ROSC',
      '',
      'Note: Witnessed.',
    ].join('\n'),
  );
  expectText('Copied to clipboard');
});

test('10. 30 s after a kill at 1:30, the session resumes at 1:00', async () => {
  await launchApp();
  await pressEach('Cardiac arrest', 'Shockable', 'Shock delivered');
  await advanceTime(30);
  expect(getText('cpr-timer')).toBe('1:30');

  await relaunchApp(30);
  await press('Resume session');

  expect(getText('cpr-timer')).toBe('1:00');
});

test('11. deleting the only session by a swipe shows the empty state', async () => {
  await launchApp();
  await press('Cardiac arrest');
  await endCode('Terminated');
  await press('Back');
  await openTab('History');

  await swipeHistoryRow();
  await press('Delete');
  expectText('Delete this session?');
  await press('Delete');

  expectText('No resuscitations recorded yet.');
});

test('12. the metronome rate stays at 120', async () => {
  const { audioCues } = await launchApp({ services: createServices({ metronomeBpm: 120 }) });

  await pressEach('Cardiac arrest', 'Increase rate');

  expect(getText('metronome-rate')).toBe('120');
  expect(audioCues.metronome?.bpm).toBe(120);
});
