import type { TimeRange } from '@/lib/session/corrections';
import { getLatestEntryAtMs } from '@/lib/session/lifecycle';
import type { SessionRecord } from '@/lib/session/record';
import { hasArrested, type SessionState } from '@/lib/session/state';
import { formatClockTime } from '@/lib/time';
import type { DetailChoices } from '@/models/session-details';

import type { ReportItem } from './types';

export type DetailField = keyof DetailChoices;

// These words are part of the copied summary, so they do not come from a translation.

export const DETAIL_LABELS: Record<DetailField | 'timeOfDeath', string> = {
  witnessed: 'Witnessed',
  monitored: 'Monitored',
  cprBeforeArrival: 'CPR before arrival',
  location: 'Location',
  stopReason: 'Why it was stopped',
  timeOfDeath: 'Time of death',
  destination: 'Destination',
  familyInformed: 'Family informed',
};

export const CHOICE_LABELS: Record<DetailChoices[DetailField], string> = {
  yes: 'Yes',
  no: 'No',
  ward: 'Ward',
  emergency: 'Emergency department',
  intensive_care: 'ICU',
  operating_room: 'Operating room',
  cath_lab: 'Cath lab',
  other_hospital_area: 'Other hospital area',
  home: 'Home',
  public_place: 'Public place',
  care_facility: 'Care facility',
  ambulance: 'Ambulance',
  other_hospital: 'Another hospital',
  morgue: 'Morgue',
  no_response: 'No response to treatment',
  directive: 'DNR or advance directive',
  family_request: 'Request of the family',
  unsurvivable: 'Unsurvivable condition',
};

export function getOnsetFields(state: SessionState): DetailField[] {
  return [
    'witnessed',
    'monitored',
    ...(hasArrested(state) ? (['cprBeforeArrival'] as const) : []),
    'location',
  ];
}

export function getEndFields({ outcome }: SessionState): DetailField[] {
  return [
    ...(outcome === 'terminated' ? (['stopReason'] as const) : []),
    'destination',
    'familyInformed',
  ];
}

/** Null unless the user gave it for the session's present end, with the outcome `terminated`. */
export function getTimeOfDeathMs({ state, metadata }: SessionRecord): number | null {
  const timeOfDeath = metadata.details?.timeOfDeath;
  const isCurrent = timeOfDeath?.endEntryId === state.phaseChanges.at(-1)?.entryId;
  return timeOfDeath && isCurrent && state.outcome === 'terminated' ? timeOfDeath.atMs : null;
}

/** From the last treatment or note until now. */
export function getTimeOfDeathRange(record: SessionRecord, nowMs: number): TimeRange {
  return { minMs: Math.max(record.state.startedAtMs, getLatestEntryAtMs(record)), maxMs: nowMs };
}

function listAnswers({ metadata }: SessionRecord, fields: DetailField[]): ReportItem[] {
  return fields.flatMap((field) => {
    const choice = metadata.details?.[field];
    return choice ? { label: DETAIL_LABELS[field], value: CHOICE_LABELS[choice] } : [];
  });
}

export function getOnsetDetailItems(record: SessionRecord): ReportItem[] {
  return listAnswers(record, getOnsetFields(record.state));
}

export function getEndDetailItems(record: SessionRecord): ReportItem[] {
  const deathAtMs = getTimeOfDeathMs(record);
  const answers = listAnswers(record, getEndFields(record.state));
  if (deathAtMs === null) return answers;
  const value = formatClockTime(deathAtMs, record.metadata.timeZone);
  return [{ label: DETAIL_LABELS.timeOfDeath, value }, ...answers];
}
