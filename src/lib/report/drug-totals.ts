import { formatQuantity } from '@/lib/quantity';
import { getEntryQuantity } from '@/lib/rules/dose-entry';
import { isTypedDrugId } from '@/lib/session/drug-names';
import type { TimedEntry } from '@/lib/session/timeline';
import { joinSentences } from '@/lib/text';
import { IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from '@/models/clinical';
import type { Quantity } from '@/models/quantity';

/** The route in the log line of a prompted dose for which the user gave no other. */
const PROMPTED_ROUTES: Partial<Record<string, string>> = {
  [IV_EPINEPHRINE_ID]: 'IV/IO',
  [IM_EPINEPHRINE_ID]: 'IM',
  amiodarone: 'IV/IO',
  lidocaine: 'IV/IO',
};

interface LoggedDose {
  atMs: number;
  name: string;
  /** "1 mg IV/IO". Empty with neither an amount nor a route. */
  description: string;
  quantity: Quantity | undefined;
}

export interface DrugTotal {
  drugId: string;
  name: string;
  /** `name` as the start of a copied line. */
  label: string;
  doses: LoggedDose[];
}

function formatLabel(drugId: string, name: string): string {
  if (isTypedDrugId(drugId)) return `Other drug, ${name}`;
  return drugId === IV_EPINEPHRINE_ID ? `${name} IV/IO` : name;
}

/** The doses of each drug, in order of the first. It needs no row in the drug table. */
export function getDrugTotals(timeline: TimedEntry[]): DrugTotal[] {
  const totals = new Map<string, DrugTotal>();
  for (const { entry, atMs } of timeline) {
    if (!entry.effects?.dose) continue;
    const { drugId, name, amount, route = PROMPTED_ROUTES[drugId] } = entry.effects.dose;
    const total = totals.get(drugId) ?? {
      drugId,
      name,
      label: formatLabel(drugId, name),
      doses: [],
    };
    // Doses of one drug can differ in name, as calcium chloride and calcium do.
    const description = joinSentences(
      entry.detail ?? amount,
      route,
      name !== total.name && `as ${name}`,
    );
    total.doses.push({ atMs, name, description, quantity: getEntryQuantity(entry) });
    totals.set(drugId, total);
  }
  return [...totals.values()];
}

/** "450 mg", or null unless every dose has the same name and an exact amount in the same unit. */
export function formatTotalAmount({ name, doses }: DrugTotal): string | null {
  const unit = doses[0]?.quantity?.unit;
  if (!unit || doses.some((dose) => dose.quantity?.unit !== unit || dose.name !== name))
    return null;
  const value = doses.reduce((sum, { quantity }) => sum + (quantity?.value ?? 0), 0);
  return formatQuantity({ value, unit });
}
