import { getLastEtco2 } from '@/lib/rules/capnography';
import type { AclsContext } from '@/lib/rules/context';
import { getCycleStage, getFirstRhythmCallMs, getShockStage } from '@/lib/rules/pacing';
import { isCompleted, isInArrest } from '@/lib/session/state';
import { decapitalizeText, fillPlaceholders, joinAlternatives } from '@/lib/text';
import { addSeconds, MINUTE_MS } from '@/lib/time';
import type { TopicId } from '@/models/protocol';
import type { Narration } from '@/models/session';

import { getRecapLines } from './recap';
import { getOpenCauses, TOPIC_RULES, type TopicRule } from './topics';

const MIN_REPEAT_MS = MINUTE_MS;

export interface Topic {
  id: TopicId;
  headline: string;
  lines: string[];
}

export function createTopic(context: AclsContext, id: TopicId): Topic {
  const { topics, capnography } = context.protocol;
  const { headline } = topics[id];
  if (id === 'review') return { id, headline, lines: getRecapLines(context) };
  const causeNames = getOpenCauses(context)
    .filter(({ group }) => id === `causes_${group}`)
    .map(({ name }) => decapitalizeText(name));
  const dialogue = fillPlaceholders(topics[id].dialogue, {
    causes: joinAlternatives(causeNames),
    value: getLastEtco2(context)?.value ?? '',
  });
  const needsAirwayCheck = id === 'etco2_low' && isCompleted(context.state, 'airway');
  return {
    id,
    headline,
    lines: needsAirwayCheck ? [dialogue, capnography.airwayCheck] : [dialogue],
  };
}

/** False while a shock, a rhythm check or the start of CPR needs the team's attention. */
export function isCoachingAllowed(context: AclsContext): boolean {
  if (!isInArrest(context.state)) return false;
  if (context.state.stepId === 'start_cpr') return getFirstRhythmCallMs(context) !== null;
  return (
    ['compressions', 'no_rhythm'].includes(getCycleStage(context)) &&
    ['none', 'unanswered', 'deferred'].includes(getShockStage(context))
  );
}

/** The topic on the card. Experienced mode shows only an urgent one, and lists the others. */
export function getCurrentTopic(context: AclsContext): Topic | null {
  const { state, metadata } = context;
  if (!isCoachingAllowed(context)) return null;
  const rule = TOPIC_RULES.find(
    ({ id, isOpen, getUrgentSinceMs }) =>
      (state.mode === 'guided' ? id === metadata.narration?.topic?.id : getUrgentSinceMs) &&
      isOpen(context),
  );
  return rule ? createTopic(context, rule.id) : null;
}

/** When `rule` was last spoken. An urgent topic that has arisen again counts as never spoken. */
function getSpokenAtMs(context: AclsContext, narration: Narration, rule: TopicRule): number {
  const spokenAtMs = narration.topicSpokenAtMs[rule.id] ?? -Infinity;
  return spokenAtMs < (rule.getUrgentSinceMs?.(context) ?? -Infinity) ? -Infinity : spokenAtMs;
}

function getNextTurnMs(context: AclsContext, narration: Narration, rule: TopicRule): number {
  const spokenAtMs = getSpokenAtMs(context, narration, rule);
  if (spokenAtMs !== -Infinity && rule.repeats === 'never') return Infinity;
  if (spokenAtMs !== -Infinity && rule.repeats === 'rarely')
    return addSeconds(spokenAtMs, context.protocol.timing.lateTopicsSec);
  return (narration.topicStartedAtMs[rule.id] ?? -Infinity) + MIN_REPEAT_MS;
}

/** The first open topic of those that have waited longest since they were spoken. */
export function selectNextTopic(
  context: AclsContext,
  narration: Narration,
  skippedId: TopicId | null,
): { id: TopicId; isUrgent: boolean } | null {
  let selected: { rule: TopicRule; spokenAtMs: number } | null = null;
  for (const rule of TOPIC_RULES) {
    const spokenAtMs = getSpokenAtMs(context, narration, rule);
    const isReady =
      rule.id !== skippedId && context.nowMs >= getNextTurnMs(context, narration, rule);
    if (isReady && spokenAtMs < (selected?.spokenAtMs ?? Infinity) && rule.isOpen(context))
      selected = { rule, spokenAtMs };
  }
  if (!selected) return null;
  const { rule, spokenAtMs } = selected;
  return { id: rule.id, isUrgent: rule.getUrgentSinceMs !== undefined && spokenAtMs === -Infinity };
}
