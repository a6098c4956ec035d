import type { AclsContext } from '@/lib/rules/context';
import { addDoseCondition, formatDose, getDrugStatuses, getDueDrugs } from '@/lib/rules/drugs';
import type { DrugStatus } from '@/lib/rules/drugs/types';
import { getCycleEndMs, getShockStage } from '@/lib/rules/pacing';
import { areShocksDeferred } from '@/lib/session/situations';
import { fillPlaceholders } from '@/lib/text';
import { formatTimer, getSecondsUntil } from '@/lib/time';

/** Asks the drug rules what a shock at `shockAtMs` would make due. */
function getDrugsDueAfterShock(context: AclsContext, shockAtMs: number): DrugStatus[] {
  const { state } = context;
  const dueIds = getDueDrugs({ ...context, nowMs: shockAtMs }).map(({ drug }) => drug.id);
  const stateAfterShock = {
    ...state,
    arrestShockTimesMs: [...state.arrestShockTimesMs, shockAtMs],
  };
  return getDueDrugs({ ...context, state: stateAfterShock, nowMs: shockAtMs }).filter(
    ({ drug }) => !dueIds.includes(drug.id),
  );
}

function getNextShockLine(context: AclsContext): string | null {
  const { state, protocol, nowMs } = context;
  const cycleEndMs = getCycleEndMs(context);
  if (state.rhythm !== 'shockable' || getShockStage(context) !== 'none' || cycleEndMs === null)
    return null;
  if (areShocksDeferred(state)) return null;
  const { nextShock, nextShockWithDrug } = protocol.phrases;
  const nextShockNumber = state.shockTimesMs.length + 1;
  const [nextDrug] = getDrugsDueAfterShock(context, Math.max(cycleEndMs, nowMs));
  return nextDrug
    ? addDoseCondition(
        fillPlaceholders(nextShockWithDrug, { nextShockNumber, drug: formatDose(nextDrug) }),
        nextDrug,
      )
    : fillPlaceholders(nextShock, { nextShockNumber });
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
  const line = fillPlaceholders(context.protocol.phrases.nextDose, {
    drug: formatDose(next.status),
    time: formatTimer(getSecondsUntil(next.dueAtMs, context.nowMs)),
  });
  return addDoseCondition(line, next.status);
}

/** What to draw up next, from the same rules as the prompts. */
export function getLookAheadLines(context: AclsContext): string[] {
  return [getNextShockLine(context), getNextDoseLine(context)].filter((line) => line !== null);
}
