// Exports the iOS and Android release bundles, and checks their modules and their size as bytecode.
// They are exported as JavaScript, so that test/release can run the same files.
import assert from 'node:assert/strict';
import { execFile, execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

import { BUNDLES_DIRECTORY, findBundlePath, PLATFORMS } from './bundle-paths.mjs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const MAX_BUNDLE_BYTES = 5_500_000;
const RELEASE_SOURCE_PATTERN = /^\/(index\.ts|global\.css|(src|assets|modules)\/)/;
const NETWORK_API_PATTERN =
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon)\b|https?:\/\//;

const require = createRequire(import.meta.url);

function exportBundles() {
  const expoCli = require.resolve('expo/bin/cli');
  const expoArguments = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', BUNDLES_DIRECTORY, '--source-maps', '--no-bytecode', '--no-minify'],
  ];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [expoCli, ...expoArguments], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Compiles with React Native's Hermes and the flags of a release build. Returns the output's path. */
async function compileBytecode(bundlePath) {
  const hermesc = createRequire(require.resolve('react-native/package.json')).resolve(
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  await promisify(execFile)(hermesc, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

async function checkBundle(platform) {
  const bundlePath = findBundlePath(platform);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const ownSources = sources.filter(
    (source) => source.startsWith('/') && !source.includes('/node_modules/'),
  );
  assert.ok(
    ownSources.includes('/src/app/session/index.tsx'),
    `${platform}: the routes are missing`,
  );
  const foreignSources = ownSources.filter(
    (source) => !RELEASE_SOURCE_PATTERN.test(source) || source.includes('__tests__'),
  );
  assert.deepEqual(foreignSources, [], `${platform}: the bundle holds development or test code`);

  const networkSources = ownSources
    .filter((source) => /\.tsx?$/.test(source))
    .filter((source) => NETWORK_API_PATTERN.test(readFileSync(`.${source}`, 'utf8')));
  assert.deepEqual(
    networkSources,
    [],
    `${platform}: the app's own code names a network API or URL`,
  );

  const { size } = statSync(await compileBytecode(bundlePath));
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `${platform}: size=${size} exceeds ${MAX_BUNDLE_BYTES} bytes`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${ownSources.length} app modules, none from dev/ or test/`,
  );
}

exportBundles();
await Promise.all(PLATFORMS.map(checkBundle));
