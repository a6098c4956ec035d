import type { AclsContext } from '@/lib/rules/context';
import { formatDose } from '@/lib/rules/drugs';
import { getShockStage, getUnansweredCheckMs } from '@/lib/rules/pacing';
import { getDoses } from '@/lib/session/state';
import { capitalizeText, fillPlaceholders, joinAlternatives } from '@/lib/text';
import { IV_EPINEPHRINE_ID } from '@/models/clinical';
import type { DrugOf } from '@/models/drug';
import type { AclsProtocol } from '@/models/protocol';
import { MAX_BPM, MIN_BPM } from '@/models/settings';
import reference from '@/protocols/reference.json';

import { formatFirstDose, formatInterval, formatMinutes } from './format';
import type { DiagramNode, ReferencePage } from './types';

const { arrest: text, sources } = reference;

function getEpinephrine({ drugs }: AclsProtocol): DrugOf<'iv_epinephrine'> | undefined {
  return drugs.find((drug) => drug.category === 'iv_epinephrine');
}

function getAntiarrhythmics({ drugs }: AclsProtocol): DrugOf<'antiarrhythmic'>[] {
  return drugs.filter((drug) => drug.category === 'antiarrhythmic');
}

/** The first shock that adds no new drug. Its node stands for every later shock too. */
function getLoopShockNumber({ drugs }: AclsProtocol): number {
  return (
    1 + Math.max(0, ...drugs.flatMap((drug) => ('minShockCount' in drug ? drug.minShockCount : [])))
  );
}

function createCprNode({ timing }: AclsProtocol, id: string, lines: string[]): DiagramNode {
  const title = fillPlaceholders(text.cprTitle, { cycle: formatMinutes(timing.cycleSec) });
  return { id, variant: 'step', title, lines };
}

function formatAlternatives(drugs: DrugOf<'antiarrhythmic'>[], doseIndex: 0 | 1): string {
  return joinAlternatives(
    drugs.map((drug) => formatDose({ drug, amount: drug.doseText[doseIndex] })),
  );
}

function getLinesAfterShock(protocol: AclsProtocol, shockNumber: number): string[] {
  const epinephrine = getEpinephrine(protocol);
  const antiarrhythmics = getAntiarrhythmics(protocol);
  const dueAntiarrhythmics = antiarrhythmics.filter((drug) => drug.minShockCount === shockNumber);
  const isLoop = shockNumber === getLoopShockNumber(protocol);
  const lines = shockNumber === 1 ? [text.access] : [];

  if (epinephrine && (isLoop || shockNumber === epinephrine.minShockCount)) {
    const values = { drug: formatFirstDose(epinephrine), interval: formatInterval(epinephrine) };
    lines.push(fillPlaceholders(text.epinephrine, values), ...(isLoop ? [] : [text.airway]));
  }
  if (dueAntiarrhythmics.length > 0)
    lines.push(capitalizeText(formatAlternatives(dueAntiarrhythmics, 0)), text.causes);
  if (isLoop && antiarrhythmics.length > 0) {
    const number = Math.max(
      ...antiarrhythmics.map((drug) => drug.minShockCount + drug.shocksBetweenDoses),
    );
    const drugs = formatAlternatives(antiarrhythmics, 1);
    lines.push(fillPlaceholders(text.secondAntiarrhythmic, { number, drugs }));
  }
  return lines;
}

function getShockablePath(protocol: AclsProtocol): DiagramNode[] {
  const loopNumber = getLoopShockNumber(protocol);
  const nodes: DiagramNode[] = [{ id: 'shockable', variant: 'path', title: text.shockableTitle }];
  for (let number = 1; number <= loopNumber; number += 1) {
    const title = number === loopNumber ? text.laterShocksTitle : text.shockTitle;
    const lines = number > 1 ? [text.laterShock] : [];
    nodes.push(
      {
        id: `shock_${number}`,
        variant: 'shock',
        title: fillPlaceholders(title, { number }),
        lines,
      },
      createCprNode(protocol, `cpr_${number}`, getLinesAfterShock(protocol, number)),
    );
  }
  return nodes;
}

function getNonshockablePath(protocol: AclsProtocol): DiagramNode[] {
  const drug = getEpinephrine(protocol);
  const nodes: DiagramNode[] = [
    { id: 'nonshockable', variant: 'path', title: text.nonshockableTitle },
  ];
  if (drug) {
    const line = fillPlaceholders(text.firstEpinephrine, { interval: formatInterval(drug) });
    nodes.push({ id: 'epinephrine', variant: 'drug', title: formatFirstDose(drug), lines: [line] });
  }
  return [
    ...nodes,
    createCprNode(protocol, 'first_cpr', [text.access, text.airway]),
    createCprNode(protocol, 'later_cpr', [text.causes]),
    { id: 'change', variant: 'question', title: text.changeTitle, lines: [text.change] },
  ];
}

export function getArrestPage(protocol: AclsProtocol): ReferencePage {
  const { timing, phrases, messages, guidelineVersion } = protocol;
  const start = fillPlaceholders(text.start, { minBpm: MIN_BPM, maxBpm: MAX_BPM });
  const rhythm = fillPlaceholders(text.rhythm, {
    cycle: formatMinutes(timing.cycleSec),
    maxPauseSec: timing.maxPauseSec,
  });
  return {
    diagram: {
      trunk: [
        { id: 'start', variant: 'step', title: messages.reArrest.headline, lines: [start] },
        { id: 'rhythm', variant: 'question', title: text.rhythmTitle, lines: [rhythm] },
      ],
      paths: [getShockablePath(protocol), getNonshockablePath(protocol)],
      exit: { id: 'pulse', variant: 'pulse', title: text.pulseTitle, lines: [text.pulse] },
    },
    tables: [
      {
        id: 'energy',
        title: text.energyTitle,
        rows: [
          { label: text.firstShock, value: phrases.firstShockEnergy },
          { label: text.laterShocks, value: phrases.laterShockEnergy },
        ],
      },
    ],
    sources: [
      fillPlaceholders(sources.arrest, { version: guidelineVersion }),
      sources.antiarrhythmics,
    ],
  };
}

/** The node of the arrest diagram at which the session is. */
export function getArrestNodeId(context: AclsContext): string {
  const { state, protocol } = context;
  if (state.stepId === 'start_cpr') return 'start';
  if (getUnansweredCheckMs(context) !== null) return 'rhythm';
  if (state.stepId === 'cpr_nonshockable') {
    if (getDoses(state, IV_EPINEPHRINE_ID).length === 0) return 'epinephrine';
    return state.nonshockableTimesMs.length > 1 ? 'later_cpr' : 'first_cpr';
  }
  const shockCount = state.arrestShockTimesMs.length;
  const loopNumber = getLoopShockNumber(protocol);
  const isShockNext =
    shockCount === 0 || ['ordered', 'unanswered'].includes(getShockStage(context));
  return isShockNext
    ? `shock_${Math.min(shockCount + 1, loopNumber)}`
    : `cpr_${Math.min(shockCount, loopNumber)}`;
}
