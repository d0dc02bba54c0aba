import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';

import { runExpoCommand } from './expoCli';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

function runAutolinking<Result>(command: string): Result {
  const commandArguments = [command, '--platform', 'android', '--json'];
  return JSON.parse(runExpoCommand('.', 'expo-modules-autolinking', commandArguments));
}

/** Returns the Gradle project directory of React Native and of each library that is linked. */
function listLibraryDirectories(): string[] {
  const { modules } = runAutolinking<{ modules: { projects: { sourceDir: string }[] }[] }>(
    'resolve',
  );
  const { reactNativePath, dependencies } = runAutolinking<{
    reactNativePath: string;
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>('react-native-config');
  return [
    join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

/**
 * Returns the permissions of a release as Gradle merges them: those of the app and its libraries,
 * less the ones that a manifest removes. Libraries that Gradle downloads from Maven are not read.
 */
export async function listMergedPermissions(projectRoot: string): Promise<string[]> {
  const manifestPaths = [
    join(projectRoot, 'android/app', MANIFEST_PATH),
    ...listLibraryDirectories()
      .map((directory) => join(directory, MANIFEST_PATH))
      .filter((path) => existsSync(path)),
  ];
  const declaredNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const path of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
    const elements = [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ];
    for (const { $: attributes } of elements) {
      const names = attributes['tools:node'] === 'remove' ? removedNames : declaredNames;
      names.add(attributes['android:name']);
    }
  }
  return [...declaredNames].filter((name) => !removedNames.has(name));
}
