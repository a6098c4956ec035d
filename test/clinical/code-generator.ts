import * as fc from 'fast-check';

import type { CommandOf } from '@/lib/session/commands';
import type { Outcome, ProtocolId } from '@/models/clinical';
import { situationIdSchema } from '@/models/findings';

type EntryCommand =
  | { type: 'press'; actionId: string; isConfirmed: boolean }
  | { type: 'event'; optionId: string; agoSec: number }
  | { type: 'note' };

export type Command =
  | EntryCommand
  | CommandOf<'mark_situation' | 'mark_cause' | 'give_option' | 'log_vitals' | 'log_event'>
  | { type: 'wait'; durationMs: number }
  | { type: 'relaunch'; durationMs: number }
  /** Logs `entry`, and undoes it `durationMs` later. */
  | { type: 'mistake'; entry: EntryCommand; durationMs: number }
  | { type: 'give_due_drug'; index: number }
  | { type: 'undo' | 'toggle_mode' | 'toggle_metronome' }
  | { type: 'reopen'; isPulseLost: boolean }
  /** `index` counts back from the last entry that the user made. */
  | { type: 'strike' | 'restore'; index: number }
  | { type: 'retime'; index: number; shiftSec: number }
  | { type: 'move_start'; agoSec: number }
  | { type: 'end'; outcome: Outcome };

export interface Code {
  protocolId: ProtocolId;
  commands: Command[];
}

const MAX_DURATION_MS = 60 * 60 * 1000;

const ONE_SECOND_WAIT: Command = { type: 'wait', durationMs: 1000 };

const createPress = (actionId: string): EntryCommand => ({
  type: 'press',
  actionId,
  isConfirmed: true,
});

