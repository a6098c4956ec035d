/** @jest-environment <rootDir>/test/layout/environment.js */
import { act } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { SESSION_STATES } from '../../e2e/support/session-states';
import { DEVICES } from '../support/devices';
import { isInView } from './find-faults';
import { layOutScreen, renderLiveScreen, setDevice } from './render-live-screen';

const MIN_DIALOGUE_FONT_SIZE = 15;
const devices = Object.entries(DEVICES).filter(([, { platform }]) => platform === Platform.OS);

test.each(['rhythm-check', 'confirm-airway', 'treat', 'rosc-low-pressure'] as const)(
  '%s scrolls its dialogue only at the smallest size',
  async (stateName) => {
    await renderLiveScreen(SESSION_STATES[stateName]);

    const cutDevices = devices.filter(([, device]) => {
      act(() => setDevice(device));
      const boxes = layOutScreen(device.platform);
      const { text } = boxes.find(({ element }) => element.props.testID === 'prompt-dialogue')!;
      return text!.fontSize > MIN_DIALOGUE_FONT_SIZE && !isInView(boxes, 'prompt-dialogue');
    });

    expect(cutDevices.map(([name]) => name)).toEqual([]);
  },
);

test('Experienced mode shows the energy under a banner on the smallest phone', async () => {
  setDevice(DEVICES['phone-smallest']);
  const { sessionStore, deviceStore } = await renderLiveScreen(SESSION_STATES['shock-deferred']);

  act(() => {
    sessionStore.getState().dispatch({ type: 'set_mode', mode: 'experienced' });
    deviceStore.setState({ isPlaybackStalled: true });
  });

  expect(isInView(layOutScreen('android'), 'prompt-detail')).toBe(true);
});
