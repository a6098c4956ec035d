import { toSingleLine } from '@/lib/text';
import { formatElapsed, SECOND_MS } from '@/lib/time';
import type { Outcome } from '@/models/clinical';
import type { Protocol } from '@/models/protocol';
import type { Mode } from '@/models/settings';

import { formatAlgorithms, formatOutcome, MODE_LABELS } from './labels';
import type { LogEntryInput } from './record';

function formatShift(shiftMs: number): string {
  return formatElapsed(Math.round(Math.abs(shiftMs) / SECOND_MS));
}

export function createStartInput(
  protocol: Protocol,
  mode: Mode,
  isPractice: boolean,
): LogEntryInput {
  return {
    kind: 'system',
    text: `${formatAlgorithms([protocol.id])} started`,
    effects: { stepId: protocol.startStepId, mode, isPractice },
  };
}

export function createEndInput(outcome: Outcome | null): LogEntryInput {
  return {
    kind: 'system',
    text: `Code ended: ${formatOutcome(outcome)}`,
    effects: { end: { outcome } },
  };
}

export function createReopenInput(): LogEntryInput {
  return { kind: 'action', text: 'Code reopened', effects: { reopens: true } };
}

export function createModeInput(mode: Mode): LogEntryInput {
  return { kind: 'system', text: `Switched to ${MODE_LABELS[mode]} mode`, effects: { mode } };
}

export function createNoteInput(text: string): LogEntryInput {
  return { kind: 'note', text: toSingleLine(text) };
}

export function createResumeInput(): LogEntryInput {
  return { kind: 'system', text: 'Session resumed' };
}

/** Cancels a change of `changeMs` to the device's clock, so that session time runs on unbroken. */
export function createClockChangeInput(changeMs: number): LogEntryInput {
  const direction = changeMs > 0 ? 'forward' : 'back';
  return {
    kind: 'system',
    text: `Device clock moved ${direction} ${formatShift(changeMs)}; log times continue unchanged`,
    effects: { clockShiftMs: -changeMs },
  };
}

export function createSkipInput(skippedMs: number): LogEntryInput {
  return {
    kind: 'system',
    text: `Skipped ahead ${formatShift(skippedMs)}`,
    effects: { clockShiftMs: skippedMs },
  };
}
