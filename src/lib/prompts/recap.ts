import { isAclsContext, type RuleContext } from '@/lib/rules/context';
import { formatDose } from '@/lib/rules/drugs';
import { type Dose, getDurationSec } from '@/lib/session/state';
import { decapitalizeText, fillPlaceholders, formatCount } from '@/lib/text';
import { getSecondsSince } from '@/lib/time';

import { getOpenCauses } from './topics';

function formatMinutes(seconds: number): string {
  return seconds < 60 ? 'under a minute' : formatCount(Math.floor(seconds / 60), 'minute');
}

function formatDrugLine(context: RuleContext, drugId: string, doses: Dose[]): string[] {
  const { protocol, nowMs } = context;
  const drug = protocol.drugs.find(({ id }) => id === drugId);
  const hasOneAmount = doses.every(({ amount }) => amount === doses[0]?.amount);
  return doses.slice(-1).map(({ name, amount, atMs }) =>
    fillPlaceholders(protocol.recap.drug, {
      doses: formatCount(doses.length, 'dose'),
      drug: drug && amount && hasOneAmount ? formatDose({ drug, amount }) : decapitalizeText(name),
      minutes: formatMinutes(getSecondsSince(atMs, nowMs)),
    }),
  );
}

/** The session so far, one sentence a line. */
export function getRecapLines(context: RuleContext): string[] {
  const { state, protocol, nowMs } = context;
  const { totals, noDrugs, question } = protocol.recap;
  const drugLines = Object.entries(state.dosesByDrugId).flatMap(([drugId, doses]) =>
    formatDrugLine(context, drugId, doses),
  );
  const openCount = isAclsContext(context) ? getOpenCauses(context).length : 0;
  return [
    fillPlaceholders(totals, {
      minutes: formatMinutes(getDurationSec(state, nowMs)),
      shocks: formatCount(state.shockTimesMs.length, 'shock'),
    }),
    ...(drugLines.length > 0 ? drugLines : [noDrugs]),
    fillPlaceholders(question, { openCount }),
  ];
}
