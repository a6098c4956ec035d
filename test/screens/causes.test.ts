import { fireEvent } from 'expo-router/testing-library';

import {
  expectText,
  getAccessibleName,
  getButton,
  getText,
  press,
  pressEach,
  queryButton,
} from '../support/interactions';
import { getServices, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';
import { getStoredTexts } from '../support/stored-records';

const launchPea = (driver = startArrest()) => launchInto(driver.press('nonshockable').wait(20));
const getLastText = ({ storage }) => getStoredTexts(storage).at(-1);
const RHYTHM_TEXT = 'Non-shockable (Asystole/PEA)';

async function markSituation(name: string) {
  await press('Reversible causes');
  await press('Special situations', 'tab');
  await pressEach(name, 'Mark as present', 'Close');
}

test('opening a cause or a situation logs nothing', async () => {
  const services = await launchPea();

  await pressEach('Reversible causes', 'Hypothermia', 'Under 30 °C');

  expect(getLastText(services)).toBe(RHYTHM_TEXT);
});

test('"Given" logs the dose, and the grid shows the cause as treated', async () => {
  await launchPea();

  await pressEach('Reversible causes', 'Potassium', 'Given: Calcium chloride', 'Back');

  expect(getAccessibleName(getButton('Potassium'))).toBe('Potassium, Treated: high');
});

test('pressing the selected status clears it', async () => {
  await launchPea();
  await pressEach('Reversible causes', 'Hypoxia');
  await press('Treated', 'checkbox');
  getServices().clock.advanceTime(2000);

  await press('Treated', 'checkbox');

  expect(getButton('Treated', 'checkbox')).not.toBeChecked();
});

test('a second tap that drifts 40 points from the tile marks nothing', async () => {
  const services = await launchPea();
  await press('Reversible causes');
  const touchAt = (element, pageY: number, timeStamp: number) =>
    fireEvent.press(element, { nativeEvent: { pageX: 300, pageY }, timeStamp });

  touchAt(getButton('Coronary thrombosis'), 590, 5000);
  touchAt(getButton('Treated', 'checkbox'), 630, 5200);

  expect(getLastText(services)).toBe(RHYTHM_TEXT);
});

test('the line on "Start CPR" opens the situations', async () => {
  await launchInto(startArrest());

  await press('Special situations');

  expect(queryButton('After heart surgery')).not.toBeNull();
});

test('a marked situation changes the tile', async () => {
  await launchPea();

  await markSituation('Under 30 °C');

  expect(getText('epinephrine-timer')).toBe('Under 30 °C');
});

describe('a reduced dose', () => {
  async function launchAmountSheet() {
    const services = await launchPea();
    await markSituation('Local anesthetic');
    await press('Epinephrine given');
    return services;
  }

  test('is logged with the typed amount', async () => {
    const services = await launchAmountSheet();

    await pressEach('5', '0', /^Log$/);

    expect(getLastText(services)).toBe('Epinephrine 50 mcg IV/IO given (dose 1)');
  });

  test('out of range gets a message, and cannot be logged', async () => {
    await launchAmountSheet();

    await pressEach('5', '0', '0', '0');

    expectText(/1.+1000/);
    expect(getButton(/^Log$/)).toBeDisabled();
  });

  test('can be logged without an amount', async () => {
    const services = await launchAmountSheet();

    await pressEach('Close', 'Log dose');

    expect(getLastText(services)).toBe('Epinephrine reduced dose IV/IO given (dose 1)');
  });
});

test('an excluded antiarrhythmic names the situation before it is logged', async () => {
  await launchInto(
    startArrest().markSituations('torsades').deliverShocks('0:10', '2:10', '4:10').wait(5),
  );

  await press('Amiodarone given');

  expectText(/^Torsades is marked, so amiodarone is not prompted/);
});

test('the targets are one tap away after ROSC', async () => {
  await launchInto(startArrest().press('rosc').wait(5));

  await press('Targets and handover');

  expectText(/^100% until SpO2 is reliable/);
  expect(queryButton('Copy handover')).not.toBeNull();
});
