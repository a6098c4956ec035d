import { type ActiveState, checkEveryState, type ReferenceLog } from './check-codes';

const listLines = ({ promptLines }: ActiveState) => promptLines.map(({ text }) => text);

/** The card, the lines to be spoken and the scheduled notifications. */
function getPromptText(session: ActiveState) {
  const { headline, dialogue, cue, hint } = session.prompt;
  // The team review lists what was given, which is not a prompt.
  const isReview = headline === 'Review with the team';
  const titles = session.notifications.map(({ title }) => title);
  return [headline, !isReview && dialogue, cue, hint?.lines, listLines(session), titles].join(' ');
}

/** Runs `check` on each state that `applies` to, and fails if the codes reach none. */
function checkStates(
  applies: (log: ReferenceLog) => boolean,
  check: (session: ActiveState, log: ReferenceLog) => void,
) {
  let stateCount = 0;
  checkEveryState((session, log) => {
    if (log.phase !== 'arrest' || !applies(log)) return;
    stateCount += 1;
    check(session, log);
  });
  expect(stateCount).toBeGreaterThan(0);
}

test('12. a deferred drug shows why, keeps its button and is never prompted', () => {
  checkStates(
    (log) => log.isMarked('Under 30'),
    (session) => {
      expect(session.tiles[0].statusText).toBe('Under 30 °C');
      expect(session.prompt.hint.lines.join()).toMatch(/under 30 °C/i);
      expect(session.getButton('epinephrine_iv').variant).toBe('neutral');
      expect(getPromptText(session)).not.toMatch(/epinephrine|amiodarone|lidocaine/i);
    },
  );
});

test('12. a deferred shock shows why, keeps its button and is never ordered', () => {
  const isDeferred = (log: ReferenceLog) =>
    log.isMarked('Under 30') && log.shockCount >= (log.isMarked('After heart surgery') ? 3 : 1);

  checkStates(isDeferred, (session) => {
    const { state, mainTimer, prompt } = session;
    const isRequested =
      state.shockRequest?.recentShockAtMs === null && mainTimer.label === 'cprCycle';

    expect(['shock', 'shock_unanswered', 'precharge']).not.toContain(prompt.kind);
    if (isRequested)
      expect(session.getButton('shock_delivered')).toMatchObject({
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
    (session) => expect(getPromptText(session)).not.toMatch(pattern),
  );
});

test('14. no option is spoken as an order', () => {
  const pattern = /calcium|bicarbonate|insulin|magnesium|naloxone|lipid|fibrinolytic|antidote/i;

  checkEveryState((session) => expect(getPromptText(session)).not.toMatch(pattern));
});
