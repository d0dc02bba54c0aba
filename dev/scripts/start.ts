import { spawnSync } from 'node:child_process';

// Starts the dev entry. Further arguments go to `expo start`, for example `--port 8090`.
console.log(`
Turnline dev entry
  In a browser: press w, or open the http://localhost address below at phone size.
  On a phone:   scan the QR code with Expo Go, on the same network as this computer.
  The small tab on the right edge opens the dev menu.
`);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--go', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    // These stop Expo from contacting its servers, so the command also works with no internet.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  },
);
process.exitCode = status ?? 1;
