import { getPendingDose } from '@/lib/rules/actions';
import { addPulseCondition, getAlertSeries, getNotLoggedMessage } from '@/lib/rules/alert-series';
import { getCurrentOccurrenceMs } from '@/lib/rules/alerts';
import { isAclsContext, type RuleContext } from '@/lib/rules/context';
import { formatDose } from '@/lib/rules/drugs';
import type { DrugStatus } from '@/lib/rules/drugs/types';
import { getUnansweredCheckMs } from '@/lib/rules/pacing';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { Message } from '@/models/protocol';

import { fillMessage, formatSpeech } from './messages';

/** A dose that was due for less than this before a rhythm check cannot have been given yet. */
const ORDER_GRACE_MS = 10 * SECOND_MS;
/** A repeated alert this soon after the same words were due sounds only its tone. */
const MIN_REPEAT_MS = MINUTE_MS;

export interface DrugMessage extends Message {
  /** Changes when the message must be spoken again. */
  key: string;
  speech: string;
  isOrder: boolean;
}

/** The last rhythm check, whether a rhythm answered it or not. */
export function getLastCheckMs(context: RuleContext): number {
  const unansweredMs = isAclsContext(context) ? getUnansweredCheckMs(context) : null;
  return unansweredMs ?? context.state.lastCheck?.atMs ?? -Infinity;
}

/** When the team was last due to be asked about an ordered dose. Null during the order itself. */
function getFollowUpMs(context: RuleContext, { drug, window }: DrugStatus): number | null {
  if (!window) return null;
  const checkAtMs = getLastCheckMs(context);
  const followsCheck = window.firstDueAtMs + ORDER_GRACE_MS < checkAtMs;
  const repeatAtMs = Math.max(
    ...getAlertSeries(context)
      .filter(({ kind }) => kind.startsWith(`${drug.id}_`))
      .map((series) => getCurrentOccurrenceMs(series, context.nowMs) ?? -Infinity),
  );
  if (followsCheck) return repeatAtMs >= checkAtMs + MIN_REPEAT_MS ? repeatAtMs : checkAtMs;
  return repeatAtMs > window.dueAtMs ? repeatAtMs : null;
}

/**
 * What to say of a due dose. It is ordered once, with `order`. From then on it may have been given
 * and not logged, so the message asks.
 */
export function getDrugMessage(
  context: RuleContext,
  status: DrugStatus,
  order: Message,
): DrugMessage {
  const { protocol, state, nowMs } = context;
  const values = {
    drug: formatDose(status),
    number: status.doseCount + 1,
    condition: status.condition ?? '',
  };
  // A changed amount or condition corrects what was said, so it is spoken again.
  const doseKey = [state.episode.entryId, status.doseCount, values.drug, values.condition].join(
    ':',
  );

  if (getPendingDose(context)?.drug.id === status.drug.id) {
    const question = fillMessage(protocol.messages.doseQuestion, values);
    return { ...question, key: `${doseKey}:question`, speech: question.dialogue, isOrder: false };
  }
  const followUpMs = getFollowUpMs(context, status);
  const isOrder = followUpMs === null;
  const message = fillMessage(isOrder ? order : getNotLoggedMessage(context, status), values);
  const addCondition = (text: string): string => addPulseCondition(context, text, nowMs);
  return {
    headline: addCondition(message.headline),
    dialogue: isOrder ? addCondition(message.dialogue) : message.dialogue,
    cue: message.cue,
    key: `${doseKey}:${followUpMs ?? 'order'}`,
    speech: addCondition(isOrder ? message.dialogue : formatSpeech(message)),
    isOrder,
  };
}
