import { getElapsedSec, getSecondsSince } from '@/lib/time';
import { IV_EPINEPHRINE_ID } from '@/models/clinical';
import type { CriticalAction } from '@/models/practice-case';

import type { CaseContext } from './case-context';
import { filterMilestones } from './milestones';
import { findMistake, type Mistake } from './mistakes';
import type { CaseEvent, Check } from './patient';
import { isShockable } from './waveforms';

type ActionStatus = 'done' | 'late' | 'missed';

/** `reason` is a translation key. */
type Grade = { status: ActionStatus } & (
  | { reason: 'took' | 'slowest' | 'longestInterval'; seconds: number; targetSec: number }
  | {
      reason:
        'notLogged' | 'notReached' | 'mistake' | 'tooEarly' | 'unansweredCheck' | 'notRepeated';
    }
);

export type ActionResult = Grade & { label: string };

export interface CaseResults {
  actions: ActionResult[];
  mistakes: (Mistake & { entryId: string; elapsedSec: number })[];
}

interface GradingContext extends CaseContext {
  mistakes: Map<CaseEvent, Mistake>;
}

function gradeTime(
  reason: 'took' | 'slowest' | 'longestInterval',
  seconds: number,
  targetSec: number,
): Grade {
  return { status: seconds > targetSec ? 'late' : 'done', reason, seconds, targetSec };
}

function gradeMilestone(
  { patient, practiceCase, mistakes }: GradingContext,
  action: Extract<CriticalAction, { type: 'milestone' }>,
): Grade {
  const { milestoneId, stageId = practiceCase.stages[0].id, shockNumber, withinSec } = action;
  const shockTimesMs = patient.checks.flatMap(({ shockedAtMs }) => shockedAtMs ?? []);
  const fromMs = shockNumber ? shockTimesMs[shockNumber - 1] : patient.stageTimesMs[stageId];
  const events = filterMilestones(patient.events, milestoneId);
  // A dose cannot be taken back, so a correct one does not make up for a mistaken first one.
  const [first] = events;
  const isDoseMistaken = first?.entry.effects?.dose && mistakes.has(first);
  if (isDoseMistaken && milestoneId !== 'access') return { status: 'missed', reason: 'mistake' };
  if (fromMs === undefined) return { status: 'missed', reason: 'notReached' };

  const event = isDoseMistaken ? first : events.find((candidate) => !mistakes.has(candidate));
  if (!event) return { status: 'missed', reason: first ? 'mistake' : 'notLogged' };
  if (shockNumber && event.atMs < fromMs) return { status: 'missed', reason: 'tooEarly' };
  return gradeTime('took', getElapsedSec(fromMs, event.atMs), withinSec);
}

/** Grades the slowest of `checks`. The first look at the monitor has no target, as pads go on then. */
function gradeChecks(
  { nowMs }: GradingContext,
  checks: Check[],
  getDoneAtMs: (check: Check) => number | null,
  withinSec: number,
): Grade {
  const delaysSec: number[] = [];
  for (const check of checks) {
    const doneAtMs = getDoneAtMs(check);
    if (doneAtMs !== null && check.endsCycle) delaysSec.push(getElapsedSec(check.atMs, doneAtMs));
    // A session that ends during a check leaves no time to answer it.
    if (doneAtMs === null && getSecondsSince(check.atMs, nowMs) > withinSec)
      return { status: 'missed', reason: 'unansweredCheck' };
  }
  if (delaysSec.length === 0) return { status: 'missed', reason: 'notReached' };
  return gradeTime('slowest', Math.max(...delaysSec), withinSec);
}

function gradeEpinephrine({ patient, content, mistakes, nowMs }: GradingContext): Grade {
  const maxSec = content.drugs.find(({ id }) => id === IV_EPINEPHRINE_ID)?.maxIntervalSec;
  const doses = filterMilestones(patient.events, 'epinephrine_iv');
  const [firstDose, ...repeats] = doses;
  if (!firstDose || !maxSec) return { status: 'missed', reason: 'notLogged' };
  if (repeats.some((dose) => mistakes.has(dose))) return { status: 'missed', reason: 'mistake' };

  const arrestEndMs = patient.stage.condition === 'arrest' ? nowMs : patient.stageStartedAtMs;
  const lastDose = repeats.at(-1);
  if (!lastDose || getSecondsSince(lastDose.atMs, arrestEndMs) > maxSec)
    return { status: 'missed', reason: 'notRepeated' };
  const intervalsSec = repeats.map(({ atMs }, index) =>
    getElapsedSec((doses[index] ?? firstDose).atMs, atMs),
  );
  return gradeTime('longestInterval', Math.max(...intervalsSec), maxSec);
}

function gradeAction(context: GradingContext, action: CriticalAction): Grade {
  const checks = context.patient.checks.filter(({ stage }) => stage.condition === 'arrest');
  switch (action.type) {
    case 'milestone':
      return gradeMilestone(context, action);
    case 'each_epinephrine':
      return gradeEpinephrine(context);
    case 'each_shock': {
      const shockable = checks.filter(({ stage }) => isShockable(stage.waveformId));
      return gradeChecks(context, shockable, (check) => check.shockedAtMs, action.withinSec);
    }
    case 'each_rhythm':
      return [...context.mistakes.values()].some(({ kind }) => /^(misread|shocked)_/.test(kind))
        ? { status: 'missed', reason: 'mistake' }
        : gradeChecks(context, checks, (check) => check.answeredAtMs, action.withinSec);
  }
}

export function getCaseResults(context: CaseContext): CaseResults {
  const { practiceCase, patient, record } = context;
  const mistakes = new Map<CaseEvent, Mistake>();
  for (const event of patient.events) {
    const mistake = findMistake(context, event);
    if (mistake) mistakes.set(event, mistake);
  }
  return {
    actions: practiceCase.criticalActions.map((action) => ({
      label: action.label,
      ...gradeAction({ ...context, mistakes }, action),
    })),
    mistakes: [...mistakes].map(([{ entry, atMs }, mistake]) => ({
      ...mistake,
      entryId: entry.id,
      elapsedSec: getElapsedSec(record.state.startedAtMs, atMs),
    })),
  };
}
