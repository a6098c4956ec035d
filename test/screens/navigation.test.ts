import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import {
  copyLog,
  endCode,
  expectNoText,
  expectText,
  getButton,
  getText,
  press,
  TAB_ROLE,
} from '../support/interactions';
import { advanceTime, advanceTimers, launchApp, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

test('an unknown route leads to the Run tab', async () => {
  await launchApp({ initialUrl: '/no-such-screen' });
  expectText('Nothing here');

  await press('Go to Run');

  expect(getButton('Cardiac arrest')).toBeVisible();
});

test.each(['/session', '/session/log'])('%s with no session shows the Run tab', async (url) => {
  await launchApp({ initialUrl: url });

  expect(screen).toHavePathname('/');
});

test('a link to the log of the active session opens the live screen', async () => {
  const driver = startArrest();

  await launchInto(driver, { initialUrl: `/log/${driver.sessionId}` });

  expect(screen).toHavePathname('/session');
});

describe('the hardware back button', () => {
  let listeners: Parameters<typeof BackHandler.addEventListener>[1][];

  beforeEach(() => {
    listeners = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.unshift(listener);
      return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
    });
  });

  /** Calls the newest listener first and stops at the one that handles it, as Android does. */
  async function pressHardwareBack() {
    act(
      () =>
        void listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
    );
    await advanceTimers();
  }

  test.each(['Log event', 'Add note', 'Reversible causes', 'End code'])(
    'closes the "%s" sheet only',
    async (buttonName) => {
      await launchInto(startArrest());
      await press(buttonName);

      await pressHardwareBack();

      expect(getButton('Shockable')).toBeVisible();
    },
  );

  test('cancels a dose confirmation', async () => {
    await launchInto(startArrest().press('epinephrine_iv').wait(30));
    await press('Epinephrine given');

    await pressHardwareBack();

    expectNoText('Log an early dose?');
    expect(getText('epinephrine-count')).toBe('1');
  });

  test('returns to the tabs and leaves the session running', async () => {
    const { audioCues } = await launchApp();
    await press('Cardiac arrest');

    await pressHardwareBack();

    expect(getButton('Resume session')).toBeVisible();
    expect(audioCues.metronome).not.toBeNull();
  });

  test('leads from the log of a code that has just ended to the tabs', async () => {
    await launchApp();
    await press('Cardiac arrest');
    await endCode('Terminated');

    await pressHardwareBack();

    expect(screen).toHavePathname('/');
  });
});

describe('a render error', () => {
  async function failRender(launch: () => ReturnType<typeof launchApp>) {
    const services = await launch();
    Object.defineProperty(services.notifications, 'openExactAlarmSettings', {
      get() {
        throw new Error('Render failed');
      },
    });
    // React reports an error that a boundary has caught.
    jest.mocked(console.error).mockImplementation(() => undefined);
    await press('Check sound and alerts');
    jest.mocked(console.error).mockClear();
    expectText('Something went wrong');
    return services;
  }

  const launchWithSession = () =>
    launchInto(startArrest().deliverShocks('0:20'), { initialUrl: '/settings' });

  test('leaves the session resumable', async () => {
    await failRender(launchWithSession);

    await press('Resume session');

    expect(getText('shock-count')).toBe('1');
  });

  test('leaves the beat and the reminders running', async () => {
    const { audioCues } = await failRender(launchWithSession);

    await advanceTime(120);

    expect(audioCues.metronome).not.toBeNull();
    expect(audioCues.tones).toEqual(['rhythm_check']);
  });

  test('leaves the log to be copied', async () => {
    await failRender(launchWithSession);

    expect(await copyLog()).toContain('Shock 1 delivered');
  });

  test('with no session, returns to the tabs', async () => {
    await failRender(() => launchApp({ initialUrl: '/settings' }));

    await press('Try again');

    expect(getButton('Run', TAB_ROLE)).toBeVisible();
  });
});
