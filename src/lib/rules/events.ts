import type { Content } from '@/lib/protocols/load-content';
import type { LogEntryInput } from '@/lib/session/record';
import { getInterventionTimeMs, isInArrest, type SessionState } from '@/lib/session/state';
import type { Drug } from '@/models/drug';
import type { CatalogEvent, ValueRange } from '@/models/event-catalog';

import { createDoseInput } from './actions';
import { getDrugRule } from './drugs';

export interface EventOption {
  id: string;
  group: CatalogEvent['group'];
  label: string;
  caption: string | null;
  valueRange: ValueRange | null;
  measurement?: CatalogEvent['measurement'];
  /** True for an arrest treatment while the patient has a pulse. */
  needsConfirmation: boolean;
  input: LogEntryInput;
}

type OptionFields = Omit<EventOption, 'needsConfirmation'>;

function createDoseOptions(drug: Drug): OptionFields[] {
  const { eventGroup, formatDose } = getDrugRule(drug);
  const fields = { group: eventGroup, label: drug.name, valueRange: null };
  if (drug.doseText.length === 0)
    return [{ ...fields, id: drug.id, caption: null, input: createDoseInput(drug, undefined) }];
  return drug.doseText.map((amount, index) => ({
    ...fields,
    id: `${drug.id}_${index + 1}`,
    caption: formatDose(drug, amount),
    input: createDoseInput(drug, amount),
  }));
}

function createCatalogOption(event: CatalogEvent): OptionFields {
  const {
    id,
    group,
    label,
    caption = null,
    valueRange = null,
    measurement,
    logText,
    ...effects
  } = event;
  return {
    id,
    group,
    label,
    caption,
    valueRange,
    measurement,
    input: { kind: 'action', text: logText, effects },
  };
}

/** What "Log event" offers: every amount of every valid drug, and the catalog's events. */
export function getEventOptions({ events, drugs }: Content, state: SessionState): EventOption[] {
  const applicableEvents = events.filter(
    ({ clearsIntervention }) =>
      !clearsIntervention || getInterventionTimeMs(state, clearsIntervention) !== null,
  );
  return [...drugs.flatMap(createDoseOptions), ...applicableEvents.map(createCatalogOption)].map(
    (option) => ({ ...option, needsConfirmation: option.group === 'arrest' && !isInArrest(state) }),
  );
}
