import { formatAlgorithms, formatOutcome, MODE_LABELS } from '@/lib/record/labels';
import { toSingleLine } from '@/lib/text';
import { formatElapsed, SECOND_MS } from '@/lib/time';
import type { Outcome } from '@/models/clinical';
import type { CauseStatus } from '@/models/log-entry';
import type { Cause, Protocol } from '@/models/protocol';
import type { Mode } from '@/models/settings';

import type { EntryDraft } from './record';

function formatShift(shiftMs: number): string {
  return formatElapsed(Math.round(Math.abs(shiftMs) / SECOND_MS));
}

export function createStartDraft(protocol: Protocol, mode: Mode, isPractice: boolean): EntryDraft {
  return {
    kind: 'system',
    text: `${formatAlgorithms([protocol.id])} started`,
    effects: { stepId: protocol.startStepId, mode, isPractice },
  };
}

export function createEndDraft(outcome: Outcome | null): EntryDraft {
  return {
    kind: 'system',
    text: `Code ended: ${formatOutcome(outcome)}`,
    effects: { end: { outcome } },
  };
}

export function createModeDraft(mode: Mode): EntryDraft {
  return { kind: 'system', text: `Switched to ${MODE_LABELS[mode]} mode`, effects: { mode } };
}

export function createNoteDraft(text: string): EntryDraft {
  return { kind: 'note', text: toSingleLine(text) };
}

export function createCauseDraft(cause: Cause, status: CauseStatus): EntryDraft {
  return {
    kind: 'action',
    text: `Cause ${status}: ${cause.name}`,
    effects: { cause: { id: cause.id, status } },
  };
}

export function createResumeDraft(): EntryDraft {
  return { kind: 'system', text: 'Session resumed' };
}

/** Cancels a change of `changeMs` to the device's clock, so that session time runs on unbroken. */
export function createClockChangeDraft(changeMs: number): EntryDraft {
  const direction = changeMs > 0 ? 'forward' : 'back';
  return {
    kind: 'system',
    text: `Device clock moved ${direction} ${formatShift(changeMs)}; log times continue unchanged`,
    effects: { clockShiftMs: -changeMs },
  };
}

export function createSkipDraft(skippedMs: number): EntryDraft {
  return {
    kind: 'system',
    text: `Skipped ahead ${formatShift(skippedMs)}`,
    effects: { clockShiftMs: skippedMs },
  };
}
