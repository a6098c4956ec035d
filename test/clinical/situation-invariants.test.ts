import { getPromptLines } from '@/lib/prompts/get-prompt';

import type { SessionDriver } from '../support/session-driver';
import { checkEveryState, type ReferenceLog } from './check-codes';

const listLines = ({ context }: SessionDriver) => getPromptLines(context).map(({ text }) => text);

/** The card, the lines to be spoken and the scheduled notifications. */
function getPromptText(driver: SessionDriver) {
  const { headline, dialogue, cue, hint } = driver.prompt;
  // The team review lists what was given, which is not a prompt.
  const isReview = headline === 'Review with the team';
  const titles = driver.services.notifications.scheduled.map(({ title }) => title);
  return [headline, !isReview && dialogue, cue, hint?.lines, listLines(driver), titles].join(' ');
}

/** Runs `check` on each state that `applies` to, and fails if the codes reach none. */
function checkStates(
  applies: (log: ReferenceLog) => boolean,
  check: (driver: SessionDriver, log: ReferenceLog) => void,
) {
  let stateCount = 0;
  checkEveryState((driver, log) => {
    if (log.phase !== 'arrest' || !applies(log)) return;
    stateCount += 1;
    check(driver, log);
  });
  expect(stateCount).toBeGreaterThan(0);
}

test('12. a deferred drug shows why, keeps its button and is never prompted', () => {
  checkStates(
    (log) => log.isMarked('Under 30'),
    (driver) => {
      expect(driver.tiles[0].statusText).toBe('Under 30 °C');
      expect(driver.prompt.hint.lines.join()).toMatch(/under 30 °C/i);
      expect(driver.getButton('epinephrine_iv').variant).toBe('neutral');
      expect(getPromptText(driver)).not.toMatch(/epinephrine|amiodarone|lidocaine/i);
    },
  );
});

test('12. a deferred shock shows why, keeps its button and is never ordered', () => {
  const isDeferred = (log: ReferenceLog) =>
    log.isMarked('Under 30') && log.shockCount >= (log.isMarked('After heart surgery') ? 3 : 1);

  checkStates(isDeferred, (driver) => {
    const { state, mainTimer, prompt } = driver;
    const isRequested =
      state.shockRequest?.recentShockAtMs === null && mainTimer.label === 'cprCycle';

    expect(['shock', 'shock_unanswered', 'precharge']).not.toContain(prompt.kind);
    if (isRequested)
      expect(driver.getButton('shock_delivered')).toMatchObject({
        variant: 'neutral',
        caption: 'Deferred: under 30 °C',
      });
  });
});

test.each([
  ['Torsades', /amiodarone/i],
  ['Local anesthetic', /lidocaine|epinephrine 1 mg/i],
])('13. %s never prompts %s', (name, pattern) => {
  checkStates(
    (log) => log.isMarked(name),
    (driver) => expect(getPromptText(driver)).not.toMatch(pattern),
  );
});

test('14. no option is spoken as an order', () => {
  const pattern = /calcium|bicarbonate|insulin|magnesium|naloxone|lipid|fibrinolytic|antidote/i;

  checkEveryState((driver) => expect(getPromptText(driver)).not.toMatch(pattern));
});
