import { screen } from 'expo-router/testing-library';

import {
  addNote,
  copyLog,
  endCode,
  expectText,
  getButton,
  press,
  pressEach,
  typeNote,
} from '../support/interactions';
import { launchInto, relaunchApp } from '../support/launch-app';
import { startArrest } from '../support/session-driver';
import { getStoredTexts } from '../support/stored-records';

const launchLiveScreen = () => launchInto(startArrest());
const launchLog = () => launchInto(startArrest().endSession('terminated'));

async function editNote(text: string) {
  await press('Edit note');
  typeNote(text);
  await press('Save');
}

describe.each([
  ['Add note', launchLiveScreen],
  ['Edit note', launchLog],
])('"%s"', (buttonName, launch) => {
  async function openAndType(text: string) {
    await launch();
    await press(buttonName);
    typeNote(text);
  }

  test('counts characters, and hints to leave out identifiers', async () => {
    await openAndType('Né 👍');

    expectText('4 / 2000');
    expectText('Leave out patient identifiers.');
  });

  test('accepts 2,000 characters', async () => {
    await openAndType('a'.repeat(2000));

    expect(getButton('Save')).toBeEnabled();
  });

  test('keeps an over-long text whole, and says how much to remove', async () => {
    await openAndType('a'.repeat(2003));

    expectText('Too long. Remove 3 characters to save.');
    expect(getButton('Save')).toBeDisabled();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(2003));
    expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
  });

  test('keeps its draft when the sheet is dismissed', async () => {
    await openAndType('Half a thought');

    await pressEach('Dismiss', buttonName);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });
});

describe('"Add note"', () => {
  test('logs one line', async () => {
    const { storage } = await launchLiveScreen();

    await addNote('Family present\nChaplain called');

    expect(getStoredTexts(storage).at(-1)).toBe('Family present Chaplain called');
  });

  test('cannot save blank text', async () => {
    await launchLiveScreen();
    await press('Add note');

    typeNote(' \n ');

    expect(getButton('Save')).toBeDisabled();
  });

  test('starts empty after a save', async () => {
    await launchLiveScreen();
    await addNote('Family present');

    await press('Add note');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('hands an unsaved draft to "Edit note" when the code ends', async () => {
    await launchLiveScreen();
    await press('Add note');
    typeNote('Half a thought');
    await press('Close');

    await endCode('Terminated');

    expectText('Note · you have unsaved text');
    await press('Edit note');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });
});

describe('"Edit note"', () => {
  test('keeps accents, emoji, right-to-left text and line breaks across a relaunch', async () => {
    await launchLog();
    await editNote('Café 👩‍⚕️\nمرحبا');

    await relaunchApp(60, '/history');
    await press('Cardiac arrest');

    expect(await copyLog()).toMatch(/\n\nNote: Café 👩‍⚕️\n {2}مرحبا$/);
  });

  test('removes the note when it is saved empty', async () => {
    await launchLog();
    await editNote('Wrong patient');

    await editNote('');

    expectText('No note yet');
    expect(await copyLog()).not.toContain('Note:');
  });
});
