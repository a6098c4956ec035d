import type { Phase, Rhythm } from '@/models/clinical';
import type { LogEntry } from '@/models/log-entry';

import { RHYTHM_LABELS } from './labels';
import type { Episode, SessionState } from './state';
import { buildTimeline, type TimedEntry } from './timeline';

/** An episode with the entries that the fold applied in it, from the one that began it. */
export interface EpisodeLog extends Episode {
  entries: TimedEntry[];
}

/** Lasts until the next period begins. `unknown` is an arrest before its first rhythm. */
export interface RhythmPeriod {
  kind: Rhythm | Exclude<Phase, 'arrest'>;
  /** The exact rhythm, if the user gave it. */
  detail?: string;
  startedAtMs: number;
}

/** Leaves out slips and the reminders that are struck out. */
export function groupByEpisode(log: readonly LogEntry[], state: SessionState): EpisodeLog[] {
  const episodes = state.episodes.map((episode): EpisodeLog => ({ ...episode, entries: [] }));
  let index = 0;
  for (const timed of buildTimeline(log)) {
    if (timed.entry.id === episodes[index + 1]?.entryId) index += 1;
    if (!timed.isSlip && !timed.entry.undone) episodes[index]?.entries.push(timed);
  }
  return episodes;
}

/** The rhythm that an entry of an arrest shows. Any shock means that it was shockable. */
export function getShownRhythm({ entry: { effects } }: TimedEntry): Rhythm | undefined {
  return effects?.increments === 'shock' ? 'shockable' : effects?.rhythm;
}

function listEpisodePeriods({ phase, startedAtMs, entries }: EpisodeLog): RhythmPeriod[] {
  if (phase !== 'arrest') return [{ kind: phase, startedAtMs }];
  const periods: RhythmPeriod[] = [{ kind: 'unknown', startedAtMs }];
  for (const timed of entries) {
    const kind = getShownRhythm(timed);
    if (!kind) continue;
    const last = periods.at(-1);
    const isShock = !timed.entry.effects?.rhythm;
    const detail = isShock ? undefined : timed.entry.detail;
    if (kind !== last?.kind || (!isShock && detail !== last.detail))
      periods.push({ kind, detail, startedAtMs: timed.atMs });
  }
  return periods;
}

export function getRhythmPeriods(episodes: EpisodeLog[]): RhythmPeriod[] {
  return episodes.flatMap(listEpisodePeriods);
}

/** "VF" if the user gave the exact rhythm, otherwise "Shockable". Null if no rhythm is logged. */
export function getFirstRhythmLabel(log: readonly LogEntry[], state: SessionState): string | null {
  const { firstRhythm } = state;
  if (firstRhythm === 'unknown') return null;
  const periods = getRhythmPeriods(groupByEpisode(log, state));
  return periods.find(({ kind }) => kind === firstRhythm)?.detail ?? RHYTHM_LABELS[firstRhythm];
}
