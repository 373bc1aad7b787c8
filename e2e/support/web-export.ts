// Exports the dev app for the web before the tests, unless nothing that goes into it has changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '../..');
const INPUTS = ['package-lock.json', 'common', 'mobile', 'dev'];
const NOT_BUNDLED = /^(\..*|node_modules|dist|android|ios|test|server|.*\.tsbuildinfo)$/;

export const WEB_EXPORT = join(ROOT, 'dev/.cache/web');

export default function exportWebApp() {
  const stamp = join(WEB_EXPORT, `.${fingerprint()}`);
  if (existsSync(stamp)) return;

  console.log('Exporting the app for the web…');
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--no-minify', '--output-dir', WEB_EXPORT],
    {
      cwd: join(ROOT, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  writeFileSync(stamp, '');
}

function fingerprint(): string {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap((input) => filesIn(join(ROOT, input)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_BUNDLED.test(name))
    .flatMap((name) => filesIn(join(path, name)));
}
