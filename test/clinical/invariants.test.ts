import * as fc from 'fast-check';

import { projectSession } from '@/lib/session/record';

import type { SessionDriver } from '../support/session-driver';
import { type Code, codeArbitrary } from './code-generator';
import { runCode } from './code-runner';
import { readLog } from './reference-model';

// For a longer search: INVARIANT_RUNS=2000 INVARIANT_SEED=7 npx jest invariants
const PARAMETERS = {
  numRuns: Number(process.env.INVARIANT_RUNS ?? 24),
  seed: Number(process.env.INVARIANT_SEED ?? 2025),
  // The default bias favors short codes, which reach few states.
  unbiased: true,
};

const checkEveryCode = (check: (code: Code) => void) =>
  fc.assert(fc.property(codeArbitrary, check), PARAMETERS);

/** Runs `check` after each command, while the session is active. */
function checkEveryState(check: (app: SessionDriver, log: ReturnType<typeof readLog>) => void) {
  checkEveryCode((code) =>
    runCode(code, (app) => {
      if (app.store.active) check(app, readLog(app.record.log, app.nowMs));
    }),
  );
}

function getCardText({ prompt: { headline, dialogue, hint }, state }: SessionDriver) {
  const lines = [
    headline,
    state.mode === 'guided' && dialogue,
    hint?.variant === 'due' && hint.lines,
  ];
  return lines.join(' ').toLowerCase();
}

function listDueButtons({ buttons }: SessionDriver) {
  return buttons
    .filter(({ urgency }) => urgency !== 'none')
    .map(({ name, caption, urgency }) => ({
      dose: `${name.split(' ')[0].toLowerCase()} ${caption.replace(/ (IV\/IO|IM)$/, '')}`,
      urgency,
    }));
}

/** Whether the card, the speech or a button asks for a dose that starts with `dose`. */
function isPrompted(app: SessionDriver, dose: string) {
  const buttonDoses = listDueButtons(app).map((button) => button.dose);
  return [getCardText(app), app.prompt.speech.toLowerCase(), ...buttonDoses].join().includes(dose);
}

/** Everything that the user sees, hears or will be notified of, without the generated ids. */
function describeState(app: SessionDriver) {
  const { audioCues, notifications } = app.services;
  return {
    session: { ...projectSession(app.record), id: null },
    screen: app.store.active && [
      { ...app.prompt, key: null },
      app.buttons,
      app.mainTimer,
      app.tiles,
    ],
    metronome: audioCues.metronome,
    notifications: notifications.scheduled,
  };
}

/** The value of `describe` after each command of `code`. */
function traceCode(code: Code, describe: (app: SessionDriver) => unknown) {
  const trace = [];
  runCode(code, (app, isMistakePending) => isMistakePending || trace.push(describe(app)));
  return trace;
}

function replaceWithWaits(code: Code, type: 'mistake' | 'relaunch'): Code {
  const commands = code.commands.map((command) =>
    command.type === type ? { type: 'wait', durationMs: command.durationMs } : command,
  );
  return { ...code, commands };
}

test('1. IV epinephrine is never prompted within 180 s of the last IV dose, or with a pulse', () => {
  checkEveryState((app, log) => {
    const lastDoseMs = log.listTimesMs(/^Epinephrine 1 mg IV/).at(-1) ?? -Infinity;
    const promptTimesMs = app.services.notifications.scheduled
      .filter(({ title }) => title.includes('Epinephrine 1 mg'))
      .map(({ dueAtMs }) => dueAtMs);
    if (isPrompted(app, 'epinephrine 1 mg')) promptTimesMs.push(app.nowMs);

    for (const timeMs of promptTimesMs) {
      expect(log.phase).toBe('arrest');
      expect(timeMs - lastDoseMs).toBeGreaterThanOrEqual(180_000);
    }
  });
});

test('2. an antiarrhythmic is prompted only when indicated, and never at a first dose twice', () => {
  const doses = ['amiodarone 300', 'amiodarone 150', 'lidocaine 1–1.5', 'lidocaine 0.5–0.75'];
  checkEveryState((app, log) => {
    for (const dose of doses.filter((candidate) => isPrompted(app, candidate))) {
      expect(log.dueDoses.map((due) => due.dose).join()).toContain(dose);
      if (dose === 'amiodarone 300') expect(log.listTimesMs(/^Amiodarone/)).toEqual([]);
    }
  });
});

test('3. a shock is prompted only while a "Shockable" press is unanswered', () => {
  checkEveryState((app, log) => {
    const isShockSpoken = /clear, shock|shock (now|as soon)|no shock logged/i.test(
      app.prompt.speech,
    );

    expect(app.getButton('shock_delivered') !== undefined).toBe(log.isShockUnanswered);
    if (isShockSpoken) expect(log.isShockUnanswered).toBe(true);
  });
});

