import { screen } from 'expo-router/testing-library';

import {
  addNote,
  copyLog,
  endCode,
  expectNoText,
  expectText,
  getButton,
  press,
  pressEach,
  queryButton,
  typeNote,
} from '../support/interactions';
import { advanceTime, launchInto, relaunchApp } from '../support/launch-app';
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
    const services = await launch();
    await press(buttonName);
    typeNote(text);
    return services;
  }

  async function relaunchAndOpen() {
    await relaunchApp(5, screen.getPathname());
    await press(buttonName);
  }

  test('counts an emoji as one character', async () => {
    await openAndType('Né 👍');

    expectText('4 / 2000');
  });

  test('shows the privacy hint', async () => {
    await openAndType('Family present');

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

  test('keeps its draft exactly across a relaunch', async () => {
    await openAndType(' Café 👩‍⚕️\n"half" ');

    await relaunchAndOpen();

    expect(screen.getByLabelText('Note')).toHaveProp('value', ' Café 👩‍⚕️\n"half" ');
  });

  test('retries a failed write of its draft', async () => {
    const { storage } = await openAndType('Half');
    storage.failingWriteCount = 1;
    typeNote('Half a thought');

    await advanceTime(1);
    await relaunchAndOpen();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  test('does not restore a discarded draft at a relaunch', async () => {
    await openAndType('Half a thought');

    await press('Discard draft');
    await relaunchAndOpen();

    expect(screen.getByLabelText('Note')).toHaveProp('value', '');
  });

  test('can undo a discard', async () => {
    await openAndType('Half a thought');

    await pressEach('Discard draft', 'Restore draft');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  test('has no discard button without a draft', async () => {
    await openAndType('');

    expect(queryButton('Discard draft')).toBeNull();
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

  test('shows an unsaved draft in "Edit note" after the code ends', async () => {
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

describe('a draft', () => {
  async function typeAndClose(buttonName: string, text: string) {
    await press(buttonName);
    typeNote(text);
    await press('Close');
  }

  async function endWithDraft() {
    const services = await launchLiveScreen();
    await typeAndClose('Add note', 'Half a thought');
    await endCode('ROSC');
    return services;
  }

  test('from "Add note" can be discarded in "Edit note"', async () => {
    await endWithDraft();

    await pressEach('Edit note', 'Discard draft', 'Close');

    expectNoText('Note · you have unsaved text');
  });

  test('from a reopened code is appended to the draft of "Edit note"', async () => {
    await endWithDraft();
    await typeAndClose('Edit note', 'Witnessed');
    await press('Pulse lost');
    await typeAndClose('Add note', 'Second arrest');
    await endCode('Terminated');

    await press('Edit note');

    expect(screen.getByLabelText('Note')).toHaveProp('value', 'Witnessed\nSecond arrest');
  });

  test('is replaced by the saved note when it is discarded', async () => {
    await launchLog();
    await editNote('Witnessed');
    await typeAndClose('Edit note', 'Wrong patient');

    await pressEach('Edit note', 'Discard draft');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Witnessed');
  });

  test('is removed from storage with its session', async () => {
    const { storage } = await endWithDraft();
    expect(storage.areas.settings.size).toBe(2);

    await pressEach('Delete session', 'Delete');

    expect([...storage.areas.settings.keys()]).toEqual(['settings']);
  });

  test('whose write failed is not stored after its session is deleted', async () => {
    const { storage } = await launchLog();
    storage.failingWriteCount = 1;
    await typeAndClose('Edit note', 'Half a thought');

    await pressEach('Delete session', 'Delete');
    await advanceTime(1);

    expect([...storage.areas.settings.keys()]).toEqual(['settings']);
  });
});
