import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

type XmlElement = { $: Record<string, string> };

type NativeConfig = {
  android: {
    manifest: {
      manifest: {
        'uses-permission': XmlElement[];
        application: [XmlElement & { 'meta-data': XmlElement[] }];
      };
    };
  };
  ios: Record<'infoPlist' | 'expoPlist' | 'entitlements', Record<string, unknown>>;
};

/** The native files as `expo prebuild` would write them, after every config plugin has run. */
function resolveNativeConfig(variant: string): NativeConfig {
  const args = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execFileSync(process.execPath, args, { env, encoding: 'utf8' }))._internal.modResults;
}

const installedPackages = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages);

function libraryPermissions(): string[] {
  return installedPackages
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*:name="([^"]+)"/g)])
    .map(([, name]) => String(name));
}

/** What Gradle's manifest merge leaves of the app's and the libraries' permissions. */
function androidPermissions({ android }: NativeConfig): string[] {
  const entries = android.manifest.manifest['uses-permission'];
  const nameOf = ({ $ }: XmlElement) => String($['android:name']);
  const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const asked = new Set([...entries.map(nameOf), ...libraryPermissions()]);
  return [...asked].filter((name) => !removed.includes(name));
}

describe('the release configuration', () => {
  const release = resolveNativeConfig('');
  const [application] = release.android.manifest.manifest.application;

  it('asks for no Android permission, itself or through a library', () => {
    expect(libraryPermissions()).toContain('android.permission.VIBRATE');
    expect(androidPermissions(release)).toEqual([]);
  });

  it('has no iOS usage string or entitlement', () => {
    expect(Object.keys(release.ios.infoPlist).filter((key) => key.includes('UsageDescription'))).toEqual([]);
    expect(release.ios.entitlements).toEqual({});
  });

  it('keeps the records out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(release.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('has no update service', () => {
    expect(installedPackages).not.toContain('node_modules/expo-updates');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
    expect(release.ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(release.ios.expoPlist).not.toHaveProperty('EXUpdatesURL');
  });
});

describe('the development configuration', () => {
  it('keeps only the network, to reach Metro', () => {
    expect(androidPermissions(resolveNativeConfig('development'))).toEqual(['android.permission.INTERNET']);
  });
});
