import { execFileSync } from 'node:child_process';

/** The native configuration after every config plugin has run. */
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    },
  ),
);
const { android, ios } = config['_internal'].modResults;

function listAndroidPermissions() {
  const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  return entries
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

test('asks iOS users only for the camera and the photo library', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('declares no iOS background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('declares no Android microphone, location, tracking or background-audio permission', () => {
  const forbiddenPermissions = listAndroidPermissions().filter((name) =>
    /RECORD_AUDIO|LOCATION|AD_ID|FOREGROUND_SERVICE/.test(name),
  );

  expect(forbiddenPermissions).toEqual([]);
});

test('raises the Android storage limit to 64 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
});
