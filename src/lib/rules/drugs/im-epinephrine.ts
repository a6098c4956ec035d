import type { RuleContext } from '@/lib/rules/context';
import { getDoses, isCompleted } from '@/lib/session/state';
import type { DrugOf } from '@/models/drug';

import { NOT_OFFERED, OFFERED } from './dose-plans';
import { formatEpinephrineDose, getEpinephrineTile, getEpinephrineWindow } from './epinephrine';
import type { DosePlan, DrugRule } from './types';

type ImEpinephrine = DrugOf<'im_epinephrine'>;

function planDose({ state }: RuleContext, drug: ImEpinephrine): DosePlan {
  if (state.endedAtMs !== null) return NOT_OFFERED;
  if (state.episode.phase === 'post_arrest') return OFFERED;
  if (state.episode.phase !== 'reaction') return NOT_OFFERED;
  if (isCompleted(state, 'infusion')) return OFFERED;
  const indicatedAtMs = Math.max(state.episode.startedAtMs, state.infusionStoppedAtMs ?? -Infinity);
  const window = getEpinephrineWindow(drug, indicatedAtMs, getDoses(state, drug.id).at(-1)?.atMs);
  return { ...OFFERED, window: { ...window, dueRepeatSec: drug.repeatSec } };
}

export const IM_EPINEPHRINE_RULE: DrugRule<ImEpinephrine> = {
  eventGroup: 'anaphylaxis',
  timerId: 'epi_im',
  planDose,
  getTile: ({ nowMs }, [status]) =>
    status ? getEpinephrineTile('epinephrineIm', status, nowMs) : null,
  formatDose: formatEpinephrineDose,
  formatReminder({ drug, window }, urgency) {
    if (urgency === 'overdue') return drug.overdueText;
    return window?.isDueByInterval ? drug.reassessText : drug.dueText;
  },
};
