import { getDeviceSupport } from './device-support';
import { logFailure } from './log-failure';
import type { Volume } from './types';

export function createVolume(): Volume {
  return {
    getOutputVolume() {
      try {
        return getDeviceSupport()?.getOutputVolume() ?? null;
      } catch (error) {
        logFailure('Reading the output volume', error);
        return null;
      }
    },
  };
}
