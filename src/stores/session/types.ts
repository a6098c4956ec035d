import type { DoseWarning } from '@/lib/rules/actions';
import type { DrugStatus } from '@/lib/rules/drug-status';
import type { Alert } from '@/lib/rules/transition';
import type { Correction } from '@/lib/session/corrections';
import type { LogEntryInput, SessionRecord } from '@/lib/session/record';
import type { Outcome, ProtocolId } from '@/models/clinical';
import type { CauseStatus } from '@/models/log-entry';
import type { Cause, Position } from '@/models/protocol';
import type { Mode } from '@/models/settings';

export interface StartRequest {
  protocolId: ProtocolId;
  isPractice: boolean;
}

type StartResult = 'started' | 'ignored' | 'needs_disclaimer' | 'session_open' | 'unavailable';
export type PressResult = 'logged' | 'ignored';

/** A dose that was pressed and awaits confirmation. `draft` carries the time of that press. */
interface PendingDose {
  draft: LogEntryInput;
  warning: DoseWarning;
  status: DrugStatus;
  position: Position;
}

export interface SessionData {
  active: SessionRecord | null;
  /** Session time at the last tick or press. */
  nowMs: number;
  /** A new object for each alert. */
  alert: Alert | null;
  pendingDose: PendingDose | null;
  lastEndedId: string | null;
  /** True if a session that was open at launch could not be read. */
  hasUnreadableSession: boolean;
}

export interface LifecycleActions {
  loadActiveSession(): void;
  /** Idempotent. Writes only when a reminder has become due or the device's clock has changed. */
  processDueReminders(): void;
  startSession(request: StartRequest): StartResult;
  /** `outcome` is null if it is not known, as for an abandoned practice. */
  endSession(outcome: Outcome | null): PressResult;
  resumeIdleSession(): void;
  reopenSession(record: SessionRecord): PressResult;
}

export interface EntryActions {
  pressAction(actionId: string): PressResult | 'needs_confirmation';
  confirmDose(): void;
  cancelDose(): void;
  /** Logs an option of `getEventOptions`, dated `agoSec` before now. */
  logEvent(optionId: string, agoSec: number, value?: number): PressResult;
  /** Moves the start of the current arrest or reaction back to `agoSec` before now. */
  moveEpisodeStart(agoSec: number): PressResult;
  markCause(cause: Cause, status: CauseStatus): void;
  addNote(text: string): PressResult;
  undoLast(): void;
  correctLog(correction: Correction): PressResult;
}

export interface ControlActions {
  setMode(mode: Mode): void;
  toggleChecklistItem(item: string): void;
  toggleMetronome(): void;
  adjustMetronomeRate(deltaBpm: number): void;
  skipAhead(): void;
}

export type SessionStoreState = SessionData & LifecycleActions & EntryActions & ControlActions;
