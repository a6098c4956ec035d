import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '..');

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
      android: { manifest: AndroidManifest };
    };
  };
}

function runExpoTool(tool: string, args: string[], cwd = PROJECT_ROOT): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

let config: IntrospectedConfig;

beforeAll(() => {
  config = JSON.parse(runExpoTool('cli', ['config', '--type', 'introspect', '--json']));
});

it('has no sitemap route', () => {
  expect(config.extra?.router).toMatchObject({ sitemap: false });
});

it.each([
  ['apple', 'DeviceSupportModule'],
  ['android', 'app.systole.devicesupport.DeviceSupportModule'],
])('autolinks the local module on %s', (platform, className) => {
  const output = runExpoTool('autolinking', ['resolve', '--platform', platform, '--json']);

  expect(output).toContain(`"${className}"`);
});

describe('iOS', () => {
  const getResults = () => config._internal.modResults.ios;

  // A build made with Xcode 27 crashes at launch without it.
  it('adopts the scene life cycle', () => {
    expect(getResults().infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  it('has audio as its only background mode', () => {
    expect(getResults().infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it("describes no protected resource but the development launcher's local network", () => {
    const keys = Object.keys(getResults().infoPlist);

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });

  it('is entitled to time-sensitive notifications and not to push', () => {
    expect(getResults().entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });
});

describe('the Android manifest', () => {
  const getManifest = () => config._internal.modResults.android.manifest.manifest;
  const getApplication = () => getManifest().application?.[0];
  const getPermissionNames = ({ isRemoved }: { isRemoved: boolean }) =>
    (getManifest()['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  it('declares only the permissions for playback, reminders and development', () => {
    expect(getPermissionNames({ isRemoved: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('removes the storage, microphone, overlay and push permissions', () => {
    expect(getPermissionNames({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  it('has media playback as its only service', () => {
    expect(getApplication()?.service).toMatchObject([
      { $: { 'android:foregroundServiceType': 'mediaPlayback' } },
    ]);
  });

  it('disables backup', () => {
    expect(getApplication()?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('disables predictive back, so that BackHandler receives every back press', () => {
    expect(getApplication()?.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  it('does not pan the window for the keyboard, since the bottom sheet moves itself', () => {
    expect(getApplication()?.activity?.[0]?.$['android:windowSoftInputMode']).toBe('adjustResize');
  });
});

// Introspection skips the mods that write files, so these tests run prebuild on a copy.
describe('the generated projects', () => {
  let copyRoot: string;

  const readSourceFile = (relativePath: string) =>
    readFileSync(path.join(copyRoot, 'android/app/src', relativePath), 'utf8');

  beforeAll(() => {
    copyRoot = mkdtempSync(path.join(tmpdir(), 'systole-prebuild-'));
    for (const entry of ['app.json', 'package.json', 'plugins', 'assets/images']) {
      cpSync(path.join(PROJECT_ROOT, entry), path.join(copyRoot, entry), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(copyRoot, 'node_modules'));
    runExpoTool('cli', ['prebuild', '--no-install'], copyRoot);
  }, 180_000);

  afterAll(() => {
    rmSync(copyRoot, { recursive: true });
  });

  it('leave the start of React Native to the iOS scene delegate', () => {
    const source = readFileSync(path.join(copyRoot, 'ios/Systole/AppDelegate.swift'), 'utf8');

    expect(source).toContain('ExpoReactNativeFactoryProvider');
    expect(source).not.toContain('startReactNative');
  });

  it('remove INTERNET from Android release builds', () => {
    expect(readSourceFile('release/AndroidManifest.xml')).toContain(
      '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
    );
  });

  it.each(['cloud-backup', 'device-transfer'])("exclude the app's files from %s", (section) => {
    expect(readSourceFile('main/res/xml/data_extraction_rules.xml')).toMatch(
      new RegExp(`<${section}>.*<exclude domain="file" path="." />.*</${section}>`, 's'),
    );
  });
});
