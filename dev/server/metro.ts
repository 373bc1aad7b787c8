// Runs Expo's bundler for the dev app, for as long as this process lives.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { APP_PORT } from '../ports';

const EXPO = createRequire(import.meta.url).resolve('expo/bin/cli');
const ADDRESS = `http://127.0.0.1:${APP_PORT}`;

/** Resolves once the browser's bundle is built, so that the first visit is not a blank page. */
export async function startMetro(lanAddress: string | undefined): Promise<void> {
  const options = ['--port', String(APP_PORT), '--host', lanAddress ? 'lan' : 'localhost'];
  const metro = spawn(process.execPath, [EXPO, 'start', ...options], {
    cwd: join(import.meta.dirname, '..'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Otherwise Expo downloads a debugger window at start.
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  metro.once('exit', (code) => process.exit(code ?? 0));

  const script = /<script src="([^"]+)"/.exec(await firstPage())?.[1] ?? '';
  await (await fetch(ADDRESS + script)).arrayBuffer();
}

function firstPage(): Promise<string> {
  return fetch(ADDRESS).then(
    (page) => page.text(),
    () => setTimeout(200).then(firstPage),
  );
}
