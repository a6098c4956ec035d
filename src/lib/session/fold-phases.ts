import { FIRST_STEP_IDS, type Phase, STEP_TRAITS } from '@/models/clinical';

import { recordRhythmCheck } from './fold-arrest';
import { getRecordedAtMs, type SessionState } from './state';
import { getEnteredPhase, type TimedEntry } from './timeline';

function beginEpisode(state: SessionState, phase: Phase, { entry, atMs }: TimedEntry): void {
  state.episode.endedAtMs = atMs;
  state.episode = {
    phase,
    entryId: entry.id,
    startedAtMs: atMs,
    recordedAtMs: getRecordedAtMs(entry),
    endedAtMs: null,
  };
  state.episodes.push(state.episode);
  state.stepId = FIRST_STEP_IDS[phase];
  state.protocolId = STEP_TRAITS[state.stepId].protocolId;
  if (!state.protocolIds.includes(state.protocolId)) state.protocolIds.push(state.protocolId);

  if (phase === 'post_arrest') {
    state.roscTimesMs.push(atMs);
    recordRhythmCheck(state, atMs);
  } else {
    state.rhythm = 'unknown';
    state.lastCheck = null;
  }
  state.cprStartedAtMs = null;
  state.cprStartedBy = null;
  state.shockRequest = null;
  state.isChargeOrdered = false;
  state.lastShockAtMs = null;
  state.episodeShockCount = 0;
  state.reactionDoseCount = 0;
  state.notImprovingAtMs = null;
}

export function applyPhaseChange(state: SessionState, change: TimedEntry): void {
  const { entry, atMs } = change;
  const { end } = entry.effects ?? {};
  state.phaseChanges.push({
    entryId: entry.id,
    atMs,
    recordedAtMs: getRecordedAtMs(entry),
    firstTreatmentAtMs: Infinity,
  });

  const endsWithRosc = end?.outcome === 'rosc' && state.episode.phase === 'arrest';
  const phase = endsWithRosc ? 'post_arrest' : getEnteredPhase(entry);
  if (phase && phase !== state.episode.phase) beginEpisode(state, phase, change);

  state.endedAtMs = end ? atMs : null;
  state.episode.endedAtMs = state.endedAtMs;
  state.outcome = end?.outcome ?? null;
}
