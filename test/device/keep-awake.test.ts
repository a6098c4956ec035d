import { type SessionDriver, startArrest } from '../support/session-driver';

const getRequests = (driver: SessionDriver) => driver.services.keepAwake.requests;

test('keep-awake is enabled from the start to the end, through ROSC', () => {
  const driver = startArrest().deliverShocks('0:20').press('rosc');
  expect(getRequests(driver)).toEqual([true]);

  driver.endSession('rosc');

  expect(getRequests(driver)).toEqual([true, false]);
});

test('the setting disables keep-awake during a session', () => {
  const driver = startArrest();

  driver.app.settingsStore.getState().updateSettings({ keepAwake: false });

  expect(getRequests(driver)).toEqual([true, false]);
});

test('the request is repeated on a return to the foreground', () => {
  const driver = startArrest();

  driver.services.appLifecycle.setActive(false);
  driver.services.appLifecycle.setActive(true);

  expect(getRequests(driver)).toEqual([true, true]);
});

test('nothing is requested without a session', () => {
  const driver = startArrest().endSession('terminated').relaunch();

  driver.services.appLifecycle.setActive(true);

  expect(getRequests(driver)).toEqual([]);
});
