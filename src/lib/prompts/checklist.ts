import { getStep } from '@/lib/protocols/steps';
import { type AclsContext, isAclsContext, type RuleContext } from '@/lib/rules/context';
import { getCycleStage, getShockStage } from '@/lib/rules/pacing';
import { getPostArrestTopics } from '@/lib/rules/post-arrest';
import { getCompletionTimeMs, type SessionState } from '@/lib/session/state';
import { fillPlaceholders } from '@/lib/text';
import type { Intervention } from '@/models/clinical';
import type { ChecklistItem, ProtocolFile } from '@/models/protocol';
import type { SessionMetadata } from '@/models/session';

import { getOpenCauses, isEarlyInArrest, TOPIC_RULES, type TopicRule } from './topics';

const MAX_TOPIC_COUNT = 4;

export interface ChecklistRow {
  /** The label in the protocol file, before its placeholders are filled. */
  id: string;
  label: string;
  isChecked: boolean;
  /** What a tick logs. Such a row is checked by the log alone. */
  intervention: Intervention | undefined;
}

type Ticks = SessionMetadata['checklist'];

function getCycleKey({ episode, stepId, cycleCount }: SessionState): string {
  return `${episode.entryId}:${stepId}:${cycleCount}`;
}

/** The ticks of the current cycle, and those of every other, which an undo can return to. */
function splitTicks({ state, metadata }: RuleContext): { current: string[]; others: Ticks[] } {
  const all = [metadata.checklist, ...(metadata.otherChecklists ?? [])];
  const key = getCycleKey(state);
  return {
    current: all.find(({ cycleKey }) => cycleKey === key)?.checkedItems ?? [],
    others: all.filter(({ cycleKey, checkedItems }) => cycleKey !== key && checkedItems.length > 0),
  };
}

export function toggleTick(context: RuleContext, itemId: string): Partial<SessionMetadata> {
  const { current, others } = splitTicks(context);
  const checkedItems = current.includes(itemId)
    ? current.filter((id) => id !== itemId)
    : [...current, itemId];
  return {
    checklist: { cycleKey: getCycleKey(context.state), checkedItems },
    otherChecklists: others,
  };
}

/** An item that was logged in this cycle stays, checked. One logged earlier is finished. */
function getLogStatus(
  { state }: RuleContext,
  { intervention }: ChecklistItem,
): 'open' | 'checked' | 'finished' {
  const atMs = intervention ? getCompletionTimeMs(state, intervention) : null;
  if (atMs === null) return 'open';
  const cycleBeganMs = state.lastCheck?.atMs ?? state.episode.startedAtMs;
  return atMs >= cycleBeganMs ? 'checked' : 'finished';
}

function isTopicListed(context: AclsContext, rule: TopicRule, item: ChecklistItem): boolean {
  if (getLogStatus(context, item) === 'checked') return true;
  // With no tick, "Roles assigned" would keep later topics off the list for the whole arrest.
  if (rule.id === 'roles' && !isEarlyInArrest(context)) return false;
  const wasTicked = splitTicks(context).others.some(({ checkedItems }) =>
    checkedItems.includes(item.label),
  );
  return rule.isOpen(context) && !(rule.repeats && !rule.getUrgentSinceMs && wasTicked);
}

function getTopicItems(context: AclsContext): ChecklistItem[] {
  const items = TOPIC_RULES.flatMap((rule) => {
    const { item } = context.protocol.topics[rule.id];
    return item && isTopicListed(context, rule, item) ? item : [];
  });
  const isFirstWithLabel = (item: ChecklistItem): boolean =>
    items.find(({ label }) => label === item.label) === item;
  return items.filter(isFirstWithLabel).slice(0, MAX_TOPIC_COUNT);
}

function getItems(context: RuleContext): ChecklistItem[] {
  const { stepId } = context.state;
  const getStepItems = (id = stepId): ChecklistItem[] =>
    getStep<ProtocolFile['steps'][number]>(context.protocol, id).checklist ?? [];
  if (!isAclsContext(context) || stepId === 'start_cpr') return getStepItems();
  if (stepId === 'post_arrest') {
    const closedTopics = getPostArrestTopics(context).filter(({ isOpen }) => !isOpen);
    return getStepItems().filter(({ topicId }) => !closedTopics.some(({ id }) => id === topicId));
  }
  if (getShockStage(context) === 'ordered') return getStepItems('shock');

  const { checklists } = context.protocol;
  const stage = getCycleStage(context);
  if (stage === 'precharge') return checklists.precharge;
  if (stage === 'rhythm_check' || stage === 'resume_compressions') return checklists.rhythmCheck;
  return getTopicItems(context);
}

/** Experienced mode's items for this moment. */
export function getChecklist(context: RuleContext): ChecklistRow[] {
  const { current } = splitTicks(context);
  const counts: Record<string, number> = isAclsContext(context)
    ? { openCount: getOpenCauses(context).length, totalCount: context.protocol.causes.length }
    : {};
  return getItems(context).flatMap((item) => {
    const status = getLogStatus(context, item);
    if (status === 'finished') return [];
    return {
      id: item.label,
      label: fillPlaceholders(item.label, counts),
      isChecked: status === 'checked' || (!item.intervention && current.includes(item.label)),
      intervention: item.intervention,
    };
  });
}
