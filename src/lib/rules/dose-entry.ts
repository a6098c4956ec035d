import isEqual from 'fast-deep-equal';

import type { Content } from '@/lib/protocols/load-content';
import { formatQuantity, parseQuantity } from '@/lib/quantity';
import type { DoseFields } from '@/lib/session/commands';
import {
  cleanDrugName,
  isInfusionName,
  isTypedDrugId,
  MAX_DRUG_NAME_LENGTH,
} from '@/lib/session/drug-names';
import { EPINEPHRINE_INFUSION } from '@/lib/session/infusions';
import type { LogEntryInput } from '@/lib/session/record';
import { countCharacters, joinSentences } from '@/lib/text';
import { IV_EPINEPHRINE_ID } from '@/models/clinical';
import type { PromptedDrug } from '@/models/drug';
import type { Effects, LogEntry } from '@/models/log-entry';
import type { Quantity } from '@/models/quantity';

import { type DoseSubject, getEntrySubject } from './dose-subjects';

/** 1 mg/kg for 60 kg, the lowest weight for which an order shows the amount. */
const MIN_FIRST_LIDOCAINE_MG = 60;
const MIN_FIRST_LIDOCAINE_MG_PER_KG = 1;
const CORRECTED_REMARK = '[amount corrected]';

type LoggedDose = NonNullable<Effects['dose']>;

export type DoseError =
  | 'name_missing'
  | 'name_too_long'
  | 'name_is_infusion'
  | 'amount_missing'
  | 'unit_not_accepted'
  | 'out_of_range'
  | 'route_missing';

function findNameError({ isInfusion }: DoseSubject, typedName: string): DoseError | null {
  const name = cleanDrugName(typedName);
  if (name === '') return 'name_missing';
  if (countCharacters(name) > MAX_DRUG_NAME_LENGTH) return 'name_too_long';
  return !isInfusion && isInfusionName(name) ? 'name_is_infusion' : null;
}

/** Why `fields` cannot be logged, or null. `fields.name` is set only for a drug that is typed. */
export function findDoseError(subject: DoseSubject, fields: DoseFields): DoseError | null {
  const { name, quantity, route } = fields;
  const nameError = name === undefined ? null : findNameError(subject, name);
  if (nameError) return nameError;
  if (!quantity) return subject.promptedDrug ? 'amount_missing' : null;
  // The route decides whether the IM or the IV timer counts the dose.
  if (name !== undefined && subject.drugId === IV_EPINEPHRINE_ID && !route) return 'route_missing';

  const range = subject.ranges.find(({ unit }) => unit === quantity.unit);
  if (!range) return 'unit_not_accepted';
  return quantity.value >= range.min && quantity.value <= range.max ? null : 'out_of_range';
}

function isFirstDoseAmount(drug: PromptedDrug, quantity: Quantity): boolean {
  if (drug.id !== 'lidocaine') return formatQuantity(quantity) === drug.doseText[0];
  const isPerKg = quantity.unit === 'mg/kg';
  return quantity.value >= (isPerKg ? MIN_FIRST_LIDOCAINE_MG_PER_KG : MIN_FIRST_LIDOCAINE_MG);
}

/** A typed name follows a prefix, so that it cannot pass for another entry. */
export function createBolusInput(
  { drugId, name, promptedDrug }: DoseSubject,
  { quantity, route }: { quantity?: Quantity; route?: string },
  amountRange?: string,
): LogEntryInput & { effects: { dose: LoggedDose } } {
  const amount = quantity ? formatQuantity(quantity) : amountRange;
  return {
    kind: 'action',
    text: joinSentences(
      isTypedDrugId(drugId) && 'Other drug:',
      name,
      amount,
      route ?? promptedDrug?.route,
      'given (dose {number})',
    ),
    quantity,
    effects: {
      dose: {
        drugId,
        name: promptedDrug?.summaryName ?? name,
        amount,
        route,
        isFirstDoseAmount: promptedDrug && quantity && isFirstDoseAmount(promptedDrug, quantity),
      },
    },
  };
}

/** An epinephrine infusion has the effects of its buttons, which the IM reminder reads. */
export function createInfusionInput(
  { drugId, name }: Pick<DoseSubject, 'drugId' | 'name'>,
  change: 'started' | 'changed' | 'stopped',
  quantity?: Quantity,
): LogEntryInput {
  const isRunning = change !== 'stopped';
  const label = isTypedDrugId(drugId) ? `Other infusion: ${name}` : `${name} infusion`;
  const intervention = isRunning ? 'intervention' : 'clearsIntervention';
  return {
    kind: 'action',
    text: `${label} ${change}`,
    detail: quantity && formatQuantity(quantity),
    quantity,
    effects: {
      infusion: { drugId, name, isRunning },
      ...(drugId === EPINEPHRINE_INFUSION.drugId && { [intervention]: 'infusion' }),
    },
  };
}

/** The exact amount or rate of `entry`. Undefined if it has none, or a range. */
export function getEntryQuantity({ quantity, detail, effects }: LogEntry): Quantity | undefined {
  return quantity ?? parseQuantity(detail ?? effects?.dose?.amount);
}

function getBolusChanges(
  subject: DoseSubject,
  entry: LogEntry,
  logged: LoggedDose,
  fields: DoseFields,
): Partial<LogEntry> {
  const previous = getEntryQuantity(entry);
  // The form can show neither a range nor a route such as "IV/IO", so an empty field keeps them.
  const keptRoute = subject.routes.some((route) => route === logged.route)
    ? undefined
    : logged.route;
  const { text, quantity, effects } = createBolusInput(
    subject,
    { quantity: fields.quantity, route: fields.route ?? keptRoute },
    previous ? undefined : logged.amount,
  );
  const isCorrected =
    (previous !== undefined && !isEqual(previous, quantity)) ||
    entry.text.endsWith(CORRECTED_REMARK);
  const template = joinSentences(text, isCorrected && CORRECTED_REMARK);
  const { dose } = effects;
  // Lidocaine is dosed by weight, so milligrams do not show which dose it was.
  if (quantity?.unit === 'mg' && subject.drugId === 'lidocaine')
    dose.isFirstDoseAmount = logged.isFirstDoseAmount;
  return { template, quantity, detail: undefined, effects: { ...entry.effects, dose } };
}

/** Returns null if `entry` cannot take `fields`, or has them already. */
export function getDoseChanges(
  content: Content,
  entry: LogEntry,
  { quantity, route }: DoseFields,
): Partial<LogEntry> | null {
  const logged = entry.effects?.dose;
  const subject = getEntrySubject(content, entry);
  if (!subject || findDoseError(subject, { quantity })) return null;
  if (route && !subject.routes.includes(route)) return null;
  const isSameQuantity = isEqual(quantity, getEntryQuantity(entry));
  if (isSameQuantity && route === logged?.route) return null;
  if (logged) return getBolusChanges(subject, entry, logged, { quantity, route });
  return { quantity, detail: quantity && formatQuantity(quantity) };
}
