import { screen, testRouter, within } from 'expo-router/testing-library';

import { startCase } from '../support/case-driver';
import { createFakeServices } from '../support/fake-services';
import {
  doubleTap,
  expectText,
  getButton,
  getText,
  press,
  pressEach,
  queryButton,
} from '../support/interactions';
import { advanceTime, getApp, launchApp, launchInto, relaunchApp } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

const getActiveRecord = () => getApp().sessionStore.getState().active!;

describe('the practice list', () => {
  test('has six cases, and says how they were labelled', async () => {
    await launchApp();

    await press('Practice a code');

    expect(screen.getAllByTestId('practice-case')).toHaveLength(6);
    expectText(/model-labelled, and no clinician has reviewed them/);
  });

  test('keeps the chosen case through the disclaimer', async () => {
    await launchApp({ services: createFakeServices() });

    await pressEach('Practice a code', 'Found on the morning round', 'I understand');

    expect(screen.getByLabelText(/^Rhythm strip: an almost flat line/)).toBeVisible();
  });

  test('offers a free practice of anaphylaxis, with no patient', async () => {
    await launchApp();

    await pressEach('Practice a code', 'Free practice: anaphylaxis');

    expect(getActiveRecord().state).toMatchObject({ protocolId: 'anaphylaxis', isPractice: true });
    expect(screen.queryByTestId('case-message')).toBeNull();
  });

  test('never ends a real code', async () => {
    await launchInto(startArrest(), { initialUrl: '/practice' });

    await press('Collapse in the waiting room');

    expectText(/a practice can’t replace it/);
    expect(queryButton('End it and start new')).toBeNull();
  });

  test('is not returned to from an ended practice', async () => {
    await launchApp();

    await pressEach(
      'Practice a code',
      'Free practice: cardiac arrest',
      'End code',
      'Terminated',
      'Back',
    );

    expect(screen).toHavePathname('/');
    expect(testRouter.canGoBack()).toBe(false);
  });
});

describe('a case', () => {
  test('gives feedback on a wrong rhythm at once', async () => {
    await launchInto(startCase('asystole'));

    await press('Shockable');

    expect(getText('case-message')).toBe(
      'That was asystole: a flat line. No shock: press Non-shockable.',
    );
  });

  test('shows its strip after a relaunch during a check', async () => {
    await launchInto(startCase('vf').deliverShocks('0:10'));
    expect(screen.queryByTestId('rhythm-strip')).toBeNull();

    await relaunchApp(125, '/session');

    expect(screen.getByLabelText(/^Rhythm strip: large, chaotic waves/)).toBeVisible();
  });

  test('ends on the debrief, with each critical action marked', async () => {
    await launchInto(startCase('vf').deliverShocks('0:10', '2:15').waitUntil('4:20'));

    await press('ROSC');
    await advanceTime(2);
    await press('Debrief');

    expect(screen).toHavePathname(`/debrief/${getApp().sessionStore.getState().lastEndedId}`);
    const [firstShock, , , access] = screen.getAllByTestId('critical-action');
    expect(within(firstShock).getByText('Done')).toBeVisible();
    expect(within(access).getByText('Missed')).toBeVisible();
  });

  test('gives an action the time that the measures give it', async () => {
    const code = startCase('vf').advanceTime(600).wait(10).press('shockable', 'shock_delivered');
    code.advanceTime(122_600).press('shockable').endSession('terminated');

    await launchInto(code, { initialUrl: `/debrief/${code.record.id}` });

    expectText('Slowest 0:03 · target 0:30');
    expect(screen.getByLabelText(/^Longest wait for a rhythm: 0:03/)).toBeVisible();
  });

  test('that is ended early goes to the debrief too', async () => {
    await launchInto(startCase('asystole').deliverShocks('0:10'));

    await pressEach('End code', 'Terminated');

    expectText('You shocked asystole, which a shock cannot fix.');
  });

  test('is marked as a practice on the Run tab', async () => {
    await launchInto(startCase('vf'), { initialUrl: '/' });

    expect(getButton('Resume session')).toHaveTextContent(/Practice/);
  });
});

describe('a real code during a practice', () => {
  test('starts in two taps from the live screen, with no outcome asked', async () => {
    await launchInto(startCase('vf').wait(5));

    await pressEach('End code', 'Start a real code, Cardiac arrest');

    expect(getActiveRecord().state.isPractice).toBe(false);
    expect(getText('prompt-headline')).toBe('Start CPR');
    expect(screen.queryByTestId('rhythm-strip')).toBeNull();
  });

  test('is not ended by the second tap of a double tap', async () => {
    await launchInto(startCase('vf').wait(5));
    await press('End code');

    await doubleTap('Start a real code, Anaphylaxis');

    expect(getActiveRecord().state).toMatchObject({ protocolId: 'anaphylaxis', isPractice: false });
  });

  test('ends on its log, and not on a debrief', async () => {
    await launchInto(startCase('vf').wait(5));
    await pressEach('End code', 'Start a real code, Cardiac arrest');
    const { id } = getActiveRecord();

    await pressEach('End code', 'Terminated');

    expect(screen).toHavePathname(`/log/${id}`);
  });
});
