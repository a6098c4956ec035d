import { advanceTime, applyCommand } from '@/lib/commands/apply-command';
import { getLockTarget } from '@/lib/commands/lock-target';
import { getSessionTimeMs, synchronizeClock } from '@/lib/commands/session-time';
import type { TransitionDependencies } from '@/lib/commands/types';
import { selectAlert } from '@/lib/rules/alerts';
import { createRuleContext } from '@/lib/rules/context';
import {
  isPressLocked,
  type PressLock,
  type PressTarget,
  removeExpiredLocks,
} from '@/lib/rules/press-lock';
import type { Command, CommandResult } from '@/lib/session/commands';
import { getLastChangedAtMs, type SessionRecord } from '@/lib/session/record';

import { createClockMonitor } from './clock-monitor';
import type { SessionActions, SessionData, SessionDependencies } from './types';

/** Connects the pure commands to the clock, storage and the store. */
export interface SessionDispatcher extends Pick<
  SessionActions,
  'processDueReminders' | 'dispatch' | 'dispatchToInactive'
> {
  /** Makes a new or reopened session active. */
  activateRecord(record: SessionRecord): void;
  /** Makes a stored open session active, and applies a clock change made since its last launch. */
  restoreRecord(record: SessionRecord): void;
  isLocked(target: PressTarget): boolean;
  lockTarget(target: PressTarget | undefined): void;
}

/** A session at one instant. */
interface Snapshot {
  record: SessionRecord;
  nowMs: number;
}

export function createSessionDispatcher(
  { services, content, getSettings, saveSession }: SessionDependencies,
  getData: () => SessionData,
  setData: (data: Partial<SessionData>) => void,
): SessionDispatcher {
  const { clock, createId } = services;
  const { readClock } = createClockMonitor(services);
  const getDependencies = (): TransitionDependencies => ({
    content,
    createId,
    settings: getSettings(),
  });
  let locks: PressLock[] = [];

  const isLocked = (target: PressTarget): boolean =>
    isPressLocked(locks, target, clock.getMonotonicTimeMs());

  function lockTarget(target: PressTarget | undefined): void {
    if (target === undefined) return;
    const pressedAtMs = clock.getMonotonicTimeMs();
    locks = [...removeExpiredLocks(locks, pressedAtMs), { target, pressedAtMs }];
  }

  function publish(before: Snapshot | null, { record, nowMs }: Snapshot): void {
    if (record !== before?.record) saveSession(record);
    if (record.state.endedAtMs !== null) return setData({ active: null, lastEndedId: record.id });
    const dependencies = getDependencies();
    const alert = selectAlert(
      before && createRuleContext(before.record, dependencies, before.nowMs),
      createRuleContext(record, dependencies, nowMs),
    );
    setData({ active: record, nowMs, alert: alert ?? getData().alert });
  }

  function advanceToNow(original: SessionRecord): Snapshot {
    const dependencies = getDependencies();
    const { record, nowMs } = synchronizeClock(original, readClock(), dependencies);
    return { record: advanceTime(record, nowMs, dependencies), nowMs };
  }

  function processDueReminders(): void {
    const { active, nowMs } = getData();
    if (active) publish({ record: active, nowMs }, advanceToNow(active));
  }

  function activateRecord(record: SessionRecord): void {
    // A clock change before this point does not belong to the session.
    readClock();
    publish(null, advanceToNow(record));
  }

  function restoreRecord(record: SessionRecord): void {
    publish({ record, nowMs: getLastChangedAtMs(record) }, advanceToNow(record));
  }

  function dispatch(command: Command): CommandResult {
    const { active, nowMs: previousMs } = getData();
    const target = active ? getLockTarget(active, command, content) : undefined;
    if (!active || (target !== undefined && isLocked(target))) return 'ignored';

    const dependencies = getDependencies();
    const { record: current, nowMs } = synchronizeClock(active, readClock(), dependencies);
    const { record, result } = applyCommand(current, command, nowMs, dependencies);
    if (result === 'applied') lockTarget(target);
    publish({ record: active, nowMs: previousMs }, { record, nowMs });
    if (command.type === 'skip_ahead') processDueReminders();
    return result;
  }

  function dispatchToInactive(inactive: SessionRecord, command: Command): SessionRecord {
    if (command.type === 'reopen' && getData().active) return inactive;
    const nowMs = getSessionTimeMs(inactive, clock.getWallTimeMs());
    const { record, result } = applyCommand(inactive, command, nowMs, getDependencies());
    if (result !== 'applied') return inactive;
    if (record.state.endedAtMs === null) {
      lockTarget(getLockTarget(inactive, command, content));
      activateRecord(record);
    } else saveSession(record);
    return record;
  }

  return {
    processDueReminders,
    dispatch,
    dispatchToInactive,
    activateRecord,
    restoreRecord,
    isLocked,
    lockTarget,
  };
}
