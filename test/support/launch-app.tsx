import './limit-stack-traces';
import './set-up-reanimated';

import { act, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { AppProvider } from '@/components/common/app-provider';
import type { ProtocolFiles } from '@/lib/protocols/load-content';
import { serializeRecord } from '@/lib/storage-format';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import { type App, createApp } from '@/stores/create-app';

import { createFakeServices, type FakeServices, START_TIME_MS } from './fake-services';
import { FakeStorage } from './fake-storage';
import type { SessionDriver } from './session-driver';

// FlashList renders no rows until it has measured itself, and Jest has no layout. The list's own
// jestSetup.js replaces FlashList with an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 50 }),
  };
});

// The real sheet needs native view handles.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const ROUTES_DIRECTORY = './src/app';
const TICK_INTERVAL_MS = 250;
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

interface LaunchOptions {
  services?: FakeServices;
  protocolFiles?: ProtocolFiles;
  initialUrl?: string;
}

// Loaded here, so that compiling the routes on a cold cache does not count toward a test's timeout.
const routes = getMockContext(ROUTES_DIRECTORY);
routes.keys().forEach((key) => routes(key));

let current: { app: App; services: FakeServices };

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  const calls = [console.error, console.warn].flatMap((log) => jest.mocked(log).mock.calls);
  jest.mocked(console.error).mockRestore();
  jest.mocked(console.warn).mockRestore();
  expect(calls).toEqual([]);
});

/** Runs `launch`, and returns the warnings that it logs, which then do not fail the test. */
export async function captureWarnings(launch: () => Promise<unknown>) {
  const warn = jest.mocked(console.warn).mockImplementation(() => {});
  await launch();
  const warnings = warn.mock.calls.map((call) => call.join(': '));
  warn.mockClear();
  return warnings;
}

/** A device on which the disclaimer has been accepted. */
export function createServices(settings: Partial<Settings> = {}) {
  const storage = new FakeStorage();
  const disclaimerAcceptedAt = new Date(START_TIME_MS).toISOString();
  storage.areas.settings.set(
    'settings',
    serializeRecord({ ...DEFAULT_SETTINGS, disclaimerAcceptedAt, ...settings }),
  );
  return createFakeServices({ storage });
}

/** The device `absenceSec` after a kill. Only storage and the wall clock carry over. */
export function cloneServices({ storage, clock }: FakeServices, absenceSec = 0) {
  return createFakeServices({ storage: storage.clone(), wallMs: clock.wallMs + absenceSec * 1000 });
}

/** Runs pending promises, then `durationMs` of Jest's timers. The fake clock stays still. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on the real stores and protocols. Only the device is fake. */
export async function launchApp(options: LaunchOptions = {}) {
  const { services = createServices(), protocolFiles, initialUrl } = options;
  const app = createApp(services, protocolFiles);
  current = { app, services };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProvider app={app}>{children}</AppProvider>
  );
  renderRouter(ROUTES_DIRECTORY, { wrapper, initialUrl });
  await advanceTimers();
  return services;
}

/** Launches on what `driver` has stored: at the live screen, or at the log if `driver` has ended. */
export function launchInto(driver: SessionDriver, options: LaunchOptions = {}) {
  driver.close();
  const initialUrl = driver.store.active ? '/session' : `/log/${driver.sessionId}`;
  return launchApp({ services: cloneServices(driver.services), initialUrl, ...options });
}

export function relaunchApp(absenceSec = 0, initialUrl?: string) {
  const services = cloneServices(current.services, absenceSec);
  screen.unmount();
  return launchApp({ services, initialUrl });
}

export function getServices() {
  return current.services;
}

export function getApp() {
  return current.app;
}

/** Moves the fake clock in one step, then runs one tick of the app's interval. */
export async function advanceTime(durationSec: number) {
  current.services.clock.advanceTime(durationSec * 1000);
  await advanceTimers(TICK_INTERVAL_MS);
}
