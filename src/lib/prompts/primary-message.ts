import { getStep } from '@/lib/protocols/steps';
import type { AclsContext } from '@/lib/rules/context';
import type { DrugStatus } from '@/lib/rules/drugs/types';
import { getShockStage } from '@/lib/rules/pacing';
import { fillPlaceholders, joinSentences } from '@/lib/text';

import {
  getAnaphylaxisAddition,
  getArrestDrugMessage,
  getResumeMessage,
  getTimedMessage,
} from './arrest-messages';
import { getCurrentTopic } from './coaching';
import { getDeadlineMessage } from './situation-messages';
import type { PrimaryMessage } from './types';

/** The first that applies: shock, rhythm check, pre-charge, a drug, a missing shock, a deadline, coaching. */
export function getPrimaryMessage(context: AclsContext, [topDrug]: DrugStatus[]): PrimaryMessage {
  const { state, protocol } = context;
  const timed = getTimedMessage(context);
  if (timed?.kind === 'step') {
    const addition = getAnaphylaxisAddition(context);
    const dialogue = joinSentences(timed.dialogue, addition);
    return { ...timed, dialogue, cue: joinSentences(timed.cue, addition) };
  }
  if (timed) return timed;

  const resume = getResumeMessage(context);
  if (topDrug) {
    const { headline, dialogue, cue, isOrder } = getArrestDrugMessage(context, topDrug);
    if (!resume) return { kind: 'drug', headline, dialogue, cue };
    // After a sentence about the shock, "give it now" or a condition could be read as about that.
    const addSubject = (text: string): string =>
      fillPlaceholders(protocol.phrases.aboutDrug, { text });
    const isPlainOrder = isOrder && !topDrug.condition;
    return {
      kind: 'drug',
      headline,
      dialogue: joinSentences(resume.dialogue, isOrder ? dialogue : addSubject(dialogue)),
      cue: joinSentences(resume.cue, isPlainOrder ? cue : cue && addSubject(cue)),
    };
  }
  if (getShockStage(context) === 'unanswered')
    return { kind: 'shock_unanswered', ...protocol.messages.shockUnanswered };

  const deadline = getDeadlineMessage(context);
  if (deadline && !resume) return { kind: 'coaching', ...deadline };

  const topic = getCurrentTopic(context);
  if (resume && !(topic && state.mode === 'guided')) return { kind: 'resume_cpr', ...resume };
  if (topic) return { kind: 'coaching', headline: topic.headline, dialogue: topic.lines.join(' ') };
  const { headline, dialogue, cue } = getStep(
    protocol,
    state.stepId === 'shock' ? 'cpr_shockable' : state.stepId,
  );
  return { kind: 'coaching', headline, dialogue, cue };
}
