import type { AclsContext } from '@/lib/rules/context';
import { getDueDrugs } from '@/lib/rules/drugs';
import {
  getCycleStage,
  getFirstRhythmCallMs,
  getShockStage,
  getStackedCheckMs,
  getUnansweredCheckMs,
} from '@/lib/rules/pacing';
import { addSeconds } from '@/lib/time';

import {
  getAnaphylaxisAddition,
  getArrestDrugMessage,
  getResumeMessage,
  getTimedMessage,
} from './arrest-messages';
import { isCoachingAllowed } from './coaching';
import { getLastCheckMs } from './drug-messages';
import { getNoDoseNote } from './hint';
import { formatSpeech } from './messages';
import { getSituationLines } from './situation-messages';
import type { PrimaryMessage, SpokenLine } from './types';

function getTimedLines(context: AclsContext, message: PrimaryMessage): SpokenLine[] {
  const { state } = context;
  const { kind, headline, dialogue } = message;
  if (kind === 'step') {
    const key = `${state.stepId}:${state.episode.entryId}`;
    const addition = getAnaphylaxisAddition(context);
    const text = state.stepId === 'start_cpr' ? formatSpeech(message) : dialogue;
    return [{ key, text }, ...(addition ? [{ key: `${key}:anaphylaxis`, text: addition }] : [])];
  }
  if (kind === 'precharge')
    return [{ key: `precharge:${state.cycleCount}`, text: formatSpeech(message) }];
  if (kind !== 'rhythm_check')
    return [{ key: `${headline}:${state.shockTimesMs.length}`, text: dialogue, interrupts: true }];
  const callAtMs =
    getUnansweredCheckMs(context) ?? getStackedCheckMs(context) ?? getFirstRhythmCallMs(context);
  return [{ key: `${headline}:${callAtMs}`, text: formatSpeech(message), interrupts: true }];
}

/** One drug per order. The second follows the first, even if the first is never logged. */
function getDrugLines(context: AclsContext): SpokenLine[] {
  const { state, protocol, nowMs } = context;
  const canOrder = state.stepId === 'start_cpr' || isCoachingAllowed(context);
  const checkAtMs = getLastCheckMs(context);
  const { topicSec, rhythmCheckTimeoutSec } = protocol.timing;
  const firstOrderAtMs =
    getUnansweredCheckMs(context) === null
      ? (state.cprStartedAtMs ?? checkAtMs)
      : addSeconds(checkAtMs, rhythmCheckTimeoutSec);
  return getDueDrugs(context).map((status, index) => {
    const { key, speech } = getArrestDrugMessage(context, status);
    const isTooSoon = index > 0 && nowMs < addSeconds(firstOrderAtMs, topicSec);
    return { key, text: speech, isDeferred: !canOrder || isTooSoon };
  });
}

/** What applies now in an arrest, apart from coaching, in the order of speaking. */
export function getAclsLines(context: AclsContext): SpokenLine[] {
  const { state, protocol } = context;
  const timed = getTimedMessage(context);
  const resume = getResumeMessage(context);
  const noDoseNote = getNoDoseNote(context);
  const lines = timed ? getTimedLines(context, timed) : [];

  if (resume) {
    const key = `resume:${state.stepId}:${state.cycleCount}:${state.shockTimesMs.length}`;
    lines.push({ key, text: resume.dialogue });
  }
  if (getShockStage(context) === 'unanswered') {
    const text = formatSpeech(protocol.messages.shockUnanswered);
    lines.push({ key: `unanswered:${state.cycleCount}`, text, interrupts: true });
  }
  if (getCycleStage(context) === 'no_rhythm') {
    const text = `${protocol.phrases.noRhythmLogged}.`;
    lines.push({ key: `no_rhythm:${getLastCheckMs(context)}`, text });
  }
  if (noDoseNote) {
    const isDeferred = getCycleStage(context) === 'rhythm_check';
    lines.push({ key: `no_dose:${getLastCheckMs(context)}`, text: `${noDoseNote}.`, isDeferred });
  }
  return [...lines, ...getDrugLines(context), ...getSituationLines(context)];
}
