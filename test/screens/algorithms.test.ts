import { screen } from 'expo-router/testing-library';

import { startCase } from '../support/case-driver';
import { createFakeServices } from '../support/fake-services';
import { expectText, getButton, getText, press, pressEach } from '../support/interactions';
import { advanceTime, getApp, launchApp, launchInto } from '../support/launch-app';
import { startAnaphylaxis, startArrest } from '../support/session-driver';

const CARD_TITLE = /Show the algorithm$/;
const TIMER_STRIP = /Back to the code/;

test('"Algorithms" shows a dose with no session and no disclaimer', async () => {
  await launchApp({ services: createFakeServices() });

  await press('Algorithms');
  await press('Drugs', 'radio');

  expectText(/^300\smg\sIV\/IO$/);
  expect(screen.queryByTestId('current-step')).toBeNull();
  expect(getApp().sessionStore.getState().active).toBeNull();
});

describe('opened from a session', () => {
  test('marks the current step, which follows the running timer', async () => {
    await launchInto(startArrest().deliverShocks('0:10'));

    await press(CARD_TITLE);
    expect(getText('current-step')).toBe('You are hereCPR 2 minutesIV/IO access');
    await advanceTime(123);

    expect(getText('current-step')).toMatch(/Shockable rhythm\?/);
    expect(getText('strip-timer')).toBe('+0:03');
  });

  test('opens on the algorithm that is running', async () => {
    await launchInto(startAnaphylaxis());

    await press(CARD_TITLE);

    expect(getText('current-step')).toMatch(/Epinephrine 0.5 mg IM/);
  });

  test('returns to the code in one tap, even from the causes', async () => {
    await launchInto(startArrest());

    await pressEach(CARD_TITLE, 'Causes and special situations', TIMER_STRIP);

    expect(screen).toHavePathname('/session');
  });

  test('marks a practice', async () => {
    await launchInto(startCase('vf'));

    await press(CARD_TITLE);

    expect(getButton(TIMER_STRIP)).toHaveTextContent(/Practice/);
  });
});

test('opened from the Run tab during a session, it leads back to the code', async () => {
  await launchInto(startArrest(), { initialUrl: '/' });

  await pressEach('Algorithms', TIMER_STRIP);

  expect(screen).toHavePathname('/session');
});
