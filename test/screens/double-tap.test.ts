import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '../support/fake-services';
import {
  doubleTap,
  expectText,
  getButton,
  getText,
  openTab,
  press,
  pressEach,
  pressSamePoint,
  typeNote,
} from '../support/interactions';
import { advanceTime, launchApp, launchInto } from '../support/launch-app';
import { type SessionDriver, startAnaphylaxis, startArrest } from '../support/session-driver';
import { getStoredTexts } from '../support/stored-records';

/** Returns a function that lists the entries stored since the launch. */
async function launchAndTrackEntries(driver: SessionDriver) {
  const { storage } = await launchInto(driver);
  const initialCount = getStoredTexts(storage).length;
  return () => getStoredTexts(storage).slice(initialCount);
}

const startWithThreeShocks = () => startArrest().deliverShocks('0:20', '2:20', '4:20');
const startWithRecentDose = () => startArrest().press('nonshockable', 'epinephrine_iv').wait(60);

describe('a double tap logs one entry', () => {
  test.each([
    ['Shockable', startArrest],
    ['Non-shockable', startArrest],
    ['Epinephrine given', startArrest],
    ['IV/IO access placed', startArrest],
    ['Advanced airway placed', startArrest],
    ['ROSC', startArrest],
    ['Shock delivered', () => startArrest().press('shockable')],
    ['Resume CPR', startWithThreeShocks],
    ['Amiodarone given', startWithThreeShocks],
    ['Lidocaine given', startWithThreeShocks],
    ['Pulse lost', () => startArrest().press('rosc')],
    ['Epinephrine IM given', startAnaphylaxis],
    ['Fluid bolus given', startAnaphylaxis],
    ['Not improving', startAnaphylaxis],
    ['Improving', startAnaphylaxis],
    ['Cardiac arrest', startAnaphylaxis],
    ['Skip ahead', () => startArrest({ isPractice: true })],
  ])('on %s, and asks nothing', async (name, start) => {
    const getNewTexts = await launchAndTrackEntries(start());

    await doubleTap(name);

    expect(getNewTexts().filter((text) => text !== 'Check rhythm')).toHaveLength(1);
    expect(getButton('End code')).toBeVisible();
  });

  test('on a start button', async () => {
    const { storage } = await launchApp();

    await doubleTap('Cardiac arrest');

    expect(getStoredTexts(storage)).toEqual(['Cardiac arrest started']);
    expect(getText('prompt-headline')).toBe('Start CPR');
  });

  test('on "I understand"', async () => {
    const { storage } = await launchApp({ services: createFakeServices() });
    await press('Cardiac arrest');

    await doubleTap('I understand');

    expect(getStoredTexts(storage)).toEqual(['Cardiac arrest started']);
    expect(screen).toHavePathname('/session');
  });

  test('on a dose confirmation', async () => {
    const getNewTexts = await launchAndTrackEntries(startWithRecentDose());
    await press('Epinephrine given');

    await doubleTap('Log dose 2');

    expect(getNewTexts()).toEqual(['Epinephrine 1 mg IV/IO given (dose 2)']);
  });

  test('on an option of "Log event"', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());
    await press('Log event');

    await doubleTap('Ultrasound');

    expect(getNewTexts()).toEqual(['Ultrasound done']);
  });

  test('on a reversible cause', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());
    await press('Reversible causes');
    await press('Hypoxia');

    await doubleTap('Treated', 'checkbox');

    expect(getNewTexts()).toEqual(['Cause treated: Hypoxia']);
  });

  test('on the mode switch', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());

    await doubleTap('Experienced', 'radio');

    expect(getNewTexts()).toEqual(['Switched to Experienced mode']);
  });

  test('on the "Save" of a note', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());
    await press('Add note');
    typeNote('Family present');

    await doubleTap('Save');

    expect(getNewTexts()).toEqual(['Family present']);
  });

  test('on an outcome', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());
    await press('End code');

    await doubleTap('Terminated');

    expect(getNewTexts()).toEqual(['Code ended: Terminated']);
  });

  test('on the outcome of the open session, which must not end the new one', async () => {
    const { storage } = await launchInto(startArrest(), { initialUrl: '/' });
    await pressEach('Anaphylaxis', 'End it and start new');

    await doubleTap('Terminated');

    expect(getStoredTexts(storage)).toEqual([
      'Anaphylaxis started',
      'Cardiac arrest started',
      'Code ended: Terminated',
    ]);
  });

  test('on the "Pulse lost" of an ended session', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest().endSession('rosc'));

    await doubleTap('Pulse lost');

    expect(getNewTexts()).toEqual(['Pulse lost: code reopened']);
  });

  test('on "Reopen"', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest().endSession('terminated'));

    await doubleTap('Reopen');

    expect(getNewTexts()).toEqual(['Code reopened']);
  });
});

