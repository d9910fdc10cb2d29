import { execSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');

/** Runs every config plugin and returns the native files that they produce, before Gradle's manifest merge. */
function introspectConfig(appVariant?: string) {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: PROJECT_ROOT,
    env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));

  return {
    identifiers: { android: config.android.package, ios: config.ios.bundleIdentifier },
    declaredPermissions: permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name),
    removedPermissions: permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name),
    applicationAttributes: manifest.application[0].$,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

describe('the release variant, which is the default', () => {
  let config: ReturnType<typeof introspectConfig>;

  beforeAll(() => {
    config = introspectConfig();
  });

  it('uses the store identifier', () => {
    expect(config.identifiers).toEqual({ android: 'app.inktrail.planner', ios: 'app.inktrail.planner' });
  });

  it('declares only the camera, exact-alarm and vibration permissions on Android', () => {
    expect(config.declaredPermissions.toSorted()).toEqual([
      'android.permission.CAMERA',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.INTERNET',
    'android.permission.RECORD_AUDIO',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ])("removes %s from the libraries' manifests", (permission) => {
    expect(config.removedPermissions).toContain(permission);
  });

  it('disables Android backup', () => {
    expect(config.applicationAttributes['android:allowBackup']).toBe('false');
  });

  it('describes only the camera, photo and development-server permissions on iOS', () => {
    const usageKeys = Object.keys(config.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.toSorted()).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-launcher adds this key, and a build phase that strips it from a Release build.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no iOS entitlement', () => {
    expect(config.entitlements).toEqual({});
  });

  it('has no iOS background mode', () => {
    expect(config.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });
});

describe('the development variant', () => {
  let config: ReturnType<typeof introspectConfig>;

  beforeAll(() => {
    config = introspectConfig('development');
  });

  it('declares the INTERNET permission that Metro needs', () => {
    expect(config.declaredPermissions).toContain('android.permission.INTERNET');
  });

  it('uses its own identifier', () => {
    expect(config.identifiers).toEqual({
      android: 'app.inktrail.planner.dev',
      ios: 'app.inktrail.planner.dev',
    });
  });
});
