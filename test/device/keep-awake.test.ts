import { type SessionDriver, startArrest } from '../support/session-driver';

const getRequests = (code: SessionDriver) => code.services.keepAwake.requests;

test('the screen is held from the start to the end, through ROSC', () => {
  const code = startArrest().deliverShocks('0:20').press('rosc');
  expect(getRequests(code)).toEqual([true]);

  code.endSession('rosc');

  expect(getRequests(code)).toEqual([true, false]);
});

test('the setting releases the screen during a session', () => {
  const code = startArrest();

  code.app.settingsStore.getState().updateSettings({ keepAwake: false });

  expect(getRequests(code)).toEqual([true, false]);
});

test('the request is repeated on a return to the foreground', () => {
  const code = startArrest();

  code.services.appLifecycle.setActive(false);
  code.services.appLifecycle.setActive(true);

  expect(getRequests(code)).toEqual([true, true]);
});

test('nothing is requested without a session', () => {
  const code = startArrest().endSession('terminated').relaunch();

  code.services.appLifecycle.setActive(true);

  expect(getRequests(code)).toEqual([]);
});
