import { type ActiveState, checkEveryState } from './check-codes';

function getCardText({ prompt: { headline, hint } }: ActiveState) {
  return [headline, hint?.variant === 'due' && hint.lines].join(' ').toLowerCase();
}

function getLinesText({ promptLines }: ActiveState) {
  return promptLines
    .map(({ text }) => text)
    .join(' ')
    .toLowerCase();
}

function listDueButtons({ buttons }: ActiveState) {
  return buttons
    .filter(({ urgency }) => urgency !== 'none')
    .map(({ label, caption, urgency }) => ({
      dose: `${label.split(' ')[0].toLowerCase()} ${caption.replace(/ (IV\/IO|IM)$/, '').toLowerCase()}`,
      urgency,
    }));
}

/** Whether the card, the speech or a button asks for a dose that starts with `dose`. */
function isPrompted(session: ActiveState, dose: string) {
  const buttonDoses = listDueButtons(session).map((button) => button.dose);
  const text = [getCardText(session), getLinesText(session), ...buttonDoses].join();
  return text.replaceAll(`no ${dose}`, '').includes(dose);
}

describe('1. IV epinephrine is never ordered', () => {
  function listOrderTimesMs(session: ActiveState) {
    const timesMs = session.notifications
      .filter(({ title }) => /epinephrine 1 m(g|cg)/i.test(title))
      .map(({ dueAtMs }) => dueAtMs);
    const doses = ['epinephrine 1 mg', 'epinephrine 1 mcg', 'epinephrine reduced'];
    return doses.some((dose) => isPrompted(session, dose)) ? [session.nowMs, ...timesMs] : timesMs;
  }

  test('within 180 s of the last IV dose', () => {
    checkEveryState((session, log) => {
      const lastDoseMs = log.listTimesMs(/^Epinephrine (1 mg|reduced dose) IV/).at(-1) ?? -Infinity;

      expect(Math.min(...listOrderTimesMs(session)) - lastDoseMs).toBeGreaterThanOrEqual(180_000);
    });
  });

  test('with a pulse', () => {
    checkEveryState((session, log) => {
      if (log.phase !== 'arrest') expect(listOrderTimesMs(session)).toEqual([]);
    });
  });
});

describe('2. an antiarrhythmic', () => {
  test('is prompted only when it is indicated', () => {
    const doses = ['amiodarone 300', 'amiodarone 150', 'lidocaine 1–1.5', 'lidocaine 0.5–0.75'];
    checkEveryState((session, log) => {
      for (const dose of doses.filter((candidate) => isPrompted(session, candidate)))
        expect(log.dueDoses.map((due) => due.dose).join()).toContain(dose);
    });
  });

  test('is never amiodarone 300 mg while the log holds a dose', () => {
    checkEveryState((session, log) => {
      if (isPrompted(session, 'amiodarone 300')) expect(log.listTimesMs(/^Amiodarone/)).toEqual([]);
    });
  });
});

describe('3. a shock is ordered', () => {
  const isShockOrdered = (session: ActiveState) =>
    /clear\. shock|no shock logged/.test(getLinesText(session)) ||
    session.getButton('shock_delivered')?.variant === 'danger';

  test('only while the latest rhythm is shockable and no shock has answered it', () => {
    checkEveryState((session, log) => {
      if (isShockOrdered(session)) expect(log.isShockUnanswered).toBe(true);
    });
  });

  test('never within 60 s after a shock with no ROSC since, except after heart surgery', () => {
    checkEveryState((session, log) => {
      if (log.isMarked('After heart surgery') && log.shockCount < 3) return;
      if (isShockOrdered(session))
        expect(session.nowMs - log.lastShockAtMs).toBeGreaterThan(60_000);
    });
  });
});

test('4. IM epinephrine is never prompted during an arrest', () => {
  checkEveryState((session, log) => {
    if (log.phase !== 'arrest') return;
    const { headline, hint } = session.prompt;
    const texts = [headline, hint, session.promptLines, session.buttons, session.notifications];

    expect(JSON.stringify(texts)).not.toMatch(/\bIM\b/);
  });
});

describe('5. a due drug is always visible as due', () => {
  test('on its button', () => {
    checkEveryState((session, log) => {
      const expected = log.dueDoses.map(({ dose, overdueAtMs }) => ({
        dose,
        urgency: session.nowMs < overdueAtMs ? 'due' : 'overdue',
      }));

      expect(listDueButtons(session)).toEqual(expected);
    });
  });

  test('on its tile', () => {
    checkEveryState((session, log) => {
      const dueTiles = session.tiles.filter(
        ({ label, urgency }) => /^(epinephrine|antiarrhythmic)/.test(label) && urgency !== 'none',
      );

      expect(dueTiles).toHaveLength(log.dueDoses.length);
    });
  });

  test('on the card, in both modes', () => {
    checkEveryState((session, log) => {
      const text = getCardText(session).replace(
        /iv\/io due: reduced dose|1 mcg\/kg or less/g,
        'reduced',
      );

      for (const { dose } of log.dueDoses) expect(text).toContain(dose);
    });
  });
});
