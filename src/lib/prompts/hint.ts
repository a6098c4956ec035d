import { addPulseCondition } from '@/lib/rules/alert-series';
import type { AclsContext } from '@/lib/rules/context';
import { formatDose, getDrugStatuses } from '@/lib/rules/drugs';
import type { DrugStatus } from '@/lib/rules/drugs/types';
import {
  getCycleEndMs,
  getCycleStage,
  getShockStage,
  getUnansweredCheckMs,
} from '@/lib/rules/pacing';
import { capitalizeText, decapitalizeText, fillPlaceholders } from '@/lib/text';

import { getCurrentTopic } from './coaching';
import { getLookAheadLines } from './look-ahead';
import type { Hint, PromptKind } from './types';

const MAX_LINE_COUNT = 2;

/** From the second unanswered check, notes that no epinephrine is logged, unless it is due. */
export function getNoDoseNote(context: AclsContext): string | null {
  const checkAtMs = getUnansweredCheckMs(context);
  if (checkAtMs === null || checkAtMs === getCycleEndMs(context)) return null;
  const status = getDrugStatuses(context).find(({ drug }) => drug.category === 'iv_epinephrine');
  if (!status || status.doseCount > 0 || status.urgency !== 'none') return null;
  return fillPlaceholders(context.protocol.phrases.noDoseLogged, { drug: formatDose(status) });
}

/** What needs an answer and is not the headline. */
function getWarningLines(context: AclsContext, kind: PromptKind, dueDrugs: DrugStatus[]): string[] {
  const { protocol, nowMs } = context;
  const { phrases } = protocol;
  const drugs = dueDrugs
    .slice(kind === 'drug' ? 1 : 0)
    .map(formatDose)
    .join(', then ');
  const isShockMissing = getShockStage(context) === 'unanswered' && kind !== 'shock_unanswered';
  return [
    isShockMissing && phrases.shockReminder,
    getCycleStage(context) === 'no_rhythm' && phrases.noRhythmLogged,
    drugs &&
      addPulseCondition(
        context,
        capitalizeText(fillPlaceholders(phrases.dueDrugs, { drugs })),
        nowMs,
      ),
    getNoDoseNote(context),
  ].filter((line): line is string => Boolean(line));
}

export function getHint(
  context: AclsContext,
  kind: PromptKind,
  dueDrugs: DrugStatus[],
): Hint | null {
  const { state, protocol } = context;
  const topic = kind !== 'coaching' && getCurrentTopic(context);
  const topicLines = topic
    ? [fillPlaceholders(protocol.phrases.meanwhile, { topic: decapitalizeText(topic.headline) })]
    : [];

  const warningLines = getWarningLines(context, kind, dueDrugs);
  if (warningLines.length > 0)
    return { variant: 'due', lines: [...warningLines, ...topicLines].slice(0, MAX_LINE_COUNT) };
  if (topic) return { variant: 'look_ahead', lines: topicLines };
  if (state.stepId === 'start_cpr')
    return { variant: 'look_ahead', lines: [protocol.phrases.pregnancy] };
  const hasLookAhead = !['shock', 'shock_question', 'rhythm_check'].includes(kind);
  const lines = hasLookAhead ? getLookAheadLines(context) : [];
  return lines.length > 0 ? { variant: 'look_ahead', lines } : null;
}
