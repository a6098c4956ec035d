import type { Content } from '@/lib/protocols/load-content';
import { fillPlaceholders, formatCount } from '@/lib/text';
import type { PromptedDrug } from '@/models/drug';
import type { Settings } from '@/models/settings';
import reference from '@/protocols/reference.json';

import { formatInterval } from './format';
import type { ReferencePage, ReferenceTable } from './types';

const { drugs: text, sources } = reference;

function getDoseRows({ doseText, route }: PromptedDrug): ReferenceTable['rows'] {
  const labels = doseText.length === 1 ? [text.dose] : [text.firstDose, text.secondDose];
  return labels.map((label, index) => ({
    label,
    value: `${doseText[index]} ${route}`,
    isDose: true,
  }));
}

function getTimingRows(drug: PromptedDrug): ReferenceTable['rows'] {
  const interval = formatInterval(drug);
  switch (drug.category) {
    case 'iv_epinephrine':
      return [
        {
          label: text.when,
          value: fillPlaceholders(text.ivEpinephrine, { number: drug.minShockCount }),
        },
        { label: text.repeat, value: fillPlaceholders(text.every, { interval }) },
      ];
    case 'im_epinephrine':
      return [
        { label: text.when, value: text.imEpinephrine },
        { label: text.repeat, value: fillPlaceholders(text.everyIfNotImproving, { interval }) },
      ];
    case 'antiarrhythmic': {
      const shocks = formatCount(drug.shocksBetweenDoses, 'shock');
      const doses = formatCount(drug.maxDoses, 'dose');
      return [
        {
          label: text.when,
          value: fillPlaceholders(text.antiarrhythmic, { number: drug.minShockCount }),
        },
        { label: text.repeat, value: fillPlaceholders(text.afterShocks, { shocks, interval }) },
        { label: text.limit, value: fillPlaceholders(text.maxDoses, { doses }) },
      ];
    }
  }
}

function createDrugTable(drug: PromptedDrug, title: string, caution?: string): ReferenceTable {
  return {
    id: drug.id,
    title: fillPlaceholders(title, { name: drug.name }),
    rows: [
      ...getDoseRows(drug),
      ...(drug.guidance ? [{ label: text.note, value: drug.guidance }] : []),
      ...(caution ? [{ label: text.weight, value: caution }] : []),
      ...getTimingRows(drug),
    ],
  };
}

/** The drugs that a valid protocol prompts. Null if neither protocol is valid. */
export function getDrugsPage(
  { protocols }: Content,
  weightUnit: Settings['weightUnit'],
): ReferencePage | null {
  const { acls, anaphylaxis } = protocols;
  const page: ReferencePage = { diagram: null, tables: [], sources: [] };
  if (acls) {
    page.tables.push(...acls.drugs.map((drug) => createDrugTable(drug, text.arrestTitle)));
    const version = acls.guidelineVersion;
    page.sources.push(fillPlaceholders(sources.arrest, { version }), sources.antiarrhythmics);
  }
  if (anaphylaxis) {
    const caution = anaphylaxis.weightCaution[weightUnit];
    page.tables.push(
      ...anaphylaxis.drugs.map((drug) => createDrugTable(drug, text.anaphylaxisTitle, caution)),
    );
    const version = anaphylaxis.guidelineVersion;
    page.sources.push(fillPlaceholders(sources.anaphylaxis, { version }));
  }
  return page.tables.length > 0 ? page : null;
}
