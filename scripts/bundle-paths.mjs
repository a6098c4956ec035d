import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];
export const BUNDLES_DIRECTORY = 'build/bundles';

/** The path of the JavaScript that check-bundles.mjs has exported for `platform`. */
export function findBundlePath(platform) {
  const directory = path.join(BUNDLES_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.js'));
  assert.ok(fileName, `No bundle in directory=${directory}`);
  return path.join(directory, fileName);
}
