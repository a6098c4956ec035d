import type { SessionRecord } from '@/lib/session/record';

import type { ReportItem } from './types';

/** The causes, options and situations that the handover and the summary list. */
export function getFindingItems({ log }: SessionRecord): ReportItem[] {
  const entries = log.filter(
    ({ effects, undone }) => !undone && (effects?.cause ?? effects?.situation),
  );
  return entries.map(({ text }) => ({ label: 'Finding', value: text }));
}
