import { buildTimeline, getEnteredPhase, type TimedEntry } from '@/lib/session/timeline';
import { addSeconds } from '@/lib/time';
import type { LogEntry } from '@/models/log-entry';
import type { PracticeCase, Stage, Transition } from '@/models/practice-case';

import { filterMilestones } from './milestones';
import { isShockable } from './waveforms';

/** A patient with a pulse changes this long after a treatment. */
const RESPONSE_DELAY_SEC = 30;

/** A look at the monitor: at the onset of an arrest, and at the end of each cycle. */
export interface Check {
  atMs: number;
  stage: Stage;
  endsCycle: boolean;
  /** When the learner named its rhythm correctly, or shocked a shockable one. */
  answeredAtMs: number | null;
  shockedAtMs: number | null;
}

/** An entry, with the patient as they were just before it. */
export interface CaseEvent extends TimedEntry {
  stage: Stage;
  /** The latest check, or null before the first. */
  check: Check | null;
}

export interface Patient {
  stage: Stage;
  stageStartedAtMs: number;
  /** The start of every stage that was reached, by its id. */
  stageTimesMs: Record<string, number>;
  checks: Check[];
  events: CaseEvent[];
  nextCheckAtMs: number;
}

interface Simulation {
  practiceCase: PracticeCase;
  cycleSec: number;
  patient: Patient;
}

export function getStageChecks({ checks, stage }: Patient): Check[] {
  return checks.filter((check) => check.stage === stage);
}

/** The time from which `transition` holds, or Infinity while it waits for the learner. */
function getReadyAtMs(patient: Patient, transition: Transition): number {
  const { afterSec, shockCount, milestoneIds } = transition;
  const treatedAtMs = Math.max(
    ...milestoneIds.map((id) => filterMilestones(patient.events, id)[0]?.atMs ?? Infinity),
  );
  const shockTimesMs = getStageChecks(patient).flatMap(({ shockedAtMs }) => shockedAtMs ?? []);
  const hasShocks =
    shockCount === 0 || shockTimesMs.slice(shockCount - 1).some((atMs) => atMs >= treatedAtMs);
  if (!hasShocks) return Infinity;
  const delaySec = patient.stage.condition === 'arrest' ? 0 : RESPONSE_DELAY_SEC;
  return Math.max(
    addSeconds(patient.stageStartedAtMs, afterSec),
    addSeconds(treatedAtMs, delaySec),
  );
}

/** In an arrest the patient changes only at a check, so that a strip never changes as it is read. */
export function getNextChangeMs(patient: Patient): number {
  const { condition, transitions } = patient.stage;
  if (condition === 'arrest') return patient.nextCheckAtMs;
  return Math.min(...transitions.map((transition) => getReadyAtMs(patient, transition)));
}

function openCheck({ patient, cycleSec }: Simulation, atMs: number, endsCycle: boolean): void {
  const { stage } = patient;
  patient.checks.push({ atMs, stage, endsCycle, answeredAtMs: null, shockedAtMs: null });
  patient.nextCheckAtMs = addSeconds(atMs, cycleSec);
}

function advancePatient(simulation: Simulation, untilMs: number): void {
  const { patient, practiceCase } = simulation;
  for (let atMs = getNextChangeMs(patient); atMs <= untilMs; atMs = getNextChangeMs(patient)) {
    const wasInArrest = patient.stage.condition === 'arrest';
    const transition = patient.stage.transitions.find(
      (candidate) => getReadyAtMs(patient, candidate) <= atMs,
    );
    const nextStage = practiceCase.stages.find(({ id }) => id === transition?.stageId);
    if (nextStage) {
      patient.stage = nextStage;
      patient.stageStartedAtMs = atMs;
      patient.stageTimesMs[nextStage.id] = atMs;
    }
    if (wasInArrest || patient.stage.condition === 'arrest')
      openCheck(simulation, atMs, wasInArrest);
  }
}

function applyEvent(simulation: Simulation, event: TimedEntry): void {
  const { patient, cycleSec } = simulation;
  const { stage } = patient;
  const { entry, atMs } = event;
  const check = patient.checks.at(-1);
  patient.events.push({ ...event, stage, check: check ? { ...check } : null });
  if (stage.condition !== 'arrest' || !check) return;

  const { rhythm, increments, timerEffects } = entry.effects ?? {};
  const canBeShocked = isShockable(stage.waveformId);
  const isCorrectShock = increments === 'shock' && canBeShocked;
  if (isCorrectShock) check.shockedAtMs ??= atMs;
  if (isCorrectShock || rhythm === (canBeShocked ? 'shockable' : 'nonshockable'))
    check.answeredAtMs ??= atMs;

  // "Pulse lost" after a mistaken ROSC asks for the rhythm again.
  if (getEnteredPhase(entry) === 'arrest' && check.answeredAtMs !== null)
    openCheck(simulation, atMs, false);
  const restartsCycle = !event.isPhaseChange && (rhythm || increments || timerEffects?.length);
  if (restartsCycle) patient.nextCheckAtMs = addSeconds(atMs, cycleSec);
}

/** The patient at `nowMs`: a fold over the same timeline as the session's own state. */
export function simulatePatient(
  practiceCase: PracticeCase,
  log: readonly LogEntry[],
  cycleSec: number,
  nowMs: number,
): Patient {
  const [start, ...timeline] = buildTimeline(log);
  const startedAtMs = start?.atMs ?? nowMs;
  const [stage] = practiceCase.stages;
  const patient: Patient = {
    stage,
    stageStartedAtMs: startedAtMs,
    stageTimesMs: { [stage.id]: startedAtMs },
    checks: [],
    events: [],
    nextCheckAtMs: Infinity,
  };
  const simulation = { practiceCase, cycleSec, patient };
  if (stage.condition === 'arrest') openCheck(simulation, startedAtMs, false);
  for (const event of timeline) {
    if (event.entry.kind === 'reminder' || event.isSlip || !event.entry.effects) continue;
    advancePatient(simulation, event.atMs);
    applyEvent(simulation, event);
  }
  advancePatient(simulation, nowMs);
  return patient;
}
