// Exports the iOS and Android release bundles, and checks their size and their modules.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BUNDLE_BYTES = 5_500_000;
const RELEASE_SOURCE_PATTERN = /^\/(index\.ts|global\.css|(src|assets|modules)\/)/;
const NETWORK_API_PATTERN =
  /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon)\b|https?:\/\//;

function exportBundles() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  const expoArguments = ['export', ...platforms, '--output-dir', OUTPUT_DIRECTORY, '--source-maps'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [expoCli, ...expoArguments], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert.ok(bundleName, `No Hermes bundle in directory=${directory}`);
  const bundlePath = path.join(directory, bundleName);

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

  const { size } = statSync(bundlePath);
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `${platform}: size=${size} exceeds ${MAX_BUNDLE_BYTES} bytes`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${ownSources.length} app modules, none from dev/ or test/`,
  );
}

exportBundles();
checkBundle('ios');
checkBundle('android');
