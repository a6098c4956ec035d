import * as fc from 'fast-check';

import { type SessionDriver, startArrest } from '../support/session-driver';
import { PARAMETERS } from './check-codes';

// This compares the app with itself, and uses no reference model.

const OPTION_IDS = {
  shock: 'shock',
  epinephrine_iv: 'epinephrine_iv_1',
  amiodarone: 'amiodarone_1',
  access: 'access',
  airway: 'airway',
};
type Kind = keyof typeof OPTION_IDS | 'shockable' | 'nonshockable' | 'phase';

interface TimedEvent {
  kind: Kind;
  atSec: number;
}

const eventArbitrary = fc.record({
  kind: fc.constantFrom<Kind>(
    'shock',
    'shock',
    'shockable',
    'shockable',
    'nonshockable',
    'epinephrine_iv',
    'amiodarone',
    'access',
    'airway',
    'phase',
  ),
  gapSec: fc.oneof(fc.integer({ min: 2, max: 12 }), fc.integer({ min: 2, max: 200 })),
  /** Decides the order in which the event is entered afterwards. */
  rank: fc.nat(),
  isRetimed: fc.boolean(),
});

/** Events at distinct times. A rhythm cannot be pressed with a pulse, so none is dated there. */
const storyArbitrary = fc.array(eventArbitrary, { maxLength: 25, size: 'max' }).map((items) => {
  let atSec = 0;
  let hasPulse = false;
  const events = items.flatMap((item) => {
    if (item.kind === 'phase') hasPulse = !hasPulse;
    return hasPulse && item.kind.endsWith('shockable')
      ? []
      : { ...item, atSec: (atSec += item.gapSec) };
  });
  return { events, endSec: atSec + 60 };
});

const waitUntil = (driver: SessionDriver, atSec: number) =>
  driver.advanceTime(driver.getTimeMs(`0:${atSec}`) - driver.nowMs);

/** Uses the event's own button if it is offered, and "Log event" otherwise. */
function enterNow(driver: SessionDriver, kind: Kind) {
  if (kind === 'phase') return driver.press(driver.getButton('rosc') ? 'rosc' : 'pulse_lost');
  const actionId = kind === 'shock' ? 'shock_delivered' : kind;
  const isFirstAmount = driver.getButton(actionId)?.caption !== '150 mg';
  const result = isFirstAmount ? driver.tryPress(actionId) : 'ignored';
  if (result === 'needs_confirmation') driver.runCommand({ type: 'confirm_dose' });
  return result === 'ignored' ? driver.logEvent(OPTION_IDS[kind]) : driver;
}

function enterAndRetime(driver: SessionDriver, { kind, atSec }: TimedEvent) {
  const { log } = enterNow(driver, kind).record;
  const { id } = log.filter((entry) => entry.kind === 'action').at(-1);
  driver.runCommand({ type: 'retime', entryId: id, atMs: driver.getTimeMs(`0:${atSec}`) });
}

function describeGuidance(driver: SessionDriver) {
  const { stepId, rhythm, firstRhythm, shockTimesMs, dosesByDrugId, episodes } = driver.state;
  return {
    state: { stepId, rhythm, firstRhythm, shockTimesMs, dosesByDrugId },
    onsetsMs: episodes.map(({ startedAtMs }) => startedAtMs),
    mainTimer: driver.mainTimer,
    tiles: driver.tiles,
    dueDoses: driver.dueDoses,
    buttons: driver.buttons,
  };
}

test('11. the same events give the same guidance, in whatever order and by whichever control', () => {
  const property = fc.property(storyArbitrary, ({ events, endSec }) => {
    const onTime = startArrest();
    for (const { kind, atSec } of events) enterNow(waitUntil(onTime, atSec), kind);

    // The phase changes keep their order. Rhythms are pressed first, while their buttons are shown.
    const late = waitUntil(startArrest(), endSec - 55);
    const shuffled = [...events].sort((left, right) => left.rank - right.rank);
    for (const event of shuffled.filter(({ kind }) => kind.endsWith('shockable')))
      enterAndRetime(late.advanceTime(1000), event);
    for (const event of events.filter(({ kind }) => kind === 'phase'))
      enterAndRetime(late.advanceTime(1000), event);
    for (const event of shuffled.filter(({ kind }) => kind in OPTION_IDS)) {
      late.advanceTime(1000);
      if (event.isRetimed) enterAndRetime(late, event);
      else
        late.logEvent(
          OPTION_IDS[event.kind],
          (late.nowMs - late.getTimeMs(`0:${event.atSec}`)) / 1000,
        );
    }

    expect(describeGuidance(waitUntil(late, endSec))).toEqual(
      describeGuidance(waitUntil(onTime, endSec)),
    );
    [onTime, late].forEach((driver) => driver.close());
  });

  fc.assert(property, { ...PARAMETERS, numRuns: 4 * PARAMETERS.numRuns });
});
