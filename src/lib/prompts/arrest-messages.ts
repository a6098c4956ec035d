import { getStep } from '@/lib/protocols/steps';
import type { AclsContext } from '@/lib/rules/context';
import type { DrugStatus } from '@/lib/rules/drugs/types';
import {
  getCycleStage,
  getFirstRhythmCallMs,
  getShockStage,
  isCheckingStackedShock,
  isPrecharged,
  isResumingCpr,
  needsDisarming,
} from '@/lib/rules/pacing';
import { getArrests } from '@/lib/session/state';
import { capitalizeText, fillPlaceholders, joinSentences } from '@/lib/text';
import { addSeconds, formatTimer, getSecondsSince } from '@/lib/time';
import type { Message } from '@/models/protocol';

import { type DrugMessage, getDrugMessage } from './drug-messages';
import { fillMessage } from './messages';
import { hasAccess } from './topics';
import type { PrimaryMessage } from './types';

/** The energy of the next shock, if the user has set the defibrillator's energies. */
export function getSetEnergy({ state, protocol, settings }: AclsContext): string | null {
  const { shockEnergiesJ } = settings;
  const joules = shockEnergiesJ[state.arrestShockTimesMs.length] ?? shockEnergiesJ.at(-1);
  return joules === undefined ? null : fillPlaceholders(protocol.phrases.setEnergy, { joules });
}

function getShockMessage(context: AclsContext): Message {
  const { state, protocol } = context;
  const { shockDeferred, shockPrecharged } = protocol.messages;
  if (state.stepId !== 'shock') return shockDeferred;
  const { headline, dialogue, cue } = isPrecharged(context)
    ? shockPrecharged
    : getStep(protocol, 'shock');
  const energy = getSetEnergy(context);
  return { headline, cue, dialogue: joinSentences(energy && `${energy}.`, dialogue) };
}

function getStartMessage(context: AclsContext): PrimaryMessage {
  const { state, protocol } = context;
  if (getFirstRhythmCallMs(context) !== null)
    return { kind: 'rhythm_check', ...protocol.messages.firstRhythm };
  const { headline, dialogue, cue } =
    getArrests(state).length > 1 ? protocol.messages.reArrest : getStep(protocol, 'start_cpr');
  return { kind: 'step', headline, dialogue, cue };
}

/** The message that has the headline before any drug, or null during plain compressions. */
export function getTimedMessage(context: AclsContext): PrimaryMessage | null {
  const { state, protocol, nowMs } = context;
  const { messages } = protocol;
  if (state.stepId === 'start_cpr') return getStartMessage(context);

  const shockStage = getShockStage(context);
  if (shockStage === 'ordered') return { kind: 'shock', ...getShockMessage(context) };
  if (shockStage === 'question') {
    const time = formatTimer(getSecondsSince(state.shockRequest?.recentShockAtMs ?? nowMs, nowMs));
    return { kind: 'shock_question', ...fillMessage(messages.shockQuestion, { time }) };
  }
  switch (getCycleStage(context)) {
    case 'precharge': {
      const energy = getSetEnergy(context);
      const { headline, dialogue, cue } = messages.precharge;
      return {
        kind: 'precharge',
        headline,
        cue,
        dialogue: joinSentences(energy && `${energy}.`, dialogue),
      };
    }
    case 'rhythm_check':
      return isCheckingStackedShock(context)
        ? { kind: 'rhythm_check', ...protocol.situations.heart_surgery.stackedShockCheck }
        : { kind: 'rhythm_check', ...messages.rhythmCheck };
    case 'resume_compressions':
      return { kind: 'rhythm_check', ...messages.resumeCompressions };
    default:
      return null;
  }
}

/** What is said first in a cycle, before any drug. Null once compressions are under way. */
export function getResumeMessage(context: AclsContext): Message | null {
  const { state, protocol, nowMs } = context;
  const deferredAtMs = state.shockRequest?.deferredAtMs ?? -Infinity;
  if (
    getShockStage(context) === 'deferred' &&
    nowMs < addSeconds(deferredAtMs, protocol.timing.resumeCprSec)
  )
    return protocol.situations.hypothermia.shockDeferred;
  if (!isResumingCpr(context) || state.shockRequest || isCheckingStackedShock(context)) return null;
  const { resumeAfterShock, resumeWithoutShock } = protocol.messages;
  if (state.stepId === 'cpr_shockable') return resumeAfterShock;
  if (state.stepId !== 'cpr_nonshockable') return null;
  const disarm = needsDisarming(context) && protocol.phrases.disarm;
  return {
    headline: resumeWithoutShock.headline,
    dialogue: joinSentences(resumeWithoutShock.dialogue, disarm),
    cue: joinSentences(resumeWithoutShock.cue, disarm),
  };
}

function getDoseOrder(context: AclsContext, { condition, reducedDose }: DrugStatus): Message {
  const { doseOrder, doseOrderWithoutAccess, conditionalDoseOrder } = context.protocol.messages;
  if (reducedDose) {
    const { headline, dialogue, cue } = reducedDose.order;
    const sentence = condition && `${capitalizeText(condition)}.`;
    return {
      headline,
      dialogue: joinSentences(dialogue, sentence),
      cue: joinSentences(cue, sentence),
    };
  }
  if (condition) return conditionalDoseOrder;
  return hasAccess(context) ? doseOrder : doseOrderWithoutAccess;
}

export function getArrestDrugMessage(context: AclsContext, status: DrugStatus): DrugMessage {
  return getDrugMessage(context, status, getDoseOrder(context, status));
}

/** The line that an arrest from anaphylaxis adds to "Start CPR" and to post-arrest care. */
export function getAnaphylaxisAddition({ state, protocol }: AclsContext): string | null {
  if (!state.protocolIds.includes('anaphylaxis')) return null;
  const { arrestAfterAnaphylaxis, roscAfterAnaphylaxis } = protocol.phrases;
  return state.stepId === 'post_arrest' ? roscAfterAnaphylaxis : arrestAfterAnaphylaxis;
}
