import type { SessionRecord } from '@/lib/session/record';
import { buildTimeline } from '@/lib/session/timeline';
import { capitalizeText } from '@/lib/text';
import { formatClockTime } from '@/lib/time';
import type { CauseStatus } from '@/models/findings';

import type { ReportItem } from './types';

/** "tension_pneumothorax" becomes "Tension pneumothorax". */
function formatId(id: string): string {
  return capitalizeText(id.replace(/_/g, ' '));
}

function listCauses({ state }: SessionRecord, expectedStatus: CauseStatus): string[] {
  return Object.entries(state.causeStatuses)
    .filter(([, status]) => status === expectedStatus)
    .map(([id]) => {
      const variant = state.causeVariants[id];
      return variant ? `${formatId(id)} (${variant.toLowerCase()})` : formatId(id);
    });
}

function listSituations({ log, state }: SessionRecord): string[] {
  return Object.entries(state.situations)
    .filter(([, { isPresent }]) => isPresent)
    .map(([id]) => {
      const entry = log.find(({ effects }) => effects?.situation?.id === id);
      return entry?.effects?.situation?.name ?? formatId(id);
    });
}

/** Quotes each entry, so that a corrected amount is handed over as it was corrected. */
function listOptions({ log, metadata }: SessionRecord): string[] {
  return buildTimeline(log)
    .filter(({ entry }) => entry.effects?.optionId)
    .map(({ entry, atMs }) => `${entry.text} at ${formatClockTime(atMs, metadata.timeZone)}`);
}

/** The situations, causes and options that the handover and the summary list. */
export function getFindingItems(record: SessionRecord): ReportItem[] {
  return [
    { label: 'Special situations', value: listSituations(record).join(', ') },
    { label: 'Suspected causes', value: listCauses(record, 'considered').join(', ') },
    { label: 'Treated causes', value: listCauses(record, 'treated').join(', ') },
    { label: 'Treatments', value: listOptions(record).join('; ') },
  ].filter(({ value }) => value !== '');
}
