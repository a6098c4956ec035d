import { formatQuantity } from '@/lib/quantity';
import type { LogEntry } from '@/models/log-entry';
import type { Unit } from '@/models/quantity';

interface ChoiceInput {
  type: 'choice';
  subject: 'rhythm' | 'access' | 'airway' | 'confirmation';
  choices: string[];
}

interface NumberInput {
  type: 'number';
  subject: 'energy' | 'volume' | 'blood';
  unit: Unit;
  min: number;
  max: number;
  /** The values that take one tap. */
  choices: number[];
}

export type DetailInput = ChoiceInput | NumberInput;

const ENERGY_FIELDS = { type: 'number', subject: 'energy', unit: 'J', min: 1, max: 360 } as const;

// The choices are part of the copied log, so they do not come from a translation.
const INPUT_BY_EFFECT: Partial<Record<string, DetailInput>> = {
  shock: { ...ENERGY_FIELDS, choices: [120, 150, 200, 360] },
  cardioversion: { ...ENERGY_FIELDS, choices: [50, 100, 150, 200] },
  shockable: { type: 'choice', subject: 'rhythm', choices: ['VF', 'pVT'] },
  nonshockable: { type: 'choice', subject: 'rhythm', choices: ['PEA', 'Asystole'] },
  access: { type: 'choice', subject: 'access', choices: ['IV', 'IO'] },
  airway: { type: 'choice', subject: 'airway', choices: ['Tube', 'Supraglottic'] },
  airway_confirmed: { type: 'choice', subject: 'confirmation', choices: ['Capnography', 'Exam'] },
  fluid: {
    type: 'number',
    subject: 'volume',
    unit: 'mL',
    min: 50,
    max: 5000,
    choices: [250, 500, 1000],
  },
  blood: { type: 'number', subject: 'blood', unit: 'units', min: 1, max: 20, choices: [1, 2, 4] },
};

/** The detail that `entry` can take. The amount of a dose is not one: see `getDoseChanges`. */
export function getDetailInput({ effects, kind, undone }: LogEntry): DetailInput | null {
  if (kind !== 'action' || undone || !effects || effects.dose) return null;
  const key = effects.increments ?? effects.rhythm ?? effects.procedureId ?? effects.intervention;
  return (key && INPUT_BY_EFFECT[key]) || null;
}

/** Returns null if `entry` cannot take `detail`, or has it already. */
export function getDetailChanges(
  entry: LogEntry,
  detail: string | number | undefined,
): Partial<LogEntry> | null {
  const input = getDetailInput(entry);
  if (!input || detail === entry.detail || (detail && detail === entry.quantity?.value))
    return null;
  if (detail === undefined) return { detail, quantity: undefined };
  if (typeof detail === 'string')
    return input.type === 'choice' && input.choices.includes(detail) ? { detail } : null;
  if (input.type !== 'number' || !(detail >= input.min && detail <= input.max)) return null;
  const quantity = { value: detail, unit: input.unit };
  return { detail: formatQuantity(quantity), quantity };
}
