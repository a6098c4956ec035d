import type { Content } from '@/lib/protocols/load-content';
import type { LogEntryInput } from '@/lib/session/record';
import { isInArrest, type SessionState } from '@/lib/session/state';
import type { CatalogEvent, ValueRange } from '@/models/event-catalog';

import { createDoseInput } from './actions';

export interface EventOption {
  id: string;
  group: CatalogEvent['group'];
  label: string;
  caption: string | null;
  valueRange: ValueRange | null;
  /** True for an arrest treatment while the patient has a pulse. */
  needsConfirmation: boolean;
  draft: LogEntryInput;
}

/** What "Log event" offers: the catalog's events, and every amount of every valid drug. */
export function getEventOptions(
  { eventCatalog, drugs }: Content,
  state: SessionState,
): EventOption[] {
  if (!eventCatalog) return [];
  const doseOptions = drugs.flatMap((drug) =>
    drug.doseText.map((amount, index) => ({
      id: `${drug.id}_${index + 1}`,
      group: drug.id === 'epinephrine_im' ? ('anaphylaxis' as const) : ('arrest' as const),
      label: drug.name,
      caption: drug.doseText.length === 1 ? `${amount} ${drug.route}` : amount,
      valueRange: null,
      draft: createDoseInput(drug, amount, eventCatalog.doseLogText),
    })),
  );
  const catalogOptions = eventCatalog.events.map(
    ({ id, group, label, caption, valueRange, logText, ...effects }) => ({
      id,
      group,
      label,
      caption: caption ?? null,
      valueRange: valueRange ?? null,
      draft: { kind: 'action' as const, text: logText, effects },
    }),
  );
  return [...doseOptions, ...catalogOptions].map((option) => ({
    ...option,
    needsConfirmation: option.group === 'arrest' && !isInArrest(state),
  }));
}
