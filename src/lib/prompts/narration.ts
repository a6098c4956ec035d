import { getUpcomingAlerts } from '@/lib/rules/alerts';
import { type AclsContext, isAclsContext, type RuleContext } from '@/lib/rules/context';
import { getDueDrugs } from '@/lib/rules/drugs';
import { isResumingCpr } from '@/lib/rules/pacing';
import { isSessionIdle } from '@/lib/session/lifecycle';
import { countSpokenWords } from '@/lib/speech';
import { addSeconds, MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Narration } from '@/models/session';

import { getArrestDrugMessage } from './arrest-messages';
import { createTopic, getCurrentTopic, isCoachingAllowed, selectNextTopic } from './coaching';
import { getPromptLines, MAX_WORD_COUNT } from './get-prompt';
import { getRecapLines } from './recap';
import { TOPIC_RULES } from './topics';
import type { SpokenLine } from './types';

// No speech engine reports its progress on both platforms, so durations are estimated.
const WORD_MS = MINUTE_MS / 150;
/** Allows for a tone, which plays before the words. */
const START_DELAY_MS = SECOND_MS;
/** No topic starts this close to the next alert. */
const ALERT_MARGIN_MS = 10 * SECOND_MS;
/** Silence before a topic that is not urgent, in which the team can answer the last line. */
const TOPIC_PAUSE_MS = 3 * SECOND_MS;

const TOPIC_KEY_PREFIX = 'topic:';

export const EMPTY_NARRATION: Narration = {
  spokenKeys: [],
  utterance: null,
  topic: null,
  topicStartedAtMs: {},
  topicSpokenAtMs: {},
  recapRequestedAtMs: null,
};

function estimateDurationMs(text: string): number {
  return START_DELAY_MS + countSpokenWords(text) * WORD_MS;
}

function createLines(keyPrefix: string, texts: string[]): SpokenLine[] {
  return texts.map((text, index) => ({ key: `${keyPrefix}:${index}`, text }));
}

function getTopicLines(context: RuleContext, narration: Narration): SpokenLine[] {
  if (!narration.topic || !isAclsContext(context)) return [];
  const topic = getCurrentTopic({ ...context, metadata: { ...context.metadata, narration } });
  return createLines(`${TOPIC_KEY_PREFIX}${narration.topic.startedAtMs}`, topic?.lines ?? []);
}

function getRequestedLines(context: RuleContext, { recapRequestedAtMs }: Narration): SpokenLine[] {
  if (recapRequestedAtMs === null) return [];
  return createLines(`recap:${recapRequestedAtMs}`, getRecapLines(context));
}

/** Starts one utterance with as many of `lines` as it can hold. */
function startUtterance(narration: Narration, lines: SpokenLine[], nowMs: number): Narration {
  let wordCount = 0;
  const included = lines.filter(({ text }, index) => {
    wordCount += countSpokenWords(text);
    return index === 0 || wordCount <= MAX_WORD_COUNT;
  });
  const text = included.map((line) => line.text).join(' ');
  const keys = included.map(({ key }) => key);
  return {
    ...narration,
    spokenKeys: [...narration.spokenKeys, ...keys],
    utterance: { text, keys, endsAtMs: nowMs + estimateDurationMs(text) },
  };
}

/**
 * The last line of a stopped utterance was not heard to its end, so it counts as not spoken.
 * A topic then waits for another turn.
 */
function stopUtterance(narration: Narration): Narration {
  const lastKey = narration.utterance?.keys.at(-1);
  const spokenKeys = narration.spokenKeys.filter((key) => key !== lastKey);
  const topic = lastKey?.startsWith(TOPIC_KEY_PREFIX) ? null : narration.topic;
  return { ...narration, spokenKeys, topic, utterance: null };
}

/** Records the topic and the recap once all their lines have been heard, and drops a stale topic. */
function completeLines(context: RuleContext, narration: Narration): Narration {
  const isSpoken = ({ key }: SpokenLine): boolean => narration.spokenKeys.includes(key);
  const { topic, topicSpokenAtMs, recapRequestedAtMs } = narration;
  const topicLines = getTopicLines(context, narration);
  const wasHeard = topic && topicLines.length > 0 && topicLines.every(isSpoken);
  const isStale =
    !isAclsContext(context) ||
    !isCoachingAllowed(context) ||
    (topic?.startedAtMs ?? Infinity) < (context.state.cprStartedAtMs ?? -Infinity);
  return {
    ...narration,
    topic: isStale ? null : topic,
    topicSpokenAtMs: wasHeard
      ? { ...topicSpokenAtMs, [topic.id]: topic.startedAtMs }
      : topicSpokenAtMs,
    recapRequestedAtMs: getRequestedLines(context, narration).every(isSpoken)
      ? null
      : recapRequestedAtMs,
  };
}

