import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

import englishPrompts from './locales/system/en.json';
import { version } from './package.json';

const APP_ID = 'app.starhop.mobile';
const BUILD_NUMBER = 1;
const BLUE = '#2B4FCB';
const LANGUAGES = ['en', 'nl', 'es'];

// Only a development build needs the network, to reach Metro.
const isDevelopment = process.env.APP_VARIANT === 'development';
const networkPermissions = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];

// Two that look unused must stay: the camera needs WRITE_EXTERNAL_STORAGE on Android 7 to 9, and the audio
// player can take a WAKE_LOCK.
const unusedPermissions = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  // expo-notifications brings libraries for push, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Reminders are local, and a free Apple account can't sign an app that asks for push. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** Google Play reads the camera permission as a requirement, and would hide the app from simple tablets. */
const withOptionalCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    android.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus'].map((feature) => ({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    }));
    return android;
  });

const starhop: ExpoConfig = {
  name: 'Starhop',
  slug: 'starhop',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/system/${language}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // This key holds iPhones upright. The top-level `orientation` would lock Android tablets too.
    infoPlist: { UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'] },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BLUE,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: isDevelopment ? unusedPermissions : [...unusedPermissions, ...networkPermissions],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Built with Xcode 27, an app without scene support crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishPrompts.ios.NSCameraUsageDescription,
        photosPermission: englishPrompts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BLUE }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: BLUE,
        dark: { image: './assets/images/splash.png', backgroundColor: '#120E30' },
      },
    ],
  ],
};

// Changes registered here run after those of the libraries' plugins, so they have the last word.
export default withOptionalCamera(withoutPushEntitlement(starhop));
