// Runs before each test file of the ios and android projects.
import { Platform } from 'react-native';

// expo-router/testing-library replaces Reanimated with this mock, whose shared values lack get();
// @gorhom/bottom-sheet throws on it. Use the real JavaScript implementation.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Babel inlines this variable, but expo-router's build is not transformed.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// The preset's `jest.fn(Date.now)` would record each of React's calls, several per component.
performance.now = Date.now;

// Each export of react-native is a getter that calls `require`, which is slow in Jest, and NativeWind
// reads `Platform` for each element.
const reactNative = jest.requireActual('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value: unknown;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}
