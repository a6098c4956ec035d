import { formatDoseWithRoute } from '@/lib/rules/drugs';
import { capitalizeText, formatCount } from '@/lib/text';
import type { PromptedDrug } from '@/models/drug';

/** "2 minutes" */
export function formatMinutes(seconds: number): string {
  return formatCount(seconds / 60, 'minute');
}

/** "3 to 5 minutes", or "5 minutes" for a drug with no longest interval. */
export function formatInterval({ minIntervalSec, maxIntervalSec }: PromptedDrug): string {
  if (maxIntervalSec === null) return formatMinutes(minIntervalSec);
  return `${minIntervalSec / 60} to ${formatMinutes(maxIntervalSec)}`;
}

/** "Epinephrine 1 mg IV/IO" */
export function formatFirstDose(drug: PromptedDrug): string {
  return capitalizeText(formatDoseWithRoute({ drug, amount: drug.doseText[0] }));
}
