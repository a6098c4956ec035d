import { getInfusions } from '@/lib/session/infusions';
import type { SessionRecord } from '@/lib/session/record';
import { getRhythmPeriods, groupByEpisode, type RhythmPeriod } from '@/lib/session/rhythm-periods';
import { getArrests, getDurationSec } from '@/lib/session/state';
import { getElapsedSec } from '@/lib/time';

import { getDrugTotals } from './drug-totals';
import { getMeasures, type Measure } from './measures';

const MAX_AXIS_INTERVAL_COUNT = 5;
const AXIS_STEPS_MIN = [1, 2, 3, 4, 5, 10, 15, 20, 30];

/** Elapsed seconds since the start. */
export interface Span {
  fromSec: number;
  toSec: number;
}

export interface Debrief {
  /** The labelled minutes, evenly spaced from 0. The last is the end of the axis. */
  axisMinutes: number[];
  periods: (Span & Pick<RhythmPeriod, 'kind' | 'detail'>)[];
  reArrestTimesSec: number[];
  shockTimesSec: number[];
  drugs: { drugId: string; name: string; timesSec: number[] }[];
  infusions: { drugId: string; name: string; spans: Span[] }[];
  measures: Measure[];
}

function getAxisMinutes(durationSec: number): number[] {
  const durationMin = Math.max(1, durationSec / 60);
  const minStepMin = durationMin / MAX_AXIS_INTERVAL_COUNT;
  const stepMin =
    AXIS_STEPS_MIN.find((step) => step >= minStepMin) ?? Math.ceil(minStepMin / 60) * 60;
  return Array.from(
    { length: Math.ceil(durationMin / stepMin) + 1 },
    (_, index) => index * stepMin,
  );
}

export function getDebrief({ log, state }: SessionRecord, endedAtMs: number): Debrief {
  const toElapsedSec = (timeMs: number): number => getElapsedSec(state.startedAtMs, timeMs);
  const createSpan = (fromMs: number, toMs: number | null | undefined): Span => ({
    fromSec: toElapsedSec(fromMs),
    toSec: toElapsedSec(toMs ?? endedAtMs),
  });
  const episodes = groupByEpisode(log, state);
  const infusions = getInfusions(log);
  const infusionNamesById = new Map(infusions.map(({ drugId, name }) => [drugId, name]));

  return {
    axisMinutes: getAxisMinutes(getDurationSec(state, endedAtMs)),
    periods: getRhythmPeriods(episodes)
      .map(({ kind, detail, startedAtMs }, index, periods) => ({
        kind,
        detail,
        ...createSpan(startedAtMs, periods[index + 1]?.startedAtMs),
      }))
      .filter(({ kind, fromSec, toSec }) => kind !== 'unknown' || toSec > fromSec),
    reArrestTimesSec: getArrests(state)
      .slice(1)
      .map(({ startedAtMs }) => toElapsedSec(startedAtMs)),
    shockTimesSec: state.shockTimesMs.map(toElapsedSec),
    drugs: getDrugTotals(episodes.flatMap(({ entries }) => entries)).map(
      ({ drugId, name, doses }) => ({
        drugId,
        name,
        timesSec: doses.map(({ atMs }) => toElapsedSec(atMs)),
      }),
    ),
    infusions: [...infusionNamesById].map(([drugId, name]) => ({
      drugId,
      name,
      spans: infusions
        .filter((infusion) => infusion.drugId === drugId)
        .map(({ startedAtMs, stoppedAtMs }) => createSpan(startedAtMs, stoppedAtMs)),
    })),
    measures: getMeasures(episodes),
  };
}
