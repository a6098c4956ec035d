import type { Outcome } from '@/models/clinical';
import type { Measurements } from '@/models/measurements';
import type { Mode } from '@/models/settings';

import type { TreatmentCommand } from './treatment-command';

export type Correction =
  | { type: 'strike'; entryId: string }
  | { type: 'restore'; entryId: string }
  | { type: 'retime'; entryId: string; atMs: number }
  | { type: 'detail'; entryId: string; detail: string | undefined }
  | { type: 'outcome'; outcome: Outcome };

/** Everything that a user can do to a session. */
export type Command =
  | Correction
  | TreatmentCommand
  /** Logs an option of `getEventOptions`, dated `agoSec` before now. */
  | { type: 'log_event'; optionId: string; agoSec: number; value?: number }
  | { type: 'log_vitals'; measurements: Measurements; agoSec: number }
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
