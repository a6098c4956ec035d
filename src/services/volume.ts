import { getDeviceSupport } from './device-support';
import { logFailure } from './log-failure';
import type { Volume } from './types';

export function createVolume(): Volume {
  return {
    getOutputVolume() {
      try {
        return getDeviceSupport().getOutputVolume();
      } catch (error) {
        logFailure('Reading the output volume', error);
        return null;
      }
    },
    isOutputExternal() {
      try {
        return getDeviceSupport().isOutputExternal();
      } catch (error) {
        logFailure('Reading the output route', error);
        return false;
      }
    },
  };
}
