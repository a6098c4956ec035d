// Starts Expo's dev server on the dev entry, for a phone's development build and for a browser.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    lan: { type: 'boolean', default: false },
    options: { type: 'string', default: '' },
  },
});

const expoArguments = [
  createRequire(import.meta.url).resolve('expo/bin/cli'),
  'start',
  fileURLToPath(new URL('.', import.meta.url)),
  '--dev-client',
  '--port',
  values.port,
  values.lan ? '--lan' : '--localhost',
];
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_DEV_OPTIONS: values.options,
  // Without a terminal, this stops a DevTools download and mDNS announcements.
  ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
};

console.log(`Browser preview: http://localhost:${values.port}`);
const expo = spawn(process.execPath, expoArguments, { env, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => process.exit(code ?? 0));
