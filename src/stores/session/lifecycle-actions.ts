import { getStepActions } from '@/lib/protocols/steps';
import { createActionInput } from '@/lib/rules/actions';
import { getDueDrugs } from '@/lib/rules/drug-status';
import { isSessionIdle } from '@/lib/rules/reminders';
import { getDueAlerts, getLastRecordedAtMs } from '@/lib/rules/transition';
import { canReopenSession } from '@/lib/session/corrections';
import { createEndInput, createResumeInput, createStartInput } from '@/lib/session/entry-inputs';
import {
  appendEntries,
  createEntry,
  createMetadata,
  createRecord,
  type LogEntryInput,
  type SessionRecord,
} from '@/lib/session/record';
import type { Outcome } from '@/models/clinical';

import type { ActionDependencies } from './dependencies';
import type { LifecycleActions } from './types';

export function createLifecycleActions(dependencies: ActionDependencies): LifecycleActions {
  const { services, content, dispatcher, getData, setData, getSettings, saveSession } =
    dependencies;
  const { clock, createId } = services;

  /**
   * A session that was left open ends when its user last recorded something. The reminders after
   * that are struck out, so that the copied log has none after the end.
   */
  function endAtLastActivity(
    { id, log, state, metadata }: SessionRecord,
    outcome: Outcome | null,
    nowMs: number,
  ): SessionRecord {
    const atMs = state.lastActivityAtMs;
    const struckLog = log.map((entry) =>
      entry.kind === 'reminder' && Date.parse(entry.at) > atMs ? { ...entry, undone: true } : entry,
    );
    const draft: LogEntryInput = { ...createEndInput(outcome), atMs, timing: 'late' };
    return appendEntries(createRecord(id, struckLog, metadata), [draft], nowMs, createId);
  }

  /** A second open session exists only if one was started while storage could not be read. */
  function restoreRecord(record: SessionRecord): void {
    const { active } = getData();
    if (record.id === active?.id) return;
    if (record.state.endedAtMs !== null) return saveSession(record);
    if (!active) return dispatcher.activateRecord(record);
    const nowMs = Math.max(
      clock.getWallTimeMs() + record.state.clockOffsetMs,
      getLastRecordedAtMs(record),
    );
    saveSession(endAtLastActivity(record, null, nowMs));
  }

  return {
    loadActiveSession: () =>
      dependencies.runJob('active-area', () => {
        const results = dependencies.readActiveArea();
        setData({ hasUnreadableSession: results.some(({ status }) => status === 'unreadable') });
        results
          .flatMap((result) => (result.status === 'found' ? result.record : []))
          .sort((left, right) => right.state.lastActivityAtMs - left.state.lastActivityAtMs)
          .forEach(restoreRecord);
      }),

    processDueReminders: () => void dispatcher.applyChange(() => null),

    startSession({ protocolId, isPractice }) {
      const protocol = content.protocols[protocolId];
      const settings = getSettings();
      if (!protocol) return 'unavailable';
      if (getData().active) return dispatcher.isLocked('start') ? 'ignored' : 'session_open';
      if (!settings.disclaimerAcceptedAt) return 'needs_disclaimer';

      const sessionId = createId();
      const draft = createStartInput(protocol, settings.defaultMode, isPractice);
      const entry = createEntry(draft, { id: createId(), sessionId, nowMs: clock.getWallTimeMs() });
      const record = createRecord(sessionId, [entry], createMetadata(settings.metronomeBpm));
      saveSession(record);
      dispatcher.activateRecord(record);
      dispatcher.lockTarget('start');
      const { state } = record;
      const [alert] = getDueAlerts(getDueDrugs({ state, protocol, nowMs: state.startedAtMs }));
      if (alert) setData({ alert });
      return 'started';
    },

    endSession: (outcome) =>
      dispatcher.applyChange(({ record, nowMs }) =>
        isSessionIdle(record.state, nowMs)
          ? endAtLastActivity(record, outcome, nowMs)
          : [createEndInput(outcome)],
      ),

    resumeIdleSession: () =>
      void dispatcher.applyChange(({ record, nowMs }) =>
        isSessionIdle(record.state, nowMs) ? [createResumeInput()] : null,
      ),

    reopenSession(record) {
      const { acls } = content.protocols;
      const action =
        acls &&
        getStepActions(acls, 'post_arrest').find(({ nextStepId }) => nextStepId === 'start_cpr');
      const nowMs = clock.getWallTimeMs() + record.state.clockOffsetMs;
      if (!action || getData().active || !canReopenSession(record.state, nowMs)) return 'ignored';
      dispatcher.activateRecord(record, () => [createActionInput(record.state, action)]);
      dispatcher.lockTarget(action.position);
      return 'logged';
    },
  };
}
