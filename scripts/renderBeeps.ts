// Writes a protocol's full beep audio as the phone renders it.
// Usage: npm run render:beeps -- <protocolId> <outputPath>
import { resolve } from 'node:path';

import { COUNTDOWN_S } from '../src/domain/audio/cueTrack';
import { renderWav } from '../src/domain/audio/wav';
import { createBeepTrack } from '../src/domain/beep/beepTrack';
import { createRisingSchedule } from '../src/domain/beep/schedule';
import { findProtocol, PROTOCOLS } from '../src/library/library';
import { readBundledSounds, writeChunks } from './soundFiles';

async function renderBeeps([protocolId, outputPath]: string[]): Promise<void> {
  if (!protocolId || !outputPath) {
    throw new Error('Usage: npm run render:beeps -- <protocolId> <outputPath>');
  }
  const protocol = findProtocol(protocolId);
  if (!protocol) {
    const protocolIds = PROTOCOLS.map(({ id }) => id).join(', ');
    throw new Error(`Unknown protocolId "${protocolId}". Expected one of: ${protocolIds}`);
  }
  const schedule = createRisingSchedule(protocol);
  // npm changes to the repository root, and passes the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', outputPath);
  writeChunks(path, renderWav(createBeepTrack(schedule), await readBundledSounds()));
  console.log(
    `Wrote ${path}: the start signal at ${COUNTDOWN_S} s, then ${schedule.shuttles.length} beeps.`,
  );
}

renderBeeps(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
