import type { DoseFields } from '@/lib/session/commands';
import type { Measurements } from '@/models/measurements';
import type { Route, Unit } from '@/models/quantity';

import type { SessionDriver } from './session-driver';

/** For example, `createDose(1, 'g', 'IV')`. */
export function createDose(value: number, unit: Unit, route?: Route): DoseFields {
  return { quantity: { value, unit }, route };
}

export function tryLogDose(driver: SessionDriver, optionId: string, dose: DoseFields) {
  return driver.tryCommand({ type: 'log_event', optionId, agoSec: 0, dose });
}

export function logDose(driver: SessionDriver, optionId: string, dose: DoseFields) {
  return driver.runCommand({ type: 'log_event', optionId, agoSec: 0, dose });
}

export function logTypedDrug(driver: SessionDriver, name: string, dose: DoseFields = {}) {
  return logDose(driver, 'typed_drug', { name, ...dose });
}

export function logVitals(driver: SessionDriver, measurements: Measurements) {
  return driver.runCommand({ type: 'log_vitals', measurements, agoSec: 0 });
}

/** Logs `optionId` at a time such as '2:40'. */
export function addMissedEntry(driver: SessionDriver, optionId: string, time: string) {
  return driver.runCommand({
    type: 'log_event',
    optionId,
    agoSec: 0,
    atMs: driver.getTimeMs(time),
  });
}

export function addDetail(
  driver: SessionDriver,
  textStart: string,
  detail: string | number | undefined,
) {
  return driver.runCommand({ type: 'detail', entryId: driver.getEntry(textStart).id, detail });
}

export function setDose(driver: SessionDriver, textStart: string, dose: DoseFields) {
  return driver.runCommand({ type: 'set_dose', entryId: driver.getEntry(textStart).id, dose });
}
