import type { StorageArea } from '@/services/types';
import { type App, createApp } from '@/stores/create-app';

import { createFakeServices } from '../support/fake-services';
import { type SessionDriver, startArrest } from '../support/session-driver';
import { getSessionKeys } from '../support/stored-records';

type Fault = 'readOnlyAreas' | 'unavailableAreas';

/** Launches on a copy of what `driver` has stored. Every area works, apart from `failingArea`. */
function relaunch({ services }: SessionDriver, failingArea?: [Fault, StorageArea]) {
  const storage = services.storage.clone();
  if (failingArea) storage[failingArea[0]].add(failingArea[1]);
  return {
    storage,
    app: createApp(createFakeServices({ storage, wallMs: services.clock.wallMs })),
  };
}

function listItems({ historyStore }: App) {
  historyStore.getState().loadItems();
  return historyStore.getState().items;
}

describe.each<Fault>(['readOnlyAreas', 'unavailableAreas'])('with "active" in %s', (fault) => {
  /** The active area keeps an open copy with one shock. The ended session has two. */
  function endDuringFault() {
    const driver = startArrest().deliverShocks('0:20');
    driver.services.storage[fault].add('active');
    return driver.deliverShocks('2:20').press('rosc').wait(5).endSession('rosc');
  }

  test('an ended code is listed as saved', () => {
    expect(listItems(endDuringFault().app)).toMatchObject([{ status: 'saved' }]);
  });

  test('an ended code opens whole after a relaunch with the same fault', () => {
    const driver = endDuringFault();

    const { app } = relaunch(driver, [fault, 'active']);

    expect(app.historyStore.getState().openSession(driver.sessionId)).toMatchObject({
      record: { log: driver.record.log },
    });
  });

  test('the stale open copy is not resumed', () => {
    expect(relaunch(endDuringFault()).app.sessionStore.getState().active).toBeNull();
  });

  test('the stale copy and its marker are removed by the first launch without the fault', () => {
    const { areas } = relaunch(endDuringFault()).storage;

    expect([...areas.active.keys(), ...areas.settings.keys()]).toEqual(['settings']);
  });

  test('a deleted code leaves no key after a relaunch', () => {
    const driver = endDuringFault();

    driver.app.historyStore.getState().deleteSession(driver.sessionId);

    expect(getSessionKeys(relaunch(driver).storage)).toEqual([]);
  });

  test('a code that is reopened after the fault resumes after a relaunch', () => {
    const driver = endDuringFault();
    driver.services.storage[fault].clear();

    driver.wait(30).reopenSession({ isPulseLost: true });

    expect(relaunch(driver).app.sessionStore.getState().active?.log).toEqual(driver.record.log);
  });
});

test('an ended code is listed as unsaved if its stale copy cannot be marked', () => {
  const driver = startArrest();
  driver.services.storage.readOnlyAreas.add('active').add('settings');

  driver.endSession('terminated');

  expect(listItems(driver.app)).toMatchObject([{ status: 'unsaved' }]);
});

test('a code that ends while the history area fails is listed after a relaunch', () => {
  const driver = startArrest();
  driver.services.storage.readOnlyAreas.add('history');

  driver.endSession('terminated');

  expect(listItems(relaunch(driver).app)).toMatchObject([{ session: { outcome: 'terminated' } }]);
});

test('an open code resumes while the settings area cannot be opened', () => {
  const driver = startArrest().deliverShocks('0:20');

  const { app } = relaunch(driver, ['unavailableAreas', 'settings']);

  expect(app.sessionStore.getState().active?.log).toEqual(driver.record.log);
});

describe('intermittent write failures', () => {
  function countToasts(intervalSec: number) {
    const driver = startArrest();
    let toastCount = 0;
    driver.app.toastStore.subscribe(() => (toastCount += 1));
    for (const actionId of ['shockable', 'nonshockable', 'epinephrine_iv']) {
      driver.services.storage.failingWriteCount = 1;
      driver.press(actionId).wait(intervalSec);
    }
    return toastCount;
  }

  test('show one toast if they are 2 minutes apart', () => {
    expect(countToasts(120)).toBe(1);
  });

  test('show a toast each if they are 6 minutes apart', () => {
    expect(countToasts(360)).toBe(3);
  });
});