test('4. IM epinephrine is never prompted during an arrest', () => {
  checkEveryState((app, log) => {
    if (log.phase !== 'arrest') return;
    const texts = [app.prompt, app.buttons, app.services.notifications.scheduled];

    expect(JSON.stringify(texts)).not.toMatch(/\bIM\b/);
  });
});

test('5. a due drug is always visible as due', () => {
  checkEveryState((app, log) => {
    const expected = log.dueDoses.map(({ dose, overdueAtMs }) => ({
      dose,
      urgency: app.nowMs < overdueAtMs ? 'due' : 'overdue',
    }));
    expect(listDueButtons(app)).toEqual(expected);

    for (const { dose, urgency } of expected) {
      const label = dose.startsWith('epinephrine') ? 'epinephrine' : 'antiarrhythmic';
      expect(app.tiles.find((tile) => tile.label.startsWith(label)).urgency).toBe(urgency);
      if (app.prompt.kind !== 'shock') expect(getCardText(app)).toContain(dose);
    }
  });
});

test('6. after an undo, the state is as if the press had never happened', () => {
  checkEveryCode((code) => {
    const expected = traceCode(replaceWithWaits(code, 'mistake'), describeState);

    expect(traceCode(code, describeState)).toEqual(expected);
  });
});

test('7. the state after a relaunch equals the state without one', () => {
  const describeWithLog = (app: SessionDriver) => [
    describeState(app),
    app.record.log.map(({ at, text, undone }) => [at, text, undone]).join(),
  ];
  checkEveryCode((code) => {
    const expected = traceCode(replaceWithWaits(code, 'relaunch'), describeWithLog);

    expect(traceCode(code, describeWithLog)).toEqual(expected);
  });
});

test('8. a reminder fires once, is not lost, and fires only in its own phase', () => {
  checkEveryCode((code) => {
    let reminderCount = 0;
    runCode(code, (app) => {
      const log = readLog(app.record.log, app.nowMs);
      const reminders = app.record.log.filter(({ kind }) => kind === 'reminder');

      expect(new Set(reminders.map(({ reminderKey }) => reminderKey)).size).toBe(reminders.length);
      for (const { text, dueAtMs } of log.dueReminders) {
        const logged = reminders.filter(({ reminderKey }) => reminderKey.endsWith(`:${dueAtMs}`));
        expect(logged.map((entry) => entry.text.toLowerCase()).join()).toContain(text);
      }
      for (const { text } of reminders.slice(reminderCount))
        expect(log.phase).toBe(text.includes(' IM ') ? 'reaction' : 'arrest');
      if (log.phase !== 'arrest' && log.phase !== 'reaction')
        expect(app.services.notifications.scheduled).toEqual([]);
      reminderCount = reminders.length;
    });
  });
});

test('9. no step is a dead end, and "End code" always works', () => {
  const getExitId = (app: SessionDriver) => {
    const { phase } = readLog(app.record.log, app.nowMs);
    return { arrest: 'rosc', after_rosc: 'pulse_lost' }[phase] ?? 'cardiac_arrest';
  };
  const checkExit = (app: SessionDriver) => {
    if (app.store.active) expect(app.getButton(getExitId(app)).variant).not.toBe('disabled');
  };
  const checkEnd = (app: SessionDriver) => {
    if (app.store.active) app.endSession('transferred');
    expect(projectSession(app.relaunch().record).state).toBe('ended');
    expect(app.store.active).toBeNull();
  };

  checkEveryCode((code) => runCode(code, checkExit, checkEnd));
});

describe('the generated codes', () => {
  const logTexts: string[] = [];

  beforeAll(() => {
    for (const code of fc.sample(codeArbitrary, PARAMETERS)) {
      runCode(
        code,
        () => {},
        (app) => logTexts.push(app.copiedText),
      );
    }
  });

  test.each([
    ['five shocks', /Shock 5 delivered/],
    ['a crossover to non-shockable', /Shockable[^]*Non-shockable/],
    ['a crossover to shockable', /Non-shockable[^]*Shockable/],
    ['two re-arrests', /Pulse lost[^]*ROSC[^]*Pulse lost/],
    ['a reopened session', /Code ended[^]*Pulse lost/],
    ['a second antiarrhythmic dose', /(Amiodarone|Lidocaine).* given \(dose 2\)/],
    ['overdue epinephrine', /IV\/IO overdue/],
    ['anaphylaxis that arrests', /switched from anaphylaxis/],
    ['an infusion', /infusion started/],
    ['symptoms that return', /Symptoms returned/],
    ['a late entry', /\[entered [\d:]+\]$/m],
    ['a retimed entry', /\[retimed\]/],
    ['50 minutes', /\(\+5\d:/],
  ])('reach %s', (_name, pattern) => {
    expect(logTexts.filter((text) => pattern.test(text))).not.toEqual([]);
  });
});
