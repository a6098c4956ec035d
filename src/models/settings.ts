import { z } from 'zod';

export const MIN_BPM = 100;
export const MAX_BPM = 120;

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
  disclaimerAcceptedAt: z.iso.datetime().nullable(),
});

export type Mode = z.infer<typeof modeSchema>;
export type MetronomeSound = z.infer<typeof metronomeSoundSchema>;
export type WeightUnit = z.infer<typeof weightUnitSchema>;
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
  disclaimerAcceptedAt: null,
};
