import { RHYTHM_LABELS } from '@/lib/session/labels';
import type { SessionRecord } from '@/lib/session/record';
import { getFirstRhythmLabel } from '@/lib/session/rhythm-periods';
import { getArrestSec, hasArrested } from '@/lib/session/state';
import { joinSentences } from '@/lib/text';
import { formatElapsed } from '@/lib/time';

import { getOnsetDetailItems } from './details';
import { type DrugTotal, formatTotalAmount, getDrugTotals } from './drug-totals';
import { getFindingItems } from './findings';
import {
  createReportSource,
  filterEntries,
  formatTimeAndDetail,
  getAccessItems,
  getAirwayItem,
  getInfusionItems,
  getMeasurementItems,
  getProcedureItems,
  NONE,
  type ReportSource,
} from './treatment-items';
import type { ReportItem } from './types';

/** "3, last at 14:02:30 (200 J)" */
function formatEntryTotal(
  source: ReportSource,
  predicate: Parameters<typeof filterEntries>[1],
): string {
  const entries = filterEntries(source, predicate);
  const last = entries.at(-1);
  return last ? `${entries.length}, last at ${formatTimeAndDetail(source, last)}` : NONE;
}

/** "2, last at 14:02:30 (150 mg IV/IO), 450 mg in total" */
function getDrugItem({ formatTime }: ReportSource, total: DrugTotal): ReportItem {
  const { label, doses } = total;
  const lastDoses = doses
    .slice(-1)
    .map(({ atMs, description }) =>
      joinSentences(`last at ${formatTime(atMs)}`, description && `(${description})`),
    );
  const amount = doses.length > 1 && formatTotalAmount(total);
  return {
    label,
    value: [doses.length, ...lastDoses, ...(amount ? [`${amount} in total`] : [])].join(', '),
  };
}

function getArrestItems(source: ReportSource, nowMs: number): ReportItem[] {
  const { log, state } = source;
  return [
    { label: 'Time in arrest', value: formatElapsed(getArrestSec(state, nowMs)) },
    { label: 'First rhythm', value: getFirstRhythmLabel(log, state) ?? RHYTHM_LABELS.unknown },
    {
      label: state.endedAtMs === null ? 'Current rhythm' : 'Last rhythm',
      value: state.episode.phase === 'post_arrest' ? 'Pulse present' : RHYTHM_LABELS[state.rhythm],
    },
    { label: 'Shocks', value: formatEntryTotal(source, ({ increments }) => increments) },
  ];
}

export function getHandoverItems(record: SessionRecord, nowMs: number): ReportItem[] {
  const source = createReportSource(record);
  const { state, timeline, formatTime } = source;
  const drugItems = getDrugTotals(timeline).map((total) => getDrugItem(source, total));
  const fluids = formatEntryTotal(source, ({ intervention }) => intervention === 'fluid');
  const roscItem = { label: 'ROSC', value: state.roscTimesMs.map(formatTime).join(', ') || NONE };
  return [
    ...getOnsetDetailItems(record),
    ...(hasArrested(state) ? getArrestItems(source, nowMs) : []),
    ...(drugItems.length > 0 ? drugItems : [{ label: 'Drugs', value: NONE }]),
    ...(fluids === NONE ? [] : [{ label: 'Fluid boluses', value: fluids }]),
    ...getInfusionItems(source),
    ...getAccessItems(source),
    getAirwayItem(source),
    ...getProcedureItems(source),
    ...(hasArrested(state) ? [roscItem] : []),
    ...getMeasurementItems(source),
    ...getFindingItems(record),
  ];
}
