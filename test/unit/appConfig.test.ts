import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

/** The native project files as Expo would write them. */
function introspect(variant) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: variant };
  const config = JSON.parse(execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' }));
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const permissionsMarked = (mark) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mark)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return {
    config,
    manifest,
    asked: permissionsMarked(undefined),
    blocked: permissionsMarked('remove'),
    ...ios,
  };
}

describe('a release, which is the default', () => {
  let release;
  beforeAll(() => {
    release = introspect(undefined);
  });

  test('asks Android for exact alarms and little else', () => {
    expect(release.asked).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each([
    'INTERNET',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('stops any library from adding %s', (permission) => {
    expect(release.blocked).toContain(permission);
  });

  test.each(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'CAMERA', 'WAKE_LOCK'])(
    'lets a library add %s',
    (permission) => {
      expect(release.blocked).not.toContain(permission);
    },
  );

  test("stays out of Android's cloud backup", () => {
    expect(release.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('has no microphone, background audio or push', () => {
    expect(release.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(release.infoPlist).not.toHaveProperty('UIBackgroundModes');
    expect(release.manifest.application[0]).not.toHaveProperty('service');
    expect(release.entitlements).toEqual({});
  });

  test('adopts the scene life cycle', () => {
    expect(release.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])('translates %s', (key) => {
    const { infoPlist, config } = release;
    const prompts = infoPlist.CFBundleLocalizations.map(
      (language) => JSON.parse(readFileSync(config.locales[language], 'utf8')).ios[key],
    );

    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'nl', 'es']);
    expect(prompts).toEqual([
      infoPlist[key],
      expect.stringContaining('een foto'),
      expect.stringContaining('una foto'),
    ]);
  });

  test('turns with a tablet and stays upright on an iPhone', () => {
    expect(release.infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
    expect(release.infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual(
      expect.arrayContaining(['UIInterfaceOrientationPortrait', 'UIInterfaceOrientationLandscapeLeft']),
    );
    expect(release.manifest.application[0].activity[0].$).not.toHaveProperty('android:screenOrientation');
  });

  test('installs on a tablet without a camera', () => {
    expect(release.manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
  });

  test('names only pictures that exist', () => {
    const pictures = JSON.stringify(release.config).match(/assets\/images\/[^"]+/g);

    expect(pictures.filter((path) => !existsSync(path))).toEqual([]);
  });

  test('has the icon that the App Store accepts: 1,024 px, without alpha', () => {
    const png = readFileSync(release.config.icon);
    const rgb = 2;

    expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20), colourType: png[25] }).toEqual({
      width: 1024,
      height: 1024,
      colourType: rgb,
    });
  });
});

test('a development build can reach Metro', () => {
  expect(introspect('development').asked).toContain('INTERNET');
});
