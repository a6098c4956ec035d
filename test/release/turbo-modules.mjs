// The native modules of React Native and of the libraries that are not Expo modules.
import { copyToRuntime, createStub, UNLINKED_MODULE_NAMES } from './stub.mjs';

export const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const { width, height } = SAFE_AREA.frame;
const WINDOW = { width, height, scale: 3, fontScale: 1 };

const ABSENT_MODULE_NAMES = [
  ...UNLINKED_MODULE_NAMES,
  // React Native and Expo use the runtime's globals when these are absent.
  'ExpoModulesCore',
  'ExponentConstants',
  'NativePerformanceCxx',
  'NativeUnimoduleProxy',
  'UIManager',
];

function createMmkv(device) {
  const values = new Map();
  return createStub({
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    remove: (key) => values.delete(key),
    set(key, value) {
      if (device.isStorageFailing) throw new Error(`The write failed: key=${key}`);
      values.set(key, value);
    },
  });
}

/** Returns the globals through which a bundle reaches these modules. */
export function createTurboModuleGlobals(device, runtime) {
  const createConstants = (constants) => ({
    getConstants: () => copyToRuntime(constants, runtime),
  });
  const modules = {
    AppState: createConstants({ initialAppState: 'active' }),
    DeviceInfo: createConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    PlatformConstants: createConstants({
      Version: 35,
      osVersion: '26.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    RNCSafeAreaContext: createConstants({ initialWindowMetrics: SAFE_AREA }),
    SourceCode: createConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    Appearance: { getColorScheme: () => 'light' },
    ExceptionsManager: { reportException: ({ message }) => device.errors.push(message) },
    IntentAndroid: { getInitialURL: async () => null },
    LinkingManager: { getInitialURL: async () => null },
    NativeDOMCxx: {
      getBoundingClientRect: () => [0, 0, width, height],
      getChildNodes: () => [],
      linkRootNode: () => ({}),
      measure: (_node, callback) => callback(0, 0, width, height, 0, 0),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    ReanimatedModule: { installTurboModule: () => true },
    WorkletsModule: { installTurboModule: () => true },
    Vibration: { vibrate: () => (device.vibrationCount += 1) },
  };
  const getModule = (name) =>
    ABSENT_MODULE_NAMES.includes(name)
      ? null
      : createStub({ ...createConstants({}), ...modules[name] });

  return {
    __turboModuleProxy: getModule,
    nativeModuleProxy: new Proxy({}, { get: (_target, name) => getModule(name) }),
    // No worklet runs.
    __workletsModuleProxy: createStub(
      {
        getStaticFeatureFlag: () => false,
        createSynchronizable: (value) => Object.assign(copyToRuntime({}, runtime), { value }),
        synchronizableGetBlocking: ({ value }) => value,
        synchronizableGetDirty: ({ value }) => value,
      },
      () => copyToRuntime({}, runtime),
    ),
    __reanimatedModuleProxy: createStub({ getSettledUpdates: () => [] }),
    NitroModulesProxy: {
      version: '0.35.10',
      createHybridObject: () => createStub({ createMMKV: () => createMmkv(device) }),
      box: (value) => ({ unbox: () => value }),
      isHybridObject: () => false,
    },
  };
}
