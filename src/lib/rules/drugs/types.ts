import type { RuleContext } from '@/lib/rules/context';
import type { Drug, PromptedDrug } from '@/models/drug';
import type { CatalogEvent } from '@/models/event-catalog';
import type { ReducedDose } from '@/models/patient-guidance';
import type { TimerState } from '@/models/session';

export type Urgency = 'none' | 'due' | 'overdue';

export interface DoseWindow {
  dueAtMs: number;
  /** When the same dose was first due. Earlier than `dueAtMs` if its indication lapsed since. */
  firstDueAtMs: number;
  overdueAtMs: number | null;
  /** True if the dose becomes due because its interval ends, false if a press makes it due. */
  isDueByInterval: boolean;
  /** Seconds between the repetitions of each unanswered alert. Null for none. */
  dueRepeatSec: number | null;
  overdueRepeatSec: number | null;
}

export interface DosePlan {
  /** Whether the drug's button is shown. */
  isOffered: boolean;
  /** Null while nothing in the log makes another dose due. */
  window: DoseWindow | null;
  /** The shock that must be delivered before the next dose can be due. */
  awaitedShockNumber: number | null;
  /** True if the log holds another drug that takes the place of this one. */
  hasAlternativeDose: boolean;
  /** Why a situation defers the drug. It is then never due, and keeps its button. */
  deferralReason?: string;
  /** The name of the situation in which the drug is never prompted. */
  excludedBy?: string;
  /** Words that every order and reminder of the drug must carry. */
  condition?: string;
  /** Replaces the amount in the drug table. */
  reducedDose?: ReducedDose;
}

export interface DrugStatus<CurrentDrug extends Drug = PromptedDrug> extends DosePlan {
  drug: CurrentDrug;
  urgency: Urgency;
  /** The amount of the next dose. */
  amount: string;
  doseCount: number;
  lastDoseAtMs: number | null;
  isMaxReached: boolean;
}

/** A secondary timer. `label` and `status` are translation keys. */
export interface Tile {
  label:
    | 'epinephrine'
    | 'antiarrhythmic'
    | 'timeInArrest'
    | 'lastEpinephrine'
    | 'epinephrineIm'
    | 'fluidBoluses'
    | 'countdown'
    | 'etco2'
    | 'bloodPressure';
  /** Wording from the protocol, in place of the translation of `label` or `status`. */
  labelText?: string;
  statusText?: string;
  status?:
    | 'sinceLast'
    | 'ago'
    | 'due'
    | 'dueNow'
    | 'dueIn'
    | 'overdue'
    | 'afterShock'
    | 'awaitingRhythm'
    | 'notIndicated'
    | 'maxReached'
    | 'noMoreDue'
    | 'noneGiven'
    | 'given'
    | 'left'
    | 'map'
    | 'mmHg'
    | 'mmHgLow';
  urgency: Urgency;
  seconds?: number;
  /** A measured value, in the position of `seconds`. */
  value?: string;
  /** The age of `value`, shown after the label. */
  ageSec?: number;
  count?: number;
}

/** Everything that differs between the categories of drug. */
export interface DrugRule<CurrentDrug extends Drug = Drug> {
  eventGroup: CatalogEvent['group'];
  timerId: TimerState['timerId'] | null;
  planDose(context: RuleContext, drug: CurrentDrug): DosePlan;
  /** The one tile of the category, from the statuses of its drugs. Null for none. */
  getTile(context: RuleContext, statuses: DrugStatus<CurrentDrug>[]): Tile | null;
  /** `amount` as a button or a headline shows it. */
  formatDose(drug: CurrentDrug, amount: string): string;
  /** The log line of a reminder. It holds `{drug}`. */
  formatReminder(status: DrugStatus<CurrentDrug>, urgency: 'due' | 'overdue'): string;
}
