import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromiumPath(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = searchPath
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}
