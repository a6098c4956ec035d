import type { ActionId } from '@/models/action';
import type { CauseStatus, SituationId } from '@/models/findings';

/** The commands that follow the protocol file. */
export type TreatmentCommand =
  | { type: 'press'; actionId: ActionId }
  /** `amount` is in the unit that the reduced dose asks for. */
  | { type: 'confirm_dose'; amount?: number }
  | { type: 'cancel_dose' }
  | { type: 'mark_cause'; causeId: string; status: CauseStatus }
  | { type: 'give_option'; optionId: string }
  | { type: 'mark_situation'; situationId: SituationId; isPresent: boolean };
