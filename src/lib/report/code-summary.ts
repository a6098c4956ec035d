import { formatOutcome } from '@/lib/session/labels';
import type { SessionRecord } from '@/lib/session/record';
import { getFirstRhythmLabel, groupByEpisode } from '@/lib/session/rhythm-periods';
import { getArrests, getArrestSec, hasArrested } from '@/lib/session/state';
import { formatCount, joinSentences } from '@/lib/text';
import { formatElapsed, formatTimer } from '@/lib/time';
import { IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from '@/models/clinical';

import { getEndDetailItems, getOnsetDetailItems } from './details';
import { type DrugTotal, formatTotalAmount, getDrugTotals } from './drug-totals';
import { getFindingItems } from './findings';
import { getDoseIntervalsSec } from './measures';
import {
  createListItem,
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

function getOnsetItems({ state, formatTime }: ReportSource): ReportItem[] {
  const [reaction] = state.episodes.filter(({ phase }) => phase === 'reaction');
  const [arrest] = getArrests(state);
  return [
    ...(reaction ? [{ label: 'Reaction onset', value: formatTime(reaction.startedAtMs) }] : []),
    ...(arrest ? [{ label: 'Arrest onset', value: formatTime(arrest.startedAtMs) }] : []),
  ];
}

function getRhythmItems(source: ReportSource): ReportItem[] {
  const shocks = filterEntries(source, ({ increments }) => increments);
  const times = shocks.map((timed) => formatTimeAndDetail(source, timed)).join('; ');
  return [
    { label: 'First rhythm', value: getFirstRhythmLabel(source.log, source.state) ?? 'Not logged' },
    { label: 'Shocks', value: shocks.length > 0 ? `${shocks.length}, at ${times}` : NONE },
  ];
}

/** "2 doses, 450 mg in total, at 14:02:30 (300 mg IV/IO); 14:06:30 (150 mg IV/IO)" */
function getDrugItem({ formatTime }: ReportSource, total: DrugTotal): ReportItem {
  const { label, doses } = total;
  const amount = doses.length > 1 && formatTotalAmount(total);
  const times = doses
    .map(({ atMs, description }) =>
      joinSentences(formatTime(atMs), description && `(${description})`),
    )
    .join('; ');
  const parts = [formatCount(doses.length, 'dose'), amount && `${amount} in total`, `at ${times}`];
  return { label, value: parts.filter(Boolean).join(', ') };
}

function getIntervalItems({ log, state }: ReportSource): ReportItem[] {
  const episodes = groupByEpisode(log, state);
  const ivIntervalsSec = getDoseIntervalsSec(episodes, 'arrest', IV_EPINEPHRINE_ID);
  const imIntervalsSec = getDoseIntervalsSec(episodes, 'reaction', IM_EPINEPHRINE_ID);
  return [
    ...createListItem('Epinephrine IM intervals', imIntervalsSec.map(formatTimer)),
    ...createListItem('Epinephrine IV/IO intervals', ivIntervalsSec.map(formatTimer)),
  ];
}

function getPulseItems({ state, formatTime }: ReportSource, nowMs: number): ReportItem[] {
  const [, ...reArrests] = getArrests(state);
  return [
    { label: 'ROSC', value: state.roscTimesMs.map(formatTime).join('; ') || NONE },
    ...createListItem(
      'Pulse lost again',
      reArrests.map(({ startedAtMs }) => formatTime(startedAtMs)),
    ),
    { label: 'Time in arrest', value: formatElapsed(getArrestSec(state, nowMs)) },
  ];
}

/** The lines of "Copy summary", in the order of a code sheet. */
export function getSummaryItems(record: SessionRecord, nowMs: number): ReportItem[] {
  const source = createReportSource(record);
  const { state, timeline, formatTime } = source;
  const drugItems = getDrugTotals(timeline).map((total) => getDrugItem(source, total));
  const fluids = filterEntries(source, ({ intervention }) => intervention === 'fluid');
  return [
    ...getOnsetItems(source),
    ...getOnsetDetailItems(record),
    ...(hasArrested(state) ? getRhythmItems(source) : []),
    ...getAccessItems(source),
    getAirwayItem(source),
    ...(drugItems.length > 0 ? drugItems : [{ label: 'Drugs', value: NONE }]),
    ...getIntervalItems(source),
    ...createListItem(
      'Fluid boluses',
      fluids.map((timed) => formatTimeAndDetail(source, timed)),
    ),
    ...getInfusionItems(source),
    ...getProcedureItems(source),
    ...getMeasurementItems(source),
    ...getFindingItems(record),
    ...(hasArrested(state) ? getPulseItems(source, nowMs) : []),
    ...(state.endedAtMs === null
      ? []
      : [
          {
            label: 'Ended',
            value: `${formatTime(state.endedAtMs)} (${formatOutcome(state.outcome)})`,
          },
        ]),
    ...getEndDetailItems(record),
  ];
}
