import { copyLog, expectText, getButton, getText, press, pressEach } from '../support/interactions';
import { advanceTime, launchApp, launchInto } from '../support/launch-app';
import { startAnaphylaxis, startArrest } from '../support/session-driver';
import { getStoredTexts } from '../support/stored-records';

async function logEarlierEvent(timeLabel: string, name: string) {
  await press('Log event');
  await press(timeLabel, 'radio');
  await press(name);
}

test('a team that joins late gets the next dose on time, after four taps', async () => {
  await launchApp();
  await press('Cardiac arrest');

  await logEarlierEvent('2 min ago', 'Epinephrine, 1 mg');
  await press('Non-shockable');

  await advanceTime(59);
  expect(getText('prompt-headline')).not.toContain('epinephrine');
  await advanceTime(1);
  expect(getText('prompt-headline')).toBe('Give epinephrine 1 mg IV/IO');
});

test('a late entry says when it was entered, on screen and in the copy', async () => {
  await launchInto(startArrest().wait(50));

  await logEarlierEvent('30 s ago', 'Shock');
  await press('Live log');

  expectText('[entered 13:59:00]');
  expect(await copyLog()).toContain('13:58:30 (+00:20) Shock 1 delivered [entered 13:59:00]');
});

test('the time returns to "Now" for the next event', async () => {
  await launchInto(startArrest());
  await logEarlierEvent('2 min ago', 'Calcium');

  await press('Log event');

  expect(getButton('Now', 'radio')).toBeChecked();
});

test('an autoinjector is logged as 0.3 mg and counts as an IM dose', async () => {
  await launchInto(startAnaphylaxis());

  await pressEach('Log event', 'Autoinjector');

  expect(getText('mini-log')).toContain('Epinephrine 0.3 mg IM autoinjector given');
  expect(getText('epinephrine-count')).toBe('1');
});

describe('EtCO2', () => {
  async function openKeypad() {
    const services = await launchInto(startArrest());
    await pressEach('Log event', 'EtCO2');
    return services;
  }

  test.each(['0', '22', '150'])('%s is logged from the keypad', async (digits) => {
    const { storage } = await openKeypad();

    await pressEach(...digits, 'Log');

    expect(getStoredTexts(storage).at(-1)).toBe(`EtCO2 ${digits} mm Hg`);
  });

  test('cannot be logged without a value', async () => {
    await openKeypad();

    expect(getButton('Log')).toBeDisabled();
  });

  test('151 is refused with the range, until it is corrected', async () => {
    await openKeypad();

    await pressEach('1', '5', '1');
    expectText('Enter 0 to 150');
    expect(getButton('Log')).toBeDisabled();

    await press('Backspace');
    expect(getButton('Log')).toBeEnabled();
  });
});

describe('with a pulse, an arrest drug', () => {
  async function openEvents() {
    await launchInto(startArrest().press('rosc'));
    await press('Log event');
  }

  test('is listed under "Already given" and logged after a confirmation', async () => {
    await openEvents();
    expectText('Already given');

    await pressEach('Epinephrine, 1 mg', 'Log as given');

    expect(getText('epinephrine-count')).toBe('1');
  });

  test('is not logged if the confirmation is cancelled', async () => {
    await openEvents();

    await pressEach('Epinephrine, 1 mg', 'Cancel', 'Close');

    expect(getText('epinephrine-count')).toBe('0');
  });
});

describe('"Arrest began"', () => {
  test('moves the start earlier', async () => {
    await launchInto(startArrest().wait(10));

    await logEarlierEvent('3 min ago', 'Arrest began');

    expect(getText('elapsed-time')).toBe('03:00');
  });

  test('explains that it cannot move the start later', async () => {
    await launchInto(startArrest().wait(50));

    await logEarlierEvent('30 s ago', 'Arrest began');

    expectText(/must be earlier than the logged start/);
    await press('Close');
    expect(getText('elapsed-time')).toBe('00:50');
  });
});
