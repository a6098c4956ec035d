import type { DrugOf } from '@/models/drug';

import { NOT_OFFERED } from './dose-plans';
import type { DrugRule } from './types';

/** Logged through "Log event". It has no button, tile or timer, and is never due. */
export const UNPROMPTED_RULE: DrugRule<DrugOf<'unprompted'>> = {
  eventGroup: 'other_drug',
  timerId: null,
  planDose: () => NOT_OFFERED,
  getTile: () => null,
  formatDose: (_drug, amount) => amount,
  formatReminder({ drug }) {
    throw new Error(`An unprompted drug has no reminder: drugId=${drug.id}`);
  },
};
