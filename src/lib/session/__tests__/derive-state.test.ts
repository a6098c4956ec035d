import { deriveSessionState } from '@/lib/session/derive-state';

import { startArrest } from '../../../../test/support/session-driver';

it('keeps the last status of a reversible cause', () => {
  const driver = startArrest();
  const [cause] = driver.app.content.protocols.acls.causes;
  driver.store.markCause(cause, 'considered');
  driver.store.markCause(cause, 'treated');

  expect(driver.state.causeStatuses).toEqual({ hypovolemia: 'treated' });
});

it('reads a start entry that holds only its step as a real, guided session', () => {
  const [startEntry] = startArrest().record.log;

  expect(deriveSessionState([{ ...startEntry, effects: { stepId: 'start_cpr' } }])).toMatchObject({
    isPractice: false,
    mode: 'guided',
  });
});

it('rejects an empty log', () => {
  expect(() => deriveSessionState([])).toThrow('log must hold the start entry');
});

it.each([
  [{ undone: true }, 'entries must hold the start entry'],
  [{ effects: undefined }, 'The first log entry has no effects.stepId'],
])('rejects a start entry with %j', (changes, message) => {
  const [startEntry] = startArrest().record.log;

  expect(() => deriveSessionState([{ ...startEntry, ...changes }])).toThrow(message);
});
