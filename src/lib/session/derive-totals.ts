import type { TimedEntry, Totals } from './state';

/** Folds `entries` in time order. The sort is stable, so equal times keep their recorded order. */
export function deriveTotals(entries: TimedEntry[]): Totals {
  const totals: Totals = {
    shockTimesMs: [],
    dosesByDrugId: {},
    firstNonshockableAtMs: null,
    numberByEntryId: new Map(),
  };
  for (const { entry, atMs } of [...entries].sort((left, right) => left.atMs - right.atMs)) {
    const { increments, dose, rhythm } = entry.effects ?? {};
    if (rhythm === 'nonshockable') totals.firstNonshockableAtMs ??= atMs;
    if (increments === 'shock') {
      totals.shockTimesMs.push(atMs);
      totals.numberByEntryId.set(entry.id, totals.shockTimesMs.length);
    }
    if (dose) {
      const doses = (totals.dosesByDrugId[dose.drugId] ??= []);
      doses.push({
        name: dose.name,
        atMs,
        isFirstDoseAmount: dose.isFirstDoseAmount ?? false,
        shockCount: totals.shockTimesMs.length,
      });
      totals.numberByEntryId.set(entry.id, doses.length);
    }
  }
  return totals;
}
