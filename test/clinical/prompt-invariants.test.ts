import { getPromptLines } from '@/lib/prompts/get-prompt';

import type { SessionDriver } from '../support/session-driver';
import { checkEveryState } from './check-codes';

function getCardText({ prompt: { headline, hint } }: SessionDriver) {
  return [headline, hint?.variant === 'due' && hint.lines].join(' ').toLowerCase();
}

function getLinesText({ context }: SessionDriver) {
  return getPromptLines(context)
    .map(({ text }) => text)
    .join(' ')
    .toLowerCase();
}

function listDueButtons({ buttons }: SessionDriver) {
  return buttons
    .filter(({ urgency }) => urgency !== 'none')
    .map(({ label, caption, urgency }) => ({
      dose: `${label.split(' ')[0].toLowerCase()} ${caption.replace(/ (IV\/IO|IM)$/, '').toLowerCase()}`,
      urgency,
    }));
}

/** Whether the card, the speech or a button asks for a dose that starts with `dose`. */
function isPrompted(driver: SessionDriver, dose: string) {
  const buttonDoses = listDueButtons(driver).map((button) => button.dose);
  const text = [getCardText(driver), getLinesText(driver), ...buttonDoses].join();
  return text.replaceAll(`no ${dose}`, '').includes(dose);
}

describe('1. IV epinephrine is never ordered', () => {
  function listOrderTimesMs(driver: SessionDriver) {
    const timesMs = driver.services.notifications.scheduled
      .filter(({ title }) => /epinephrine 1 m(g|cg)/i.test(title))
      .map(({ dueAtMs }) => dueAtMs);
    const doses = ['epinephrine 1 mg', 'epinephrine 1 mcg', 'epinephrine reduced'];
    return doses.some((dose) => isPrompted(driver, dose)) ? [driver.nowMs, ...timesMs] : timesMs;
  }

  test('within 180 s of the last IV dose', () => {
    checkEveryState((driver, log) => {
      const lastDoseMs = log.listTimesMs(/^Epinephrine (1 mg|reduced dose) IV/).at(-1) ?? -Infinity;

      expect(Math.min(...listOrderTimesMs(driver)) - lastDoseMs).toBeGreaterThanOrEqual(180_000);
    });
  });

  test('with a pulse', () => {
    checkEveryState((driver, log) => {
      if (log.phase !== 'arrest') expect(listOrderTimesMs(driver)).toEqual([]);
    });
  });
});

describe('2. an antiarrhythmic', () => {
  test('is prompted only when it is indicated', () => {
    const doses = ['amiodarone 300', 'amiodarone 150', 'lidocaine 1–1.5', 'lidocaine 0.5–0.75'];
    checkEveryState((driver, log) => {
      for (const dose of doses.filter((candidate) => isPrompted(driver, candidate)))
        expect(log.dueDoses.map((due) => due.dose).join()).toContain(dose);
    });
  });

  test('is never amiodarone 300 mg while the log holds a dose', () => {
    checkEveryState((driver, log) => {
      if (isPrompted(driver, 'amiodarone 300')) expect(log.listTimesMs(/^Amiodarone/)).toEqual([]);
    });
  });
});

describe('3. a shock is ordered', () => {
  const isShockOrdered = (driver: SessionDriver) =>
    /clear\. shock|no shock logged/.test(getLinesText(driver)) ||
    driver.getButton('shock_delivered')?.variant === 'danger';

  test('only while the latest rhythm is shockable and no shock has answered it', () => {
    checkEveryState((driver, log) => {
      if (isShockOrdered(driver)) expect(log.isShockUnanswered).toBe(true);
    });
  });

  test('never within 60 s after a shock with no ROSC since, except after heart surgery', () => {
    checkEveryState((driver, log) => {
      if (log.isMarked('After heart surgery') && log.shockCount < 3) return;
      if (isShockOrdered(driver)) expect(driver.nowMs - log.lastShockAtMs).toBeGreaterThan(60_000);
    });
  });
});

test('4. IM epinephrine is never prompted during an arrest', () => {
  checkEveryState((driver, log) => {
    if (log.phase !== 'arrest') return;
    const { headline, hint } = driver.prompt;
    const { scheduled } = driver.services.notifications;
    const texts = [headline, hint, getPromptLines(driver.context), driver.buttons, scheduled];

    expect(JSON.stringify(texts)).not.toMatch(/\bIM\b/);
  });
});

describe('5. a due drug is always visible as due', () => {
  test('on its button', () => {
    checkEveryState((driver, log) => {
      const expected = log.dueDoses.map(({ dose, overdueAtMs }) => ({
        dose,
        urgency: driver.nowMs < overdueAtMs ? 'due' : 'overdue',
      }));

      expect(listDueButtons(driver)).toEqual(expected);
    });
  });

  test('on its tile', () => {
    checkEveryState((driver, log) => {
      const dueTiles = driver.tiles.filter(
        ({ label, urgency }) => /^(epinephrine|antiarrhythmic)/.test(label) && urgency !== 'none',
      );

      expect(dueTiles).toHaveLength(log.dueDoses.length);
    });
  });

  test('on the card, in both modes', () => {
    checkEveryState((driver, log) => {
      const text = getCardText(driver).replace(
        /iv\/io due: reduced dose|1 mcg\/kg or less/g,
        'reduced',
      );

      for (const { dose } of log.dueDoses) expect(text).toContain(dose);
    });
  });
});
