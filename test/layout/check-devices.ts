import { act } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import type { App } from '@/stores/create-app';

import { DEVICES } from '../support/devices';
import { findFaults } from './find-faults';
import { getSafeArea, layOutScreen, setDevice } from './render-live-screen';

/** Each mode at each text size, and with a banner. Neighbors differ little, which saves renders. */
const CONDITIONS = [
  { fontScale: 1, mode: 'guided', hasBanner: false },
  { fontScale: 1, mode: 'experienced', hasBanner: false },
  { fontScale: 1.3, mode: 'experienced', hasBanner: true },
  { fontScale: 1.3, mode: 'guided', hasBanner: true },
  { fontScale: 2, mode: 'guided', hasBanner: false },
  { fontScale: 2, mode: 'experienced', hasBanner: false },
] as const;

/**
 * Maps each fault of the rendered screen to the first conditions in which it occurs. The ios and android Jest
 * projects each render their own devices, and lay them out with the text scaling of both platforms.
 */
export function findFaultsOnDevices({ sessionStore, deviceStore }: App) {
  const conditionsByFault: Record<string, string> = {};
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    if (device.platform !== Platform.OS) continue;
    for (const { fontScale, mode, hasBanner } of CONDITIONS) {
      act(() => {
        setDevice(device, fontScale);
        sessionStore.getState().dispatch({ type: 'set_mode', mode });
        deviceStore.setState({ isPlaybackStalled: hasBanner });
      });
      for (const platform of ['android', 'ios'] as const) {
        const label = `${mode}, ${platform} ×${fontScale}${hasBanner ? ', banner' : ''}`;
        for (const fault of findFaults(layOutScreen(platform), getSafeArea(device), hasBanner))
          conditionsByFault[`${deviceName}: ${fault}`] ??= label;
      }
    }
  }
  return conditionsByFault;
}
