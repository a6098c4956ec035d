import { act } from 'expo-router/testing-library';

import type { NotificationPermission } from '@/services/types';

import { createFakeServices } from '../support/fake-services';
import {
  expectNoText,
  expectText,
  getButton,
  getText,
  press,
  pressEach,
  queryButton,
} from '../support/interactions';
import {
  advanceTime,
  advanceTimers,
  cloneServices,
  createServices,
  launchApp,
  launchInto,
} from '../support/launch-app';
import { startArrest } from '../support/session-driver';

const launchCheck = () => launchApp({ initialUrl: '/sound-check' });

function launchWithPermission(permission: NotificationPermission, initialUrl?: string) {
  const services = createServices();
  services.notifications.permission = permission;
  return launchApp({ services, initialUrl });
}

function launchWithoutExactAlarms(initialUrl?: string) {
  const services = createServices();
  services.notifications.areExactAlarmsAllowed = false;
  return launchApp({ services, initialUrl });
}

describe('"Check sound and alerts"', () => {
  test('plays the beat, a tone and a spoken dose in turn', async () => {
    const { audioCues } = await launchApp({ initialUrl: '/settings' });

    await pressEach('Check sound and alerts', 'Play the check');
    expect(audioCues.metronome).toMatchObject({ sound: 'click', bpm: 110 });
    await advanceTimers(3000);
    expect(audioCues).toMatchObject({ metronome: null, tones: ['drug_due'] });
    await advanceTimers(1500);
    expect(audioCues.currentUtterance).toMatch(/^This is a sound check.*one milligram/);
    await advanceTimers(4500);
    expect(getButton('Play the check')).toBeEnabled();
  });

  test.each(['Stop', 'Back'])('is silenced by "%s"', async (buttonName) => {
    const { audioCues } = await launchCheck();

    await pressEach('Play the check', buttonName);
    await advanceTimers(10_000);

    expect(audioCues).toMatchObject({ metronome: null, tones: [], utterances: [] });
  });

  test('cannot speak a sample dose during a session', async () => {
    await launchInto(startArrest(), { initialUrl: '/sound-check' });

    expect(getButton('Play the check')).toBeDisabled();
  });

  test.each([
    [0.8, /^80%$/],
    [0.2, /^20%, which is quiet/],
    [0, /^Muted/],
    [null, /^Can’t be read/],
  ])('follows the volume to %s', async (level, expected) => {
    const { volume } = await launchCheck();

    volume.level = level;
    await advanceTimers(1000);

    expectText(expected);
  });

  test('asks for notification permission on "Allow"', async () => {
    await launchWithPermission('undetermined', '/sound-check');

    await press('Allow');

    expectText(/^On\. Reminders arrive/);
  });

  test('opens the system settings for a denied permission, and reads it on return', async () => {
    const { notifications, appLifecycle } = await launchWithPermission('denied', '/sound-check');

    await press('Turn on');
    expect(notifications.openedPages).toEqual(['app']);

    notifications.permission = 'granted';
    act(() => appLifecycle.setActive(true));
    await advanceTimers();
    expectText(/^On\. Reminders arrive/);
  });

  test('links to the exact alarm permission while it is denied', async () => {
    const { notifications } = await launchWithoutExactAlarms('/sound-check');

    await press('Open');

    expect(notifications.openedPages).toEqual(['exact-alarm']);
  });

  test('reports earbuds', async () => {
    const { volume } = await launchCheck();

    volume.hasEarbuds = true;
    await advanceTimers(1000);

    expectText('Earbuds or Bluetooth');
  });

  test('does not ask for "Allow" during a session, where that button is absent', async () => {
    const driver = startArrest();
    const services = cloneServices(driver.services);
    services.notifications.permission = 'undetermined';

    await launchInto(driver, { services, initialUrl: '/sound-check' });

    expectText(/once the session has ended/);
  });
});

describe('a stage of the sound check', () => {
  test.each(['reminderSoundOn', 'speechOn'])('is marked "Off" while %s is false', async (key) => {
    await launchApp({ services: createServices({ [key]: false }), initialUrl: '/sound-check' });

    expectText(/^Turned off in Settings/);
  });

  test('is skipped while its setting is off', async () => {
    const services = createServices({ reminderSoundOn: false, speechOn: false });
    await launchApp({ services, initialUrl: '/sound-check' });

    await press('Play the check');
    await advanceTimers(3000);
    await advanceTimers(1500);

    expect(services.audioCues).toMatchObject({ tones: [], utterances: [] });
  });

  test('says that Experienced mode does not speak', async () => {
    const services = createServices({ defaultMode: 'experienced' });

    await launchApp({ services, initialUrl: '/sound-check' });

    expectText(/^Only Guided mode speaks/);
  });

  test('says "Playing" only after the player reports it', async () => {
    const { audioCues } = await launchCheck();
    await press('Play the check');
    expectNoText('Playing');

    act(() => audioCues.emitStatus({ beatPosition: 1 }));

    expectText('Playing');
  });

  test('says "Did not play" when playback stalls', async () => {
    const { audioCues } = await launchCheck();
    await press('Play the check');

    act(() => audioCues.emitStatus({ isStalled: true }));

    expectText('Did not play');
  });

  test('says "Did not play" after it ends with no report', async () => {
    const { audioCues } = await launchCheck();
    await press('Play the check');
    act(() => audioCues.emitStatus({ beatPosition: 1 }));
    await advanceTimers(3000);
    act(() => audioCues.emitCue({ cue: 'tone', outcome: 'started' }));
    await advanceTimers(1500);

    await advanceTimers(4500);

    expectText(/text-to-speech voice/);
  });
});

describe('the Run tab, while exact alarms are denied', () => {
  test('links to the permission', async () => {
    const { notifications } = await launchWithoutExactAlarms();

    await press('Turn on');

    expect(notifications.openedPages).toEqual(['exact-alarm']);
  });

  test('removes its notice on the return from a grant', async () => {
    const { notifications, appLifecycle } = await launchWithoutExactAlarms();
    expectText(/^On-time alerts are off/);

    notifications.areExactAlarmsAllowed = true;
    act(() => appLifecycle.setActive(true));
    await advanceTimers();

    expectNoText(/^On-time alerts are off/);
  });
});

describe('notification permission', () => {
  test('is never asked on the way into a session', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'undetermined';
    await launchApp({ services });

    await pressEach('Cardiac arrest', 'I understand', 'Shockable');

    expect(services.notifications.requestCount).toBe(0);
  });

  test('is offered on the Run tab until it is answered', async () => {
    const { notifications } = await launchWithPermission('undetermined');
    notifications.requestResult = 'denied';

    await press('Allow');

    expect(notifications.requestCount).toBe(1);
    expect(queryButton('Allow')).toBeNull();
  });

  test('is not offered while a session is open', async () => {
    await launchWithPermission('undetermined');

    await pressEach('Cardiac arrest', 'Back to tabs');

    expect(queryButton('Allow')).toBeNull();
  });

  test('when denied, is named in Settings', async () => {
    await launchWithPermission('denied', '/settings');

    expectText('Notifications are off');
  });

  test('when denied, does not affect the reminders inside the app', async () => {
    const { audioCues } = await launchWithPermission('denied');
    await press('Cardiac arrest');

    await advanceTime(60);

    expect(getText('prompt-headline')).toBe('Check rhythm');
    expect(audioCues.tones).toEqual(['rhythm_check']);
  });
});
