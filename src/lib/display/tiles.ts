import type { RuleContext } from '@/lib/rules/context';
import { getDrugTile } from '@/lib/rules/drugs';
import type { Tile } from '@/lib/rules/drugs/types';
import { getArrestSec } from '@/lib/session/state';

function getFluidTile({ state }: RuleContext): Tile {
  const count = state.interventionTimesMs.fluid?.length ?? 0;
  return { label: 'fluidBoluses', urgency: 'none', status: count ? 'given' : 'noneGiven', count };
}

function getArrestTimeTile({ state, nowMs }: RuleContext): Tile {
  return { label: 'timeInArrest', urgency: 'none', seconds: getArrestSec(state, nowMs) };
}

/** The two tiles beside the main timer, from the top. */
export function getTiles(context: RuleContext): (Tile | null)[] {
  switch (context.state.episode.phase) {
    case 'arrest':
      return [getDrugTile(context, 'iv_epinephrine'), getDrugTile(context, 'antiarrhythmic')];
    case 'post_arrest':
      return [getArrestTimeTile(context), getDrugTile(context, 'iv_epinephrine')];
    case 'reaction':
    case 'observation':
      return [getDrugTile(context, 'im_epinephrine'), getFluidTile(context)];
  }
}
