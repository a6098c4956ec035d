import { getReminderKind } from '@/lib/session/derive-state';
import { type EpisodeLog, getShownRhythm } from '@/lib/session/rhythm-periods';
import type { TimedEntry } from '@/lib/session/timeline';
import { getElapsedSec } from '@/lib/time';
import { IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID, type Phase } from '@/models/clinical';

import { findAirway } from './treatment-items';

type MeasureId =
  | 'first_rhythm'
  | 'onset_to_shock'
  | 'rhythm_to_shock'
  | 'first_epinephrine'
  | 'epinephrine_intervals'
  | 'rhythm_wait'
  | 'airway_confirmed'
  | 'first_im_dose'
  | 'im_intervals';

export interface Measure {
  id: MeasureId;
  /** Empty if the status is `not_logged`. */
  valuesSec: number[];
  status: 'within_target' | 'outside_target' | 'no_target' | 'not_logged';
}

const TARGETS_SEC: Partial<Record<MeasureId, { min: number; max: number }>> = {
  onset_to_shock: { min: 0, max: 120 },
  rhythm_to_shock: { min: 0, max: 120 },
  first_epinephrine: { min: 0, max: 300 },
  epinephrine_intervals: { min: 180, max: 300 },
  airway_confirmed: { min: 0, max: Infinity },
};
const RHYTHM_REMINDER_KINDS = ['first_rhythm', 'rhythm_check'];

function createMeasure(id: MeasureId, valuesSec: number[]): Measure {
  const target = TARGETS_SEC[id];
  if (valuesSec.length === 0) return { id, valuesSec, status: 'not_logged' };
  if (!target) return { id, valuesSec, status: 'no_target' };
  const isWithin = valuesSec.every((value) => value >= target.min && value <= target.max);
  return { id, valuesSec, status: isWithin ? 'within_target' : 'outside_target' };
}

function measureDelay(id: MeasureId, fromMs: number, to: TimedEntry | undefined): Measure {
  return createMeasure(id, to ? [getElapsedSec(fromMs, to.atMs)] : []);
}

function listDoses({ entries }: EpisodeLog, drugId: string): TimedEntry[] {
  return entries.filter(({ entry }) => entry.effects?.dose?.drugId === drugId);
}

/** From dose to dose, within each episode of `phase`. */
export function getDoseIntervalsSec(
  episodes: EpisodeLog[],
  phase: Phase,
  drugId: string,
): number[] {
  return episodes
    .filter((episode) => episode.phase === phase)
    .flatMap((episode) => {
      const doses = listDoses(episode, drugId);
      return doses
        .slice(1)
        .map(({ atMs }, index) => getElapsedSec(doses[index]?.atMs ?? atMs, atMs));
    });
}

function measureIntervals(id: MeasureId, valuesSec: number[]): Measure[] {
  return valuesSec.length > 0 ? [createMeasure(id, valuesSec)] : [];
}

/** Measured in the first arrest with a shockable rhythm. Null if there is none. */
export function measureFirstShock(episodes: EpisodeLog[]): Measure | null {
  for (const { phase, startedAtMs, entries } of episodes) {
    const rhythms = phase === 'arrest' ? entries.filter(getShownRhythm) : [];
    const shockable = rhythms.find((timed) => getShownRhythm(timed) === 'shockable');
    if (!shockable) continue;
    const shock = rhythms.find(({ entry }) => entry.effects?.increments);
    if (shockable === rhythms[0]) return measureDelay('onset_to_shock', startedAtMs, shock);
    // A shock with no rhythm press before it does not show when the rhythm began.
    return measureDelay('rhythm_to_shock', shockable.atMs, shock === shockable ? undefined : shock);
  }
  return null;
}

function measureFirstTreatments(arrests: EpisodeLog[]): Measure[] {
  const [arrest] = arrests;
  if (!arrest) return [];
  const firstRhythm = arrest.entries.map(getShownRhythm).find(Boolean);
  const firstShock = measureFirstShock(arrests);
  return [
    ...(firstRhythm ? [] : [createMeasure('first_rhythm', [])]),
    ...(firstShock ? [firstShock] : []),
    ...(firstRhythm === 'nonshockable'
      ? [
          measureDelay(
            'first_epinephrine',
            arrest.startedAtMs,
            listDoses(arrest, IV_EPINEPHRINE_ID)[0],
          ),
        ]
      : []),
  ];
}

/** A rhythm, a shock or ROSC answers a reminder. One that the end follows has no wait. */
function measureRhythmWait(episodes: EpisodeLog[]): Measure[] {
  const waitsSec: number[] = [];
  let hasReminder = false;
  let remindedAtMs: number | null = null;
  for (const { phase, entryId, entries } of episodes) {
    for (const timed of entries) {
      const isAnswer = phase === 'arrest' ? getShownRhythm(timed) : timed.entry.id === entryId;
      if (RHYTHM_REMINDER_KINDS.includes(getReminderKind(timed.entry))) {
        hasReminder = true;
        remindedAtMs ??= timed.atMs;
      } else if (isAnswer && remindedAtMs !== null) {
        waitsSec.push(getElapsedSec(remindedAtMs, timed.atMs));
        remindedAtMs = null;
      }
    }
  }
  const longestSec = waitsSec.length > 0 ? [Math.max(...waitsSec)] : [];
  return hasReminder ? [createMeasure('rhythm_wait', longestSec)] : [];
}

function measureReaction(episodes: EpisodeLog[]): Measure[] {
  const [reaction] = episodes;
  if (reaction?.phase !== 'reaction') return [];
  const [firstDose] = episodes.flatMap((episode) => listDoses(episode, IM_EPINEPHRINE_ID));
  return [
    measureDelay('first_im_dose', reaction.startedAtMs, firstDose),
    ...measureIntervals(
      'im_intervals',
      getDoseIntervalsSec(episodes, 'reaction', IM_EPINEPHRINE_ID),
    ),
  ];
}

/** The measures that apply, from logged times only. */
export function getMeasures(episodes: EpisodeLog[]): Measure[] {
  const { placed, confirmed } = findAirway(episodes.flatMap(({ entries }) => entries));
  return [
    ...measureReaction(episodes),
    ...measureFirstTreatments(episodes.filter(({ phase }) => phase === 'arrest')),
    ...measureIntervals(
      'epinephrine_intervals',
      getDoseIntervalsSec(episodes, 'arrest', IV_EPINEPHRINE_ID),
    ),
    ...measureRhythmWait(episodes),
    ...(placed ? [measureDelay('airway_confirmed', placed.atMs, confirmed)] : []),
  ];
}
