import type { Content } from '@/lib/protocols/load-content';
import type { DoseFields } from '@/lib/session/commands';
import {
  cleanDrugName,
  createTypedDrugId,
  findKnownDrugId,
  getNameKey,
} from '@/lib/session/drug-names';
import { getInfusionEffect } from '@/lib/session/infusions';
import { IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from '@/models/clinical';
import type { Drug, PromptedDrug } from '@/models/drug';
import type { LogEntry } from '@/models/log-entry';
import type { Dosing, Quantity, Route, Unit } from '@/models/quantity';

/** The drug that a form logs, and what the form accepts. */
export interface DoseSubject extends Dosing {
  drugId: string;
  name: string;
  isInfusion: boolean;
  routes: Route[];
  /** The row of the drug table, if the dose counts toward a timer. */
  promptedDrug?: PromptedDrug;
}

const ALL_ROUTES: Route[] = ['IV', 'IO', 'IM', 'nasal', 'nebulized'];

const createRange = (unit: Unit, min: number, max: number): Dosing['ranges'][number] => ({
  unit,
  min,
  max,
});
const listMilligrams = (...values: number[]): Quantity[] =>
  values.map((value) => ({ value, unit: 'mg' }));

// The ranges catch a slipped digit or unit. They are wider than any recommended dose.
const PROMPTED_DOSING: Record<PromptedDrug['id'], Dosing> = {
  epinephrine_iv: {
    ranges: [createRange('mg', 0.005, 5), createRange('mcg', 5, 1000)],
    commonAmounts: [],
  },
  epinephrine_im: {
    ranges: [createRange('mg', 0.05, 2), createRange('mcg', 50, 1000)],
    commonAmounts: listMilligrams(0.3, 0.5),
  },
  amiodarone: { ranges: [createRange('mg', 25, 600)], commonAmounts: [] },
  lidocaine: {
    ranges: [createRange('mg', 5, 500), createRange('mg/kg', 0.1, 3)],
    commonAmounts: listMilligrams(50, 75, 100, 150),
  },
};
const DEFAULT_DOSING: Dosing = {
  ranges: [
    createRange('mg', 0.001, 10_000),
    createRange('mcg', 0.1, 10_000),
    createRange('g', 0.01, 100),
    createRange('mL', 0.1, 5000),
    createRange('units', 0.1, 50_000),
    createRange('mEq', 1, 300),
  ],
  commonAmounts: [],
};
const DEFAULT_INFUSION_DOSING: Dosing = {
  ranges: [
    createRange('mcg/kg/min', 0.001, 500),
    createRange('mcg/min', 0.1, 1000),
    createRange('mg/h', 0.01, 5000),
    createRange('units/min', 0.001, 1),
    createRange('units/h', 0.1, 5000),
    createRange('mL/h', 0.1, 2000),
  ],
  commonAmounts: [],
};

export function getDrugSubject(drug: Drug): DoseSubject {
  const fields = { drugId: drug.id, name: drug.name, isInfusion: false };
  if (drug.category === 'unprompted')
    return { ...fields, ...(drug.dosing ?? DEFAULT_DOSING), routes: ALL_ROUTES };
  const routes: Route[] = drug.id === IM_EPINEPHRINE_ID ? ['IM'] : ['IV', 'IO'];
  return { ...fields, ...PROMPTED_DOSING[drug.id], routes, promptedDrug: drug };
}

export function getInfusionSubject({ events }: Content, drugId: string, name: string): DoseSubject {
  const known = events.find(({ infusion }) => infusion?.drugId === drugId)?.infusion;
  const dosing = known?.dosing ?? DEFAULT_INFUSION_DOSING;
  return { ...dosing, drugId, name: known?.name ?? name, isInfusion: true, routes: [] };
}

function getBolusSubject({ drugs }: Content, drugId: string, name: string): DoseSubject {
  const drug = drugs.find(({ id }) => id === drugId);
  if (!drug) return { ...DEFAULT_DOSING, drugId, name, isInfusion: false, routes: ALL_ROUTES };
  // The name of an unprompted dose can be more exact than the table's, as "Calcium chloride" is.
  return drug.category === 'unprompted' ? { ...getDrugSubject(drug), name } : getDrugSubject(drug);
}

/** The id of the known drug that `name` and `route` stand for. A drug for the airway has none. */
function findBolusId(name: string, route: Route | undefined): string | undefined {
  const knownId = findKnownDrugId(name);
  if (route === 'nasal' || route === 'nebulized') return undefined;
  if (knownId !== 'epinephrine') return knownId;
  return route === 'IM' ? IM_EPINEPHRINE_ID : IV_EPINEPHRINE_ID;
}

/** A typed name of a drug in the table resolves to that drug, so that its timers count the dose. */
export function resolveTypedDrug(content: Content, fields: DoseFields): DoseSubject {
  const name = cleanDrugName(fields.name ?? '');
  const bolusId = findBolusId(name, fields.route);
  const drug =
    content.drugs.find(({ id }) => id === bolusId) ??
    content.drugs.find(
      (other) => other.category === 'unprompted' && getNameKey(other.name) === getNameKey(name),
    );
  const subject = drug
    ? getDrugSubject(drug)
    : getBolusSubject(content, createTypedDrugId(name), name);
  return { ...subject, routes: ALL_ROUTES };
}

export function resolveTypedInfusion(content: Content, fields: DoseFields): DoseSubject {
  const name = cleanDrugName(fields.name ?? '');
  const knownId = findKnownDrugId(name) ?? getNameKey(name);
  const isKnown = content.events.some(({ infusion }) => infusion?.drugId === knownId);
  return getInfusionSubject(content, isKnown ? knownId : createTypedDrugId(name), name);
}

/** The drug whose amount or rate `entry` can take, or null. */
export function getEntrySubject(content: Content, entry: LogEntry): DoseSubject | null {
  if (entry.undone) return null;
  const dose = entry.effects?.dose;
  if (dose) return getBolusSubject(content, dose.drugId, dose.name);
  const infusion = getInfusionEffect(entry);
  return infusion?.isRunning ? getInfusionSubject(content, infusion.drugId, infusion.name) : null;
}
