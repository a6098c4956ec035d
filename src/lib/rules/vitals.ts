import type { LogEntryInput } from '@/lib/session/record';
import type { ValueRange } from '@/models/event-catalog';
import type { Measurements } from '@/models/measurements';

export const VITAL_FIELDS = ['systolic', 'diastolic', 'spo2'] as const;

export type VitalField = (typeof VITAL_FIELDS)[number];

export const VITAL_RANGES: Record<VitalField, ValueRange> = {
  systolic: { unit: 'mm Hg', min: 30, max: 300 },
  diastolic: { unit: 'mm Hg', min: 10, max: 200 },
  spo2: { unit: '%', min: 20, max: 100 },
};

export interface VitalsError {
  code: 'empty' | 'out_of_range' | 'pressure_incomplete' | 'diastolic_too_high';
  /** The field to correct. */
  field: VitalField;
}

/** Why `measurements` cannot be logged as vitals, or null. */
export function findVitalsError(measurements: Measurements): VitalsError | null {
  const field = VITAL_FIELDS.find((name) => {
    const value = measurements[name];
    const { min, max } = VITAL_RANGES[name];
    return value !== undefined && !(value >= min && value <= max);
  });
  if (field) return { code: 'out_of_range', field };

  const { systolic, diastolic, spo2 } = measurements;
  if (systolic === undefined && diastolic === undefined)
    return spo2 === undefined ? { code: 'empty', field: 'systolic' } : null;
  if (systolic === undefined) return { code: 'pressure_incomplete', field: 'systolic' };
  if (diastolic === undefined) return { code: 'pressure_incomplete', field: 'diastolic' };
  return diastolic >= systolic ? { code: 'diastolic_too_high', field: 'diastolic' } : null;
}

export function createVitalsInput({ systolic, diastolic, spo2 }: Measurements): LogEntryInput {
  const pressure =
    systolic &&
    diastolic &&
    `BP ${systolic}/${diastolic} mm Hg (MAP ${Math.round((systolic + 2 * diastolic) / 3)})`;
  return {
    kind: 'action',
    text: [pressure, spo2 && `SpO2 ${spo2}%`].filter(Boolean).join(', '),
    effects: { measurements: { ...(pressure && { systolic, diastolic }), ...(spo2 && { spo2 }) } },
  };
}
