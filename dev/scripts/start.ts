import { spawnSync } from 'node:child_process';

// Starts the dev entry. Further arguments go to `expo start`, for example `--port 8090`.
console.log(`
Turnline dev entry
  In a browser: press w, or open the http://localhost address below at phone size.
  On a phone:   scan the QR code with Expo Go for SDK 57 (https://expo.dev/go), on the same
                network as this computer. GPS records only while the app is on screen.
  On an iPhone: Expo Go also requires an Expo account. Sign in to the app, run \`npx expo login\`,
                and start with \`EXPO_OFFLINE=0 npm run dev\`.
  The small tab on the right edge opens the dev menu.
`);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', '--go', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      // These stop Expo from contacting its servers, so the command also works with no internet.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The root tsconfig.json covers dev/. Expo would otherwise write a second one there.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...process.env,
    },
  },
);
process.exitCode = status ?? 1;