function startNextTopic(context: AclsContext, narration: Narration): Narration {
  const { protocol, nowMs } = context;
  if (!isCoachingAllowed(context)) return narration;
  // An order for a drug asks for access itself, unless a situation has replaced its wording.
  const isAccessOrdered = getDueDrugs(context).some(
    (status) =>
      !status.condition && !status.reducedDose && getArrestDrugMessage(context, status).isOrder,
  );
  const next = selectNextTopic(context, narration, isAccessOrdered ? 'access' : null);
  if (!next) return narration;

  const turnAtMs = Math.max(
    addSeconds(narration.topic?.startedAtMs ?? -Infinity, protocol.timing.topicSec),
    (narration.utterance?.endsAtMs ?? -Infinity) + TOPIC_PAUSE_MS,
  );
  if (!next.isUrgent && (nowMs < turnAtMs || isResumingCpr(context))) return narration;

  const durationMs = estimateDurationMs(createTopic(context, next.id).lines.join(' '));
  const nextAlertMs = getUpcomingAlerts(context, 1)[0]?.dueAtMs ?? Infinity;
  if (nowMs + Math.max(durationMs, ALERT_MARGIN_MS) > nextAlertMs) return narration;

  const started = {
    ...narration,
    topic: { id: next.id, startedAtMs: nowMs },
    topicStartedAtMs: { ...narration.topicStartedAtMs, [next.id]: nowMs },
  };
  return startUtterance(started, getTopicLines(context, started), nowMs);
}

/** Whether a routine topic is being spoken while an urgent one waits. */
function isUrgentTopicWaiting(context: RuleContext, narration: Narration): boolean {
  const isTopicSpoken = narration.utterance?.keys.every((key) => key.startsWith(TOPIC_KEY_PREFIX));
  if (!isTopicSpoken || !isAclsContext(context)) return false;
  const isRoutine = TOPIC_RULES.some(
    ({ id, getUrgentSinceMs }) => id === narration.topic?.id && !getUrgentSinceMs,
  );
  return isRoutine && (selectNextTopic(context, narration, null)?.isUrgent ?? false);
}

/**
 * Decides what Guided mode says at `context.nowMs`. An utterance runs to its end unless a shock or
 * a rhythm check needs the voice, or the user's own press (`followsPress`) has changed what to say.
 */
export function advanceNarration(context: RuleContext, followsPress: boolean): Narration {
  const { state, metadata, nowMs } = context;
  let narration = metadata.narration ?? EMPTY_NARRATION;
  if (state.mode !== 'guided' || state.endedAtMs !== null || isSessionIdle(state, nowMs))
    return { ...narration, spokenKeys: [], utterance: null, topic: null, recapRequestedAtMs: null };

  const { utterance } = narration;
  const isSpeaking = utterance !== null && nowMs < utterance.endsAtMs;
  if (!isSpeaking) narration = completeLines(context, narration);

  const promptLines = getPromptLines(context);
  const listLines = (): SpokenLine[] => [
    ...promptLines,
    ...getRequestedLines(context, narration),
    ...getTopicLines(context, narration),
  ];
  const listPendingLines = (): SpokenLine[] =>
    listLines().filter(({ key, isDeferred }) => !isDeferred && !narration.spokenKeys.includes(key));

  const isInterrupted = listPendingLines().some(({ interrupts }) => interrupts);
  if (isSpeaking) {
    const isOutdated = (): boolean =>
      utterance.keys.some(
        (key) => !listLines().some((line) => line.key === key && !line.isDeferred),
      );
    const isReplaced =
      followsPress &&
      (listPendingLines().length > 0 || isOutdated() || isUrgentTopicWaiting(context, narration));
    if (!isInterrupted && !isReplaced) return narration;
    narration = completeLines(context, stopUtterance(narration));
  }
  if (isInterrupted) narration = { ...narration, recapRequestedAtMs: null };

  const keys = listLines().map(({ key }) => key);
  narration = {
    ...narration,
    spokenKeys: narration.spokenKeys.filter((key) => keys.includes(key)),
  };
  const pendingLines = listPendingLines();
  if (pendingLines.length > 0) return startUtterance(narration, pendingLines, nowMs);
  return isAclsContext(context) ? startNextTopic(context, narration) : narration;
}
