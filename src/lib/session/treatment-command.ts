import type { ActionId } from '@/models/action';
import type { CauseStatus, SituationId } from '@/models/findings';

/** The commands that follow the protocol file. */
export type TreatmentCommand =
  | { type: 'press'; actionId: ActionId }
  | { type: 'confirm_dose' }
  | { type: 'cancel_dose' }
  | { type: 'mark_cause'; causeId: string; status: CauseStatus }
  | { type: 'mark_situation'; situationId: SituationId; isPresent: boolean };
