import { deriveSessionState, getReminderKind } from '@/lib/session/derive-state';
import { createClockChangeInput } from '@/lib/session/entry-inputs';
import { appendEntries } from '@/lib/session/record';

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

describe('a change of the device’s clock', () => {
  function getStateAfterChange() {
    const driver = startArrest();
    const inputs = [createClockChangeInput(60_000)];
    return appendEntries(driver.record, inputs, driver.getTimeMs('0:30'), () => 'change').state;
  }

  it('is cancelled by the offset', () => {
    expect(getStateAfterChange().clockOffsetMs).toBe(-60_000);
  });

  it('is no activity', () => {
    const { lastActivityAtMs, startedAtMs } = getStateAfterChange();

    expect(lastActivityAtMs).toBe(startedAtMs);
  });
});

it('gives a reminder without a key no kind', () => {
  expect(getReminderKind({ kind: 'reminder' })).toBe('');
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