function chooseByWeight<Value>(...choices: [number, fc.Arbitrary<Value>][]) {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

/** At least 1 s, which outlasts the press lock. Round values land on the thresholds. */
const durationMs = chooseByWeight(
  [4, fc.integer({ min: 1000, max: 9000 })],
  [4, fc.constantFrom(10, 15, 30, 60, 105, 120).map((seconds) => seconds * 1000)],
  [2, fc.integer({ min: 1000, max: 130_000 })],
  [1, fc.constantFrom(179_999, 180_000, 299_999, 300_000)],
);
const shortDurationMs = fc.integer({ min: 1000, max: 9999 });
const agoSec = fc.constantFrom(0, 30, 60, 120, 180, 300, 600);
const index = fc.nat(9);

const arrestActionId = chooseByWeight(
  [4, fc.constantFrom('shockable', 'nonshockable', 'shock_delivered', 'resume_cpr')],
  [3, fc.constantFrom('epinephrine_iv', 'amiodarone', 'lidocaine')],
  [2, fc.constantFrom('pulse_lost', 'nonshockable')],
  [1, fc.constantFrom('rosc', 'access', 'airway', 'epinephrine_im')],
);

const anaphylaxisActionId = chooseByWeight(
  [6, fc.constantFrom('epinephrine_im', 'not_improving', 'infusion', 'symptoms_returned')],
  [2, fc.constantFrom('epinephrine_im', 'improving', 'infusion_stopped')],
  [1, fc.constantFrom('fluid', 'epinephrine_iv', 'shockable')],
);

const event = fc.record({
  type: fc.constant('event'),
  optionId: chooseByWeight(
    [3, fc.constantFrom('shock', 'epinephrine_iv_1')],
    [1, fc.constantFrom('amiodarone_1', 'amiodarone_2', 'lidocaine_1', 'lidocaine_2')],
    [2, fc.constantFrom('epinephrine_im_1', 'autoinjector', 'airway', 'fluid', 'calcium')],
  ),
  agoSec,
});

const correction = fc.oneof(
  fc.record({ type: fc.constantFrom('strike', 'restore'), index }),
  fc.record({ type: fc.constant('retime'), index, shiftSec: fc.integer({ min: -400, max: 200 }) }),
);

function createSingleCommand(actionId: fc.Arbitrary<string>) {
  const press = fc.record({ type: fc.constant('press'), actionId, isConfirmed: fc.boolean() });
  const entry = chooseByWeight<EntryCommand>(
    [10, press],
    [3, event],
    [1, fc.constant({ type: 'note' })],
  );
  return chooseByWeight<Command>(
    [12, entry],
    [5, fc.record({ type: fc.constant('give_due_drug'), index })],
    [4, correction],
    [3, fc.record({ type: fc.constant('mistake'), entry, durationMs: shortDurationMs })],
    [2, fc.record({ type: fc.constantFrom('undo', 'toggle_mode', 'toggle_metronome') })],
    [1, fc.record({ type: fc.constant('move_start'), agoSec })],
    [1, fc.record({ type: fc.constant('relaunch'), durationMs })],
  ).map((command) => [command]);
}

const wait = durationMs.map((value): Command => ({ type: 'wait', durationMs: value }));

const shock = shortDurationMs.map((value): Command[] => [
  createPress('shockable'),
  { type: 'wait', durationMs: value },
  createPress('shock_delivered'),
]);

const SUSTAINED_ROSC: Command = { type: 'wait', durationMs: 1_200_000 };

const reArrest = chooseByWeight([4, wait], [1, fc.constant(SUSTAINED_ROSC)]).map((command) => [
  createPress('rosc'),
  command,
  createPress('pulse_lost'),
]);

const reopening = fc
  .tuple(fc.constantFrom<Outcome>('rosc', 'terminated'), wait, correction, fc.boolean())
  .map(([outcome, delay, change, isPulseLost]): Command[] => [
    { type: 'end', outcome },
    delay,
    change,
    { type: 'reopen', isPulseLost },
    { type: 'reopen', isPulseLost: false },
  ]);

/** Up to `maxLength` command groups, each followed by a wait. */
function createSequence(group: fc.Arbitrary<Command[]>, maxLength: number) {
  return fc.array(fc.tuple(group, wait), { maxLength, size: 'max' }).map((pairs) => pairs.flat(2));
}

const finding = chooseByWeight<Command>(
  [
    5,
    fc.record({
      type: fc.constant('mark_situation'),
      situationId: fc.constantFrom(...situationIdSchema.options),
      isPresent: fc.boolean(),
    }),
  ],
  [
    1,
    fc.record({
      type: fc.constant('mark_cause'),
      causeId: fc.constantFrom('potassium', 'toxins'),
      status: fc.constantFrom('open', 'considered', 'ruled_out', 'treated'),
    }),
  ],
  [
    1,
    fc.record({
      type: fc.constant('give_option'),
      optionId: fc.constantFrom(
        'calcium',
        'fibrinolytic',
        'magnesium',
        'delivered',
        'chest_reopened',
      ),
    }),
  ],
  [
    2,
    fc.record({
      type: fc.constant('log_event'),
      optionId: fc.constant('etco2'),
      value: fc.constantFrom(5, 9, 10, 21, 45),
      agoSec,
    }),
  ],
  [
    1,
    fc.record({
      type: fc.constant('log_vitals'),
      measurements: fc.constantFrom(
        { spo2: 85 },
        { systolic: 78, diastolic: 40, spo2: 100 },
        { systolic: 120, diastolic: 70, spo2: 95 },
      ),
      agoSec,
    }),
  ],
).map((command) => [command]);

const arrest = createSequence(
  chooseByWeight(
    [10, finding],
    [40, createSingleCommand(arrestActionId)],
    [10, shock],
    [2, reArrest],
    [2, reopening],
  ),
  80,
);

const anaphylaxis = fc
  .tuple(createSequence(createSingleCommand(anaphylaxisActionId), 50), arrest)
  .map(([before, after]) => [...before, createPress('cardiac_arrest'), ONE_SECOND_WAIT, ...after]);

function limitDuration(commands: Command[]) {
  let elapsedMs = 0;
  return commands.filter((command) => {
    elapsedMs += 'durationMs' in command ? command.durationMs : 0;
    return elapsedMs <= MAX_DURATION_MS;
  });
}

/** Up to an hour of use, including presses that the current step does not offer. */
export const codeArbitrary = chooseByWeight<Code>(
  [3, fc.record({ protocolId: fc.constant('acls'), commands: arrest.map(limitDuration) })],
  [
    2,
    fc.record({ protocolId: fc.constant('anaphylaxis'), commands: anaphylaxis.map(limitDuration) }),
  ],
);
