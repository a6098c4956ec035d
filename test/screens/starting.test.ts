import { screen } from 'expo-router/testing-library';

import { BUNDLED_PROTOCOL_FILES } from '@/protocols';

import { createFakeServices } from '../support/fake-services';
import {
  copyLog,
  endCode,
  expectNoText,
  expectText,
  getButton,
  getText,
  openTab,
  press,
  pressEach,
  queryButton,
} from '../support/interactions';
import {
  advanceTime,
  captureWarnings,
  getServices,
  launchApp,
  launchInto,
  relaunchApp,
} from '../support/launch-app';
import { startAnaphylaxis, startArrest } from '../support/session-driver';
import { getSessionKeys, getStoredLogs, getStoredTexts } from '../support/stored-records';

describe('disclaimer', () => {
  test('leads into the session that was asked for', async () => {
    const { storage } = await launchApp({ services: createFakeServices() });

    await pressEach('Anaphylaxis', 'I understand');

    expect(getStoredTexts(storage)).toEqual(['Anaphylaxis started']);
  });

  test('keeps a practice a practice', async () => {
    await launchApp({ services: createFakeServices() });

    await pressEach('Practice a code', 'Free practice: cardiac arrest', 'I understand');

    expect(getButton('Skip ahead')).toBeVisible();
  });

  test('is shown again if it was left unacknowledged', async () => {
    const { storage } = await launchApp({ services: createFakeServices() });

    await pressEach('Cardiac arrest', 'Back', 'Cardiac arrest');

    expect(getButton('I understand')).toBeVisible();
    expect(getSessionKeys(storage)).toEqual([]);
  });

  test('is acknowledged once, across launches', async () => {
    await launchApp({ services: createFakeServices() });
    await pressEach('Cardiac arrest', 'I understand');
    await endCode('Terminated');

    await relaunchApp();
    await press('Cardiac arrest');

    expect(getText('prompt-headline')).toBe('Start CPR');
  });
});

describe('a start while a session is open', () => {
  test('can resume the open session', async () => {
    const { storage } = await launchInto(startArrest().deliverShocks('0:20'), { initialUrl: '/' });

    await press('Anaphylaxis');
    expectText('A session is open');
    await press('Resume session');

    expect(getText('shock-count')).toBe('1');
    expect(getStoredLogs(storage)).toHaveLength(1);
  });

  test('can end it with an outcome and start the new one', async () => {
    const { storage } = await launchInto(startArrest(), { initialUrl: '/' });

    await pressEach('Anaphylaxis', 'End it and start new', 'Transferred');

    expect(getButton('Epinephrine IM given')).toBeVisible();
    expect(getStoredTexts(storage)).toEqual([
      'Anaphylaxis started',
      'Cardiac arrest started',
      'Code ended: Transferred',
    ]);
  });

  test('changes nothing if the outcome is cancelled', async () => {
    const { storage } = await launchInto(startArrest(), { initialUrl: '/' });

    await pressEach('Anaphylaxis', 'End it and start new', 'Cancel');

    expect(getStoredTexts(storage)).toEqual(['Cardiac arrest started']);
  });

  test('refuses to end a real code for a practice', async () => {
    await launchInto(startArrest(), { initialUrl: '/' });

    await press('Practice a code');

    expectText(/a practice can’t replace it/);
    expect(queryButton('End it and start new')).toBeNull();
  });

  test('ends a practice without asking for its outcome', async () => {
    await launchInto(startArrest({ isPractice: true }), { initialUrl: '/' });

    await pressEach('Cardiac arrest', 'End it and start new');

    expect(getText('prompt-headline')).toBe('Start CPR');
    expect(queryButton('Skip ahead')).toBeNull();
  });
});

describe('Run tab', () => {
  test('offers no resume without a session', async () => {
    await launchApp();

    expect(queryButton('Resume session')).toBeNull();
  });

  test('shows the running timer after the session is minimized', async () => {
    const { audioCues } = await launchInto(startArrest().deliverShocks('0:20'));

    await press('Back to tabs');
    await advanceTime(45);

    expect(getButton('Resume session')).toHaveTextContent(/1:15/);
    expect(audioCues.metronome).not.toBeNull();
  });

  test('requests the beat before the session screen renders', async () => {
    const { audioCues } = await launchApp();
    const wasScreenRendered: boolean[] = [];
    jest
      .spyOn(audioCues, 'startMetronome')
      .mockImplementation(() =>
        wasScreenRendered.push(screen.queryByTestId('active-session') !== null),
      );

    await press('Cardiac arrest');

    expect(wasScreenRendered).toEqual([false]);
  });

  test('sets the mode of the next session', async () => {
    await launchApp();

    await press('Experienced', 'radio');
    await press('Cardiac arrest');

    expect(getButton('Compressions', 'checkbox')).toBeVisible();
  });
});

describe('an invalid protocol', () => {
  const createFiles = (protocolId: string) => ({ ...BUNDLED_PROTOCOL_FILES, [protocolId]: {} });

  test.each([
    ['acls', 'Cardiac arrest', 'Anaphylaxis'],
    ['anaphylaxis', 'Anaphylaxis', 'Cardiac arrest'],
  ])('%s blocks %s and leaves %s available', async (protocolId, blocked, available) => {
    await captureWarnings(() => launchApp({ protocolFiles: createFiles(protocolId) }));

    expect(getButton(`${blocked}. Protocol unavailable`)).toBeDisabled();
    await press(available);
    expect(screen).toHavePathname('/session');
    expectNoText('Protocol unavailable');
  });

  test.each([
    ['acls', () => startArrest().press('epinephrine_iv')],
    ['anaphylaxis', () => startAnaphylaxis().press('epinephrine_im')],
  ])('%s leaves its open session to be ended, copied and listed', async (protocolId, start) => {
    await captureWarnings(() => launchInto(start(), { protocolFiles: createFiles(protocolId) }));
    expect(getText('prompt-card')).toContain('Protocol unavailable');

    await endCode('Transferred');

    expect(await copyLog()).toMatch(/Epinephrine .* given \(dose 1\)/);
    await press('Back');
    await openTab('History');
    expect(getButton(/Today, 13:58.*Transferred/)).toBeVisible();
  });

  test('acls still lets an anaphylaxis session record the arrest', async () => {
    await captureWarnings(() => launchApp({ protocolFiles: createFiles('acls') }));

    await pressEach('Anaphylaxis', 'Cardiac arrest', 'Log event', 'Shock');

    expect(getText('prompt-card')).toContain('Protocol unavailable');
    expect(getStoredTexts(getServices().storage).at(-1)).toBe('Shock 1 delivered');
  });

  test('has the reason logged', async () => {
    const warnings = await captureWarnings(() => launchApp({ protocolFiles: createFiles('acls') }));

    expect(warnings).toEqual([expect.stringMatching(/acls\.json.*guidelineVersion: /)]);
  });

  test('an invalid event catalog is reported at launch', async () => {
    await captureWarnings(() => launchApp({ protocolFiles: createFiles('events') }));

    expectText(/Some choices under “Log event” failed their check/);
  });

  test('an invalid event catalog leaves the drugs under "Log event"', async () => {
    await captureWarnings(() => launchApp({ protocolFiles: createFiles('events') }));

    await pressEach('Cardiac arrest', 'Log event', 'Amiodarone, 300');

    expect(getText('mini-log')).toContain('Amiodarone 300 mg');
  });
});
