import * as v from 'valibot';

import { createDamagedSession, type DamagedSession } from '@/lib/report/damaged-session';
import type { HistoryItem } from '@/lib/report/history-rows';
import {
  createMetadata,
  createRecord,
  projectSession,
  type SessionRecord,
} from '@/lib/session/record';
import {
  parseLog,
  parseSession,
  parseSessionSummary,
  recoverLogEntries,
} from '@/lib/storage-format';
import { type SessionMetadata, sessionMetadataSchema } from '@/models/session';
import { DEFAULT_SETTINGS } from '@/models/settings';
import type { Storage, StorageArea } from '@/services/types';

import { readLogText, readSessionText } from './session-records';
import { validateRecord } from './validate-record';

export type ReadResult =
  | { status: 'found'; record: SessionRecord }
  | { status: 'missing' }
  /** The log failed validation. `damaged` is null if no part of the session can be shown. */
  | { status: 'unreadable'; damaged: DamagedSession | null };

/** A session record is missing after a kill that followed the first log write. */
function parseMetadata(id: string, sessionText: string | undefined): SessionMetadata {
  const defaults = createMetadata(DEFAULT_SETTINGS.metronomeBpm);
  if (sessionText === undefined) return defaults;
  const session = validateRecord(`session:${id}`, sessionText, parseSession);
  if (!session) return { ...defaults, unreadableRecord: sessionText };
  return v.parse(sessionMetadataSchema, session);
}

function recoverSession(logText = '', sessionText = ''): DamagedSession | null {
  const entries = recoverLogEntries(logText);
  return entries && createDamagedSession(entries, parseSession(sessionText).value);
}

export function readFromArea(storage: Storage, areaName: StorageArea, id: string): ReadResult {
  const area = storage.openArea(areaName);
  const logText = readLogText(area, id);
  const sessionText = readSessionText(area, id);
  if (logText === undefined && sessionText === undefined) return { status: 'missing' };
  const log = validateRecord(`log:${id}`, logText ?? '', parseLog);
  if (!log) return { status: 'unreadable', damaged: recoverSession(logText, sessionText) };
  // After a kill during a move between the areas, the session record is in history only.
  const metadata = parseMetadata(
    id,
    sessionText ?? readSessionText(storage.openArea('history'), id),
  );
  return { status: 'found', record: createRecord(id, log.entries, metadata) };
}

export function createDamagedItem(id: string, damaged: DamagedSession | null): HistoryItem {
  return { id, status: 'damaged', session: null, identity: damaged?.identity ?? null };
}

/** Parses the log only if the session record is unreadable, since a log takes far longer. */
export function readHistoryItem(storage: Storage, id: string): HistoryItem {
  const session = parseSessionSummary(readSessionText(storage.openArea('history'), id) ?? '').value;
  if (session) return { id, status: 'saved', session };
  const result = readFromArea(storage, 'history', id);
  if (result.status === 'found')
    return { id, status: 'saved', session: projectSession(result.record) };
  return createDamagedItem(id, result.status === 'unreadable' ? result.damaged : null);
}
