import { projectSession } from '@/lib/session/record';

import type { SessionDriver } from '../support/session-driver';
import { checkEveryCode, checkEveryState } from './check-codes';
import type { Code } from './code-generator';
import { runCode } from './code-runner';

/** What the user sees or will be notified of. Coaching is left out: it follows what was heard. */
function describeState(driver: SessionDriver) {
  const { audioCues, notifications } = driver.services;
  const { prompt, record } = driver;
  const isCoaching = prompt.kind === 'coaching' || prompt.kind === 'resume_cpr';
  return {
    session: { ...projectSession({ ...record, metadata: null }), id: null },
    screen: driver.store.active && [
      !isCoaching && { ...prompt, hint: null },
      driver.buttons,
      driver.mainTimer,
      driver.tiles,
    ],
    metronome: audioCues.metronome,
    notifications: notifications.scheduled
      .slice(0, 10)
      .map(({ id, title }) => id + title)
      .join(),
  };
}

/** The value of `describe` after each command of `code`. */
function traceCode(code: Code, describe: (driver: SessionDriver) => unknown) {
  const trace = [];
  runCode(code, (driver, isMistakePending) => isMistakePending || trace.push(describe(driver)));
  return trace;
}

function replaceWithWaits(code: Code, type: 'mistake' | 'relaunch'): Code {
  const commands = code.commands.map((command) =>
    command.type === type ? { type: 'wait', durationMs: command.durationMs } : command,
  );
  return { ...code, commands };
}

test('6. after an undo, the state is as if the press had never happened', () => {
  checkEveryCode((code) => {
    const expected = traceCode(replaceWithWaits(code, 'mistake'), describeState);

    expect(traceCode(code, describeState)).toEqual(expected);
  });
});

test('7. the state after a relaunch equals the state without one', () => {
  const describeWithLog = (driver: SessionDriver) => [
    describeState(driver),
    driver.record.log.map(({ at, text, undone }) => [at, text, undone]).join(),
  ];
  checkEveryCode((code) => {
    const expected = traceCode(replaceWithWaits(code, 'relaunch'), describeWithLog);

    expect(traceCode(code, describeWithLog)).toEqual(expected);
  });
});

test('9. no step is a dead end', () => {
  checkEveryState((session, { phase }) => {
    const exitId = { arrest: 'rosc', after_rosc: 'pulse_lost' }[phase] ?? 'cardiac_arrest';

    expect(session.getButton(exitId).variant).not.toBe('disabled');
  });
});

test('9. "End code" always works', () => {
  const checkEnd = (driver: SessionDriver) => {
    if (driver.store.active) driver.endSession('transferred');

    expect(driver.relaunch().store.active).toBeNull();
  };

  checkEveryCode((code) => runCode(code, () => {}, checkEnd));
});
