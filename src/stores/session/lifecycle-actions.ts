import { getStepActions } from '@/lib/protocols/steps';
import { createActionDraft } from '@/lib/rules/actions';
import { getDueDrugs } from '@/lib/rules/drug-status';
import { isSessionIdle } from '@/lib/rules/reminders';
import { getDueAlerts, getLastRecordedAtMs } from '@/lib/rules/transition';
import { canReopenSession } from '@/lib/session/corrections';
import { createEndDraft, createResumeDraft, createStartDraft } from '@/lib/session/drafts';
import {
  appendEntries,
  createEntry,
  createExtras,
  createRecord,
  type EntryDraft,
  type SessionRecord,
} from '@/lib/session/record';
import type { Outcome } from '@/models/clinical';

import type { ActionDependencies } from './dependencies';
import type { LifecycleActions } from './types';

export function createLifecycleActions(dependencies: ActionDependencies): LifecycleActions {
  const { services, content, runner, getData, setData, getSettings, saveSession } = dependencies;
  const { clock, createId } = services;

  /**
   * A session that was left open ends when its user last recorded something. The reminders after
   * that are struck out, so that the copied log has none after the end.
   */
  function endAtLastActivity(
    { id, log, state, extras }: SessionRecord,
    outcome: Outcome | null,
    nowMs: number,
  ): SessionRecord {
    const atMs = state.lastActivityAtMs;
    const struckLog = log.map((entry) =>
      entry.kind === 'reminder' && Date.parse(entry.at) > atMs ? { ...entry, undone: true } : entry,
    );
    const draft: EntryDraft = { ...createEndDraft(outcome), atMs, timing: 'late' };
    return appendEntries(createRecord(id, struckLog, extras), [draft], nowMs, createId);
  }

  /** A second open session exists only if one was started while storage could not be read. */
  function adoptRecord(record: SessionRecord): void {
    const { active } = getData();
    if (record.id === active?.id) return;
    if (record.state.endedAtMs !== null) return saveSession(record);
    if (!active) return runner.activateRecord(record);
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
          .forEach(adoptRecord);
      }),

    processDueReminders: () => void runner.applyChange(() => null),

    startSession({ protocolId, isPractice }) {
      const protocol = content.protocols[protocolId];
      const settings = getSettings();
      if (!protocol) return 'unavailable';
      if (getData().active) return runner.isLocked('start') ? 'ignored' : 'session_open';
      if (!settings.disclaimerAcceptedAt) return 'needs_disclaimer';

      const sessionId = createId();
      const draft = createStartDraft(protocol, settings.defaultMode, isPractice);
      const entry = createEntry(draft, { id: createId(), sessionId, nowMs: clock.getWallTimeMs() });
      const record = createRecord(sessionId, [entry], createExtras(settings.metronomeBpm));
      saveSession(record);
      runner.activateRecord(record);
      runner.lockTarget('start');
      const { state } = record;
      const [alert] = getDueAlerts(getDueDrugs({ state, protocol, nowMs: state.startedAtMs }));
      if (alert) setData({ alert });
      return 'started';
    },

    endSession: (outcome) =>
      runner.applyChange(({ record, nowMs }) =>
        isSessionIdle(record.state, nowMs)
          ? endAtLastActivity(record, outcome, nowMs)
          : [createEndDraft(outcome)],
      ),

    resumeIdleSession: () =>
      void runner.applyChange(({ record, nowMs }) =>
        isSessionIdle(record.state, nowMs) ? [createResumeDraft()] : null,
      ),

    reopenSession(record) {
      const { acls } = content.protocols;
      const action =
        acls &&
        getStepActions(acls, 'post_arrest').find(({ nextStepId }) => nextStepId === 'start_cpr');
      const nowMs = clock.getWallTimeMs() + record.state.clockOffsetMs;
      if (!action || getData().active || !canReopenSession(record.state, nowMs)) return 'ignored';
      runner.activateRecord(record, () => [createActionDraft(record.state, action)]);
      runner.lockTarget(action.position);
      return 'logged';
    },
  };
}
