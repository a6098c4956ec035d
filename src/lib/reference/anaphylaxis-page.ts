import { getStep } from '@/lib/protocols/steps';
import { decapitalizeText, fillPlaceholders } from '@/lib/text';
import type { StepId } from '@/models/clinical';
import type { AnaphylaxisProtocol } from '@/models/protocol';
import type { Settings } from '@/models/settings';
import reference from '@/protocols/reference.json';

import { formatFirstDose, formatMinutes } from './format';
import type { DiagramNode, ReferencePage } from './types';

const { anaphylaxis: text, sources } = reference;

/** A node whose `id` is that of its step. */
function createStepNode(protocol: AnaphylaxisProtocol, stepId: StepId): DiagramNode {
  const { headline, dialogue, detail } = getStep(protocol, stepId);
  return {
    id: stepId,
    variant: 'step',
    title: headline,
    lines: [dialogue, ...(detail ? [detail] : [])],
  };
}

/** Null if the protocol has no drug, which its validation rules out. */
export function getAnaphylaxisPage(
  protocol: AnaphylaxisProtocol,
  weightUnit: Settings['weightUnit'],
): ReferencePage | null {
  const [drug] = protocol.drugs;
  if (!drug) return null;
  const dose = formatFirstDose(drug);
  const values = { drug: decapitalizeText(dose), interval: formatMinutes(drug.minIntervalSec) };
  const fill = (template: string): string => fillPlaceholders(template, values);
  const observe = getStep(protocol, 'observe');
  const doseLines = [text.site, drug.guidance ?? [], protocol.weightCaution[weightUnit]].flat();

  return {
    diagram: {
      trunk: [
        { id: 'first_dose', variant: 'drug', title: dose, lines: doseLines },
        createStepNode(protocol, 'treat'),
        createStepNode(protocol, 'support'),
        {
          id: 'reassess',
          variant: 'question',
          title: fill(text.reassessTitle),
          lines: [fill(text.reassess)],
        },
      ],
      paths: [
        [
          { id: 'not_improving', variant: 'path', title: text.notImprovingTitle },
          createStepNode(protocol, 'refractory'),
          { id: 'later_doses', variant: 'drug', title: dose, lines: [fill(text.refractoryDose)] },
        ],
        [
          { id: 'improving', variant: 'path', title: text.improvingTitle },
          { id: 'observe', variant: 'step', title: observe.headline, lines: [text.observe] },
        ],
      ],
      exit: { id: 'arrest', variant: 'no_pulse', title: text.arrestTitle, lines: [text.arrest] },
    },
    tables: [{ id: 'observation', title: text.observationTitle, rows: observe.targets ?? [] }],
    sources: [fillPlaceholders(sources.anaphylaxis, { version: protocol.guidelineVersion })],
  };
}
