import { getStep } from '@/lib/protocols/steps';
import type { AclsContext } from '@/lib/rules/cpr-cycle';
import { getDrugStatus } from '@/lib/rules/drug-status';
import { getDoses, getInterventionTimeMs, isAirwayConfirmed } from '@/lib/session/state';
import { getSecondsSince, SECOND_MS } from '@/lib/time';
import type { Intervention } from '@/models/clinical';
import type { AclsStep, Message } from '@/models/protocol';

type Cycle = NonNullable<AclsStep['cycles']>[number];

/** The shockable path advances by shocks, the non-shockable path by cycles. */
function getCycle({ state, protocol }: AclsContext): Cycle | undefined {
  const { cycles } = getStep(protocol, state.stepId);
  if (!cycles) return undefined;
  const count = state.stepId === 'cpr_shockable' ? state.shockTimesMs.length : state.cycleCount;
  const index = Math.max(0, count - 1);
  const overflow = index - cycles.length;
  return overflow < 0 ? cycles[index] : cycles[cycles.length - 2 + (overflow % 2)];
}

function needsAnaphylaxisFluids({ state }: AclsContext): boolean {
  const fluidAtMs = getInterventionTimeMs(state, 'fluid') ?? -Infinity;
  return state.protocolIds.includes('anaphylaxis') && fluidAtMs < state.episode.startedAtMs;
}

/**
 * When a message that was to start at `fromMs` gets the card. A due drug outranks coaching, so one
 * that interrupted the message postpones it until the dose is given.
 */
function getMessageStartMs({ state, protocol }: AclsContext, fromMs: number): number {
  const untilMs = fromMs + protocol.timing.topicSec * SECOND_MS;
  const givenTimesMs = protocol.drugs.flatMap((drug) => {
    const doses = getDoses(state, drug.id);
    const nextDose = doses.find(({ atMs }) => atMs > fromMs);
    if (!nextDose) return [];
    const earlierDoses = doses.slice(0, doses.indexOf(nextDose));
    const dosesByDrugId = { ...state.dosesByDrugId, [drug.id]: earlierDoses };
    const { window } = getDrugStatus({ ...state, dosesByDrugId }, drug, fromMs);
    return window && window.dueAtMs < Math.min(nextDose.atMs, untilMs) ? nextDose.atMs : [];
  });
  return Math.max(fromMs, ...givenTimesMs);
}

function needsAirwayConfirmation(context: AclsContext, cycleStartMs: number): boolean {
  const { state, protocol, nowMs } = context;
  const placedAtMs = getInterventionTimeMs(state, 'airway');
  if (placedAtMs === null || isAirwayConfirmed(state)) return false;
  // A placement late in a cycle is outranked by the rhythm check, so it leads the next cycle too.
  const topicMs = protocol.timing.topicSec * SECOND_MS;
  const fromMs =
    cycleStartMs - placedAtMs < topicMs ? Math.max(placedAtMs, cycleStartMs) : placedAtMs;
  return nowMs < getMessageStartMs(context, fromMs) + topicMs;
}

function isInterventionDone({ state, protocol }: AclsContext, intervention: Intervention): boolean {
  // Every drug of this protocol is given IV/IO, so a dose implies access.
  const hasDose = protocol.drugs.some(({ id }) => getDoses(state, id).length > 0);
  return (
    getInterventionTimeMs(state, intervention) !== null || (intervention === 'access' && hasDose)
  );
}

/** What to tell the team during CPR when nothing is due. It moves on every `topicSec`. */
export function getCoachingMessage(context: AclsContext): Message {
  const { state, protocol, nowMs } = context;
  const cycleStartMs = state.cprStartedAtMs ?? nowMs;
  if (needsAirwayConfirmation(context, cycleStartMs)) return protocol.messages.confirmAirway;

  const topics = (getCycle(context)?.topicIds ?? [])
    .flatMap((topicId) => protocol.topics.filter(({ id }) => id === topicId))
    .filter(({ skippedAfter }) => !skippedAfter || !isInterventionDone(context, skippedAfter));
  const messages = [
    ...(state.cycleCount === 1 ? [protocol.messages.roles] : []),
    ...(state.cycleCount <= 2 && needsAnaphylaxisFluids(context)
      ? [protocol.messages.anaphylaxisFluids]
      : []),
    ...topics,
  ];
  const elapsedSec = getSecondsSince(getMessageStartMs(context, cycleStartMs), nowMs);
  const index = Math.floor(elapsedSec / protocol.timing.topicSec);
  return messages[index] ?? getStep(protocol, state.stepId);
}

export function getAclsChecklist(context: AclsContext): string[] {
  const { state, protocol } = context;
  const step = getStep(protocol, state.stepId);
  const addition = state.protocolIds.includes('anaphylaxis') ? step.afterAnaphylaxis : undefined;
  return [
    // Second, so that a small card shows it without scrolling.
    ...step.checklist.slice(0, 1),
    ...(addition ? [addition.checklistItem] : []),
    ...step.checklist.slice(1),
    ...(getCycle(context)?.checklist ?? []),
  ];
}
