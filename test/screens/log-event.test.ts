import { fireEvent, screen } from 'expo-router/testing-library';

import {
  copyLog,
  doubleTap,
  expectText,
  getButton,
  getText,
  press,
  pressEach,
} from '../support/interactions';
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
  await logEarlierEvent('2 min ago', 'Pads on');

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

describe('the form of a drug', () => {
  const typeInto = (label: string, text: string) =>
    fireEvent.changeText(screen.getByLabelText(label), text);

  async function openForm(name: string, driver = startArrest()) {
    const services = await launchInto(driver);
    await pressEach('Log event', name);
    return services;
  }

  test('logs a common amount and a route in one tap each', async () => {
    const { storage } = await openForm('Calcium');

    await press('1 g', 'radio');
    await press('IO', 'radio');
    await press('Log');

    expect(getStoredTexts(storage).at(-1)).toBe('Calcium 1 g IO given (dose 1)');
  });

  test('takes a decimal comma', async () => {
    const { storage } = await openForm('Naloxone');

    typeInto('Amount', ',40');
    await press('Log');

    expect(getStoredTexts(storage).at(-1)).toBe('Naloxone 0.4 mg given (dose 1)');
  });

  test.each([
    ['0', 'Enter a number above 0.'],
    ['-2', 'Enter a number above 0.'],
    ['400', /Enter 0.01 to 10\smg/],
    ['1,000', /can be read in two ways/],
  ])('refuses %s, and keeps it in the field', async (amount, message) => {
    const { storage } = await openForm('Naloxone');

    typeInto('Amount', amount);
    await press('Log');

    expectText(message);
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount);
    expect(getStoredTexts(storage).join()).not.toContain('Naloxone');
  });

  test('keeps a typed name if it is closed by mistake', async () => {
    await openForm('Another drug');
    typeInto('Drug name', 'Esmolol');

    await pressEach('Close', 'Another drug');

    expect(screen.getByLabelText('Drug name')).toHaveDisplayValue('Esmolol');
  });

  test('asks before it logs IV epinephrine by name with a pulse', async () => {
    await openForm('Another drug', startArrest().press('rosc'));
    typeInto('Drug name', 'adrenaline');
    typeInto('Amount', '1');

    await press('IV', 'radio');
    await pressEach('Log', 'Log as given');

    expect(getText('epinephrine-count')).toBe('1');
  });
});

describe('vitals', () => {
  async function typePressure(systolic: string, diastolic: string) {
    const services = await launchInto(startArrest().press('rosc'));
    await pressEach('Log event', 'Vitals', ...systolic);
    await press('Diastolic', 'radio');
    await pressEach(...diastolic);
    return services;
  }

  test('are logged once for a double tap', async () => {
    const { storage } = await typePressure('90', '60');

    await doubleTap('Log');

    expect(getStoredTexts(storage).slice(-2)).toEqual(['ROSC', 'BP 90/60 mm Hg (MAP 70)']);
  });

  test.each([
    ['80', '80', 'The diastolic must be lower than the systolic.'],
    ['400', '80', 'Systolic: enter 30 to 300.'],
  ])('%s/%s gets a message and logs nothing', async (systolic, diastolic, message) => {
    const { storage } = await typePressure(systolic, diastolic);

    await press('Log');

    expectText(message);
    expect(getStoredTexts(storage).at(-1)).toBe('ROSC');
  });
});

describe('the joules after a shock', () => {
  async function deliverShock() {
    await launchInto(startArrest().press('shockable').wait(5));
    await press('Shock delivered');
  }

  test('take one tap', async () => {
    await deliverShock();
    await advanceTime(1);

    await press('200 J', 'radio');

    expect(getText('mini-log')).toContain('Shock 1 delivered: 200 J');
  });

  test('ignore the second tap of a double tap on "Shock delivered"', async () => {
    await deliverShock();

    await press('200 J', 'radio');

    expect(getText('mini-log')).not.toContain('200 J');
  });
});

test('the exact rhythm takes one tap, and "Shock delivered" stays', async () => {
  await launchInto(startArrest());
  await press('Shockable');

  await press('VF', 'radio');

  expect(getText('mini-log')).toContain('Shockable (VF/pVT): VF');
  expect(getButton('Shock delivered')).toBeVisible();
});

describe('with a pulse, an arrest drug', () => {
  async function openEvents() {
    await launchInto(startArrest().press('rosc'));
    await press('Log event');
  }

  test('is listed under a caution and logged after a confirmation', async () => {
    await openEvents();
    expectText('Only if given during an arrest');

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
