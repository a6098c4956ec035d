import type { SessionState } from './state';
import { isPushDose, type TimedEntry } from './timeline';

/** Applies the effects that mean the same in every phase. */
export function applyTotals(state: SessionState, { entry, atMs }: TimedEntry): void {
  if (!entry.effects) return;
  const { increments, dose, intervention, clearsIntervention, mode, clockShiftMs } = entry.effects;

  if (increments === 'shock') {
    state.shockTimesMs.push(atMs);
    state.numberByEntryId.set(entry.id, state.shockTimesMs.length);
  }
  if (dose) {
    const doses = (state.dosesByDrugId[dose.drugId] ??= []);
    doses.push({
      name: dose.name,
      amount: dose.amount,
      atMs,
      isFirstDoseAmount: dose.isFirstDoseAmount ?? false,
      startsInterval: state.episode.phase === 'arrest' || !isPushDose(entry),
      shockCount: state.arrestShockTimesMs.length,
    });
    state.numberByEntryId.set(entry.id, doses.length);
  }
  if (intervention) (state.interventionTimesMs[intervention] ??= []).push(atMs);
  if (clearsIntervention === 'infusion' && state.interventionTimesMs.infusion) {
    delete state.interventionTimesMs.infusion;
    state.infusionStoppedAtMs = atMs;
  }
  if (entry.effects.measurements) state.measurements.push({ ...entry.effects.measurements, atMs });
  if (mode) state.mode = mode;
  if (clockShiftMs) state.clockOffsetMs += clockShiftMs;
}
