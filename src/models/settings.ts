import { z } from 'zod';

import { antiarrhythmicIdSchema } from './clinical';

export const MIN_BPM = 100;
export const MAX_BPM = 120;
export const MIN_SHOCK_JOULES = 120;
export const MAX_SHOCK_JOULES = 360;

export const modeSchema = z.enum(['guided', 'experienced']);
export const bpmSchema = z.int().min(MIN_BPM).max(MAX_BPM);
export const metronomeSoundSchema = z.enum(['click', 'beep', 'woodblock']);
export const weightUnitSchema = z.enum(['kg', 'lb']);

export const settingsSchema = z.object({
  defaultMode: modeSchema,
  metronomeBpm: bpmSchema,
  metronomeSound: metronomeSoundSchema,
  breathCuesOn: z.boolean(),
  speechOn: z.boolean(),
  reminderSoundOn: z.boolean(),
  keepAwake: z.boolean(),
  weightUnit: weightUnitSchema,
  preferredAntiarrhythmic: antiarrhythmicIdSchema.default('amiodarone'),
  /** Ordered by shock number. The last applies to every later shock. Empty if not set. */
  shockEnergiesJ: z.array(z.int().min(MIN_SHOCK_JOULES).max(MAX_SHOCK_JOULES)).default([]),
  disclaimerAcceptedAt: z.iso.datetime().nullable(),
});

export type Mode = z.infer<typeof modeSchema>;
export type MetronomeSound = z.infer<typeof metronomeSoundSchema>;
export type Settings = z.infer<typeof settingsSchema>;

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
