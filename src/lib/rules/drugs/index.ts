import type { RuleContext } from '@/lib/rules/context';
import { getDoses, getIntervalStartMs } from '@/lib/session/state';
import { joinSentences } from '@/lib/text';
import type { Drug, DrugCategory, DrugOf, PromptedDrug } from '@/models/drug';

import { ANTIARRHYTHMIC_RULE } from './antiarrhythmic';
import { IM_EPINEPHRINE_RULE } from './im-epinephrine';
import { IV_EPINEPHRINE_RULE } from './iv-epinephrine';
import type { DoseWindow, DrugRule, DrugStatus, Tile, Urgency } from './types';
import { UNPROMPTED_RULE } from './unprompted';

const DRUG_RULES: { [Category in DrugCategory]: DrugRule<DrugOf<Category>> } = {
  iv_epinephrine: IV_EPINEPHRINE_RULE,
  antiarrhythmic: ANTIARRHYTHMIC_RULE,
  im_epinephrine: IM_EPINEPHRINE_RULE,
  unprompted: UNPROMPTED_RULE,
};

interface DrugDose {
  drug: Drug;
  amount: string | undefined;
}

export function getDrugRule({ category }: Pick<Drug, 'category'>): DrugRule {
  return DRUG_RULES[category];
}

function getUrgency(window: DoseWindow | null, nowMs: number): Urgency {
  if (!window || nowMs < window.dueAtMs) return 'none';
  return nowMs >= (window.overdueAtMs ?? Infinity) ? 'overdue' : 'due';
}

/** The one decision about a drug. Tiles, buttons, prompts, speech and reminders all read it. */
function getDrugStatus(context: RuleContext, drug: PromptedDrug): DrugStatus {
  const doses = getDoses(context.state, drug.id);
  const plan = getDrugRule(drug).planDose(context, drug);
  const [firstAmount, laterAmount = firstAmount] = drug.doseText;
  return {
    drug,
    ...plan,
    urgency: getUrgency(plan.window, context.nowMs),
    amount: plan.reducedDose?.amount ?? (doses.length === 0 ? firstAmount : laterAmount),
    doseCount: doses.length,
    lastDoseAtMs: getIntervalStartMs(context.state, drug.id),
    isMaxReached: doses.length >= (drug.maxDoses ?? Infinity),
  };
}

/** The protocol's drugs, and IM epinephrine after a ROSC in anaphylaxis. */
function listDrugs({ state, protocol }: RuleContext): PromptedDrug[] {
  const isAfterAnaphylaxis =
    state.episode.phase === 'post_arrest' && state.protocolIds.includes('anaphylaxis');
  return 'imEpinephrine' in protocol && protocol.imEpinephrine && isAfterAnaphylaxis
    ? [...protocol.drugs, protocol.imEpinephrine]
    : protocol.drugs;
}

/** The status of each drug of the current protocol, in prompt priority order. */
export function getDrugStatuses(context: RuleContext): DrugStatus[] {
  return listDrugs(context).map((drug) => getDrugStatus(context, drug));
}

export function getDueDrugs(context: RuleContext): DrugStatus[] {
  return getDrugStatuses(context).filter(({ urgency }) => urgency !== 'none');
}

/** The tile of `category`, or null if it has none. */
export function getDrugTile(context: RuleContext, category: DrugCategory): Tile | null {
  const statuses = getDrugStatuses(context).filter(({ drug }) => drug.category === category);
  return getDrugRule({ category }).getTile(context, statuses);
}

/** "epinephrine 1 mg IV/IO", "amiodarone 300 mg" */
export function formatDose({ drug, amount }: DrugDose): string {
  return joinSentences(
    drug.name.toLowerCase(),
    amount && getDrugRule(drug).formatDose(drug, amount),
  );
}

/** "amiodarone 300 mg IV/IO" */
export function formatDoseWithRoute({ drug, amount }: DrugDose): string {
  return joinSentences(drug.name.toLowerCase(), amount, drug.route);
}

/** "Epinephrine 1 mg IV/IO due, only on a senior’s order" */
export function addDoseCondition(
  text: string,
  { condition }: Pick<DrugStatus, 'condition'>,
): string {
  return condition ? `${text}, ${condition}` : text;
}
