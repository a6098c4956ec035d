import type { Outcome, ProtocolId, Rhythm } from '@/models/clinical';
import type { Mode } from '@/models/settings';

// These words are part of the copied log's format, so they do not come from a protocol file or a
// translation.

const ALGORITHM_LABELS: Record<ProtocolId, string> = {
  acls: 'Cardiac arrest',
  anaphylaxis: 'Anaphylaxis',
};

const OUTCOME_LABELS: Record<Outcome, string> = {
  rosc: 'ROSC',
  terminated: 'Terminated',
  transferred: 'Transferred',
  stabilized: 'Stabilized',
};

export const RHYTHM_LABELS: Record<Rhythm, string> = {
  shockable: 'Shockable',
  nonshockable: 'Non-shockable',
  unknown: 'Unknown',
};

export const MODE_LABELS: Record<Mode, string> = { guided: 'Guided', experienced: 'Experienced' };

export const PRACTICE_LABEL = 'PRACTICE, NOT A PATIENT RECORD';

export function formatAlgorithms(protocolIds: ProtocolId[]): string {
  return protocolIds.map((protocolId) => ALGORITHM_LABELS[protocolId]).join(', then ');
}

export function formatOutcome(outcome: Outcome | null): string {
  return outcome ? OUTCOME_LABELS[outcome] : 'Not recorded';
}
