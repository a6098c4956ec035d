import { createApp } from '@/stores/create-app';

import { createFakeServices } from '../support/fake-services';
import { startArrest } from '../support/session-driver';

/** Lists one ended session, after `damageLog` has changed the history area. */
function listSession(damageLog: (history: Map<string, string>, key: string) => void) {
  const driver = startArrest().deliverShocks('0:20').endSession('terminated');
  const storage = driver.services.storage.clone();
  damageLog(storage.areas.history, `log:${driver.sessionId}`);
  const { historyStore } = createApp(createFakeServices({ storage }));
  historyStore.getState().loadItems();
  return historyStore;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('the listing reads no log', () => {
  let getValue: jest.SpyInstance | undefined;

  listSession((history) => (getValue = jest.spyOn(history, 'get')));

  expect(getValue!.mock.calls).toEqual([[expect.stringMatching(/^session:/)]]);
});

test('validateNextLog marks a session whose log key is missing as damaged', () => {
  const historyStore = listSession((history, key) => history.delete(key));

  historyStore.getState().validateNextLog();

  expect(historyStore.getState().items).toMatchObject([{ status: 'damaged' }]);
});

test('validateNextLog validates each log once', () => {
  const { validateNextLog } = listSession(() => undefined).getState();

  expect([validateNextLog(), validateNextLog()]).toEqual([true, false]);
});

test('the warning for invalid JSON does not quote the stored text', () => {
  const historyStore = listSession((history, key) => history.set(key, 'Family present'));

  historyStore.getState().validateNextLog();

  expect(console.warn).toHaveBeenCalledWith(expect.any(String), 'Invalid JSON: length=14');
});
