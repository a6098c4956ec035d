import { screen } from 'expo-router/testing-library';

import {
  copyLog,
  expectText,
  getButton,
  getText,
  openTab,
  press,
  pressEach,
  pressEntry,
  queryButton,
} from '../support/interactions';
import { advanceTime, launchInto, relaunchApp } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

function runCode() {
  return startArrest()
    .deliverShocks('0:20', '2:20')
    .waitUntil('2:40')
    .press('epinephrine_iv')
    .waitUntil('3:00');
}

const launchLiveLog = () => launchInto(runCode()).then(() => press('Live log'));
const launchEndedLog = () => launchInto(runCode().endSession('terminated'));

async function correctEntry(textStart: string, ...buttonNames: string[]) {
  await pressEntry(textStart);
  await pressEach(...buttonNames);
}

describe('live log', () => {
  test('copies a handover before the end', async () => {
    const { clipboard } = await launchInto(runCode());

    await pressEach('Live log', 'Copy handover');

    expect(clipboard.text?.split('\n')).toEqual(
      expect.arrayContaining([
        'Outcome: In progress',
        'Time in arrest: 03:00',
        'Shocks: 2, last at 14:00:30',
        'Epinephrine IV/IO: 1, last at 14:00:50',
      ]),
    );
  });

  test('follows the code while it is open', async () => {
    await launchLiveLog();

    await advanceTime(80);

    expect(getButton(/Back to the code/)).toHaveTextContent(/^Rhythm check/);
    expect(getText('handover')).toContain('04:20');
  });

  test('leads back to the code', async () => {
    await launchLiveLog();

    await press(/Back to the code/);

    expect(screen).toHavePathname('/session');
  });
});

describe.each([
  ['during the code', launchLiveLog],
  ['after the code', launchEndedLog],
])('%s', (_when, launchLog) => {
  test('a struck entry is left out of the copy', async () => {
    await launchLog();

    await correctEntry('Epinephrine', 'Strike out');

    expect(await copyLog()).not.toContain('given (dose 1)');
  });

  test('a struck entry can be restored', async () => {
    await launchLog();
    await correctEntry('Epinephrine', 'Strike out');

    await correctEntry('Struck out: Epinephrine', 'Restore');

    expect(await copyLog()).toContain('given (dose 1)');
  });

  test('a retimed entry says so', async () => {
    await launchLog();

    await correctEntry('Epinephrine', 'Change time', '10 s earlier', 'Save');

    expect(await copyLog()).toContain(
      '14:00:40 (+02:30) Epinephrine 1 mg IV/IO given (dose 1) [entered 14:00:50] [retimed]',
    );
  });

  test('a shock takes its joules', async () => {
    await launchLog();

    await correctEntry('Shock 1', 'Add detail', '2', '0', '0', 'Save');

    expect(await copyLog()).toContain('Shock 1 delivered: 200 J');
  });

  test('a rhythm takes its exact name', async () => {
    await launchLog();

    await press(/\+00:20 Shockable/);
    await press('pVT', 'radio');

    expect(await copyLog()).toContain('(+00:20) Shockable (VF/pVT): pVT');
  });
});

describe('during the code', () => {
  test('striking out a dose makes it due again', async () => {
    await launchLiveLog();

    await correctEntry('Epinephrine', 'Strike out');
    await press(/Back to the code/);

    expect(getText('epinephrine-count')).toBe('0');
    expect(getText('prompt-headline')).toBe('Give epinephrine 1 mg IV/IO');
  });

  test('retiming a dose moves its timer', async () => {
    await launchLiveLog();

    await correctEntry('Epinephrine', 'Change time', '1 min earlier', 'Save');
    await press(/Back to the code/);

    expect(getText('epinephrine-timer')).toContain('1:20');
  });

  test('an earlier shock can be struck out', async () => {
    await launchLiveLog();

    await correctEntry('Shock 1', 'Strike out');

    expect(getText('handover')).toContain('1, last at 14:00:30');
  });

  test('a ROSC that a re-arrest follows cannot be struck out, and the sheet says why', async () => {
    await launchInto(runCode().press('rosc').wait(30).press('pulse_lost'));
    await press('Live log');

    await pressEntry('ROSC');

    expect(queryButton('Strike out')).toBeNull();
    expectText(/What came after depends on this entry/);
  });
});

describe('after the code', () => {
  test('striking out a shock renumbers the next and updates the summary', async () => {
    await launchEndedLog();

    await correctEntry('Shock 1', 'Strike out');

    expect(screen.getByLabelText('Shocks: 1')).toBeVisible();
    expect(await copyLog()).toContain('(+02:20) Shock 1 delivered');
  });

  test('a correction survives a relaunch', async () => {
    await launchEndedLog();
    await correctEntry('Shock 1', 'Add detail', '2', '0', '0', 'Save');

    await relaunchApp(60, '/history');
    await press('Cardiac arrest');

    expect(await copyLog()).toContain('Shock 1 delivered: 200 J');
  });

  test('an end that was moved earlier can be moved later again', async () => {
    await launchEndedLog();
    await correctEntry('Code ended', 'Change time', '10 s earlier', 'Save');

    await correctEntry('Code ended', 'Change time', '1 s later', 'Save');

    expect(await copyLog()).toContain('Duration: 02:51');
  });

  test('a corrected outcome shows in the copy and in History', async () => {
    await launchInto(runCode().endSession('terminated'), { initialUrl: '/' });
    await openTab('History');

    await pressEach('Cardiac arrest', 'Outcome: Terminated', 'Transferred');

    expect(await copyLog()).toContain('Code ended: Transferred [outcome corrected]');
    await press('Back');
    expect(getButton('Cardiac arrest')).toHaveTextContent(/Transferred/);
  });
});
