import { getInterventionTimeMs, type SessionState } from '@/lib/session/state';
import { addSeconds } from '@/lib/time';
import type { Action } from '@/models/action';
import type { Intervention } from '@/models/clinical';
import type { PostArrestTopicId } from '@/models/patient-guidance';

import type { AclsContext } from './context';
import { getPressureReadings, getSpo2Readings } from './vital-readings';

export interface PostArrestTopic {
  id: PostArrestTopicId;
  isOpen: boolean;
  /** False for a topic that no entry closes. It is raised in its turn only. */
  canClose: boolean;
  /** The topic's turn on the card. It is empty if the topic was closed before its turn. */
  turnStartMs: number;
  turnEndMs: number;
}

interface Progress extends Pick<PostArrestTopic, 'id' | 'isOpen' | 'canClose'> {
  firstClosedAtMs: number | undefined;
}

function listTimesSinceRosc(state: SessionState, ...interventions: Intervention[]): number[] {
  return interventions
    .flatMap((intervention) => state.interventionTimesMs[intervention] ?? [])
    .filter((atMs) => atMs >= state.episode.startedAtMs);
}

function listAirwayAssessmentTimes(state: SessionState): number[] {
  return listTimesSinceRosc(state, 'airway_confirmed', 'airway_adequate');
}

/** An airway that was confirmed during the arrest is assessed again, since it may have moved. */
export function isAirwayAssessed(state: SessionState): boolean {
  const placedAtMs = getInterventionTimeMs(state, 'airway') ?? -Infinity;
  return listAirwayAssessmentTimes(state).some((atMs) => atMs >= placedAtMs);
}

/** Whether a button of post-arrest care has done its job. It then stays, disabled. */
export function isPostArrestActionDone(state: SessionState, { id }: Action): boolean {
  if (id === 'ecg') return listTimesSinceRosc(state, 'ecg').length > 0;
  return (id === 'airway_adequate' || id === 'rosc_airway_confirmed') && isAirwayAssessed(state);
}

function getProgress(context: AclsContext): Progress[] {
  const { state } = context;
  const spo2 = getSpo2Readings(context);
  const pressures = getPressureReadings(context);
  const [ecgAtMs] = listTimesSinceRosc(state, 'ecg');
  const create = (id: PostArrestTopicId, isOpen: boolean, firstClosedAtMs?: number): Progress => ({
    id,
    isOpen,
    canClose: true,
    firstClosedAtMs,
  });
  return [
    create('airway', !isAirwayAssessed(state), Math.min(...listAirwayAssessmentTimes(state))),
    create(
      'oxygen',
      spo2.at(-1)?.level !== 'in_range',
      spo2.find(({ level }) => level === 'in_range')?.atMs,
    ),
    create(
      'pressure',
      pressures.at(-1)?.isLow ?? true,
      pressures.find(({ isLow }) => !isLow)?.atMs,
    ),
    create('ecg', ecgAtMs === undefined, ecgAtMs),
    { ...create('cause', true), canClose: false },
    { ...create('neurology', true), canClose: false },
  ];
}

/**
 * The topics in order. Each has the card until it is closed or for `topicSec`, so that all are
 * raised even if nothing is logged.
 */
export function getPostArrestTopics(context: AclsContext): PostArrestTopic[] {
  const { state, protocol } = context;
  const { startedAtMs, recordedAtMs } = state.episode;
  let turnEndMs = Math.min(
    addSeconds(Math.max(startedAtMs, recordedAtMs), protocol.postArrest.openingSec),
    ...listAirwayAssessmentTimes(state),
  );
  return getProgress(context).map(({ firstClosedAtMs = Infinity, ...topic }) => {
    const turnStartMs = turnEndMs;
    turnEndMs = Math.min(
      addSeconds(turnStartMs, protocol.timing.topicSec),
      Math.max(turnStartMs, firstClosedAtMs),
    );
    return { ...topic, turnStartMs, turnEndMs };
  });
}
