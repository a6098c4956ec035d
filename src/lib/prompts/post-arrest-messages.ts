import { getCurrentOccurrenceMs } from '@/lib/rules/alerts';
import type { AclsContext } from '@/lib/rules/context';
import { getPulseCheckSeries } from '@/lib/rules/patient-series';
import { isAirwayAssessed } from '@/lib/rules/post-arrest';
import { getPressureReadings, getSpo2Readings } from '@/lib/rules/vital-readings';
import { getInterventionTimeMs } from '@/lib/session/state';
import { addSeconds } from '@/lib/time';
import type { PostArrestTopicId } from '@/models/patient-guidance';

import { fillMessage } from './messages';
import type { KeyedMessage } from './types';

/** A topic's message. It names the last value if that value is what keeps the topic open. */
export function getTopicMessage(context: AclsContext, id: PostArrestTopicId): KeyedMessage {
  const { state, protocol } = context;
  const { topics, messages } = protocol.postArrest;
  const { detail } = topics[id];
  const spo2 = getSpo2Readings(context).at(-1);
  const pressure = getPressureReadings(context).at(-1);
  const airwayAtMs = getInterventionTimeMs(state, 'airway') ?? -Infinity;

  if (id === 'oxygen' && spo2 && spo2.level !== 'in_range') {
    const message = spo2.level === 'low' ? messages.lowSpo2 : messages.highSpo2;
    return { ...fillMessage(message, { value: spo2.value }), detail, key: `${id}:${spo2.atMs}` };
  }
  if (id === 'pressure' && pressure?.isLow) {
    const message = fillMessage(messages.lowMap, { value: pressure.map });
    return { ...message, detail, key: `${id}:${pressure.atMs}` };
  }
  if (id === 'airway' && airwayAtMs >= state.episode.startedAtMs)
    return { ...messages.confirmAirway, key: `${id}:${airwayAtMs}` };
  return { ...topics[id], key: `${id}:${state.episode.entryId}` };
}

/** The topics that take the headline out of turn, in priority order. */
export function listUrgentTopicIds(context: AclsContext): PostArrestTopicId[] {
  const { state } = context;
  const airwayAtMs = getInterventionTimeMs(state, 'airway') ?? -Infinity;
  const conditions: [PostArrestTopicId, boolean | undefined][] = [
    ['oxygen', getSpo2Readings(context).at(-1)?.level === 'low'],
    ['pressure', getPressureReadings(context).at(-1)?.isLow],
    ['airway', airwayAtMs >= state.episode.startedAtMs && !isAirwayAssessed(state)],
  ];
  return conditions.filter(([, isUrgent]) => isUrgent).map(([id]) => id);
}

/** "Check pulse and pressure", for `topicSec` after each cue. */
export function getPulseCheckMessage(context: AclsContext): KeyedMessage | null {
  const { protocol, nowMs } = context;
  const series = getPulseCheckSeries(context);
  const atMs = series && getCurrentOccurrenceMs(series, nowMs);
  if (atMs === null || nowMs >= addSeconds(atMs, protocol.timing.topicSec)) return null;
  return { ...protocol.postArrest.messages.pulseCheck, key: `pulse_check:${atMs}` };
}
