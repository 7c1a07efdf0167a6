import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import { candidateAddresses } from '@/services/api/address';

const ROOT = path.resolve(import.meta.dirname, '../..');
const SOURCES = ['package.json', 'app.config.js', 'react-native.config.js', 'plugins', 'assets'];
const require = createRequire(import.meta.url);

/** What Expo would write into the native projects, from a copy that has only the given extras. */
function resolveConfig({ extraFiles = {}, gateway = '' } = {}) {
  const project = mkdtempSync(path.join(os.tmpdir(), 'capazo-config-'));
  try {
    for (const name of SOURCES) {
      cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
    for (const [name, contents] of Object.entries(extraFiles))
      writeFileSync(path.join(project, name), contents);
    const printed = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
      {
        cwd: project,
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          CAPAZO_PUSH_GATEWAY: gateway,
        },
      },
    );
    const config = JSON.parse(printed);
    const { ios, android } = config._internal.modResults;
    return {
      config,
      plist: ios.infoPlist,
      entitlements: ios.entitlements,
      manifest: android.manifest.manifest,
      gradle: android.gradleProperties,
      unlinked: Object.keys(require(path.join(project, 'react-native.config.js')).dependencies),
    };
  } finally {
    rmSync(project, { recursive: true });
  }
}

let app;
beforeAll(() => void (app = resolveConfig()));

test('both phones have one identifier, and open capazo:// links', () => {
  expect(app.config.ios.bundleIdentifier).toMatch(/^[a-z]+(\.[a-z]+){2,}$/);
  expect(app.config.android.package).toBe(app.config.ios.bundleIdentifier);
  expect(app.plist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('capazo');
  const filters = app.manifest.application[0].activity[0]['intent-filter'];
  expect(filters.flatMap(({ data }) => data)).toContainEqual({ $: { 'android:scheme': 'capazo' } });
});

test('iOS asks for the camera, photos and local network alone, in both languages', () => {
  const asked = Object.keys(app.plist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  const { en, es } = app.config.locales;
  for (const key of asked) {
    expect(app.plist[key]).toBe(en.ios[key]);
    expect(es.ios[key]).toMatch(/^Capazo /);
    expect(es.ios[key]).not.toBe(en.ios[key]);
  }
});

test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'USE_BIOMETRIC', 'USE_FINGERPRINT'])(
  'no library can make Android ask for %s',
  (permission) => {
    const named = ({ $ }) => $['android:name'] === `android.permission.${permission}`;
    expect(app.manifest['uses-permission'].filter(named)).toMatchObject([
      { $: { 'tools:node': 'remove' } },
    ]);
  },
);

test('plain http reaches a server at home, and on iOS nothing else', () => {
  expect(app.manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  const { NSExceptionDomains, ...security } = app.plist.NSAppTransportSecurity;
  expect(security).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });

  const excepted = Object.keys(NSExceptionDomains);
  expect(excepted).toEqual(expect.arrayContaining(['lan', 'home.arpa', '100.64.0.0/10']));
  for (const [name, prefixLength] of excepted.map((exception) => exception.split('/'))) {
    const address = prefixLength ? `http://${name}` : `http://kitchen.${name}`;
    expect(candidateAddresses(address)).toEqual([address]);
  }
});

test('Android has room for years of receipts, and keeps them out of its backups', () => {
  expect(app.gradle).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '512' }),
  );
  expect(app.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS is entitled to remote push only with a gateway of the builder’s own', () => {
  expect(app.entitlements).toEqual({});
  expect(resolveConfig({ gateway: 'gateways/vendor' }).entitlements).toHaveProperty(
    'aps-environment',
  );
});

test('Crashlytics is linked only where both Firebase files are present', () => {
  const firebase = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
  const pluginsOf = ({ config }) => firebase.filter((name) => config.plugins.includes(name));
  expect([app.unlinked, pluginsOf(app)]).toEqual([firebase, []]);

  const configured = resolveConfig({
    extraFiles: {
      'google-services.json': '{}',
      'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
    },
  });
  expect([configured.unlinked, pluginsOf(configured)]).toEqual([[], firebase]);
});
