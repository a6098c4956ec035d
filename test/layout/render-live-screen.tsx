import '../support/limit-stack-traces';
import '../support/set-up-reanimated';

import { act, renderRouter, screen } from 'expo-router/testing-library';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { AppProvider } from '@/components/common/app-provider';
import { ActiveSession } from '@/components/session/active-session';
import { createApp } from '@/stores/create-app';
import { writeSessionKeys } from '@/stores/storage/session-records';

import { loadBundledContent, runScript, type SessionScript } from '../../dev/run-script';
import { type Device, DEVICES } from '../support/devices';
import { createFakeServices, START_TIME_MS } from '../support/fake-services';
import { type Box, computeLayout, type HostElement } from './compute-layout';
import type { TextScaling } from './measure-text';
import { loadNativeStyles } from './native-styles';

const MAX_LAYOUT_PASS_COUNT = 5;

const content = loadBundledContent();
const useDevice = create<Device>(() => DEVICES.phone);

beforeAll(loadNativeStyles);

function LiveScreen() {
  return (
    <SafeAreaInsetsContext value={useDevice().insets}>
      <ActiveSession />
    </SafeAreaInsetsContext>
  );
}

/** Renders the live screen alone, with its native styles, on the real stores. */
export async function renderLiveScreen(session: SessionScript & { elapsedSec: number }) {
  const services = createFakeServices();
  const record = runScript(session, 'open', START_TIME_MS - session.elapsedSec * 1000, content);
  writeSessionKeys(services.storage.openArea('active'), record, content);
  const app = createApp(services);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProvider app={app}>{children}</AppProvider>
  );
  renderRouter({ index: LiveScreen }, { wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return app;
}

/** Call it inside `act` once the screen is rendered. */
export function setDevice(device: Device, fontScale = 1) {
  const window = { width: device.width, height: device.height, scale: 3, fontScale };
  useDevice.setState(device);
  if (!isEqual(Dimensions.get('window'), window)) Dimensions.set({ window, screen: window });
}

export function getSafeArea({ width, height, insets: { top, right, bottom, left } }: Device) {
  return { x: left, y: top, width: width - left - right, height: height - top - bottom };
}

function findLiveScreen(elements: HostElement['children']): HostElement | undefined {
  return elements
    ?.filter((element) => typeof element !== 'string')
    .map((element) =>
      element.props.testID === 'active-session' ? element : findLiveScreen(element.children),
    )
    .find(Boolean);
}

/** The sizes last sent to the `onLayout` handlers. A handler is called only when these change. */
let reportedSizes = '';
afterEach(() => void (reportedSizes = ''));

/** Lays the screen out and sends its `onLayout` events, until the sizes are stable. */
export function layOutScreen(platform: TextScaling['platform']): Box[] {
  const { width, height, fontScale } = Dimensions.get('window');
  for (let passCount = 0; passCount < MAX_LAYOUT_PASS_COUNT; passCount += 1) {
    const root = findLiveScreen([screen.toJSON()].flat() as HostElement[])!;
    const boxes = computeLayout(root, { x: 0, y: 0, width, height }, { platform, fontScale });
    const observed = boxes.filter(({ element }) => element.props.onLayout);
    const sizes = observed.map((box) => `${box.width}x${box.height}`).join();
    if (sizes === reportedSizes) return boxes;
    reportedSizes = sizes;
    act(() => {
      for (const { element, ...layout } of observed)
        element.props.onLayout!({ nativeEvent: { layout } } as unknown as LayoutChangeEvent);
    });
  }
  throw new Error(`The layout is not stable after ${MAX_LAYOUT_PASS_COUNT} passes`);
}
