import type { Outcome } from '@/models/clinical';
import type { Measurements } from '@/models/measurements';
import type { Quantity, Route } from '@/models/quantity';
import type { SessionDetails } from '@/models/session-details';
import type { Mode } from '@/models/settings';

import type { TreatmentCommand } from './treatment-command';

/** What the user gave in the form of a drug or an infusion. */
export interface DoseFields {
  /** As typed. Only the options that log a drug by name read it. */
  name?: string;
  quantity?: Quantity;
  route?: Route;
}

/** When an event happened: `agoSec` before now, or at `atMs`, which an ended session requires. */
export interface EventTime {
  agoSec: number;
  atMs?: number;
}

export type Correction =
  | { type: 'strike'; entryId: string }
  | { type: 'restore'; entryId: string }
  | { type: 'retime'; entryId: string; atMs: number }
  /** A choice of `getDetailInput`, or a number in its unit. Undefined removes the detail. */
  | { type: 'detail'; entryId: string; detail: string | number | undefined }
  | { type: 'outcome'; outcome: Outcome };

/** Everything that a user can do to a session. */
export type Command =
  | Correction
  | TreatmentCommand
  /** Logs an option of `getOptionsAt`. */
  | ({ type: 'log_event'; optionId: string; value?: number; dose?: DoseFields } & EventTime)
  | ({ type: 'log_vitals'; measurements: Measurements } & EventTime)
  /** Replaces the amount and route of a dose, or the rate of an infusion. */
  | { type: 'set_dose'; entryId: string; dose: DoseFields }
  /** Merges `details` into the session's. An undefined field is removed. */
  | { type: 'set_details'; details: SessionDetails }
  /** Moves the onset of the current arrest or reaction back to `agoSec` before now. */
  | { type: 'move_onset'; agoSec: number }
  | { type: 'add_note'; text: string }
  | { type: 'set_note'; note: string }
  | { type: 'undo' }
  /** `outcome` is null if it is not known, as for an abandoned practice. */
  | { type: 'end'; outcome: Outcome | null; isAtLastEntry?: boolean }
  | { type: 'reopen'; isPulseLost?: boolean }
  /** Ends the idle state, and does nothing else. */
  | { type: 'wake' }
  | { type: 'set_mode'; mode: Mode }
  | { type: 'toggle_checklist_item'; itemId: string }
  | { type: 'toggle_metronome' }
  | { type: 'adjust_metronome_rate'; deltaBpm: number }
  | { type: 'repeat_prompt' }
  | { type: 'request_recap' }
  | { type: 'skip_ahead' };

export type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

export type CommandResult = 'applied' | 'ignored' | 'needs_confirmation';
