import { getStep } from '@/lib/protocols/steps';
import type { AclsContext } from '@/lib/rules/cpr-cycle';
import { getInterventionTimeMs, isAirwayConfirmed } from '@/lib/session/state';
import { SECOND_MS } from '@/lib/time';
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

function needsAirwayConfirmation({ state, protocol, nowMs }: AclsContext): boolean {
  const placedAtMs = getInterventionTimeMs(state, 'airway');
  if (placedAtMs === null) return false;
  // A placement late in a cycle is outranked by the rhythm check, so it leads the next cycle too.
  const cycleStartMs = state.cprStartedAtMs ?? placedAtMs;
  const topicMs = protocol.timing.topicSec * SECOND_MS;
  const shownFromMs =
    cycleStartMs - placedAtMs < topicMs ? Math.max(placedAtMs, cycleStartMs) : placedAtMs;
  return !isAirwayConfirmed(state) && nowMs < shownFromMs + topicMs;
}

/** What to tell the team during CPR when nothing is due. It moves on every `topicSec`. */
export function getCoachingMessage(context: AclsContext): Message {
  const { state, protocol, nowMs } = context;
  if (needsAirwayConfirmation(context)) return protocol.messages.confirmAirway;

  const topics = (getCycle(context)?.topicIds ?? [])
    .flatMap((topicId) => protocol.topics.filter(({ id }) => id === topicId))
    .filter(
      ({ skippedAfter }) => !skippedAfter || getInterventionTimeMs(state, skippedAfter) === null,
    );
  const messages = [
    ...(state.cycleCount === 1 ? [protocol.messages.roles] : []),
    ...(state.cycleCount <= 2 && needsAnaphylaxisFluids(context)
      ? [protocol.messages.anaphylaxisFluids]
      : []),
    ...topics,
  ];
  const elapsedMs = nowMs - (state.cprStartedAtMs ?? nowMs);
  const index = Math.floor(elapsedMs / (protocol.timing.topicSec * SECOND_MS));
  return messages[index] ?? getStep(protocol, state.stepId);
}

export function getAclsChecklist(context: AclsContext): string[] {
  const { state, protocol } = context;
  const step = getStep(protocol, state.stepId);
  const addition = state.protocolIds.includes('anaphylaxis') ? step.afterAnaphylaxis : undefined;
  return [
    ...step.checklist,
    ...(getCycle(context)?.checklist ?? []),
    ...(addition ? [addition.checklistItem] : []),
  ];
}
