import type { Prompt, PromptKind } from '@/lib/prompts/types';
import { formatQuantity, parseQuantity } from '@/lib/quantity';
import type { RuleInputs } from '@/lib/rules/context';
import { getEntrySubject } from '@/lib/rules/dose-subjects';
import type { Command } from '@/lib/session/commands';
import { getUndoTarget } from '@/lib/session/corrections';
import { type DetailInput, getDetailInput } from '@/lib/session/entry-details';
import type { SessionRecord } from '@/lib/session/record';
import type { SessionState } from '@/lib/session/state';
import type { ProtocolId } from '@/models/clinical';
import type { LogEntry } from '@/models/log-entry';
import type { Unit } from '@/models/quantity';

import type { ButtonModel } from './buttons';

const MAX_CHOICE_COUNT = 4;
/** The grid columns at the start of the card's button row that the choices take. */
export const CHOICE_COLUMN_COUNT = 4;
/** The prompts that order no shock, check or drug, and so can lose a row of height. */
const ROUTINE_KINDS: Record<ProtocolId, PromptKind[]> = {
  acls: ['coaching', 'resume_cpr'],
  anaphylaxis: ['step'],
};

interface DetailChoice {
  label: string;
  unit: Unit | null;
  isSelected: boolean;
  command: Command;
}

export interface DetailOffer {
  subject: DetailInput['subject'] | 'amount';
  choices: DetailChoice[];
}

/** The user's own energies come first, and the common ones fill the rest. */
function listEnergies(commonJ: number[], configuredJ: number[]): number[] {
  const energiesJ = [...new Set([...configuredJ, ...[...commonJ].reverse()])];
  return energiesJ.slice(0, MAX_CHOICE_COUNT).sort((left, right) => left - right);
}

/** The one-tap values of the detail of `entry`. */
export function getDetailChoices(entry: LogEntry, shockEnergiesJ: number[]): DetailOffer | null {
  const input = getDetailInput(entry);
  if (!input) return null;
  const unit = input.type === 'number' ? input.unit : null;
  const values =
    input.type === 'number' && entry.effects?.increments
      ? listEnergies(input.choices, shockEnergiesJ)
      : input.choices;
  const choices = values.map((detail): DetailChoice => ({
    label: String(detail),
    unit,
    isSelected: entry.detail === (unit ? formatQuantity({ value: Number(detail), unit }) : detail),
    command: { type: 'detail', entryId: entry.id, detail },
  }));
  return { subject: input.subject, choices };
}

function getAmountChoices(entry: LogEntry, { content }: RuleInputs): DetailOffer | null {
  const subject = getEntrySubject(content, entry);
  const dose = entry.effects?.dose;
  if (!subject || !dose || subject.commonAmounts.length === 0) return null;
  // An option of a cause or a situation needs no question if it names an exact amount.
  if (!subject.promptedDrug && parseQuantity(dose.amount) && !entry.quantity) return null;
  const route = subject.routes.find((other) => other === dose.route);
  const choices = subject.commonAmounts.map((quantity): DetailChoice => ({
    label: String(quantity.value),
    unit: quantity.unit,
    isSelected: dose.amount === formatQuantity(quantity),
    command: { type: 'set_dose', entryId: entry.id, dose: { quantity, route } },
  }));
  return { subject: 'amount', choices };
}

/** The optional details of the last press, for as long as it can be undone. */
export function getDetailOffer(
  record: SessionRecord,
  inputs: RuleInputs,
  nowMs: number,
): DetailOffer | null {
  const entry = getUndoTarget(record, nowMs)?.entry;
  return entry
    ? (getDetailChoices(entry, inputs.settings.shockEnergiesJ) ?? getAmountChoices(entry, inputs))
    : null;
}

/**
 * Whether the choices can replace the card's hint and cover nothing that needs an answer. Beside a
 * button they take no more height than the hint did.
 */
export function canCardShowDetails(
  { kind, hint }: Prompt,
  cardButtons: ButtonModel[],
  { protocolId, mode }: SessionState,
): boolean {
  if (hint && hint.variant !== 'look_ahead') return false;
  if (cardButtons.length > 0)
    return cardButtons.every(({ position }) => position.column >= CHOICE_COLUMN_COUNT);
  // A new row would move the checklist under the finger that has just ticked it.
  return mode === 'guided' && ROUTINE_KINDS[protocolId].includes(kind);
}
