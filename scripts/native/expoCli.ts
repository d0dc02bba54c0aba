import { execFileSync } from 'node:child_process';

/** The checks use no network, and an address that is reserved for examples. */
const CHECK_ENVIRONMENT = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@turnline.example',
  TURNLINE_APP_ID: 'example.turnline',
  TURNLINE_APPLE_TEAM_ID: 'EXAMPLE000',
  TURNLINE_BUILD_NUMBER: '7',
};

export const CHECK_SETTINGS = {
  appId: CHECK_ENVIRONMENT.TURNLINE_APP_ID,
  appleTeamId: CHECK_ENVIRONMENT.TURNLINE_APPLE_TEAM_ID,
  buildNumber: CHECK_ENVIRONMENT.TURNLINE_BUILD_NUMBER,
};

/** Runs an installed command in `projectRoot` and returns its output. Throws when it fails. */
export function runExpoCommand(
  projectRoot: string,
  command: 'expo' | 'expo-modules-autolinking',
  commandArguments: string[],
): string {
  return execFileSync('npx', ['--no', '--', command, ...commandArguments], {
    cwd: projectRoot,
    env: { ...process.env, ...CHECK_ENVIRONMENT },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
