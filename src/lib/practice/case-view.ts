import { getRecordedAtMs } from '@/lib/session/state';
import { addSeconds } from '@/lib/time';
import type { Outcome } from '@/models/clinical';
import { MILESTONE_IDS, type WaveformId } from '@/models/practice-case';

import type { CaseContext } from './case-context';
import { filterMilestones } from './milestones';
import { findMistake, isJudged, type Mistake } from './mistakes';
import { type CaseEvent, getStageChecks } from './patient';

/** How long a response, or the feedback on a mistake that cannot be put right, is shown. */
const MESSAGE_SEC = 15;

export type CaseMessage =
  | { type: 'feedback'; mistake: Mistake }
  /** `last_finding` also says that the case is complete. */
  | { type: 'finding' | 'last_finding'; text: string };

function isRecent({ nowMs }: CaseContext, { entry }: CaseEvent): boolean {
  return nowMs < addSeconds(getRecordedAtMs(entry), MESSAGE_SEC);
}

function findLastRecorded(events: CaseEvent[]): CaseEvent | undefined {
  return [...events].sort((left, right) => left.order - right.order).at(-1);
}

/** Whether the session's phase is the patient's condition. */
function isPhaseCorrect({ record, patient }: CaseContext): boolean {
  const { phase } = record.state.episode;
  if (patient.stage.condition === 'arrest') return phase === 'arrest';
  return phase !== 'arrest';
}

function isCheckOpen({ patient }: CaseContext): boolean {
  return patient.stage.condition === 'arrest' && patient.checks.at(-1)?.answeredAtMs === null;
}

/** Whether the team waits for the learner to name the rhythm, the pulse or its loss. */
function isAnswerAwaited(context: CaseContext): boolean {
  return isCheckOpen(context) || !isPhaseCorrect(context);
}

/** The mistake in the last press. One that a press can put right stays until the next check. */
function getFeedback(context: CaseContext): Mistake | null {
  const { events, checks, stage } = context.patient;
  const event = findLastRecorded(events.filter((candidate) => isJudged(context, candidate)));
  if (!event) return null;
  const isUnresolved =
    event.entry.effects?.dose === undefined &&
    event.stage === stage &&
    event.check?.atMs === checks.at(-1)?.atMs &&
    isAnswerAwaited(context);
  return isUnresolved || isRecent(context, event) ? findMistake(context, event) : null;
}

function getResponse(context: CaseContext): string | undefined {
  const { practiceCase, patient } = context;
  const event = findLastRecorded(patient.events);
  if (!event || event.stage !== patient.stage || !isRecent(context, event)) return undefined;
  // An entry can reach two milestones, and the later one in the list is the more specific.
  return MILESTONE_IDS.filter((id) => filterMilestones(patient.events, id)[0] === event)
    .flatMap((id) => practiceCase.responses[id] ?? [])
    .at(-1);
}

/** The outcome with which the case ends, or null while it goes on. */
export function getCaseOutcome(context: CaseContext): Outcome | null {
  return isAnswerAwaited(context) ? null : (context.patient.stage.outcome ?? null);
}

/** The waveform that the learner has to read, or null between checks. */
export function getShownWaveformId(context: CaseContext): WaveformId | null {
  const isShown = context.record.state.episode.phase === 'arrest' && isAnswerAwaited(context);
  return isShown ? context.patient.stage.waveformId : null;
}

/** The one line that the case shows: feedback on a mistake, or else what the team reports. */
export function getCaseMessage(context: CaseContext): CaseMessage {
  const mistake = getFeedback(context);
  if (mistake) return { type: 'feedback', mistake };
  const { checkFinding, findings } = context.patient.stage;
  if (isAnswerAwaited(context)) return { type: 'finding', text: checkFinding };

  const cycleCount = Math.max(1, getStageChecks(context.patient).length);
  const text = findings.slice(0, cycleCount).at(-1) ?? checkFinding;
  if (getCaseOutcome(context)) return { type: 'last_finding', text };
  return { type: 'finding', text: getResponse(context) ?? text };
}
