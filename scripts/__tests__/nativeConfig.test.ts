import { execFileSync } from 'node:child_process';

/** Runs app.config.ts and every config plugin, as `expo prebuild` does. */
function introspectConfig(environment = {}) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...environment,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

function getUsageDescriptionKeys(strings) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

describe('the default build', () => {
  const config = introspectConfig();
  const {
    manifest: { manifest },
    gradleProperties,
  } = config._internal.modResults.android;

  it('requests only the Android permissions that the app uses', () => {
    const requestedPermissions = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(requestedPermissions.sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('removes the advertising id permission that a library adds', () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'com.google.android.gms.permission.AD_ID', 'tools:node': 'remove' },
    });
  });

  it('turns Android backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it("lifts AsyncStorage's size limit on Android", () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  it('has no microphone prompt on iOS', () => {
    expect(config.ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it.each(['ja', 'en'])('has each iOS prompt in the language %s', (language) => {
    expect(getUsageDescriptionKeys(config.locales[language].ios)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSUserTrackingUsageDescription',
    ]);
  });
});

it('has no tracking usage description with TRACKING_PROMPT=off', () => {
  expect(JSON.stringify(introspectConfig({ TRACKING_PROMPT: 'off' }))).not.toContain(
    'NSUserTrackingUsageDescription',
  );
});
