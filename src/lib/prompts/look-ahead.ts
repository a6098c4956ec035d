import { type AclsContext, getCycleEndMs } from '@/lib/rules/cpr-cycle';
import { type DrugStatus, getDrugStatuses, getDueDrugs } from '@/lib/rules/drug-status';
import { formatDose } from '@/lib/rules/drug-text';
import { fillPlaceholders } from '@/lib/text';
import { formatTimer, getSecondsUntil } from '@/lib/time';

/** Asks the drug rules what a shock at `shockAtMs` would make due. */
function getDrugsDueAfterShock(context: AclsContext, shockAtMs: number): DrugStatus[] {
  const { state } = context;
  const dueIds = getDueDrugs({ ...context, nowMs: shockAtMs }).map(({ drug }) => drug.id);
  const stateAfterShock = { ...state, shockTimesMs: [...state.shockTimesMs, shockAtMs] };
  return getDueDrugs({ ...context, state: stateAfterShock, nowMs: shockAtMs }).filter(
    ({ drug }) => !dueIds.includes(drug.id),
  );
}

function getNextShockLine(context: AclsContext): string | null {
  const { state, protocol, nowMs } = context;
  const cycleEndMs = getCycleEndMs(context);
  if (state.rhythm !== 'shockable' || state.shockRequestedAtMs !== null || cycleEndMs === null)
    return null;
  const shock = fillPlaceholders(protocol.phrases.nextShock, {
    nextShockNumber: state.shockTimesMs.length + 1,
  });
  const [nextDrug] = getDrugsDueAfterShock(context, Math.max(cycleEndMs, nowMs));
  return nextDrug ? `${shock}, then ${formatDose(nextDrug)}` : shock;
}

function getNextDoseLine(context: AclsContext): string | null {
  const [next] = getDrugStatuses(context)
    .flatMap((status) =>
      status.window && status.urgency === 'none'
        ? [{ status, dueAtMs: status.window.dueAtMs }]
        : [],
    )
    .sort((left, right) => left.dueAtMs - right.dueAtMs);
  if (!next) return null;
  return `Next: ${formatDose(next.status)} in ${formatTimer(getSecondsUntil(next.dueAtMs, context.nowMs))}`;
}

/** What to draw up next, from the same rules as the prompts. */
export function getLookAheadLines(context: AclsContext): string[] {
  return [getNextShockLine(context), getNextDoseLine(context)].filter((line) => line !== null);
}
