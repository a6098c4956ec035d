// Runs the bundles that scripts/check-bundles.mjs has exported: the production entry, with the
// real adapters.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import vm from 'node:vm';

import { findBundlePath, PLATFORMS } from '../../scripts/bundle-paths.mjs';
import { launchBundle } from './launch-bundle.mjs';

const CYCLE_MS = 120_000;

const filterUris = (uris, name) => [...uris].filter((uri) => uri.includes(name));

/** Runs a code to its first rhythm check, which raises an alert. */
async function launchToRhythmCheck(script) {
  const app = await launchBundle(script);
  await app.runTimers(1000);
  await app.pressButtons('Cardiac arrest', 'I understand', 'Non-shockable', 'Epinephrine given');
  await app.skipTime(CYCLE_MS);
  return app;
}

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    const filename = findBundlePath(platform);
    const script = new vm.Script(readFileSync(filename, 'utf8'), { filename });

    describe('at a rhythm check', () => {
      let device;

      before(async () => {
        ({ device } = await launchToRhythmCheck(script));
      });

      test('plays the beat', () => {
        assert.equal(filterUris(device.playingUris, 'continuous').length, 1);
      });

      test('has played the tone', () => {
        assert.match(filterUris(device.playedUris, 'tone').at(-1), /rhythm.?check/);
      });

      test('has spoken the prompt', () => {
        assert.match(device.utterances.at(-1), /rhythm/i);
      });

      test('has vibrated for each tone', () => {
        assert.equal(device.vibrationCount, filterUris(device.playedUris, 'tone').length);
      });

      test('has scheduled the later reminders', () => {
        assert.ok(device.notificationIds.size > 0);
      });
    });

    describe('after a remount at a rhythm check', () => {
      let device;

      before(async () => {
        const app = await launchToRhythmCheck(script);
        ({ device } = app);
        device.playedUris.length = 0;
        await app.remountRoot();
      });

      test('plays the beat', () => {
        assert.equal(filterUris(device.playingUris, 'continuous').length, 1);
      });

      test('has not replayed the tone', () => {
        assert.deepEqual(filterUris(device.playedUris, 'tone'), []);
      });

      test('keeps the new window awake', () => {
        assert.equal(device.isKeptAwake, true);
      });

      test('has requested a reload on Android only', () => {
        assert.equal(device.reloadCount, platform === 'android' ? 1 : 0);
      });

      test('has logged no error', () => {
        assert.deepEqual(device.errors, []);
      });
    });

    describe('after a whole code', () => {
      let device;

      before(async () => {
        const app = await launchToRhythmCheck(script);
        ({ device } = app);
        await app.pressButtons('Shockable', 'Shock delivered', 'ROSC');
        await app.pressButtons('End code', 'ROSC', 'Copy to clipboard');
      });

      test('has copied the log', () => {
        assert.match(device.clipboardText, /Epinephrine.*Rhythm check.*Shock 1 delivered.*ROSC/s);
      });

      test('plays nothing', () => {
        assert.deepEqual([...device.playingUris], []);
      });

      test('has no scheduled notification', () => {
        assert.deepEqual([...device.notificationIds], []);
      });

      test('has logged no error', () => {
        assert.deepEqual(device.errors, []);
      });
    });

    test('requests no reload while storage is failing', async () => {
      const app = await launchToRhythmCheck(script);
      app.device.isStorageFailing = true;
      await app.pressButtons('Shockable');

      await app.remountRoot();

      assert.equal(app.device.reloadCount, 0);
    });
  });
}
