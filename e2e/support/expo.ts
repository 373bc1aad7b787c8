// Runs Expo's command line, with no network and no telemetry.
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');

export function expo(project: string, args: string[], settings: Record<string, string> = {}) {
  return promisify(execFile)(process.execPath, [EXPO, ...args], {
    cwd: resolve(ROOT, project),
    env: {
      ...process.env,
      // A test runner's would change what Babel makes.
      NODE_ENV: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...settings,
    },
  });
}
