// Generates the iOS and Android projects in a temporary copy of the app, and checks them.
// Usage: npm run check:native
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';

import { version } from '../package.json';
import { listMergedPermissions } from './native/androidPermissions';
import { CHECK_SETTINGS, runExpoCommand } from './native/expoCli';
import { readPlist, readXcodeTarget } from './native/xcodeProject';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'src/library',
  'watch',
];
const WATCH_TARGET = 'TurnlineWatch';

// docs/releasing.md gives the reason for each entry of these lists.
const PHONE_USAGE_KEYS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];
const WATCH_USAGE_KEYS = [
  ...PHONE_USAGE_KEYS,
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACTIVITY_RECOGNITION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

type Checks = Record<string, () => void | Promise<void>>;

function assertSameItems(actual: unknown, expected: string[]): void {
  assert.ok(Array.isArray(actual), `Expected an array, but got ${String(actual)}`);
  assert.deepEqual([...actual].sort(), [...expected].sort());
}

function listUsageKeys(path: string): string[] {
  return readFileSync(path, 'utf8').match(/NS\w+UsageDescription/g) ?? [];
}

function createPhoneChecks(projectRoot: string): Checks {
  const directory = join(projectRoot, 'ios/Turnline');
  const target = readXcodeTarget(projectRoot, 'Turnline');
  const infoPlist = readPlist(join(directory, 'Info.plist'));
  return {
    'iOS asks only for the permissions in use': () => {
      // expo-dev-client adds the local network key, and a build phase that strips it in a release.
      const expectedKeys = [...PHONE_USAGE_KEYS, 'NSLocalNetworkUsageDescription'];
      assertSameItems(listUsageKeys(join(directory, 'Info.plist')), expectedKeys);
    },
    'iOS explains each permission in English and Spanish': () => {
      for (const language of ['en', 'es']) {
        const path = join(directory, `Supporting/${language}.lproj/InfoPlist.strings`);
        assertSameItems(listUsageKeys(path), PHONE_USAGE_KEYS);
      }
    },
    'iOS has only the background modes in use': () =>
      assertSameItems(infoPlist.UIBackgroundModes, ['audio', 'location']),
    'iOS has no entitlement': () =>
      assertSameItems(Object.keys(readPlist(join(directory, 'Turnline.entitlements'))), []),
    'iOS bundles a privacy manifest that collects no data': () => {
      assert.ok(target.listPhaseFiles('Resources').includes('Turnline/PrivacyInfo.xcprivacy'));
      const manifest = readPlist(join(directory, 'PrivacyInfo.xcprivacy'));
      assertSameItems(manifest.NSPrivacyCollectedDataTypes, []);
    },
    'iOS has the configured version and build number': () =>
      assert.deepEqual(
        [infoPlist.CFBundleShortVersionString, infoPlist.CFBundleVersion],
        [version, CHECK_SETTINGS.buildNumber],
      ),
    'iOS releases write a source map': () =>
      assert.equal(target.getBuildSetting('SOURCEMAP_FILE'), 'ios/main.jsbundle.map'),
    'iOS builds and embeds the watch app': () => {
      assertSameItems(target.listDependencyNames(), [WATCH_TARGET]);
      assertSameItems(target.listPhaseFiles('Embed Watch Content'), [`${WATCH_TARGET}.app`]);
    },
    'iOS links WatchLink and activates it at launch': () => {
      const resolveArguments = ['resolve', '--platform', 'apple', '--json'];
      const output = runExpoCommand('.', 'expo-modules-autolinking', resolveArguments);
      const modules: Record<string, unknown>[] = JSON.parse(output).modules;
      const module = modules.find(({ packageName }) => packageName === 'watch-link');
      assertSameItems(module?.swiftModuleNames, ['WatchLink']);
      assert.deepEqual(module?.modules, [{ name: null, class: 'WatchLinkModule' }]);
      assertSameItems(module?.appDelegateSubscribers, ['WatchLinkAppDelegateSubscriber']);
    },
  };
}

function createWatchChecks(projectRoot: string): Checks {
  const target = readXcodeTarget(projectRoot, WATCH_TARGET);
  const resolveIosPath = (path: string): string => join(projectRoot, 'ios', path);
  const directory = join(projectRoot, 'watch', WATCH_TARGET);
  const infoPlistPath = resolveIosPath(target.getBuildSetting('INFOPLIST_FILE'));
  const infoPlist = readPlist(infoPlistPath);
  const assertBuildSettings = (expected: Record<string, string>): void => {
    const entries = Object.keys(expected).map((name) => [name, target.getBuildSetting(name)]);
    assert.deepEqual(Object.fromEntries(entries), expected);
  };
  return {
    "the watch target is the phone's watchOS companion": () =>
      assertBuildSettings({
        SDKROOT: 'watchos',
        PRODUCT_BUNDLE_IDENTIFIER: `${CHECK_SETTINGS.appId}.watch`,
        INFOPLIST_KEY_WKCompanionAppBundleIdentifier: CHECK_SETTINGS.appId,
        DEVELOPMENT_TEAM: CHECK_SETTINGS.appleTeamId,
      }),
    "the watch has the phone's version and build number": () =>
      assertBuildSettings({
        MARKETING_VERSION: version,
        CURRENT_PROJECT_VERSION: CHECK_SETTINGS.buildNumber,
      }),
    'the watch compiles its source directory': () =>
      assertSameItems(target.listSynchronizedDirectories().map(resolveIosPath), [directory]),
    'the watch has an entry point, an icon and a privacy manifest': () => {
      const paths = [
        'TurnlineWatchApp.swift',
        'Assets.xcassets/AppIcon.appiconset/Contents.json',
        'PrivacyInfo.xcprivacy',
      ];
      assertSameItems(
        paths.filter((path) => existsSync(join(directory, path))),
        paths,
      );
    },
    "the watch bundles the phone's library and sounds": () =>
      assertSameItems(target.listPhaseFiles('Resources'), [
        '../src/library/profiles.json',
        '../src/library/protocols.json',
        ...readdirSync('assets/sounds')
          .filter((name) => name.endsWith('.wav'))
          .map((name) => `../assets/sounds/${name}`),
      ]),
    'the watch asks only for the permissions in use, in English and Spanish': () => {
      for (const path of [infoPlistPath, join(directory, 'es.lproj/InfoPlist.strings')]) {
        assertSameItems(listUsageKeys(path), WATCH_USAGE_KEYS);
      }
    },
    'the watch has only the background modes in use': () => {
      assertSameItems(infoPlist.UIBackgroundModes, ['audio', 'location']);
      assertSameItems(infoPlist.WKBackgroundModes, ['workout-processing']);
    },
    'the watch has only the HealthKit entitlement': () => {
      const path = resolveIosPath(target.getBuildSetting('CODE_SIGN_ENTITLEMENTS'));
      assertSameItems(Object.keys(readPlist(path)), ['com.apple.developer.healthkit']);
    },
    'the watch app runs without the phone app': () =>
      assert.equal(infoPlist.WKRunsIndependentlyOfCompanionApp, true),
  };
}

function createAndroidChecks(projectRoot: string): Checks {
  return {
    'Android and its libraries declare only the permissions in use': async () =>
      assertSameItems(await listMergedPermissions(projectRoot), ANDROID_PERMISSIONS),
    'Android has the configured version and build number': () => {
      const gradle = readFileSync(join(projectRoot, 'android/app/build.gradle'), 'utf8');
      assert.deepEqual(gradle.match(/version(Code|Name) .+/g), [
        `versionCode ${CHECK_SETTINGS.buildNumber}`,
        `versionName "${version}"`,
      ]);
    },
  };
}

/** Prebuild replaces ios/ and android/ and writes into watch/, so it never runs in the checkout. */
function generateProjects(projectRoot: string): void {
  for (const path of PREBUILD_INPUTS) {
    cpSync(path, join(projectRoot, path), {
      recursive: true,
      filter: (source) => !['.build', 'Assets.xcassets'].includes(basename(source)),
    });
  }
  symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'), 'junction');
  runExpoCommand(projectRoot, 'expo', ['prebuild', '--no-install']);
}

async function runChecks(checks: Checks): Promise<void> {
  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      await runCheck();
      console.log(`ok: ${name}`);
    } catch (error) {
      console.error(`FAILED: ${name}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}

async function checkNativeProjects(): Promise<void> {
  const projectRoot = mkdtempSync(join(tmpdir(), 'turnline-prebuild-'));
  try {
    generateProjects(projectRoot);
    await runChecks({
      ...createPhoneChecks(projectRoot),
      ...createWatchChecks(projectRoot),
      ...createAndroidChecks(projectRoot),
    });
  } finally {
    rmSync(projectRoot, { recursive: true, force: true });
  }
}

checkNativeProjects().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
