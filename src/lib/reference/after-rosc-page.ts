import { getStep } from '@/lib/protocols/steps';
import { fillPlaceholders } from '@/lib/text';
import type { AclsProtocol } from '@/models/protocol';
import reference from '@/protocols/reference.json';

import type { ReferencePage } from './types';

const { afterRosc: text, sources } = reference;

export function getAfterRoscPage(protocol: AclsProtocol): ReferencePage {
  const { id, targets = [] } = getStep(protocol, 'post_arrest');
  return {
    diagram: {
      trunk: [
        { id, variant: 'pulse', title: text.pulseTitle, lines: [text.pulse] },
        { id: 'airway', variant: 'step', title: text.airwayTitle, lines: [text.airway] },
        { id: 'stabilize', variant: 'step', title: text.stabilizeTitle, lines: [text.stabilize] },
        { id: 'ecg', variant: 'step', title: text.ecgTitle, lines: [text.ecg] },
      ],
      paths: [],
      exit: {
        id: 'arrest',
        variant: 'no_pulse',
        title: text.pulseLostTitle,
        lines: [text.pulseLost],
      },
    },
    tables: [{ id: 'targets', title: text.targetsTitle, rows: targets }],
    sources: [fillPlaceholders(sources.afterRosc, { version: protocol.guidelineVersion })],
  };
}
