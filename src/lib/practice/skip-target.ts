import { getUpcomingAlerts } from '@/lib/rules/alerts';
import { createRuleContext, type RuleInputs } from '@/lib/rules/context';
import type { SessionRecord } from '@/lib/session/record';

import { createCaseContext } from './case-context';
import { getNextChangeMs } from './patient';

/**
 * The time to which "Skip ahead" moves a practice: its next reminder or cue, or the next change in
 * its patient. Null if nothing is coming, and in a real code.
 */
export function getSkipTargetMs(
  record: SessionRecord,
  inputs: RuleInputs,
  nowMs: number,
): number | null {
  const context = createRuleContext(record, inputs, nowMs);
  if (!context?.state.isPractice) return null;
  const patient = createCaseContext(record, inputs.content, nowMs)?.patient;
  const targetMs = Math.min(
    getUpcomingAlerts(context, 1)[0]?.dueAtMs ?? Infinity,
    patient ? getNextChangeMs(patient) : Infinity,
  );
  return Number.isFinite(targetMs) ? targetMs : null;
}
