import type { ExpoConfig } from 'expo/config';
import { withInfoPlist, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';
import { z } from 'zod';

import { version } from './package.json';

// docs/releasing.md describes each environment variable.
const appId = process.env.TURNLINE_APP_ID ?? 'app.turnline';
const buildNumber = process.env.TURNLINE_BUILD_NUMBER ?? '1';
const supportEmail = process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? '';

if (!/^[1-9]\d*$/.test(buildNumber)) {
  throw new Error(`TURNLINE_BUILD_NUMBER must be a positive integer, but is "${buildNumber}".`);
}
// Expo sets NODE_ENV to production for every release bundle, in Xcode and Gradle too.
if (process.env.NODE_ENV === 'production' && !z.email().safeParse(supportEmail).success) {
  throw new Error(
    `A release build requires EXPO_PUBLIC_SUPPORT_EMAIL to be an email address, but it is ` +
      `"${supportEmail}". Set it in .env.local; see docs/releasing.md.`,
  );
}

const USAGE_DESCRIPTIONS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Turnline uses your location to measure distance and pace during a run, also with the screen locked. Your route is never sent to us.',
    NSMotionUsageDescription: 'Turnline counts your steps while you calibrate the haptic guide.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Turnline usa tu ubicación para medir la distancia y el ritmo durante una carrera, también con la pantalla bloqueada. Nunca recibimos tu ruta.',
    NSMotionUsageDescription: 'Turnline cuenta tus pasos mientras calibras la guía háptica.',
  },
};

/** The required-reason APIs that React Native and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Turnline',
  slug: 'turnline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  locales: { en: { ios: USAGE_DESCRIPTIONS.en }, es: { ios: USAGE_DESCRIPTIONS.es } },
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.TURNLINE_APPLE_TEAM_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#C23F30',
    },
    // expo-task-manager delivers each fix in a persisted job. JobScheduler throws on such a job
    // without this permission, and the library's own manifest does not declare it.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-localization', { supportedLocales: Object.keys(USAGE_DESCRIPTIONS) }],
    [
      'expo-location',
      {
        // A run starts in the foreground, so it needs no Always or background permission.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.en.NSLocationWhenInUseUsageDescription,
        // `false` would also delete the key that the pedometer needs.
        motionUsagePermission: USAGE_DESCRIPTIONS.en.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    ['expo-sensors', { motionPermission: USAGE_DESCRIPTIONS.en.NSMotionUsageDescription }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#FBF7F1',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#171412' },
      },
    ],
    ['@bacons/apple-targets', { root: './watch' }],
    './watch/withWatchResources',
  ],
};

/** Removes the `fetch` mode that expo-task-manager adds. Apple rejects unused background modes. */
const withoutBackgroundFetch: ConfigPlugin = (baseConfig) =>
  withInfoPlist(baseConfig, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/** With a source map to hold its debug information, Hermes leaves that out of the bytecode. */
const withReleaseSourceMap: ConfigPlugin = (baseConfig) =>
  withXcodeProject(baseConfig, (modConfig) => {
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', 'ios/main.jsbundle.map', 'Release');
    return modConfig;
  });

export default withReleaseSourceMap(withoutBackgroundFetch(config));
