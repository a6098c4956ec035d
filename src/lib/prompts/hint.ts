import { addPulseCondition } from '@/lib/rules/alert-series';
import { getLastEtco2 } from '@/lib/rules/capnography';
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
import { getSituationLine } from './situation-messages';
import type { Hint, PromptKind } from './types';

const MAX_LINE_COUNT = 2;

/** From the second unanswered check, notes that no epinephrine is logged, unless it is due. */
export function getNoDoseNote(context: AclsContext): string | null {
  const checkAtMs = getUnansweredCheckMs(context);
  if (checkAtMs === null || checkAtMs === getCycleEndMs(context)) return null;
  const status = getDrugStatuses(context).find(({ drug }) => drug.category === 'iv_epinephrine');
  if (!status || status.doseCount > 0 || status.urgency !== 'none' || status.deferralReason)
    return null;
  return fillPlaceholders(context.protocol.phrases.noDoseLogged, { drug: formatDose(status) });
}

/** What needs an answer and is not the headline. */
function getWarningLines(context: AclsContext, kind: PromptKind, dueDrugs: DrugStatus[]): string[] {
  const { protocol, nowMs } = context;
  const { phrases } = protocol;
  const drugs = dueDrugs
    .slice(kind === 'drug' ? 1 : 0)
    .map((status) =>
      status.condition ? `${formatDose(status)} (${status.condition})` : formatDose(status),
    )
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

/** Keeps a rise in EtCO2 on the card until the rhythm check that it concerns. */
function getRiseLine(context: AclsContext): string | null {
  const reading = getLastEtco2(context);
  if (reading?.finding !== 'rise' || getCurrentTopic(context)?.id === 'etco2_rise') return null;
  return fillPlaceholders(context.protocol.capnography.riseHint, { value: reading.value });
}

export function getHint(
  context: AclsContext,
  kind: PromptKind,
  dueDrugs: DrugStatus[],
): Hint | null {
  const { protocol } = context;
  const topic = kind !== 'coaching' && getCurrentTopic(context);
  const topicLines = topic
    ? [fillPlaceholders(protocol.phrases.meanwhile, { topic: decapitalizeText(topic.headline) })]
    : [];

  const warningLines = getWarningLines(context, kind, dueDrugs);
  const situationLine = getSituationLine(context, warningLines.length > 0);
  const requiredLines = situationLine ? [...warningLines, situationLine] : warningLines;
  const riseLine = getRiseLine(context);
  const optionalLines = riseLine ? [riseLine, ...topicLines] : topicLines;
  if (warningLines.length === 0 && !topic) {
    if (kind === 'step' && !situationLine)
      return { variant: 'look_ahead', lines: [protocol.phrases.situationsPointer] };
    if (!['shock', 'shock_question', 'rhythm_check'].includes(kind))
      optionalLines.push(...getLookAheadLines(context));
  }
  const lineCount = situationLine ? Math.max(MAX_LINE_COUNT, requiredLines.length) : MAX_LINE_COUNT;
  const lines = [...requiredLines, ...optionalLines].slice(0, lineCount);
  if (lines.length === 0) return null;
  return { variant: warningLines.length > 0 ? 'due' : 'look_ahead', lines };
}
