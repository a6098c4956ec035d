import { createStore, type StoreApi } from 'zustand/vanilla';

import { createStartInput } from '@/lib/session/entry-inputs';
import { type SessionRecord, startRecord, updateMetadata } from '@/lib/session/record';
import { captureTimeZone } from '@/lib/time-zone';

import { createSessionDispatcher } from './dispatcher';
import type { SessionDependencies, SessionStoreState } from './types';

export function createSessionStore(dependencies: SessionDependencies): StoreApi<SessionStoreState> {
  const { services, content, getSettings, saveSession } = dependencies;
  const { clock, createId } = services;

  return createStore<SessionStoreState>((set, get) => {
    const dispatcher = createSessionDispatcher(dependencies, get, set);

    /** A second open session exists only if one was started while storage could not be read. */
    function restoreRecord(record: SessionRecord): void {
      const { active } = get();
      if (record.id === active?.id) return;
      if (record.state.endedAtMs !== null) saveSession(record);
      else if (!active) dispatcher.restoreRecord(record);
      else
        dispatcher.dispatchToInactive(record, { type: 'end', outcome: null, isAtLastEntry: true });
    }

    return {
      active: null,
      nowMs: clock.getWallTimeMs(),
      alert: null,
      lastEndedId: null,
      hasUnreadableSession: false,

      loadActiveSession: () =>
        dependencies.runJob('active-area', () => {
          const results = dependencies.readActiveArea();
          set({ hasUnreadableSession: results.some(({ status }) => status === 'unreadable') });
          results
            .flatMap((result) => (result.status === 'found' ? result.record : []))
            .sort((left, right) => right.state.lastActivityAtMs - left.state.lastActivityAtMs)
            .forEach(restoreRecord);
        }),

      startSession({ protocolId, isPractice, caseId }) {
        const protocol = content.protocols[protocolId];
        const { disclaimerAcceptedAt, defaultMode, metronomeBpm } = getSettings();
        if (!protocol) return 'unavailable';
        if (get().active) return dispatcher.isLocked('start') ? 'ignored' : 'session_open';
        if (!disclaimerAcceptedAt) return 'needs_disclaimer';

        const input = createStartInput(protocol, defaultMode, isPractice);
        dispatcher.lockTarget('start');
        const record = startRecord(input, metronomeBpm, clock.getWallTimeMs(), createId);
        const timeZone = captureTimeZone(record.state.startedAtMs, clock.getUtcOffsetMin);
        dispatcher.activateRecord(updateMetadata(record, { timeZone, ...(caseId && { caseId }) }));
        return 'started';
      },

      processDueReminders: dispatcher.processDueReminders,
      dispatch: dispatcher.dispatch,
      dispatchToInactive: dispatcher.dispatchToInactive,
      isPositionLocked: dispatcher.isLocked,
    };
  });
}
