import { type AmountError, parseAmount } from '@/lib/quantity';
import type { DoseFields } from '@/lib/session/commands';
import type { LogEntry } from '@/models/log-entry';
import type { Route, Unit } from '@/models/quantity';

import { type DoseError, findDoseError, getEntryQuantity } from './dose-entry';
import type { DoseSubject } from './dose-subjects';

/** The form of a drug or an infusion, as typed. `name` is set only for a drug that is typed. */
export interface DoseDraft {
  name?: string;
  amount: string;
  /** Defaults to the drug's first unit. */
  unit?: Unit;
  route?: Route;
}

export type DoseFormError = DoseError | AmountError;

export function createEntryDraft({ routes }: DoseSubject, entry: LogEntry): DoseDraft {
  const quantity = getEntryQuantity(entry);
  const loggedRoute = entry.effects?.dose?.route;
  return {
    amount: quantity ? String(quantity.value) : '',
    unit: quantity?.unit,
    route: routes.find((route) => route === loggedRoute),
  };
}

export function getDraftUnit({ ranges }: DoseSubject, draft: DoseDraft): Unit {
  return draft.unit ?? ranges[0]?.unit ?? 'mg';
}

/** The fields to log, or why there are none. */
export function readDoseDraft(subject: DoseSubject, draft: DoseDraft): DoseFields | DoseFormError {
  const { name, amount, route } = draft;
  const value = amount.trim() === '' ? undefined : parseAmount(amount);
  if (typeof value === 'string') return value;
  const quantity = value === undefined ? undefined : { value, unit: getDraftUnit(subject, draft) };
  return findDoseError(subject, { name, quantity, route }) ?? { name, quantity, route };
}
