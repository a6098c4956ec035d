import type { AclsContext } from '@/lib/rules/context';
import { getArrestSec, getDoses, isCompleted, type SessionState } from '@/lib/session/state';
import { getSecondsSince } from '@/lib/time';
import type { Cause, TopicId } from '@/models/protocol';

export interface TopicRule {
  id: TopicId;
  /** Whether the log and the time call for the topic. */
  isOpen(context: AclsContext): boolean;
  /** For an urgent topic, when it arose. It is raised at once, without waiting for its turn. */
  getUrgentSinceMs?(state: SessionState): number;
  /** Without this, the topic returns in its turn. */
  repeats?: 'never' | 'rarely';
}

/** Every drug of the arrest protocol is given IV/IO, so a dose implies access. */
export function hasAccess({ state, protocol }: AclsContext): boolean {
  return (
    isCompleted(state, 'access') || protocol.drugs.some(({ id }) => getDoses(state, id).length > 0)
  );
}

export function getOpenCauses({ state, protocol }: AclsContext): Cause[] {
  return protocol.causes.filter(
    ({ id }) => (state.causeStatuses[id] ?? 'considered') === 'considered',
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

/** In priority order. */
export const TOPIC_RULES: TopicRule[] = [
  {
    id: 'fluid',
    isOpen: ({ state }) =>
      state.protocolIds.includes('anaphylaxis') && !isCompleted(state, 'fluid'),
    getUrgentSinceMs: ({ episode }) => episode.startedAtMs,
  },
  {
    id: 'confirm_airway',
    isOpen: (context) => hasAirway(context) && !isCompleted(context.state, 'airway_confirmed'),
    getUrgentSinceMs: ({ interventionTimesMs }) => Math.max(...(interventionTimesMs.airway ?? [])),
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
