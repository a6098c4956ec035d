import { projectTimerStates } from '@/lib/rules/timer-states';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

function getTimers({ sessionId, context }: ReturnType<typeof startArrest>) {
  return projectTimerStates(sessionId, context);
}

it('stores the start and the duration of each timer', () => {
  const driver = startArrest().deliverShocks('0:10').waitUntil('0:30').press('epinephrine_iv');
  const toIso = (time: string) => new Date(driver.getTimeMs(time)).toISOString();

  expect(getTimers(driver)).toMatchObject([
    { timerId: 'cpr', startedAt: toIso('0:10'), durationSec: 120, running: true },
    { timerId: 'epi', startedAt: toIso('0:30'), durationSec: 180, running: true },
    { timerId: 'antiarrhythmic', startedAt: null, running: false },
  ]);
});

it.each([
  ['amiodarone_1', 180],
  ['lidocaine_1', 300],
])('times the antiarrhythmic that was given: %s', (optionId, durationSec) => {
  const driver = startArrest().deliverShocks('0:00').logEvent(optionId);

  expect(getTimers(driver)[2]).toMatchObject({ durationSec, running: true });
});

it('stops every timer at ROSC', () => {
  const driver = startArrest().press('nonshockable', 'epinephrine_iv', 'rosc');

  expect(getTimers(driver).map(({ running }) => running)).toEqual([false, false, false]);
});

it('stores only the IM timer in anaphylaxis', () => {
  expect(getTimers(startAnaphylaxis().press('epinephrine_im'))).toMatchObject([
    { timerId: 'epi_im', durationSec: 300, running: true },
  ]);
});

it('runs the antiarrhythmic timer while the interval to the second dose runs', () => {
  const driver = startArrest().logEvent('amiodarone_1').skipThroughShocks('0:10', '1:20', '2:30');

  expect(getTimers(driver)[2]).toMatchObject({ durationSec: 180, running: true });
});
