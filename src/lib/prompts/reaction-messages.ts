import { getStep } from '@/lib/protocols/steps';
import { getCurrentOccurrenceMs } from '@/lib/rules/alerts';
import type { RuleContext } from '@/lib/rules/context';
import { formatDose, getDrugStatuses } from '@/lib/rules/drugs';
import { getInfusionSeries } from '@/lib/rules/patient-series';
import { getDoses, getInterventionTimeMs } from '@/lib/session/state';
import { joinSentences } from '@/lib/text';
import { addSeconds, formatTimer, getSecondsUntil } from '@/lib/time';
import { IM_EPINEPHRINE_ID } from '@/models/clinical';
import type { AnaphylaxisProtocol } from '@/models/protocol';

import { fillMessage } from './messages';
import type { KeyedMessage } from './types';

export type AnaphylaxisContext = RuleContext<AnaphylaxisProtocol>;

/** More IM doses than this call for the longest observation. */
const MAX_STANDARD_DOSE_COUNT = 2;

/** Counts the doses of the whole session. A relapse rules out the fast track. */
function getObservationMessage(context: AnaphylaxisContext): KeyedMessage {
  const { state, protocol } = context;
  const { observeProlonged, observeSingleDose, observeStandard } = protocol.messages;
  const doseCount = getDoses(state, IM_EPINEPHRINE_ID).length;
  const hadInfusion =
    (getInterventionTimeMs(state, 'infusion') ?? state.infusionStoppedAtMs) !== null;
  const hasRelapsed = state.episodes.filter(({ phase }) => phase === 'reaction').length > 1;
  if (hadInfusion || doseCount > MAX_STANDARD_DOSE_COUNT)
    return { ...observeProlonged, key: 'observe_prolonged' };
  const [status] = getDrugStatuses(context);
  // "Improving" may have been a mistake, and it has stopped the reminders.
  if (status && doseCount === 0) {
    const drug = formatDose(status);
    return {
      ...fillMessage(protocol.messages.observeWithoutDose, { drug }),
      detail: joinSentences(`${observeStandard.headline}.`, observeStandard.detail),
      key: 'observe_without_dose',
    };
  }
  const message = doseCount === 1 && !hasRelapsed ? observeSingleDose : observeStandard;
  return { ...message, key: 'observe' };
}

function getInfusionMessage(context: AnaphylaxisContext): KeyedMessage | null {
  const { protocol, nowMs } = context;
  const { infusionReassess, infusionRunning } = protocol.messages;
  const series = getInfusionSeries(context);
  if (!series) return null;
  const cueAtMs = getCurrentOccurrenceMs(series, nowMs) ?? -Infinity;
  const isReassessing = nowMs < addSeconds(cueAtMs, protocol.timing.reassessPromptSec);
  // Both share a key, so that the return to `infusionRunning` is silent.
  return { ...(isReassessing ? infusionReassess : infusionRunning), key: `infusion:${cueAtMs}` };
}

/** Answers "Not improving" between the first dose and the second, until a bolus is logged. */
function getNotImprovingMessage(context: AnaphylaxisContext): KeyedMessage | null {
  const { state, protocol, nowMs } = context;
  const { notImprovingAtMs } = state;
  const [status] = getDrugStatuses(context);
  if (notImprovingAtMs === null || !status?.window) return null;
  if ((getInterventionTimeMs(state, 'fluid') ?? -Infinity) > notImprovingAtMs) return null;
  const time = formatTimer(getSecondsUntil(status.window.dueAtMs, nowMs));
  const message = fillMessage(protocol.messages.notImproving, { drug: formatDose(status), time });
  return { ...message, key: `not_improving:${notImprovingAtMs}` };
}

/** The message while no dose is due. */
export function getReactionMessage(context: AnaphylaxisContext): KeyedMessage {
  const { state, protocol } = context;
  if (state.stepId === 'observe') return getObservationMessage(context);
  const { headline, dialogue, cue, detail } = getStep(protocol, state.stepId);
  const stepMessage = { headline, dialogue, cue, detail, key: state.stepId };
  const infusion = getInfusionMessage(context);
  if (infusion || state.stepId !== 'support') return infusion ?? stepMessage;
  if (state.reactionDoseCount > 1)
    return { ...protocol.messages.afterSecondDose, detail, key: 'second_dose' };
  return { ...stepMessage, ...getNotImprovingMessage(context) };
}
