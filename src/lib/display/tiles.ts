import { getLastEtco2 } from '@/lib/rules/capnography';
import { type AclsContext, isAclsContext, type RuleContext } from '@/lib/rules/context';
import { getDrugTile } from '@/lib/rules/drugs';
import type { Tile } from '@/lib/rules/drugs/types';
import { getRunningCountdowns } from '@/lib/rules/situations';
import { getPressureReadings } from '@/lib/rules/vital-readings';
import { getArrestSec } from '@/lib/session/state';
import { getSecondsSince, getSecondsUntil } from '@/lib/time';

function getFluidTile({ state }: RuleContext): Tile {
  const count = state.interventionTimesMs.fluid?.length ?? 0;
  return { label: 'fluidBoluses', urgency: 'none', status: count ? 'given' : 'noneGiven', count };
}

function getArrestTimeTile({ state, nowMs }: RuleContext): Tile {
  return { label: 'timeInArrest', urgency: 'none', seconds: getArrestSec(state, nowMs) };
}

function getCountdownTile(context: AclsContext): Tile | null {
  const { nowMs } = context;
  const [countdown] = getRunningCountdowns(context);
  if (!countdown) return null;
  const { label: labelText, deadlineMs } = countdown;
  const tile = { label: 'countdown', labelText } as const;
  return nowMs < deadlineMs
    ? { ...tile, urgency: 'due', status: 'left', seconds: getSecondsUntil(deadlineMs, nowMs) }
    : {
        ...tile,
        urgency: 'overdue',
        status: 'overdue',
        seconds: getSecondsSince(deadlineMs, nowMs),
      };
}

function getEtco2Tile(context: AclsContext): Tile | null {
  const reading = getLastEtco2(context);
  if (!reading) return null;
  const isLow = reading.finding === 'low';
  return {
    label: 'etco2',
    urgency: isLow ? 'due' : 'none',
    value: String(reading.value),
    ageSec: getSecondsSince(reading.atMs, context.nowMs),
    status: isLow ? 'mmHgLow' : 'mmHg',
  };
}

function getPressureTile(context: AclsContext): Tile | null {
  const reading = getPressureReadings(context).at(-1);
  if (!reading) return null;
  return {
    label: 'bloodPressure',
    urgency: reading.isLow ? 'due' : 'none',
    value: `${reading.systolic}/${reading.diastolic}`,
    ageSec: getSecondsSince(reading.atMs, context.nowMs),
    status: 'map',
    count: reading.map,
  };
}

function getSecondArrestTile(context: AclsContext): Tile | null {
  const antiarrhythmic = getDrugTile(context, 'antiarrhythmic');
  if (antiarrhythmic?.urgency === 'due') return antiarrhythmic;
  const isShockable = context.state.rhythm === 'shockable';
  return (
    getCountdownTile(context) ?? (isShockable ? null : getEtco2Tile(context)) ?? antiarrhythmic
  );
}

function getPostArrestTiles(context: AclsContext): (Tile | null)[] {
  const pressure = getPressureTile(context);
  const arrestTime = getArrestTimeTile(context);
  const imEpinephrine = getDrugTile(context, 'im_epinephrine');
  if (imEpinephrine) return [pressure ?? arrestTime, imEpinephrine];
  return pressure ? [pressure, arrestTime] : [arrestTime, getDrugTile(context, 'iv_epinephrine')];
}

/** The two tiles beside the main timer, from the top. */
export function getTiles(context: RuleContext): (Tile | null)[] {
  if (!isAclsContext(context))
    return [getDrugTile(context, 'im_epinephrine'), getFluidTile(context)];
  return context.state.episode.phase === 'post_arrest'
    ? getPostArrestTiles(context)
    : [getDrugTile(context, 'iv_epinephrine'), getSecondArrestTile(context)];
}
