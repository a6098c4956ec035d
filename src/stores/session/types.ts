import type { Content } from '@/lib/protocols/load-content';
import type { Alert } from '@/lib/rules/alerts';
import type { Command, CommandResult } from '@/lib/session/commands';
import type { SessionRecord } from '@/lib/session/record';
import type { Position } from '@/models/action';
import type { ProtocolId } from '@/models/clinical';
import type { Settings } from '@/models/settings';
import type { Services } from '@/services/types';
import type { ReadResult } from '@/stores/storage/session-repository';
import type { StorageState } from '@/stores/storage/store';

export interface StartRequest {
  protocolId: ProtocolId;
  isPractice: boolean;
  /** The practice case to play. */
  caseId?: string;
}

type StartResult = 'started' | 'ignored' | 'needs_disclaimer' | 'session_open' | 'unavailable';

export interface SessionData {
  active: SessionRecord | null;
  /** Session time at the last tick or press. */
  nowMs: number;
  /** A new object for each alert. */
  alert: Alert | null;
  lastEndedId: string | null;
  /** True if a session that was open at launch could not be read. */
  hasUnreadableSession: boolean;
}

export interface SessionActions {
  loadActiveSession(): void;
  startSession(request: StartRequest): StartResult;
  /** Idempotent. Writes only when there is something to log or to say. */
  processDueReminders(): void;
  /** Applies `command` to the active session. */
  dispatch(command: Command): CommandResult;
  /** Applies `command` to any other session, and returns it. A reopened one becomes active. */
  dispatchToInactive(record: SessionRecord, command: Command): SessionRecord;
  /** True for 1 s after a logged press of a button that overlaps `position`. */
  isPositionLocked(position: Position): boolean;
}

export type SessionStoreState = SessionData & SessionActions;

export interface SessionDependencies {
  services: Services;
  content: Content;
  runJob: StorageState['runJob'];
  getSettings(): Settings;
  readActiveArea(): ReadResult[];
  saveSession(record: SessionRecord): void;
}
