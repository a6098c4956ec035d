import type { Drug } from '@/models/drug';

import { isAntiarrhythmic } from './drug-status';

interface NextDose {
  drug: Drug;
  amount: string;
}

/** "epinephrine 1 mg IV/IO" */
export function formatDoseWithRoute({ drug, amount }: NextDose): string {
  return `${drug.name.toLowerCase()} ${amount} ${drug.route}`;
}

/** As `formatDoseWithRoute`, but names the route only for epinephrine, which has two. */
export function formatDose(dose: NextDose): string {
  return isAntiarrhythmic(dose.drug)
    ? `${dose.drug.name.toLowerCase()} ${dose.amount}`
    : formatDoseWithRoute(dose);
}

/** "epinephrine 1 mg IV/IO, then amiodarone 300 mg or lidocaine 1–1.5 mg/kg" */
export function formatDoseList(doses: NextDose[]): string {
  const epinephrine = doses.filter(({ drug }) => !isAntiarrhythmic(drug)).map(formatDose);
  const alternatives = doses
    .filter(({ drug }) => isAntiarrhythmic(drug))
    .map((dose, index) =>
      index === 0 && epinephrine.length === 0 ? formatDoseWithRoute(dose) : formatDose(dose),
    );
  return [...epinephrine, alternatives.join(' or ')].filter(Boolean).join(', then ');
}
