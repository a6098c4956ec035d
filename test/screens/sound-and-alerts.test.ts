import { act } from 'expo-router/testing-library';

import type { NotificationPermission } from '@/services/types';

import { createFakeServices } from '../support/fake-services';
import {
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

  test('links to the exact alarm permission', async () => {
    const { notifications } = await launchCheck();

    await press('Open');

    expect(notifications.openedPages).toEqual(['exact-alarm']);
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

  test('when denied, leaves the reminders inside the app', async () => {
    const { audioCues } = await launchWithPermission('denied');
    await press('Cardiac arrest');

    await advanceTime(60);

    expect(getText('prompt-headline')).toBe('Check rhythm');
    expect(audioCues.tones).toEqual(['rhythm_check']);
  });
});
