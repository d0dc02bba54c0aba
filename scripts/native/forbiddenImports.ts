import { resolve } from 'node:path';
import { buildSync } from 'esbuild';

/** Expo's own packages may depend on these. The app's code may not. */
const EXCLUDED_PACKAGES = [
  'axios',
  'clsx',
  'expo-constants',
  'expo-media-library',
  'expo-print',
  'fflate',
  'react-native-dropdown-picker',
  'react-native-markdown-display',
];
// npm links the dev/ workspace into node_modules as turnline-dev.
const FORBIDDEN_ROOTS = ['dev', 'turnline-dev', ...EXCLUDED_PACKAGES];

function isForbidden(path: string): boolean {
  return FORBIDDEN_ROOTS.some((root) => path === root || path.startsWith(`${root}/`));
}

/** Follows the app's own imports from index.ts, and describes each forbidden one. */
export function findForbiddenImports(projectRoot: string): string[] {
  const { metafile } = buildSync({
    absWorkingDir: resolve(projectRoot),
    entryPoints: ['index.ts'],
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    external: ['*.png', '*.ttf', '*.wav'],
  });
  return Object.entries(metafile.inputs).flatMap(([sourcePath, { imports }]) =>
    imports
      .filter(({ path }) => isForbidden(path) && !isForbidden(sourcePath))
      .map(({ path }) => `${sourcePath} imports ${path}, which a release must not use.`),
  );
}
