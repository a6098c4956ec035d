import 'react-native-css-interop/dist/runtime/components';

import { execFileSync } from 'node:child_process';

import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

/** Compiles and registers the app's class names as Metro does. Jest otherwise ignores them. */
export function loadNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
  );
  injectData(cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }));
}
