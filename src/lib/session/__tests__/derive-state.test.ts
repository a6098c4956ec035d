import { deriveSessionState } from '@/lib/session/derive-state';

import { startArrest } from '../../../../test/support/session-driver';

it('keeps the last status of a reversible cause', () => {
  const driver = startArrest();
  for (const status of ['considered', 'treated'])
    driver.runCommand({ type: 'mark_cause', causeId: 'hypovolemia', status });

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
  expect(() => deriveSessionState([])).toThrow('log must begin with a start entry');
});

it.each([{ undone: true }, { effects: undefined }])('rejects a start entry with %j', (changes) => {
  const [startEntry] = startArrest().record.log;

  expect(() => deriveSessionState([{ ...startEntry, ...changes }])).toThrow(
    'log must begin with a start entry',
  );
});
