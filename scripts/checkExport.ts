// Exports the production entry for iOS and Android, and checks its size and its imports.
// Usage: npm run check:export
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findForbiddenImports } from './native/forbiddenImports';
import { runExpoCommand } from './native/expoCli';

const MAX_IOS_BYTES = 5_300_000;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

/** Prints the sizes of `platform`'s bytecode and assets, and returns their sum in bytes. */
function measureExport(outputDirectory: string, platform: 'ios' | 'android'): number {
  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  const { bundle, assets }: PlatformFiles = metadata.fileMetadata[platform];
  const getFileBytes = (path: string): number => statSync(join(outputDirectory, path)).size;
  const bytecodeBytes = getFileBytes(bundle);
  const assetBytes = assets.reduce((sum, { path }) => sum + getFileBytes(path), 0);
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(`${platform}: ${totalBytes} bytes (bytecode ${bytecodeBytes}, assets ${assetBytes})`);
  return totalBytes;
}

function findSizeFailures(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'turnline-export-'));
  try {
    // With no source map the bytecode keeps its debug information, so this is an upper bound.
    const exportArguments = [
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--output-dir',
      outputDirectory,
    ];
    runExpoCommand('.', 'expo', exportArguments);
    const iosBytes = measureExport(outputDirectory, 'ios');
    measureExport(outputDirectory, 'android');
    return iosBytes > MAX_IOS_BYTES
      ? [`The iOS export exceeds ${MAX_IOS_BYTES} bytes by ${iosBytes - MAX_IOS_BYTES}.`]
      : [];
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

const failures = [...findForbiddenImports('.'), ...findSizeFailures()];
for (const failure of failures) console.error(failure);
if (failures.length > 0) process.exitCode = 1;
else console.log(`The iOS export is within ${MAX_IOS_BYTES} bytes, and no import is forbidden.`);
