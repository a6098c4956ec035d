import {
  isPressLocked,
  type PressLock,
  type PressTarget,
  removeExpiredLocks,
} from '@/lib/rules/press-lock';
import {
  advanceSession,
  emitDueReminders,
  selectAlert,
  type Snapshot,
  type TransitionDependencies,
} from '@/lib/rules/transition';
import { appendEntries, type LogEntryInput, type SessionRecord } from '@/lib/session/record';
import type { Services } from '@/services/types';

import { createClockMonitor } from './clock-monitor';
import type { PressResult, SessionData } from './types';

/** Returns the changed record, entries to append, or null to change nothing. */
type Change = (snapshot: Snapshot) => SessionRecord | LogEntryInput[] | null;

/** The one path by which the active session changes: advance, change, settle, save, publish. */
export interface SessionDispatcher {
  /** A change with a `target` is ignored while that target is locked, and locks it if it applies. */
  applyChange(change: Change, target?: PressTarget): PressResult;
  /** Makes `record` the active session. `change` applies to it first. */
  activateRecord(record: SessionRecord, change?: Change): void;
  isLocked(target: PressTarget): boolean;
  lockTarget(target: PressTarget): void;
}

interface DispatcherDependencies {
  services: Services;
  environment: TransitionDependencies;
  getData(): SessionData;
  setData(data: Partial<SessionData>): void;
  saveSession(record: SessionRecord): void;
}

export function createSessionDispatcher({
  services,
  environment,
  getData,
  setData,
  saveSession,
}: DispatcherDependencies): SessionDispatcher {
  const { clock } = services;
  const { readClock } = createClockMonitor(services);
  let locks: PressLock[] = [];

  function runChange(original: SessionRecord, change: Change): PressResult {
    const advanced = advanceSession(original, readClock(), environment);
    const result = change(advanced);
    const changedRecord = Array.isArray(result)
      ? appendEntries(advanced.record, result, advanced.nowMs, environment.createId)
      : result;
    const { record, nowMs, alerts } = changedRecord
      ? emitDueReminders(advanced, changedRecord, environment)
      : advanced;

    if (record !== original) saveSession(record);
    if (record.state.endedAtMs === null) {
      setData({ active: record, nowMs, alert: selectAlert(alerts) ?? getData().alert });
    } else {
      setData({ active: null, pendingDose: null, lastEndedId: record.id });
    }
    return changedRecord ? 'logged' : 'ignored';
  }

  const isLocked = (target: PressTarget): boolean =>
    isPressLocked(locks, target, clock.getMonotonicTimeMs());

  function lockTarget(target: PressTarget): void {
    const pressedAtMs = clock.getMonotonicTimeMs();
    locks = [...removeExpiredLocks(locks, pressedAtMs), { target, pressedAtMs }];
  }

  return {
    applyChange(change, target) {
      const { active } = getData();
      if (!active || (target !== undefined && isLocked(target))) return 'ignored';
      const result = runChange(active, change);
      if (result === 'logged' && target !== undefined) lockTarget(target);
      return result;
    },
    activateRecord(record, change = () => null) {
      // A clock change before this point does not belong to the session.
      readClock();
      runChange(record, change);
    },
    isLocked,
    lockTarget,
  };
}
