import { fireEvent, screen } from 'expo-router/testing-library';

import {
  copyLog,
  expectText,
  getButton,
  press,
  pressEach,
  pressEntry,
} from '../support/interactions';
import { getServices, launchInto, relaunchApp } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

/** PEA, epinephrine at 1:26, VF at 7:39 and a shock 8 s later. It ends at 9:00. */
function endCode(outcome: 'rosc' | 'terminated' = 'rosc') {
  const driver = startArrest().press('nonshockable').waitUntil('1:26').press('epinephrine_iv');
  driver.waitUntil('7:39').press('shockable').wait(8).press('shock_delivered');
  return driver.waitUntil('9:00').endSession(outcome);
}

async function copySummary() {
  await press('Copy summary');
  return getServices().clipboard.text;
}

test('the summary times the first shock from the shockable rhythm', async () => {
  await launchInto(endCode());

  expect(screen.getByLabelText('VF/pVT to shock: 0:08')).toBeVisible();
});

describe('"Debrief"', () => {
  test('shows a measure with its target', async () => {
    await launchInto(endCode());

    await press('Debrief', 'radio');

    expect(
      screen.getByLabelText('Shockable rhythm to shock: 0:08. Within 2 minutes. Within the target'),
    ).toBeVisible();
  });

  test('opens from its route, with a timeline that a screen reader can read', async () => {
    const driver = endCode();

    await launchInto(driver, { initialUrl: `/debrief/${driver.sessionId}` });

    expect(
      screen.getByLabelText('Rhythm: Asystole/PEA 0:00, VF/pVT 7:39, ROSC 9:00'),
    ).toBeVisible();
  });

  test('follows a correction of the log', async () => {
    await launchInto(endCode());
    await pressEntry('Epinephrine.*given');

    await press('Strike out');
    await press('Debrief', 'radio');

    expect(screen.getByLabelText(/^First epinephrine: Not logged/)).toBeVisible();
  });
});

describe('"Details"', () => {
  test('are kept through a relaunch, and copied with the summary', async () => {
    const driver = endCode();
    await launchInto(driver);
    await press('Details', 'radio');
    await press('Public place', 'radio');

    await relaunchApp(0, `/log/${driver.sessionId}`);

    expect(await copySummary()).toContain('Location: Public place');
  });

  test('clear an answer that is tapped again', async () => {
    await launchInto(endCode());
    await press('Details', 'radio');

    await press('Public place', 'radio');
    await press('Public place', 'radio');

    expect(getButton('Public place', 'radio')).not.toBeChecked();
  });

  test('take a time of death', async () => {
    await launchInto(endCode('terminated'));
    await press('Details', 'radio');

    await pressEach('Time of death', '10 s earlier', 'Save');

    expect(await copySummary()).toContain('Time of death: 14:07:00');
  });
});

test('"Add missed entry" logs an event at the chosen time', async () => {
  await launchInto(endCode());

  await pressEach('Add missed entry', '5 min later', 'Choose the event', 'Epinephrine, 1 mg');

  expectText('Entry added to the log');
  expect(await copyLog()).toContain(
    '14:03:10 (+05:00) Epinephrine 1 mg IV/IO given (dose 2) [entered 14:07:10]',
  );
});

test('the amount of a dose can be corrected from its entry', async () => {
  await launchInto(endCode());
  await pressEntry('Epinephrine.*given');
  await press('Amount and route');

  fireEvent.changeText(screen.getByLabelText('Amount'), '0,5');
  await press('Save');

  expect(await copyLog()).toContain('Epinephrine 0.5 mg IV/IO given (dose 1) [amount corrected]');
});

test('the handover can be copied after the end', async () => {
  await launchInto(endCode());

  await pressEach('Handover', 'Copy handover');

  expect(getServices().clipboard.text).toContain('Handover at 14:07:10');
});
