import * as v from 'valibot';

import { antiarrhythmicIdSchema } from './clinical';
import { integerSchema, timestampSchema } from './primitives';

export const MIN_BPM = 100;
export const MAX_BPM = 120;
export const MIN_SHOCK_JOULES = 120;
export const MAX_SHOCK_JOULES = 360;

export const modeSchema = v.picklist(['guided', 'experienced']);
export const bpmSchema = v.pipe(integerSchema, v.minValue(MIN_BPM), v.maxValue(MAX_BPM));
export const metronomeSoundSchema = v.picklist(['click', 'beep', 'woodblock']);
export const weightUnitSchema = v.picklist(['kg', 'lb']);

export const settingsSchema = v.object({
  defaultMode: modeSchema,
  metronomeBpm: bpmSchema,
  metronomeSound: metronomeSoundSchema,
  breathCuesOn: v.boolean(),
  speechOn: v.boolean(),
  reminderSoundOn: v.boolean(),
  keepAwake: v.boolean(),
  weightUnit: weightUnitSchema,
  preferredAntiarrhythmic: v.optional(antiarrhythmicIdSchema, 'amiodarone'),
  /** Ordered by shock number. The last applies to every later shock. Empty if not set. */
  shockEnergiesJ: v.optional(
    v.array(v.pipe(integerSchema, v.minValue(MIN_SHOCK_JOULES), v.maxValue(MAX_SHOCK_JOULES))),
    [],
  ),
  disclaimerAcceptedAt: v.nullable(timestampSchema),
});

export type Mode = v.InferOutput<typeof modeSchema>;
export type MetronomeSound = v.InferOutput<typeof metronomeSoundSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  defaultMode: 'guided',
  metronomeBpm: 110,
  metronomeSound: 'click',
  breathCuesOn: false,
  speechOn: true,
  reminderSoundOn: true,
  keepAwake: true,
  weightUnit: 'kg',
  preferredAntiarrhythmic: 'amiodarone',
  shockEnergiesJ: [],
  disclaimerAcceptedAt: null,
};