test('a double tap on "Undo last" undoes one entry', async () => {
  const { storage } = await launchInto(startArrest().deliverShocks('0:20'));

  await doubleTap('Undo last');

  expect(getStoredTexts(storage).at(-1)).toBe('Shockable (VF/pVT)');
});

describe('the second tap is ignored by the control that appears under it', () => {
  test('"Pulse lost" in the position of "ROSC", wherever the tap lands on it', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());

    await pressEach('ROSC', 'Pulse lost');

    expect(getNewTexts()).toEqual(['ROSC']);
  });

  test('an action under the start button', async () => {
    const { storage } = await launchApp();

    await press('Cardiac arrest');
    await pressSamePoint('Shockable');

    expect(getStoredTexts(storage)).toEqual(['Cardiac arrest started']);
  });

  test('the confirmation of an early dose', async () => {
    const getNewTexts = await launchAndTrackEntries(startWithRecentDose());

    await press('Epinephrine given');
    await pressSamePoint('Log dose 2');

    expect(getNewTexts()).toEqual([]);
    expectText('Log an early dose?');
  });

  test('an outcome under "End code"', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());

    await press('End code');
    await pressSamePoint('Terminated');

    expect(getNewTexts()).toEqual([]);
  });

  test('an action under a sheet that has closed', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());

    await pressEach('Log event', 'Ultrasound');
    await pressSamePoint('ROSC');

    expect(getNewTexts()).toEqual(['Ultrasound done']);
  });
});

describe('a double tap opens one screen', () => {
  test('on a History row, so that no stale copy of its log is left to edit', async () => {
    await launchInto(startArrest().endSession('terminated'), { initialUrl: '/' });
    await openTab('History');

    await doubleTap('Cardiac arrest');
    await press('Back');

    expect(screen).toHavePathname('/history');
  });

  test.each([
    ['Live log', '/session'],
    ['Check sound and alerts', '/settings'],
  ])('on %s', async (name, pathname) => {
    await launchInto(startArrest(), { initialUrl: pathname });

    await doubleTap(name);
    await press(/^Back$/);

    expect(screen).toHavePathname(pathname);
  });
});

describe('a deliberate press is accepted', () => {
  test('at once on another button', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());

    await pressEach('Shockable', 'Shock delivered', 'Epinephrine given', 'Advanced airway placed');

    expect(getNewTexts()).toHaveLength(4);
  });

  test('after 1 s on the same button', async () => {
    const getNewTexts = await launchAndTrackEntries(startAnaphylaxis());

    await press('Fluid bolus given');
    await advanceTime(1);
    await press('Fluid bolus given');

    expect(getNewTexts()).toEqual(['Fluid bolus given', 'Fluid bolus given']);
  });

  test('after 1 s on the control that appeared at the same point', async () => {
    const getNewTexts = await launchAndTrackEntries(startArrest());

    await press('ROSC');
    await pressSamePoint('Pulse lost', 1000);

    expect(getNewTexts()).toEqual(['ROSC', 'Pulse lost']);
  });

  test('at once on the rate button', async () => {
    await launchInto(startArrest());

    await doubleTap('Increase rate');

    expect(getText('metronome-rate')).toBe('112');
  });
});
