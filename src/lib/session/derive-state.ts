import { STEP_TRAITS } from '@/models/clinical';
import type { LogEntry } from '@/models/log-entry';

import { applyArrestEntry } from './fold-arrest';
import { applyFindings } from './fold-findings';
import { applyPhaseChange } from './fold-phases';
import { applyReactionEntry } from './fold-reaction';
import { applyTotals } from './fold-totals';
import { type Episode, getRecordedAtMs, type SessionState } from './state';
import { buildTimeline, isTreatmentOf, type TimedEntry } from './timeline';

/** Decides whether a reminder counts, given the state just before its time. */
type ReminderFilter = (reminder: TimedEntry, state: SessionState) => boolean;

export function getReminderKind({ reminderKey = '' }: LogEntry): string {
  return reminderKey.slice(0, reminderKey.indexOf(':'));
}

/** A change of the device's clock is not the user's activity. In a practice, a shift is a skip. */
function getLastActivityAtMs(log: readonly LogEntry[], isPractice: boolean): number {
  const lastActivity = log
    .filter(({ kind, effects }) => kind !== 'reminder' && (isPractice || !effects?.clockShiftMs))
    .at(-1);
  return lastActivity ? getRecordedAtMs(lastActivity) : -Infinity;
}

function createInitialState(log: readonly LogEntry[], [start]: TimedEntry[]): SessionState {
  const { stepId, isPractice = false } = start?.entry.effects ?? {};
  if (!start || !stepId) throw new Error('log must begin with a start entry that has a stepId');
  const { entry, atMs } = start;
  const { protocolId, phase } = STEP_TRAITS[stepId];
  const episode: Episode = {
    phase,
    entryId: entry.id,
    startedAtMs: atMs,
    recordedAtMs: getRecordedAtMs(entry),
    endedAtMs: null,
  };
  return {
    protocolId,
    protocolIds: [protocolId],
    stepId,
    mode: 'guided',
    isPractice,
    clockOffsetMs: 0,
    startedAtMs: atMs,
    endedAtMs: null,
    outcome: null,
    lastActivityAtMs: getLastActivityAtMs(log, isPractice),
    phaseChanges: [],
    episode,
    episodes: [episode],
    roscTimesMs: [],
    rhythm: 'unknown',
    firstRhythm: 'unknown',
    rhythmSinceMs: atMs,
    nonshockableTimesMs: [],
    cycleCount: 0,
    cprStartedAtMs: null,
    cprStartedBy: null,
    lastCheck: null,
    shockRequest: null,
    isChargeOrdered: false,
    lastShockAtMs: null,
    episodeShockCount: 0,
    shockTimesMs: [],
    arrestShockTimesMs: [],
    dosesByDrugId: {},
    reactionDoseCount: 0,
    notImprovingAtMs: null,
    interventionTimesMs: {},
    infusionStoppedAtMs: null,
    measurements: [],
    causeStatuses: {},
    causeVariants: {},
    situations: {},
    optionTimesMs: {},
    numberByEntryId: new Map(),
    lastReminderAtMs: {},
  };
}

function applyEvent(state: SessionState, event: TimedEntry): void {
  const { phase } = state.episode;
  if (phase === 'arrest') applyArrestEntry(state, event);
  if (phase === 'reaction') applyReactionEntry(state, event);

  const change = state.phaseChanges.at(-1);
  if (change?.firstTreatmentAtMs === Infinity && isTreatmentOf(phase, event.entry))
    change.firstTreatmentAtMs = event.atMs;
}

/** The one interpretation of a log: a fold over its entries in order of their times. */
export function deriveSessionState(
  log: readonly LogEntry[],
  acceptReminder: ReminderFilter = ({ entry }) => !entry.undone,
): SessionState {
  const timeline = buildTimeline(log);
  const state = createInitialState(log, timeline);
  for (const current of timeline) {
    if (current.entry.kind === 'reminder') {
      if (acceptReminder(current, state))
        state.lastReminderAtMs[getReminderKind(current.entry)] = current.atMs;
      continue;
    }
    if (current.isPhaseChange) applyPhaseChange(state, current);
    else applyEvent(state, current);
    applyTotals(state, current);
    applyFindings(state, current);
    state.startedAtMs = Math.min(state.startedAtMs, current.atMs);
  }
  return state;
}
