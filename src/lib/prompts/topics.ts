import { getLastEtco2 } from '@/lib/rules/capnography';
import type { AclsContext } from '@/lib/rules/context';
import { getArrestSec, getDoses, isCompleted } from '@/lib/session/state';
import { getSecondsSince } from '@/lib/time';
import type { Cause, TopicId } from '@/models/protocol';

export interface TopicRule {
  id: TopicId;
  /** Whether the log and the time call for the topic. */
  isOpen(context: AclsContext): boolean;
  /** For an urgent topic, when it arose. It is raised at once, without waiting for its turn. */
  getUrgentSinceMs?(context: AclsContext): number;
  /** Without this, the topic returns in its turn. An urgent one also returns if it arises again. */
  repeats?: 'never' | 'rarely';
}

/** Every drug of the arrest protocol is given IV/IO, so a dose implies access. */
export function hasAccess({ state, protocol }: AclsContext): boolean {
  return (
    isCompleted(state, 'access') || protocol.drugs.some(({ id }) => getDoses(state, id).length > 0)
  );
}

export function getOpenCauses({ state, protocol }: AclsContext): Cause[] {
  return protocol.causes.filter(({ id }) =>
    ['open', 'considered'].includes(state.causeStatuses[id] ?? 'open'),
  );
}

export function isEarlyInArrest({ state, protocol, nowMs }: AclsContext): boolean {
  return getSecondsSince(state.episode.startedAtMs, nowMs) < protocol.timing.earlyTopicsSec;
}

function hasLasted({ state, nowMs }: AclsContext, durationSec: number): boolean {
  return getArrestSec(state, nowMs) >= durationSec;
}

function isAirwayOpen(context: AclsContext): boolean {
  const { state, protocol } = context;
  return (
    !isCompleted(state, 'airway') &&
    (state.nonshockableTimesMs.length >= 1 ||
      state.arrestShockTimesMs.length >= 2 ||
      hasLasted(context, protocol.timing.earlyTopicsSec))
  );
}

function areCausesOpen(context: AclsContext, group: Cause['group']): boolean {
  const { state, protocol } = context;
  return (
    getOpenCauses(context).some((cause) => cause.group === group) &&
    (state.nonshockableTimesMs.length >= 2 ||
      state.arrestShockTimesMs.length >= 3 ||
      hasLasted(context, protocol.timing.earlyTopicsSec))
  );
}

const isLateInArrest = (context: AclsContext): boolean =>
  hasLasted(context, context.protocol.timing.lateTopicsSec);
const hasAirway = ({ state }: AclsContext): boolean => isCompleted(state, 'airway');

const getEtco2TimeMs = (context: AclsContext): number => getLastEtco2(context)?.atMs ?? -Infinity;

/** Experienced mode says nothing, so there the topic ends with the cycle in which it arose. */
function isEtco2Low(context: AclsContext): boolean {
  const { mode, lastCheck } = context.state;
  const isInCycle = getEtco2TimeMs(context) >= (lastCheck?.atMs ?? -Infinity);
  return getLastEtco2(context)?.finding === 'low' && (mode === 'guided' || isInCycle);
}

/** In priority order. */
export const TOPIC_RULES: TopicRule[] = [
  {
    id: 'etco2_rise',
    isOpen: (context) => getLastEtco2(context)?.finding === 'rise',
    getUrgentSinceMs: getEtco2TimeMs,
    repeats: 'never',
  },
  { id: 'etco2_low', isOpen: isEtco2Low, getUrgentSinceMs: getEtco2TimeMs, repeats: 'never' },
  {
    id: 'fluid',
    isOpen: ({ state }) =>
      state.protocolIds.includes('anaphylaxis') && !isCompleted(state, 'fluid'),
    getUrgentSinceMs: ({ state }) => state.episode.startedAtMs,
  },
  {
    id: 'confirm_airway',
    isOpen: (context) => hasAirway(context) && !isCompleted(context.state, 'airway_confirmed'),
    getUrgentSinceMs: ({ state }) => Math.max(...(state.interventionTimesMs.airway ?? [])),
  },
  { id: 'access', isOpen: (context) => !hasAccess(context) },
  { id: 'roles', isOpen: () => true, repeats: 'never' },
  { id: 'quality', isOpen: () => true },
  {
    id: 'surface',
    isOpen: (context) => isEarlyInArrest(context) && !isCompleted(context.state, 'backboard'),
    repeats: 'never',
  },
  { id: 'airway', isOpen: isAirwayOpen },
  { id: 'causes_h', isOpen: (context) => areCausesOpen(context, 'h') },
  { id: 'causes_t', isOpen: (context) => areCausesOpen(context, 't') },
  {
    id: 'ecpr',
    isOpen: (context) => context.state.arrestShockTimesMs.length >= 3 || isLateInArrest(context),
    repeats: 'never',
  },
  { id: 'etco2', isOpen: hasAirway },
  { id: 'ventilation', isOpen: hasAirway },
  { id: 'review', isOpen: isLateInArrest, repeats: 'rarely' },
];
